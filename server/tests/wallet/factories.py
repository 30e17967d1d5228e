import factory

from cabas.wallet.models import BankAccount, TransactionStatus, TransactionType, WalletTransaction
from tests.accounts.factories import DelivererFactory

IBAN = "FR7630006000011234567890189"
MASKED_IBAN = "FR76 •••• 0189"
OTHER_IBAN = "DE89370400440532013000"


class BankAccountFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = BankAccount

    user = factory.SubFactory(DelivererFactory)
    iban = IBAN
    holder_name = "Camille Martin"


class CreditFactory(factory.django.DjangoModelFactory):
    """Funds a wallet without a delivery."""

    class Meta:
        model = WalletTransaction

    user = factory.SubFactory(DelivererFactory)
    type = TransactionType.ADJUSTMENT
    status = TransactionStatus.AVAILABLE
    amount_cents = 1240
