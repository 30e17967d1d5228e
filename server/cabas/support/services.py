"""Threads and messages. Locks are taken in this order: user, delivery, thread."""

from functools import partial
from uuid import UUID

from django.core.files.storage import default_storage
from django.db import transaction

from cabas.accounts.models import Role, User, UserStatus
from cabas.core.live import AGENTS_GROUP, Topic, get_user_group, publish_change
from cabas.deliveries.models import Delivery
from cabas.notifications.kinds import NotificationKind
from cabas.notifications.services import notify_users
from cabas.support.models import (
    AgentAction,
    AgentActionType,
    ChatMessage,
    MessageKind,
    Thread,
    ThreadReason,
    ThreadStatus,
)


@transaction.atomic
def open_thread(*, user: User, delivery: Delivery, reason: ThreadReason) -> Thread:
    """Attach `delivery` to the thread of `user` and add a system entry for `reason`.

    Repeating the call changes nothing while that entry is the thread's last message.
    """
    thread, _ = Thread.objects.select_for_update(no_key=True).get_or_create(user=user)
    last_message = thread.last_message
    if last_message and (last_message.reason, last_message.delivery_id) == (reason, delivery.id):
        return thread
    _notify_agents(thread)
    thread.status = ThreadStatus.OPEN
    thread.delivery = delivery
    thread.agent_unread_count += 1
    thread.last_message = ChatMessage.objects.create(
        thread=thread, kind=MessageKind.REPORT, reason=reason, delivery=delivery
    )
    thread.updated_at = thread.last_message.created_at
    thread.save()
    _publish_thread_change(thread)
    return thread


@transaction.atomic
def erase_user_threads(*, user: User) -> None:
    """Delete the thread of `user` with its messages and, after the commit, its photo files."""
    photo_messages = ChatMessage.objects.filter(thread__user=user).exclude(photo="")
    for photo_name in photo_messages.values_list("photo", flat=True):
        transaction.on_commit(partial(default_storage.delete, photo_name), robust=True)
    Thread.objects.filter(user=user).delete()
    # The reason of a wallet adjustment is part of a financial record.
    AgentAction.objects.filter(user=user).exclude(type=AgentActionType.ADJUST_WALLET).update(
        reason=""
    )
    publish_change(AGENTS_GROUP, Topic.INBOX)


def _notify_agents(thread: Thread) -> None:
    agent_ids: list[UUID] = list(
        User.objects.filter(role=Role.AGENT, status=UserStatus.ACTIVE).values_list("id", flat=True)
    )
    notify_users(user_ids=agent_ids, kind=NotificationKind.SUPPORT_REQUEST, subject_id=thread.id)


def _publish_thread_change(thread: Thread) -> None:
    publish_change(get_user_group(thread.user_id), Topic.CHAT)
    publish_change(AGENTS_GROUP, Topic.INBOX)
