from datetime import timedelta
from uuid import UUID

from django.db import models
from django.db.models import Case, ExpressionWrapper, F, Q, QuerySet, When

from cabas.accounts.models import Role, User
from cabas.deliveries.models import ACTIVE_STATUSES, Delivery, DeliveryStatus
from cabas.support.models import ChatMessage, Thread, ThreadStatus

# A cursor holds one value, so priority and time share one sort key.
URGENT_SORT_OFFSET = timedelta(days=100 * 365)

# The deliverer is on the way or, after a failure, still has the goods.
IS_URGENT = Q(status=ThreadStatus.OPEN, delivery__isnull=False) & (
    Q(delivery__status__in=ACTIVE_STATUSES)
    | Q(delivery__status=DeliveryStatus.FAILED, delivery__returned_at=None)
)
# The joined tables have 200 columns, which take longer to compile than the query takes to run.
INBOX_FIELDS = (
    "status",
    "agent_unread_count",
    *(f"user__{name}" for name in ("first_name", "role", "status", "email", "phone")),
    "user__staff_member__store__name",
    "assignee__first_name",
    *(f"delivery__{name}" for name in ("order_ref", "status", "store__name")),
    *(
        f"last_message__{name}"
        for name in ("client_id", "kind", "text", "photo", "reason", "created_at")
    ),
    "last_message__author__first_name",
    "last_message__delivery__order_ref",
)


class InboxFilter(models.TextChoices):
    OPEN = "open"
    MINE = "mine"
    RESOLVED = "resolved"


def count_unread_messages(*, user: User) -> int:
    """Return how many messages from support `user` has not read."""
    counts = Thread.objects.filter(user=user).values_list("user_unread_count", flat=True)
    return counts.first() or 0


def find_user_thread(*, user: User) -> Thread | None:
    return Thread.objects.filter(user=user).select_related("delivery__store").first()


def list_readable_messages(*, reader: User) -> QuerySet[ChatMessage]:
    """Return every message for an agent, and for anyone else those of their own thread."""
    messages = ChatMessage.objects.select_related("author", "delivery")
    return messages if reader.role == Role.AGENT else messages.filter(thread__user=reader)


def find_attachable_delivery(*, user: User, delivery_id: UUID | None) -> Delivery | None:
    """Return the delivery if `user` is its deliverer or works at its store."""
    if delivery_id is None:
        return None
    is_party = Q(deliverer=user) | Q(store__staff_members__user=user)
    return Delivery.objects.filter(is_party, id=delivery_id).first()


def list_threads() -> QuerySet[Thread]:
    return Thread.objects.select_related(
        "user__staff_member__store",
        "assignee",
        "delivery__store",
        "last_message__author",
        "last_message__delivery",
    ).annotate(is_urgent=ExpressionWrapper(IS_URGENT, output_field=models.BooleanField()))


def list_inbox_threads(*, agent: User, inbox_filter: InboxFilter) -> QuerySet[Thread]:
    """Return threads with a `sort_key` that, descending, gives urgent ones first, then newest."""
    threads = list_threads().only(*INBOX_FIELDS).filter(last_message__isnull=False)
    if inbox_filter == InboxFilter.RESOLVED:
        return threads.filter(status=ThreadStatus.RESOLVED).annotate(sort_key=F("updated_at"))
    if inbox_filter == InboxFilter.MINE:
        threads = threads.filter(assignee=agent)
    return threads.filter(status=ThreadStatus.OPEN).annotate(
        sort_key=Case(
            When(IS_URGENT, then=F("updated_at") + URGENT_SORT_OFFSET), default=F("updated_at")
        )
    )
