from typing import Protocol

from django.conf import settings
from django.utils.module_loading import import_string


class SmsGatewayError(Exception):
    """The gateway did not accept the SMS. The message holds no phone, body or credential."""


class SmsGateway(Protocol):
    def send(self, *, to: str, body: str) -> None:
        """Send `body` to the E.164 number `to`, or raise `SmsGatewayError`."""


def get_sms_gateway() -> SmsGateway:
    gateway: SmsGateway = import_string(settings.SMS_GATEWAY)()
    return gateway
