from django.db import models
from django.db.models import Q

from cabas.accounts.models import User
from cabas.core.models import UuidModel
from cabas.deliveries.models import Delivery


class TransactionType(models.TextChoices):
    TIP = "tip"
    REFERRAL_BONUS = "referral_bonus"
    WITHDRAWAL = "withdrawal"
    ADJUSTMENT = "adjustment"


class TransactionStatus(models.TextChoices):
    PENDING = "pending"
    AVAILABLE = "available"
    PAID = "paid"
    FAILED = "failed"


class WalletTransaction(UuidModel):
    """A ledger row. Only the status of a withdrawal ever changes."""

    user = models.ForeignKey(
        User, on_delete=models.PROTECT, related_name="wallet_transactions", db_index=False
    )
    type = models.CharField(max_length=20, choices=TransactionType)
    status = models.CharField(max_length=10, choices=TransactionStatus)
    amount_cents = models.IntegerField()
    delivery = models.OneToOneField(
        Delivery, null=True, on_delete=models.PROTECT, related_name="tip_transaction"
    )
    referred_user = models.ForeignKey(User, null=True, on_delete=models.PROTECT, related_name="+")

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=Q(type=TransactionType.TIP, amount_cents__gt=0, delivery__isnull=False)
                | Q(
                    type=TransactionType.REFERRAL_BONUS,
                    amount_cents__gt=0,
                    referred_user__isnull=False,
                )
                | Q(type=TransactionType.WITHDRAWAL, amount_cents__lt=0)
                | (Q(type=TransactionType.ADJUSTMENT) & ~Q(amount_cents=0)),
                name="wallet_amount_matches_type",
            ),
            models.UniqueConstraint(
                fields=["user", "referred_user"], name="wallet_referral_bonus_unique"
            ),
        ]
        indexes = [
            models.Index(
                fields=["user", "-created_at"],
                include=["type", "status", "amount_cents"],
                name="wallet_by_user",
            )
        ]
