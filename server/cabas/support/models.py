from uuid import UUID

from django.db import models
from django.db.models import Q
from django.utils import timezone

from cabas.accounts.models import Role, User
from cabas.core.models import UuidModel
from cabas.deliveries.models import Delivery

MAX_MESSAGE_LENGTH = 2000
MAX_CLIENT_ID_LENGTH = 64
MAX_REASON_LENGTH = 500


class ThreadStatus(models.TextChoices):
    OPEN = "open"
    RESOLVED = "resolved"


class ThreadReason(models.TextChoices):
    """Why the server opened a thread about a delivery."""

    RECIPIENT_ABSENT = "recipient_absent"
    DAMAGED_GOODS = "damaged_goods"
    STORE_CLOSED = "store_closed"
    HANDOVER_LOCKED = "handover_locked"
    DELIVERY_OVERDUE = "delivery_overdue"


class Thread(UuidModel):
    """A user's one conversation with support. A new message from the user reopens it."""

    user = models.OneToOneField(User, on_delete=models.CASCADE, related_name="support_thread")
    status = models.CharField(max_length=10, choices=ThreadStatus, default=ThreadStatus.OPEN)
    delivery = models.ForeignKey(
        Delivery, null=True, on_delete=models.SET_NULL, related_name="support_threads"
    )
    assignee = models.ForeignKey(User, null=True, on_delete=models.PROTECT, related_name="+")
    last_message = models.ForeignKey(
        "ChatMessage", null=True, on_delete=models.SET_NULL, related_name="+"
    )
    updated_at = models.DateTimeField(default=timezone.now)
    user_unread_count = models.PositiveIntegerField(default=0)
    agent_unread_count = models.PositiveIntegerField(default=0)

    class Meta:
        indexes = [models.Index(fields=["status", "-updated_at"], name="thread_inbox")]

    def __str__(self) -> str:
        return str(self.user)


class MessageKind(models.TextChoices):
    USER = "user"
    AGENT = "agent"
    REPORT = "report"  # A system entry; `reason` says why the thread was opened.
    RESOLUTION = "resolution"  # A system entry: an agent resolved the thread.


def build_photo_directory(user_id: UUID) -> str:
    return f"chat/{user_id}"


def build_photo_path(message: "ChatMessage", filename: str) -> str:
    return f"{build_photo_directory(message.thread.user_id)}/{message.id}.jpg"


class ChatMessage(UuidModel):
    thread = models.ForeignKey(
        Thread, on_delete=models.CASCADE, related_name="messages", db_index=False
    )
    kind = models.CharField(max_length=10, choices=MessageKind)
    author = models.ForeignKey(User, null=True, on_delete=models.PROTECT, related_name="+")
    text = models.CharField(max_length=MAX_MESSAGE_LENGTH, blank=True)
    photo = models.FileField(upload_to=build_photo_path, blank=True)
    reason = models.CharField(max_length=20, choices=ThreadReason, blank=True)
    delivery = models.ForeignKey(Delivery, null=True, on_delete=models.SET_NULL, related_name="+")
    # Chosen by the sender's app, which uses it to match a pending message with the stored one.
    client_id = models.CharField(max_length=MAX_CLIENT_ID_LENGTH, blank=True)

    class Meta:
        indexes = [models.Index(fields=["thread", "-created_at"], name="message_by_thread")]


class AgentActionType(models.TextChoices):
    ASSIGN_THREAD = "assign_thread"
    UNASSIGN_THREAD = "unassign_thread"
    RESOLVE_THREAD = "resolve_thread"
    UNLOCK_HANDOVER = "unlock_handover"
    COMPLETE_DELIVERY = "complete_delivery"
    FAIL_DELIVERY = "fail_delivery"
    RELEASE_BOOKING = "release_booking"
    CANCEL_DELIVERY = "cancel_delivery"
    SUSPEND_USER = "suspend_user"
    REINSTATE_USER = "reinstate_user"
    ADJUST_WALLET = "adjust_wallet"


class AgentAction(UuidModel):
    """One entry of the append-only audit log. `user` is the account that the action affected."""

    agent = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    type = models.CharField(max_length=20, choices=AgentActionType)
    reason = models.CharField(max_length=MAX_REASON_LENGTH, blank=True)
    user = models.ForeignKey(
        User, null=True, on_delete=models.PROTECT, related_name="+", db_index=False
    )
    delivery = models.ForeignKey(Delivery, null=True, on_delete=models.PROTECT, related_name="+")
    amount_cents = models.IntegerField(null=True)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=Q(type=AgentActionType.ADJUST_WALLET, amount_cents__isnull=False)
                | (~Q(type=AgentActionType.ADJUST_WALLET) & Q(amount_cents=None)),
                name="agent_action_amount_matches_type",
            )
        ]
        indexes = [models.Index(fields=["user", "-created_at"], name="agent_action_by_user")]

    def __str__(self) -> str:
        return self.get_type_display()


class FaqEntry(UuidModel):
    audience = models.CharField(
        max_length=20,
        choices=[(role.value, role.label) for role in (Role.DELIVERER, Role.RETAILER_STAFF)],
        blank=True,
        help_text="Leave empty to show the entry to everyone.",
    )
    order = models.PositiveSmallIntegerField(help_text="Lower numbers come first.")
    question_en = models.CharField("question (English)", max_length=200)
    answer_en = models.TextField("answer (English)", max_length=2000)
    question_fr = models.CharField("question (French)", max_length=200)
    answer_fr = models.TextField("answer (French)", max_length=2000)

    class Meta:
        ordering = ["order"]
        verbose_name = "FAQ entry"
        verbose_name_plural = "FAQ entries"

    def __str__(self) -> str:
        return self.question_en
