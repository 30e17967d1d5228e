"""Sends SMS through the `sendsms` HTTP interface of Kannel's smsbox."""

import httpx
from django.conf import settings

from cabas.sms.gateway import SmsGatewayError

TIMEOUT_SECONDS = 10

# The default alphabet of 3GPP TS 23.038, then its extension table.
GSM_ALPHABET = frozenset(
    "@£$¥èéùìòÇ\nØø\rÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ !\"#¤%&'()*+,-./0123456789:;<=>?"
    "¡ABCDEFGHIJKLMNOPQRSTUVWXYZÄÖÑÜ§¿abcdefghijklmnopqrstuvwxyzäöñüà"
    "^{}\\[~]|€"
)
GSM_CODING = 0
UCS2_CODING = 2


class KannelSmsGateway:
    def send(self, *, to: str, body: str) -> None:
        parameters: dict[str, str | int] = {
            "username": settings.KANNEL_USERNAME,
            "password": settings.KANNEL_PASSWORD,
            "from": settings.SMS_SENDER,
            "to": to,
            "text": body,
            "charset": "UTF-8",
            # In the GSM coding, Kannel replaces any other character with "?".
            "coding": GSM_CODING if GSM_ALPHABET.issuperset(body) else UCS2_CODING,
        }
        url = f"{settings.KANNEL_URL}/cgi-bin/sendsms"
        try:
            response = httpx.get(url, params=parameters, timeout=TIMEOUT_SECONDS)
        except httpx.HTTPError as error:
            # The cause is dropped because its URL holds the password, the phone and the body.
            raise SmsGatewayError(f"The request to Kannel raised {type(error).__name__}.") from None
        if response.status_code != httpx.codes.ACCEPTED:
            raise SmsGatewayError(f"Kannel returned status {response.status_code}.")
