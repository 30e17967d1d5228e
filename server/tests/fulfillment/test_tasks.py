import pytest
from django.utils import timezone

from cabas.deliveries.models import LateCancellation
from cabas.fulfillment import tasks
from cabas.support.models import ChatMessage
from tests.deliveries.factories import DeliveryFactory
from tests.fulfillment.helpers import get_relative_time, list_notification_kinds, reload_delivery
from tests.helpers import run_concurrently

pytestmark = pytest.mark.django_db


def create_past_delivery(*, minutes_after_window, **fields):
    return DeliveryFactory(
        window_start=get_relative_time(hours=-3),
        window_end=get_relative_time(minutes=-minutes_after_window),
        **fields,
    )


@pytest.mark.parametrize(
    ("fields", "minutes_after_window", "expected_status"),
    [
        ({}, -1, "open"),
        ({}, 1, "expired"),
        ({"booked": True}, 29, "booked"),
        ({"booked": True}, 31, "expired"),
        ({"ready": True}, 31, "expired"),
        ({"collected": True}, 31, "collected"),
    ],
)
def test_expiry_follows_the_deadline_of_each_status(fields, minutes_after_window, expected_status):
    delivery = create_past_delivery(minutes_after_window=minutes_after_window, **fields)

    tasks.expire_open_deliveries()
    tasks.expire_uncollected_deliveries()

    assert reload_delivery(delivery).status == expected_status


def test_expiry_tells_each_party_once_when_run_twice(store, staff, read_sms):
    delivery = create_past_delivery(minutes_after_window=31, booked=True, store=store)

    tasks.expire_uncollected_deliveries()
    tasks.expire_uncollected_deliveries()

    assert len(read_sms()) == 1
    assert list_notification_kinds(staff) == ["order_expired"]
    assert list_notification_kinds(delivery.deliverer) == ["booking_expired"]


@pytest.mark.django_db(transaction=True)
def test_expiry_sends_one_sms_when_run_in_parallel(read_sms):
    create_past_delivery(minutes_after_window=1)

    run_concurrently([tasks.expire_open_deliveries] * 3)

    assert len(read_sms()) == 1


@pytest.mark.parametrize(
    ("fields", "expected_count"),
    [
        ({"booked": True}, 0),
        ({"ready": True}, 1),
        ({"ready": True, "store_closed_reported_at": timezone.now()}, 0),
    ],
)
def test_expiry_counts_as_late_only_when_the_order_was_collectable(fields, expected_count):
    create_past_delivery(minutes_after_window=31, **fields)

    tasks.expire_uncollected_deliveries()

    assert LateCancellation.objects.count() == expected_count


@pytest.mark.parametrize(("minutes_after_window", "expected_count"), [(29, 0), (31, 1)])
def test_overdue_delivery_is_reported_once(minutes_after_window, expected_count):
    create_past_delivery(minutes_after_window=minutes_after_window, collected=True)

    tasks.report_overdue_deliveries()
    tasks.report_overdue_deliveries()

    assert ChatMessage.objects.filter(reason="delivery_overdue").count() == expected_count


@pytest.mark.parametrize(("minutes_ahead", "expected"), [(121, []), (119, ["order_unbooked"])])
def test_store_is_warned_once_two_hours_before_the_window(store, staff, minutes_ahead, expected):
    DeliveryFactory(store=store, window_start=get_relative_time(minutes=minutes_ahead))

    tasks.warn_unbooked_deliveries()
    tasks.warn_unbooked_deliveries()

    assert list_notification_kinds(staff) == expected


@pytest.mark.parametrize(
    ("minutes_ahead", "booking_age_minutes", "expected"),
    [(61, 120, []), (59, 120, ["pickup_reminder"]), (30, 5, [])],
)
def test_deliverer_is_reminded_once_an_hour_before_the_window(
    minutes_ahead, booking_age_minutes, expected
):
    delivery = DeliveryFactory(
        booked=True,
        booked_at=get_relative_time(minutes=-booking_age_minutes),
        window_start=get_relative_time(minutes=minutes_ahead),
    )

    tasks.send_pickup_reminders()
    tasks.send_pickup_reminders()

    assert list_notification_kinds(delivery.deliverer) == expected
