from typing import Protocol
from uuid import UUID

from django.conf import settings
from django.utils.module_loading import import_string


class PushGatewayError(Exception):
    """The gateway did not accept a push, which can be sent again."""


class PushGateway(Protocol):
    def register(self, *, token: str) -> None:
        """Announce a device token that has just been stored. Must not raise."""

    def send(self, *, user_id: UUID, title: str, body: str, notification_id: UUID) -> None:
        """Push to every device of `user_id`, or raise `PushGatewayError`.

        The payload must carry `notification_id` in the custom field `notificationId`.
        """


class DisabledPushGateway:
    """The default: without platform credentials, notifications appear only in the app."""

    def register(self, *, token: str) -> None:
        pass

    def send(self, *, user_id: UUID, title: str, body: str, notification_id: UUID) -> None:
        pass


def get_push_gateway() -> PushGateway:
    gateway_class: type[PushGateway] = import_string(settings.PUSH_GATEWAY)
    return gateway_class()
