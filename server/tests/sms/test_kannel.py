import traceback
from urllib.parse import parse_qsl, urlsplit

import pytest

from cabas.sms.gateway import SmsGatewayError
from cabas.sms.kannel import KannelSmsGateway
from tests.http_stub import run_http_stub

PHONE = "+33612345678"


@pytest.fixture
def kannel(settings):
    with run_http_stub(status_code=202) as server:
        settings.KANNEL_URL = server.url
        settings.KANNEL_USERNAME = "cabas"
        settings.KANNEL_PASSWORD = "kannel-password"
        yield server


def send_sms(body="Code 4072"):
    KannelSmsGateway().send(to=PHONE, body=body)


def get_query(kannel):
    [(path, _)] = kannel.requests
    return dict(parse_qsl(urlsplit(path).query))


def test_send_calls_sendsms_in_utf8(kannel):
    send_sms("Marché & Co: 4072")

    assert get_query(kannel) == {
        "username": "cabas",
        "password": "kannel-password",
        "from": "Cabas",
        "to": PHONE,
        "text": "Marché & Co: 4072",
        "charset": "UTF-8",
        "coding": "0",
    }


@pytest.mark.parametrize("body", ["bientôt", "Île", "reçu", "l’ordre"])
def test_send_uses_ucs2_for_text_outside_the_gsm_alphabet(kannel, body):
    send_sms(body)

    assert get_query(kannel)["coding"] == "2"


@pytest.mark.parametrize("status_code", [400, 403, 503, None])
def test_send_raises_when_kannel_does_not_accept(kannel, status_code):
    kannel.status_code = status_code

    with pytest.raises(SmsGatewayError):
        send_sms()


@pytest.mark.parametrize("status_code", [403, None])
def test_error_omits_the_password_and_the_phone(kannel, status_code):
    kannel.status_code = status_code

    with pytest.raises(SmsGatewayError) as error:
        send_sms()

    text = "".join(traceback.format_exception(error.value))
    assert "kannel-password" not in text
    assert PHONE[1:] not in text
