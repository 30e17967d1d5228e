from django.db.models import Sum

from cabas.accounts.models import User
from cabas.wallet.models import TransactionStatus


def get_balance_cents(*, user: User) -> int:
    transactions = user.wallet_transactions.exclude(status=TransactionStatus.FAILED)
    balance_cents: int = transactions.aggregate(total=Sum("amount_cents", default=0))["total"]
    return balance_cents
