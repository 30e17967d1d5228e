import factory

from cabas.accounts.models import Role
from cabas.wallet.models import BankAccount, TransactionStatus, TransactionType, WalletTransaction
from cabas.wallet.withdrawals import request_withdrawal
from tests.accounts.factories import DelivererFactory, UserFactory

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


class OperatorFactory(UserFactory):
    role = Role.OPERATOR


def create_withdrawal(*, amount_cents=1240, **bank_account_fields):
    """Return the pending withdrawal of a user's whole balance."""
    user = BankAccountFactory(**bank_account_fields).user
    CreditFactory(user=user, amount_cents=amount_cents)
    return request_withdrawal(user=user, amount_cents=amount_cents).withdrawal
