from unittest.mock import patch

import pytest
import time_machine
from django.db import transaction
from django.utils import timezone

from cabas.notifications.gateway import PushGatewayError
from cabas.notifications.kinds import NotificationCategory, NotificationKind
from cabas.notifications.models import MutedCategory, Notification
from cabas.notifications.services import notify_users
from cabas.notifications.tasks import ABANDON_AFTER, FIRST_RETRY_DELAY, send_due_pushes
from dev.push import SentPush
from tests.accounts.factories import DelivererFactory
from tests.helpers import run_concurrently
from tests.notifications.factories import NotificationFactory


def create_due_notification(**fields):
    return NotificationFactory(push_due_at=timezone.now(), **fields)


def send_while_gateway_fails(push_gateway):
    with patch.object(push_gateway, "send", side_effect=PushGatewayError("timeout")):
        send_due_pushes()


def test_notify_users_pushes_after_commit(
    deliverer, push_gateway, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        notify_users(
            user_ids=[deliverer.id], kind=NotificationKind.REFERRAL_BONUS, amount_cents=500
        )
        assert push_gateway.sent_pushes == []

    body = "€5.00 was added to your wallet."
    assert push_gateway.sent_pushes == [
        SentPush(deliverer.id, "Referral bonus", body, Notification.objects.get().id)
    ]


def test_notify_users_pushes_nothing_after_rollback(deliverer, push_gateway):
    with transaction.atomic():
        notify_users(user_ids=[deliverer.id], kind=NotificationKind.BADGE_EARNED)
        transaction.set_rollback(True)

    send_due_pushes()

    assert push_gateway.sent_pushes == []


def test_push_uses_language_of_user(db, push_gateway):
    create_due_notification(user=DelivererFactory(language="fr"))

    send_due_pushes()

    assert push_gateway.sent_pushes[0].title == "Pourboire reçu"


def test_push_is_sent_once_when_task_runs_twice(db, push_gateway):
    create_due_notification()

    send_due_pushes()
    send_due_pushes()

    assert len(push_gateway.sent_pushes) == 1


@pytest.mark.django_db(transaction=True)
def test_push_is_sent_once_by_parallel_workers(deliverer, push_gateway):
    for _ in range(10):
        create_due_notification(user=deliverer)

    run_concurrently([send_due_pushes] * 4)

    assert len(push_gateway.sent_pushes) == 10


def test_push_is_skipped_when_category_is_muted(deliverer, push_gateway):
    MutedCategory.objects.create(user=deliverer, category=NotificationCategory.WALLET)
    create_due_notification(user=deliverer)
    create_due_notification(user=deliverer, kind=NotificationKind.BANK_ACCOUNT_CHANGED)

    send_due_pushes()

    assert [push.title for push in push_gateway.sent_pushes] == ["Bank account changed"]


def test_push_is_skipped_when_notification_is_read(db, push_gateway):
    create_due_notification(read_at=timezone.now())

    send_due_pushes()

    assert push_gateway.sent_pushes == []


def test_failed_push_still_shows_in_inbox(deliverer, deliverer_client, push_gateway):
    create_due_notification(user=deliverer)

    send_while_gateway_fails(push_gateway)

    assert len(deliverer_client.get("/notifications").json()["results"]) == 1


def test_failed_push_is_not_retried_before_delay(db, push_gateway):
    create_due_notification()
    send_while_gateway_fails(push_gateway)

    send_due_pushes()

    assert push_gateway.sent_pushes == []


def test_failed_push_is_retried_after_delay(db, push_gateway):
    create_due_notification()
    send_while_gateway_fails(push_gateway)

    with time_machine.travel(timezone.now() + FIRST_RETRY_DELAY):
        send_due_pushes()

    assert len(push_gateway.sent_pushes) == 1


def test_push_is_abandoned_when_too_old(db, push_gateway):
    create_due_notification(created_at=timezone.now() - ABANDON_AFTER)

    send_due_pushes()

    assert push_gateway.sent_pushes == []
    assert Notification.objects.get().push_due_at is None


def test_push_that_cannot_render_does_not_block_later_ones(db, push_gateway):
    create_due_notification(params={})
    valid_notification = create_due_notification()

    send_due_pushes()

    assert [push.notification_id for push in push_gateway.sent_pushes] == [valid_notification.id]
