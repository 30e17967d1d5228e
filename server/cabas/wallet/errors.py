from django.utils.translation import gettext_lazy as _

from cabas.core.errors import ConflictError, InvalidInputError
from cabas.core.money import format_cents


class InsufficientBalanceError(ConflictError):
    code = "insufficient_balance"
    field = "amount_cents"

    def __init__(self, balance_cents: int) -> None:
        message = _("The available balance is only %(amount)s.")
        super().__init__(message % {"amount": format_cents(balance_cents)})


class InvalidAdjustmentError(InvalidInputError):
    code = "invalid_adjustment"
    field = "amount_cents"

    def __init__(self, limit_cents: int) -> None:
        message = _("Enter an amount other than zero, up to %(amount)s either way.")
        super().__init__(message % {"amount": format_cents(limit_cents)})


class WalletClosedError(ConflictError):
    code = "wallet_closed"
    message = _("This account has been deleted.")


class BankAccountRequiredError(ConflictError):
    code = "bank_account_required"
    message = _("Add your bank account before making a transfer.")


class PasswordRequiredError(InvalidInputError):
    code = "password_required"
    field = "password"
    message = _("Enter your password to replace your bank account.")


class NothingToExportError(ConflictError):
    code = "nothing_to_export"
    message = _("No withdrawal is waiting for a batch.")
