import pytest
import time_machine
from django.utils import timezone

from cabas.accounts.tokens import TOKEN_IDLE_LIFETIME
from cabas.notifications.models import PushDevice
from cabas.notifications.selectors import list_push_devices
from tests.accounts.factories import DelivererFactory
from tests.helpers import build_client, run_concurrently


def register_device(client, token="phone-token", platform="ios"):
    body = {"token": token, "platform": platform}
    return client.put("/notifications/device", body, format="json")


def list_tokens(user):
    return sorted(device.token for device in list_push_devices(user_id=user.id))


def test_register_keeps_one_token_for_each_session(deliverer):
    register_device(build_client(deliverer), "first-phone")
    register_device(build_client(deliverer), "second-phone")

    assert list_tokens(deliverer) == ["first-phone", "second-phone"]


def test_register_announces_token_to_gateway(deliverer_client, push_gateway):
    register_device(deliverer_client)

    assert push_gateway.registered_tokens == ["phone-token"]


def test_register_replaces_previous_token_of_session(deliverer, deliverer_client):
    register_device(deliverer_client, "old-token")

    register_device(deliverer_client, "new-token")

    assert list_tokens(deliverer) == ["new-token"]


def test_register_takes_token_from_previous_user_of_phone(deliverer, deliverer_client):
    register_device(deliverer_client)
    next_user = DelivererFactory()

    register_device(build_client(next_user))

    assert (list_tokens(deliverer), list_tokens(next_user)) == ([], ["phone-token"])


def test_register_returns_422_for_unknown_platform(deliverer_client):
    assert register_device(deliverer_client, platform="web").status_code == 422
    assert not PushDevice.objects.exists()


@pytest.mark.django_db(transaction=True)
def test_register_stores_one_device_under_parallel_requests(deliverer):
    clients = [build_client(deliverer) for _ in range(5)]

    responses = run_concurrently(
        [lambda client=client: register_device(client) for client in clients]
    )

    assert {response.status_code for response in responses} == {204}
    assert PushDevice.objects.count() == 1


def test_logout_deletes_device(deliverer_client):
    register_device(deliverer_client)

    deliverer_client.post("/auth/logout")

    assert not PushDevice.objects.exists()


def test_list_push_devices_omits_expired_session(deliverer, deliverer_client):
    register_device(deliverer_client)

    with time_machine.travel(timezone.now() + TOKEN_IDLE_LIFETIME):
        assert list_tokens(deliverer) == []
