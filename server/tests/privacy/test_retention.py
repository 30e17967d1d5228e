from datetime import timedelta

import pytest
from django.utils import timezone

from cabas.accounts.models import User, UserStatus
from cabas.deliveries.models import Delivery
from cabas.notifications.kinds import NotificationKind
from cabas.notifications.models import Notification
from cabas.privacy.tasks import apply_retention
from cabas.ratings.models import Rating, RatingSource
from tests.accounts.factories import DelivererFactory
from tests.deliveries.factories import DeliveryFactory

pytestmark = pytest.mark.django_db

RECIPIENT_FIELDS = (
    "recipient_name",
    "recipient_phone",
    "address",
    "lat",
    "lon",
    "access_notes",
    "handover_code",
)


def get_past_time(*, days):
    return timezone.now() - timedelta(days=days)


def test_apply_retention_erases_the_recipient_90_days_after_the_end():
    DeliveryFactory(delivered=True, access_notes="Door code 1234", ended_at=get_past_time(days=91))

    apply_retention()

    assert not any(Delivery.objects.values_list(*RECIPIENT_FIELDS).get())


def test_apply_retention_keeps_the_recipient_of_recent_and_unfinished_deliveries():
    DeliveryFactory(delivered=True, ended_at=get_past_time(days=89))
    DeliveryFactory(created_at=get_past_time(days=91))

    apply_retention()

    assert not Delivery.objects.filter(recipient_name="").exists()


def test_apply_retention_erases_the_comment_and_keeps_the_stars():
    delivery = DeliveryFactory(delivered=True, ended_at=get_past_time(days=91))
    Rating.objects.create(
        delivery=delivery,
        deliverer=delivery.deliverer,
        source=RatingSource.RECIPIENT,
        stars=5,
        comment="Thanks from Léa",
    )

    apply_retention()

    assert Rating.objects.values_list("stars", "comment").get() == (5, "")


def test_apply_retention_changes_nothing_when_run_twice():
    DeliveryFactory(delivered=True, ended_at=get_past_time(days=91))
    apply_retention()
    erased_delivery = Delivery.objects.values().get()

    apply_retention()

    assert Delivery.objects.values().get() == erased_delivery


def test_apply_retention_deletes_only_old_notifications(deliverer):
    fields = {"user": deliverer, "kind": NotificationKind.SUPPORT_REPLY}
    Notification.objects.create(**fields, created_at=get_past_time(days=91))
    recent_notification = Notification.objects.create(**fields, created_at=get_past_time(days=89))

    apply_retention()

    assert Notification.objects.get() == recent_notification


def test_apply_retention_deletes_only_stale_unverified_sign_ups():
    DelivererFactory(status=UserStatus.PENDING_PHONE, created_at=get_past_time(days=8))
    recent_sign_up = DelivererFactory(status=UserStatus.PENDING_PHONE)
    verified_user = DelivererFactory(created_at=get_past_time(days=8))

    apply_retention()

    assert set(User.objects.all()) == {recent_sign_up, verified_user}
