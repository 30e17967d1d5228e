import pytest

from cabas.core.errors import ConflictError
from cabas.fulfillment.credentials import sign_pickup_token
from cabas.fulfillment.errors import InvalidPickupTokenError, PickupNotFoundError
from cabas.fulfillment.pickup import confirm_pickup, confirm_pickup_by_token, mark_ready
from tests.deliveries.factories import HANDOVER_CODE, DeliveryFactory
from tests.fulfillment.helpers import (
    find_codes,
    get_refusal,
    list_event_types,
    list_notification_kinds,
    post_action,
    reload_delivery,
)

pytestmark = pytest.mark.django_db


@pytest.fixture
def scan_token(store, staff):
    return lambda token: confirm_pickup_by_token(store=store, actor=staff, pickup_token=token)


def test_mark_ready_notifies_the_deliverer_once(staff):
    delivery = DeliveryFactory(booked=True)

    mark_ready(delivery=delivery, actor=staff)
    mark_ready(delivery=delivery, actor=staff)

    assert list_notification_kinds(delivery.deliverer) == ["order_ready"]


@pytest.mark.parametrize("service", [mark_ready, confirm_pickup])
def test_store_action_is_refused_without_a_deliverer(staff, service):
    delivery = DeliveryFactory()

    with pytest.raises(ConflictError):
        service(delivery=delivery, actor=staff)

    assert list_event_types(delivery) == []


def test_collect_reveals_the_recipient(deliverer, deliverer_client):
    delivery = DeliveryFactory(ready=True, deliverer=deliverer)

    body = post_action(deliverer_client, delivery, "collect").json()

    assert (body["status"], body["recipient"]["address"]) == ("collected", "8 rue des Tilleuls")


def test_collect_notifies_the_store(deliverer, deliverer_client, store, staff):
    delivery = DeliveryFactory(ready=True, deliverer=deliverer, store=store)

    post_action(deliverer_client, delivery, "collect")

    assert list_notification_kinds(staff) == ["order_collected"]


def test_collect_sends_the_code_once_when_repeated(deliverer, deliverer_client, read_sms):
    delivery = DeliveryFactory(ready=True, deliverer=deliverer)
    post_action(deliverer_client, delivery, "collect")

    response = post_action(deliverer_client, delivery, "collect")

    assert response.status_code == 200
    assert [find_codes(sms) for sms in read_sms()] == [[HANDOVER_CODE]]


def test_collect_returns_409_before_the_order_is_ready(deliverer, deliverer_client):
    delivery = DeliveryFactory(booked=True, deliverer=deliverer)

    response = post_action(deliverer_client, delivery, "collect")

    assert get_refusal(response) == (409, "order_not_ready")
    assert reload_delivery(delivery).status == "booked"


def test_scan_records_ready_then_collected_for_a_booked_order(store, deliverer_client, scan_token):
    delivery = DeliveryFactory(store=store)
    token = post_action(deliverer_client, delivery, "book").json()["pickupToken"]

    scan_token(token)

    assert list_event_types(delivery) == ["booked", "ready", "collected"]


def test_scan_collects_once_when_repeated(store, scan_token):
    delivery = DeliveryFactory(ready=True, store=store)

    statuses = {scan_token(sign_pickup_token(delivery)).status for _ in range(5)}

    assert statuses == {"collected"}
    assert list_event_types(delivery) == ["collected"]


def test_scan_refuses_the_token_of_another_store(scan_token):
    delivery = DeliveryFactory(ready=True)

    with pytest.raises(PickupNotFoundError):
        scan_token(sign_pickup_token(delivery))

    assert reload_delivery(delivery).status == "ready"


def test_scan_refuses_the_token_of_a_released_booking(store, deliverer_client, scan_token):
    delivery = DeliveryFactory(store=store)
    released_token = post_action(deliverer_client, delivery, "book").json()["pickupToken"]
    post_action(deliverer_client, delivery, "cancel")
    post_action(deliverer_client, delivery, "book")

    with pytest.raises(InvalidPickupTokenError):
        scan_token(released_token)

    assert reload_delivery(delivery).status == "booked"


@pytest.mark.parametrize("template", ["https://example.com", "{id}", "{id}:signature", "{id}:é"])
def test_scan_refuses_an_unsigned_token(store, scan_token, template):
    delivery = DeliveryFactory(ready=True, store=store)

    with pytest.raises(InvalidPickupTokenError):
        scan_token(template.format(id=delivery.id.hex))

    assert reload_delivery(delivery).status == "ready"
