from datetime import UTC, datetime

import pytest
import time_machine
from django.utils import timezone

from cabas.core.errors import ConflictError
from cabas.deliveries.models import Delivery
from cabas.fulfillment.closing import cancel_delivery
from cabas.fulfillment.errors import OrderRefTakenError, TipNotHigherError
from cabas.fulfillment.publishing import (
    edit_delivery,
    publish_deliveries,
    publish_delivery,
    raise_tip,
    republish_delivery,
)
from tests.deliveries.factories import HANDOVER_CODE, DeliveryFactory
from tests.fulfillment.helpers import (
    build_details,
    find_codes,
    get_relative_time,
    list_event_types,
    reload_delivery,
)
from tests.helpers import count_queries
from tests.stores.factories import StoreFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def edit_order(staff):
    def edit(delivery, **overrides):
        window = {"window_start": delivery.window_start, "window_end": delivery.window_end}
        details = build_details(delivery.store, **{**window, **overrides})
        return edit_delivery(delivery=delivery, actor=staff, details=details)

    return edit


@time_machine.travel(datetime(2027, 3, 12, 9, tzinfo=UTC))
@pytest.mark.parametrize(
    ("language", "expected_text"),
    [
        ("en", "Marché Bellevue: delivery on 12/03 18:00-20:00. Code for the driver:"),
        ("fr", "Marché Bellevue : livraison le 12/03 18:00-20:00. Code pour le livreur :"),
    ],
)
def test_publish_sends_the_sms_in_the_stores_language_and_zone(
    settings, staff, read_sms, language, expected_text
):
    store = StoreFactory(language=language)
    details = build_details(store, window_start="2027-03-12T17:00Z", window_end="2027-03-12T19:00Z")

    delivery = publish_delivery(store=store, actor=staff, details=details)

    link = f"{settings.PUBLIC_URL}/t/{delivery.tracking_token}"
    expected_body = f"{expected_text} {delivery.handover_code}. {link}"
    assert read_sms() == [{"to": "+33698765432", "body": expected_body}]


@pytest.mark.parametrize("store_name", ["Cave 1789", "Drive 44000", "1664 & 2000"])
def test_publish_sms_holds_no_other_run_of_four_digits(staff, read_sms, store_name):
    store = StoreFactory(name=store_name)

    delivery = publish_delivery(store=store, actor=staff, details=build_details(store))

    assert find_codes(read_sms()[0]) == [delivery.handover_code]


def test_publish_writes_nothing_when_one_order_ref_is_taken(store, staff, read_sms):
    DeliveryFactory(store=store, order_ref="taken")
    details_list = [build_details(store, order_ref=order_ref) for order_ref in ("new", "taken")]

    with pytest.raises(OrderRefTakenError):
        publish_deliveries(store=store, actor=staff, details_list=details_list)

    assert Delivery.objects.count() == 1
    assert read_sms() == []


def test_publish_query_count_is_equal_for_1_and_20_orders(store, staff):
    def count_publish_queries(order_refs):
        details_list = [build_details(store, order_ref=str(ref)) for ref in order_refs]
        return count_queries(
            lambda: publish_deliveries(store=store, actor=staff, details_list=details_list)
        )

    assert count_publish_queries([0]) == count_publish_queries(range(1, 21))


def test_edit_sends_no_sms_when_the_window_and_phone_are_unchanged(edit_order, read_sms):
    delivery = edit_order(DeliveryFactory(), bags=5)

    assert reload_delivery(delivery).bags == 5
    assert read_sms() == []


def test_edit_sends_a_new_window_with_the_same_code(edit_order, read_sms):
    edit_order(DeliveryFactory(), window_end=get_relative_time(hours=8))

    [sms] = read_sms()
    assert "moved to" in sms["body"]
    assert find_codes(sms) == [HANDOVER_CODE]


def test_edit_replaces_the_code_and_link_for_a_new_phone(edit_order, read_sms):
    original = DeliveryFactory()

    edited = reload_delivery(edit_order(original, recipient_phone="06 11 22 33 44"))

    assert edited.handover_code != original.handover_code
    assert edited.tracking_token != original.tracking_token
    assert [(sms["to"], find_codes(sms)) for sms in read_sms()] == [
        ("+33611223344", [edited.handover_code])
    ]


def test_edit_is_refused_once_booked(edit_order):
    delivery = DeliveryFactory(booked=True)

    with pytest.raises(ConflictError):
        edit_order(delivery, bags=5)

    assert reload_delivery(delivery).bags == 3


def test_edit_is_refused_for_a_taken_order_ref(store, edit_order):
    DeliveryFactory(store=store, order_ref="taken")
    delivery = DeliveryFactory(store=store)

    with pytest.raises(OrderRefTakenError):
        edit_order(delivery, order_ref="taken")

    assert list_event_types(delivery) == []


def test_raise_tip_stores_a_higher_tip(staff):
    delivery = raise_tip(delivery=DeliveryFactory(), actor=staff, tip_cents=750)

    assert reload_delivery(delivery).tip_cents == 750


def test_raise_tip_refuses_a_lower_tip(staff):
    delivery = DeliveryFactory()

    with pytest.raises(TipNotHigherError):
        raise_tip(delivery=delivery, actor=staff, tip_cents=500)

    assert reload_delivery(delivery).tip_cents == 600


def test_cancel_tells_the_recipient_once_without_the_code(staff, read_sms):
    delivery = DeliveryFactory(booked=True)

    cancel_delivery(delivery=delivery, actor=staff)
    cancel_delivery(delivery=delivery, actor=staff)

    [sms] = read_sms()
    assert "cancelled" in sms["body"]
    assert find_codes(sms) == []


def test_cancel_is_refused_to_staff_once_ready(staff):
    delivery = DeliveryFactory(ready=True)

    with pytest.raises(ConflictError):
        cancel_delivery(delivery=delivery, actor=staff)

    assert reload_delivery(delivery).status == "ready"


def test_republish_reuses_the_order_ref_in_a_new_delivery(store, staff):
    expired = DeliveryFactory(store=store, status="expired", order_ref="48213")

    replacement = republish_delivery(delivery=expired, actor=staff, details=build_details(store))

    assert (replacement.status, replacement.order_ref) == ("open", "48213")
    assert list_event_types(expired) == ["republished"]


@pytest.mark.parametrize(
    "fields", [{}, {"failed": True}, {"status": "expired", "republished_at": timezone.now()}]
)
def test_republish_is_refused_in_a_wrong_state(store, staff, fields):
    delivery = DeliveryFactory(store=store, **fields)

    with pytest.raises(ConflictError):
        republish_delivery(delivery=delivery, actor=staff, details=build_details(store))

    assert Delivery.objects.count() == 1
