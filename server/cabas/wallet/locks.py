from cabas.accounts.locks import lock_user
from cabas.accounts.models import User, UserStatus
from cabas.wallet.errors import WalletClosedError


def lock_open_wallet(user: User) -> None:
    """Take the user lock, which guards the balance. Raise `WalletClosedError` after deletion."""
    if lock_user(user.id).status == UserStatus.DELETED:
        raise WalletClosedError
