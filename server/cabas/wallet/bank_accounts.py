from django.db import transaction

from cabas.accounts.models import User
from cabas.accounts.passwords import check_current_password
from cabas.core.live import Topic, get_user_group, publish_change
from cabas.notifications.kinds import NotificationKind
from cabas.notifications.services import notify_users
from cabas.wallet.errors import PasswordRequiredError
from cabas.wallet.locks import lock_open_wallet
from cabas.wallet.models import BankAccount
from cabas.wallet.selectors import find_bank_account


def save_bank_account(
    *, user: User, iban: str, holder_name: str, password: str = ""
) -> BankAccount:
    """Add the account, or replace it given `password`. Saving the same details changes nothing.

    `iban` comes from `parse_iban`. Call it outside a transaction, so that a wrong password counts.
    """
    if password:
        check_current_password(user=user, password=password)

    with transaction.atomic():
        lock_open_wallet(user)
        if current := find_bank_account(user=user):
            if (current.iban, current.holder_name) == (iban, holder_name):
                return current
            if not password:
                raise PasswordRequiredError
            current.delete()
            notify_users(user_ids=[user.id], kind=NotificationKind.BANK_ACCOUNT_CHANGED)
        publish_change(get_user_group(user.id), Topic.WALLET)
        return BankAccount.objects.create(user=user, iban=iban, holder_name=holder_name)


def delete_bank_account(*, user: User) -> None:
    """Withdrawals keep their own copy of the bank details, so pending ones are still paid."""
    BankAccount.objects.filter(user=user).delete()
