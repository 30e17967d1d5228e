from django.db import models
from django.db.models import Q

from cabas.accounts.models import User
from cabas.core.encryption import EncryptedTextField
from cabas.core.models import UuidModel
from cabas.deliveries.models import Delivery
from cabas.wallet.ibans import mask_iban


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


WITHDRAWAL_STATUSES = (TransactionStatus.PENDING, TransactionStatus.PAID, TransactionStatus.FAILED)


class WalletTransaction(UuidModel):
    """A ledger row. A trigger refuses every change but the settlement of a pending withdrawal."""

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
    # Set on an agent's adjustment. An adjustment without an agent is a forfeited balance.
    agent = models.ForeignKey(User, null=True, on_delete=models.PROTECT, related_name="+")
    reason = models.CharField(max_length=500, blank=True)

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
            models.CheckConstraint(
                condition=Q(type=TransactionType.WITHDRAWAL, status__in=WITHDRAWAL_STATUSES)
                | (~Q(type=TransactionType.WITHDRAWAL) & Q(status=TransactionStatus.AVAILABLE)),
                name="wallet_status_matches_type",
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


class BankDetails(models.Model):
    iban = EncryptedTextField()
    holder_name = EncryptedTextField()

    class Meta:
        abstract = True

    @property
    def masked_iban(self) -> str:
        return mask_iban(self.iban)


class BankAccount(BankDetails):
    user = models.OneToOneField(
        User, primary_key=True, on_delete=models.CASCADE, related_name="bank_account"
    )
    # When a payout to this IBAN was first recorded as paid.
    verified_at = models.DateTimeField(null=True)


class PayoutBatch(UuidModel):
    """Withdrawals that were exported together, with the file exactly as it was first written."""

    created_by = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    withdrawal_count = models.PositiveIntegerField()
    total_cents = models.PositiveBigIntegerField()
    document = EncryptedTextField()

    class Meta:
        verbose_name_plural = "payout batches"

    def __str__(self) -> str:
        return self.id.hex


class Withdrawal(BankDetails):
    """The payout of a withdrawal row, to the bank details that the user had at the request."""

    transaction = models.OneToOneField(
        WalletTransaction, primary_key=True, on_delete=models.PROTECT, related_name="withdrawal"
    )
    batch = models.ForeignKey(
        PayoutBatch, null=True, on_delete=models.PROTECT, related_name="withdrawals"
    )
    settled_at = models.DateTimeField(null=True)

    def __str__(self) -> str:
        return self.reference

    @property
    def reference(self) -> str:
        """The end-to-end id in the bank's file and reports, which allows 35 characters."""
        return self.transaction_id.hex

    @property
    def amount_cents(self) -> int:
        """The amount to pay, which is positive."""
        return -self.transaction.amount_cents


class UnclaimedPayout(Withdrawal):
    """Lists the failed payouts of deleted accounts on their own page of the admin site."""

    class Meta:
        proxy = True
