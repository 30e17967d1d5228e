from django.utils.translation import gettext_lazy as _

from cabas.core.errors import ConflictError
from cabas.core.money import format_cents


class ActiveDeliveriesError(ConflictError):
    code = "active_deliveries"
    message = _("Finish or cancel your current deliveries before deleting your account.")


class BalanceNotEmptyError(ConflictError):
    code = "balance_not_empty"

    def __init__(self, balance_cents: int) -> None:
        message = _(
            "Your wallet still holds %(amount)s. "
            "Transfer it to your bank, or confirm that you give it up."
        )
        super().__init__(message % {"amount": format_cents(balance_cents)})
