import logging
from datetime import timedelta

from celery import shared_task
from django.db import transaction
from django.utils import timezone, translation

from cabas.notifications.gateway import PushGatewayError, get_push_gateway
from cabas.notifications.models import Notification
from cabas.notifications.rendering import get_template, render_body, render_title
from cabas.notifications.selectors import get_push_settings

logger = logging.getLogger(__name__)

FIRST_RETRY_DELAY = timedelta(seconds=30)
ABANDON_AFTER = timedelta(hours=1)


@shared_task
def send_due_pushes() -> None:
    while _process_next_push():
        pass


@transaction.atomic
def _process_next_push() -> bool:
    """Send or skip the oldest due push under its row lock. Return whether to go on."""
    notification = (
        Notification.objects.select_for_update(of=["self"], skip_locked=True)
        .select_related("user")
        .filter(push_due_at__lte=timezone.now())
        .order_by("push_due_at")
        .first()
    )
    if notification is None:
        return False
    try:
        if _needs_push(notification):
            _send_push(notification)
    except PushGatewayError as error:
        _schedule_retry(notification, error)
        return False
    except Exception:
        # The row would otherwise stay first in the queue and block every later push.
        logger.exception("Push %s of kind %s dropped", notification.id, notification.kind)
    notification.push_due_at = None
    notification.save(update_fields=["push_due_at"])
    return True


def _needs_push(notification: Notification) -> bool:
    if notification.read_at or timezone.now() - notification.created_at > ABANDON_AFTER:
        return False
    category = get_template(notification).category
    return get_push_settings(user=notification.user).get(category, True)


def _send_push(notification: Notification) -> None:
    with translation.override(notification.user.language):
        title, body = render_title(notification), render_body(notification)
    get_push_gateway().send(
        user_id=notification.user_id, title=title, body=body, notification_id=notification.id
    )


def _schedule_retry(notification: Notification, error: PushGatewayError) -> None:
    retry_delay = FIRST_RETRY_DELAY * 2**notification.push_attempt_count
    notification.push_attempt_count += 1
    notification.push_due_at = timezone.now() + retry_delay
    notification.save(update_fields=["push_attempt_count", "push_due_at"])
    logger.warning(
        "Push %s failed on attempt %d: %s", notification.id, notification.push_attempt_count, error
    )
