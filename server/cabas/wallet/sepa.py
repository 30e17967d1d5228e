from collections.abc import Sequence
from typing import Any

from django.conf import settings
from django.utils import timezone
from schwifty import IBAN
from sepaxml import SepaTransfer

from cabas.wallet.gateway import PayoutExport
from cabas.wallet.models import Withdrawal
from cabas.wallet.sepa_text import format_sepa_name

SCHEMA_NAME = "pain.001.001.09"


class SepaPayoutGateway:
    """Writes a SEPA credit transfer file, which the operator uploads to their bank."""

    def export(self, withdrawals: Sequence[Withdrawal]) -> PayoutExport:
        transfer = SepaTransfer(_build_debtor_config(), schema=SCHEMA_NAME, clean=False)
        execution_date = timezone.localdate()
        for withdrawal in withdrawals:
            transfer.add_payment(
                {
                    "name": format_sepa_name(withdrawal.holder_name),
                    "IBAN": withdrawal.iban,
                    "amount": withdrawal.amount_cents,
                    "execution_date": execution_date,
                    "description": f"Cabas {withdrawal.reference}",
                    "endtoend_id": withdrawal.reference,
                }
            )
        return PayoutExport(document=transfer.export(validate=True).decode())


def _build_debtor_config() -> dict[str, Any]:
    iban = IBAN(settings.PAYOUT_IBAN)
    config = {
        "name": format_sepa_name(settings.OPERATOR_NAME),
        "IBAN": iban.compact,
        "currency": "EUR",
        "batch": True,
    }
    if bic := settings.PAYOUT_BIC or iban.bic:
        config["BIC"] = str(bic)
    return config
