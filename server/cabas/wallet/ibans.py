import re

from django.core.exceptions import ValidationError
from django.utils.translation import gettext as _
from schwifty import IBAN
from schwifty.exceptions import SchwiftyException

# Whitespace, punctuation and the invisible characters that come with a copy from a bank's site.
SEPARATORS = re.compile(r"[\W_]+")


def parse_iban(text: str) -> str:
    """Return `text` as a compact IBAN, or raise `ValidationError` unless it is valid in SEPA."""
    compact_text = SEPARATORS.sub("", text).upper().removeprefix("IBAN")
    invalid_message = _("This IBAN is not valid. Check it against your bank details.")
    if not compact_text.isascii():
        raise ValidationError(invalid_message)
    try:
        iban = IBAN(compact_text)
    except SchwiftyException:
        # The library's message quotes the IBAN, which must not reach a log.
        raise ValidationError(invalid_message) from None
    if not iban.in_sepa_zone:
        raise ValidationError(_("We can only pay accounts in the SEPA zone."))
    return iban.compact


def mask_iban(iban: str) -> str:
    return f"{iban[:4]} •••• {iban[-4:]}"
