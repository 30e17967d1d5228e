from dataclasses import dataclass

from django.db.models import F, QuerySet, Sum

from cabas.accounts.models import User
from cabas.deliveries.models import ACTIVE_STATUSES
from cabas.wallet.models import BankAccount, TransactionStatus, WalletTransaction


@dataclass(frozen=True)
class Wallet:
    balance_cents: int
    pending_tips_cents: int
    bank_account: BankAccount | None


def get_wallet(*, user: User) -> Wallet:
    active_deliveries = user.deliveries.filter(status__in=ACTIVE_STATUSES)
    return Wallet(
        balance_cents=get_balance_cents(user=user),
        pending_tips_cents=active_deliveries.aggregate(total=Sum("tip_cents", default=0))["total"],
        bank_account=find_bank_account(user=user),
    )


def get_balance_cents(*, user: User) -> int:
    transactions = user.wallet_transactions.exclude(status=TransactionStatus.FAILED)
    balance_cents: int = transactions.aggregate(total=Sum("amount_cents", default=0))["total"]
    return balance_cents


def find_bank_account(*, user: User) -> BankAccount | None:
    return BankAccount.objects.filter(user=user).first()


def list_transactions(*, user: User) -> QuerySet[WalletTransaction]:
    """Return the ledger rows of `user`, each with its `withdrawal`, `store_name` and `sent_at`."""
    return user.wallet_transactions.select_related("withdrawal").annotate(
        store_name=F("delivery__store__name"), sent_at=F("withdrawal__batch__created_at")
    )
