import json
from uuid import uuid4

import pytest

from cabas.accounts.tokens import authenticate_token, issue_token
from cabas.notifications.gateway import PushGatewayError
from cabas.notifications.gorush import GorushPushGateway
from cabas.notifications.models import PushDevice
from tests.http_stub import run_http_stub

NOTIFICATION_ID = uuid4()
CONTENT = {
    "tokens": ["device-token"],
    "title": "Order ready",
    "message": "Marché Bellevue",
    "priority": "high",
    "sound": "default",
    "data": {"notificationId": str(NOTIFICATION_ID)},
}


@pytest.fixture
def gorush(settings):
    with run_http_stub(status_code=200) as server:
        settings.GORUSH_URL = server.url
        settings.GORUSH_IOS_TOPIC = "fr.cabas.app"
        yield server


def create_device(user, platform):
    auth_token = authenticate_token(issue_token(user=user))
    PushDevice.objects.create(auth_token=auth_token, token="device-token", platform=platform)


def send_push(user):
    GorushPushGateway().send(
        user_id=user.id,
        title="Order ready",
        body="Marché Bellevue",
        notification_id=NOTIFICATION_ID,
    )


def get_notifications(gorush):
    [(path, body)] = gorush.requests
    assert path == "/api/push"
    return json.loads(body)["notifications"]


def test_ios_push_names_the_bundle_id(gorush, deliverer):
    create_device(deliverer, "ios")

    send_push(deliverer)

    assert get_notifications(gorush) == [CONTENT | {"platform": 1, "topic": "fr.cabas.app"}]


def test_android_push_names_the_channel(gorush, deliverer):
    create_device(deliverer, "android")

    send_push(deliverer)

    android = {"notification": {"channel_id": "default"}}
    assert get_notifications(gorush) == [CONTENT | {"platform": 2, "android": android}]


def test_send_makes_no_request_without_a_device(gorush, deliverer):
    send_push(deliverer)

    assert gorush.requests == []


@pytest.mark.parametrize("status_code", [400, 503, None])
def test_send_raises_when_gorush_does_not_accept(gorush, deliverer, status_code):
    create_device(deliverer, "ios")
    gorush.status_code = status_code

    with pytest.raises(PushGatewayError):
        send_push(deliverer)
