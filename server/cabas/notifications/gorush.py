"""Sends pushes through gorush's `POST /api/push`, which relays them to APNs and FCM."""

from typing import Any
from uuid import UUID

import httpx
from django.conf import settings

from cabas.notifications.gateway import PushGatewayError
from cabas.notifications.models import PushDevice
from cabas.notifications.selectors import list_push_devices

TIMEOUT_SECONDS = 10
IOS_PLATFORM = 1
ANDROID_PLATFORM = 2
ANDROID_CHANNEL_ID = "default"


class GorushPushGateway:
    def register(self, *, token: str) -> None:
        """Do nothing: gorush stores no tokens."""

    def send(self, *, user_id: UUID, title: str, body: str, notification_id: UUID) -> None:
        content = {
            "title": title,
            "message": body,
            "priority": "high",
            "sound": "default",
            "data": {"notificationId": str(notification_id)},
        }
        notifications = [
            content | _build_target(device) for device in list_push_devices(user_id=user_id)
        ]
        if notifications:
            _post_notifications(notifications)


def _build_target(device: PushDevice) -> dict[str, Any]:
    if device.platform == "ios":
        return {
            "tokens": [device.token],
            "platform": IOS_PLATFORM,
            "topic": settings.GORUSH_IOS_TOPIC,
        }
    # No "topic" here: FCM would send the push to every subscriber of that topic.
    return {
        "tokens": [device.token],
        "platform": ANDROID_PLATFORM,
        "android": {"notification": {"channel_id": ANDROID_CHANNEL_ID}},
    }


def _post_notifications(notifications: list[dict[str, Any]]) -> None:
    url = f"{settings.GORUSH_URL}/api/push"
    try:
        response = httpx.post(url, json={"notifications": notifications}, timeout=TIMEOUT_SECONDS)
    except httpx.HTTPError as error:
        raise PushGatewayError(f"The request to gorush raised {type(error).__name__}.") from error
    if response.status_code != httpx.codes.OK:
        raise PushGatewayError(f"gorush returned status {response.status_code}.")
