from dataclasses import dataclass

from django.db.models import Case, Exists, F, OuterRef, Q, QuerySet, Sum, When

from cabas.accounts.models import LIVE_STATUSES, User, UserStatus
from cabas.deliveries.models import ACTIVE_STATUSES
from cabas.wallet.models import BankAccount, TransactionStatus, WalletTransaction, Withdrawal


@dataclass(frozen=True)
class Wallet:
    balance_cents: int
    pending_tips_cents: int
    pending_tip_count: int
    bank_account: BankAccount | None


def get_wallet(*, user: User) -> Wallet:
    active_deliveries = user.deliveries.filter(status__in=ACTIVE_STATUSES)
    pending_tips = list(active_deliveries.values_list("tip_cents", flat=True))
    return Wallet(
        balance_cents=get_balance_cents(user=user),
        pending_tips_cents=sum(pending_tips),
        pending_tip_count=len(pending_tips),
        bank_account=find_bank_account(user=user),
    )


def get_balance_cents(*, user: User) -> int:
    transactions = user.wallet_transactions.exclude(status=TransactionStatus.FAILED)
    balance_cents: int = transactions.aggregate(total=Sum("amount_cents", default=0))["total"]
    return balance_cents


def find_bank_account(*, user: User) -> BankAccount | None:
    return BankAccount.objects.filter(user=user).first()


def list_transactions(*, user: User) -> QuerySet[WalletTransaction]:
    """Return the ledger rows of `user`, annotated with what the app shows beside each."""
    is_named_friend = Q(referred_user__status__in=LIVE_STATUSES) & ~Q(referred_user=user)
    return user.wallet_transactions.select_related("withdrawal").annotate(
        store_name=F("delivery__store__name"),
        referred_name=Case(When(is_named_friend, then=F("referred_user__first_name"))),
        sent_at=F("withdrawal__batch__created_at"),
    )


def list_unexported_withdrawals() -> QuerySet[Withdrawal]:
    withdrawals = Withdrawal.objects.filter(batch=None).select_related("transaction")
    return withdrawals.order_by("transaction__created_at", "pk")


def list_unclaimed_payouts() -> QuerySet[Withdrawal]:
    """Return the withdrawals that failed after their account was deleted.

    Deletion needs a zero balance, so an earlier refund was followed by a withdrawal or a forfeit.
    """
    later_rows = WalletTransaction.objects.filter(
        user=OuterRef("transaction__user"), created_at__gt=OuterRef("settled_at")
    )
    return Withdrawal.objects.filter(
        ~Exists(later_rows),
        transaction__status=TransactionStatus.FAILED,
        transaction__user__status=UserStatus.DELETED,
    )
