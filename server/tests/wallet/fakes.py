from cabas.wallet.gateway import PayoutExport
from cabas.wallet.models import TransactionStatus

PAID_IBAN = "BE68539007547034"
FAILED_IBAN = "NL91ABNA0417164300"
RESULT_BY_IBAN = {PAID_IBAN: TransactionStatus.PAID, FAILED_IBAN: TransactionStatus.FAILED}


class FakePayoutGateway:
    """Pays `PAID_IBAN` and fails `FAILED_IBAN` at once. Any other withdrawal stays pending."""

    def export(self, withdrawals):
        return PayoutExport(
            document="\n".join(withdrawal.reference for withdrawal in withdrawals),
            results={
                withdrawal.pk: RESULT_BY_IBAN[withdrawal.iban]
                for withdrawal in withdrawals
                if withdrawal.iban in RESULT_BY_IBAN
            },
        )


class BrokenPayoutGateway:
    def export(self, withdrawals):
        raise OSError("export failed")
