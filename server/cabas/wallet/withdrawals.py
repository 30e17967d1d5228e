from django.db import transaction

from cabas.accounts.models import User
from cabas.core.live import Topic, get_user_group, publish_change
from cabas.wallet.errors import BankAccountRequiredError, InsufficientBalanceError
from cabas.wallet.locks import lock_open_wallet
from cabas.wallet.models import TransactionStatus, TransactionType, WalletTransaction, Withdrawal
from cabas.wallet.selectors import find_bank_account, get_balance_cents


@transaction.atomic
def request_withdrawal(*, user: User, amount_cents: int) -> WalletTransaction:
    """Debit the positive `amount_cents` now. The next payout batch sends it to the bank."""
    lock_open_wallet(user)
    balance_cents = get_balance_cents(user=user)
    if amount_cents > balance_cents:
        raise InsufficientBalanceError(balance_cents)
    bank_account = find_bank_account(user=user)
    if bank_account is None:
        raise BankAccountRequiredError

    debit = WalletTransaction.objects.create(
        user=user,
        type=TransactionType.WITHDRAWAL,
        status=TransactionStatus.PENDING,
        amount_cents=-amount_cents,
    )
    Withdrawal.objects.create(
        transaction=debit, iban=bank_account.iban, holder_name=bank_account.holder_name
    )
    publish_change(get_user_group(user.id), Topic.WALLET)
    return debit
