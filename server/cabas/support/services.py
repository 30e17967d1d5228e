"""Threads and messages. Locks are taken in this order: user, delivery, thread."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from django.core.files.base import File
from django.db import transaction
from django.db.models import QuerySet

from cabas.accounts.locks import lock_user
from cabas.accounts.models import LIVE_STATUSES, Role, User, UserStatus
from cabas.core.errors import NotFoundError
from cabas.core.live import AGENTS_GROUP, Topic, get_user_group, publish_change
from cabas.core.rate_limits import RateLimit, consume_rate_limit
from cabas.deliveries.models import Delivery
from cabas.notifications.kinds import NotificationKind
from cabas.notifications.services import delete_notifications, notify_users
from cabas.support.audit import record_agent_action
from cabas.support.errors import EmptyMessageError, ThreadChangedError
from cabas.support.models import (
    AgentActionType,
    ChatMessage,
    MessageKind,
    Thread,
    ThreadReason,
    ThreadStatus,
)
from cabas.support.photos import reencode_photo

MESSAGE_RATE_LIMIT = RateLimit("chat-message", max_count=30, window=timedelta(minutes=1))
PHOTO_RATE_LIMIT = RateLimit("chat-photo", max_count=30, window=timedelta(hours=1))


@dataclass(frozen=True)
class MessageContent:
    text: str = ""
    photo: File[bytes] | None = None
    client_id: str = ""


def prepare_message(
    *, author: User, text: str, upload: File[bytes] | None, client_id: str
) -> MessageContent:
    """Apply the rate limits of `author` and re-encode `upload`.

    Call it outside any transaction: a refused photo must still count towards the limits, and no
    lock may be held while decoding.
    """
    if not text and not upload:
        raise EmptyMessageError
    consume_rate_limit(MESSAGE_RATE_LIMIT, str(author.id))
    if not upload:
        return MessageContent(text, None, client_id)
    consume_rate_limit(PHOTO_RATE_LIMIT, str(author.id))
    return MessageContent(text, reencode_photo(upload), client_id)


@transaction.atomic
def send_user_message(
    *, user: User, content: MessageContent, delivery: Delivery | None = None
) -> ChatMessage:
    """Add a message to the thread of `user`, and attach `delivery` to the thread if given."""
    thread = _lock_thread_and_user(user.id)
    _reopen_thread(thread)
    thread.delivery = delivery or thread.delivery
    if thread.agent_unread_count == 0:
        _notify_agents(thread)
    thread.agent_unread_count += 1
    return _append_message(thread, _build_message(MessageKind.USER, user, content))


@transaction.atomic
def send_agent_message(*, thread: Thread, agent: User, content: MessageContent) -> ChatMessage:
    """Reply in `thread`, and assign it to `agent` if it has no assignee."""
    thread = _lock_thread_and_user(thread.user_id)
    _reopen_thread(thread)
    thread.assignee = thread.assignee or agent
    if thread.user_unread_count == 0:
        notify_users(
            user_ids=[thread.user_id], kind=NotificationKind.SUPPORT_REPLY, subject_id=thread.id
        )
    thread.user_unread_count += 1
    return _append_message(thread, _build_message(MessageKind.AGENT, agent, content))


@transaction.atomic
def open_thread(*, user: User, delivery: Delivery, reason: ThreadReason) -> Thread:
    """Attach `delivery` to the thread of `user` and add a system entry for `reason`.

    Repeating the call changes nothing while that entry is the thread's last message.
    """
    thread = _lock_thread(user.id)
    last_message = thread.last_message
    if last_message and (last_message.reason, last_message.delivery_id) == (reason, delivery.id):
        return thread
    _reopen_thread(thread)
    thread.delivery = delivery
    _notify_agents(thread)
    thread.agent_unread_count += 1
    if reason == ThreadReason.DELIVERY_OVERDUE:
        # The only entry that the user did not cause, and so has not seen.
        thread.user_unread_count += 1
    _append_message(thread, ChatMessage(kind=MessageKind.REPORT, reason=reason, delivery=delivery))
    return thread


@transaction.atomic
def get_or_create_thread(*, user: User) -> Thread:
    return _lock_thread_and_user(user.id)


@transaction.atomic
def mark_read_by_user(*, message: ChatMessage) -> None:
    """Mark `message` and the earlier messages of its thread as read by the thread's user."""
    thread = _lock_thread(message.thread.user_id)
    unread_count = _list_later_messages(message).filter(kind=MessageKind.AGENT).count()
    if unread_count >= thread.user_unread_count:
        return
    thread.user_unread_count = unread_count
    _save_thread(thread)
    if unread_count == 0:
        delete_notifications(kind=NotificationKind.SUPPORT_REPLY, subject_id=thread.id)


@transaction.atomic
def mark_read_by_agents(*, message: ChatMessage) -> None:
    """Mark `message` and the earlier messages of its thread as read, for all agents."""
    thread = _lock_thread(message.thread.user_id)
    incoming_kinds = (MessageKind.USER, MessageKind.REPORT)
    unread_count = _list_later_messages(message).filter(kind__in=incoming_kinds).count()
    if unread_count >= thread.agent_unread_count:
        return
    thread.agent_unread_count = unread_count
    _save_thread(thread)
    if unread_count == 0:
        delete_notifications(kind=NotificationKind.SUPPORT_REQUEST, subject_id=thread.id)


@transaction.atomic
def assign_thread(*, thread: Thread, agent: User) -> None:
    thread = _lock_thread_and_user(thread.user_id)
    if thread.assignee_id == agent.id:
        return
    thread.assignee = agent
    _save_thread(thread)
    _record_thread_action(thread, agent, AgentActionType.ASSIGN_THREAD)


@transaction.atomic
def unassign_thread(*, thread: Thread, agent: User) -> None:
    thread = _lock_thread_and_user(thread.user_id)
    if thread.assignee_id is None:
        return
    thread.assignee = None
    _save_thread(thread)
    _record_thread_action(thread, agent, AgentActionType.UNASSIGN_THREAD)


@transaction.atomic
def resolve_thread(*, thread: Thread, agent: User, last_message_id: UUID | None = None) -> None:
    """Resolve `thread`, unless a message has arrived after `last_message_id`."""
    thread = _lock_thread_and_user(thread.user_id)
    if thread.status == ThreadStatus.RESOLVED:
        return
    if last_message_id and last_message_id != thread.last_message_id:
        raise ThreadChangedError
    thread.status = ThreadStatus.RESOLVED
    thread.agent_unread_count = 0
    _append_message(thread, ChatMessage(kind=MessageKind.RESOLUTION, author=agent))
    delete_notifications(kind=NotificationKind.SUPPORT_REQUEST, subject_id=thread.id)
    _record_thread_action(thread, agent, AgentActionType.RESOLVE_THREAD)


def _lock_thread(user_id: UUID) -> Thread:
    thread, _ = Thread.objects.select_for_update(no_key=True).get_or_create(user_id=user_id)
    return thread


def _lock_thread_and_user(user_id: UUID) -> Thread:
    """The user lock keeps a concurrent account deletion from leaving a thread behind."""
    if lock_user(user_id).status not in LIVE_STATUSES:
        raise NotFoundError
    return _lock_thread(user_id)


def _reopen_thread(thread: Thread) -> None:
    """A message in a resolved thread starts a new subject, with no delivery or assignee."""
    if thread.status == ThreadStatus.RESOLVED:
        thread.status = ThreadStatus.OPEN
        thread.delivery = None
        thread.assignee = None


def _build_message(kind: MessageKind, author: User, content: MessageContent) -> ChatMessage:
    return ChatMessage(
        kind=kind,
        author=author,
        text=content.text,
        photo=content.photo,
        client_id=content.client_id,
    )


def _append_message(thread: Thread, message: ChatMessage) -> ChatMessage:
    """Saving `message` writes its photo file, so call this after every check that can refuse."""
    message.thread = thread
    message.save()
    thread.last_message = message
    thread.updated_at = message.created_at
    _save_thread(thread)
    return message


def _save_thread(thread: Thread) -> None:
    thread.save()
    publish_change(get_user_group(thread.user_id), Topic.CHAT)
    publish_change(AGENTS_GROUP, Topic.INBOX)


def _list_later_messages(message: ChatMessage) -> QuerySet[ChatMessage]:
    return message.thread.messages.filter(created_at__gt=message.created_at)


def _notify_agents(thread: Thread) -> None:
    """Notify the assignee or, without an active one, every agent. Replaces the previous notice."""
    active_agents = User.objects.filter(role=Role.AGENT, status=UserStatus.ACTIVE)
    agent_ids = list(active_agents.values_list("id", flat=True))
    if thread.assignee_id in agent_ids:
        agent_ids = [thread.assignee_id]
    delete_notifications(kind=NotificationKind.SUPPORT_REQUEST, subject_id=thread.id)
    notify_users(user_ids=agent_ids, kind=NotificationKind.SUPPORT_REQUEST, subject_id=thread.id)


def _record_thread_action(thread: Thread, agent: User, action_type: AgentActionType) -> None:
    record_agent_action(
        agent=agent, action_type=action_type, user=thread.user, delivery=thread.delivery
    )
