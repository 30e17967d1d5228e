import pytest

from cabas.deliveries.models import Delivery
from tests.helpers import build_client
from tests.wallet.factories import IBAN


@pytest.fixture
def export_response(user_with_history):
    return build_client(user_with_history).get("/account/export")


def test_export_fills_every_section(export_response):
    assert [name for name, section in export_response.json().items() if not section] == []


def test_export_holds_no_recipient_detail(user_with_history, export_response):
    delivery = Delivery.objects.get(deliverer=user_with_history)

    for value in (delivery.recipient_name, delivery.recipient_phone, delivery.address):
        assert value not in export_response.text


def test_export_holds_no_secret(user_with_history, export_response):
    token_digest = user_with_history.auth_tokens.first().digest

    for value in (user_with_history.password, token_digest, IBAN):
        assert value not in export_response.text


def test_export_holds_nothing_of_another_user(user_with_history, deliverer_client):
    assert "Zéphyrine" not in deliverer_client.get("/account/export").text
