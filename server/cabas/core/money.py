from decimal import Decimal

from django.utils.formats import number_format
from django.utils.translation import gettext as _


def format_cents(amount_cents: int) -> str:
    """Return `amount_cents` in euros, in the active language."""
    return _("€%(amount)s") % {"amount": number_format(Decimal(amount_cents) / 100, decimal_pos=2)}
