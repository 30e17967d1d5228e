import pytest

from cabas.wallet.payouts import create_payout_batch
from tests.wallet.factories import (
    BankAccountFactory,
    CreditFactory,
    OperatorFactory,
    create_withdrawal,
)


@pytest.fixture
def operator(db):
    return OperatorFactory()


@pytest.fixture
def funded_wallet(deliverer):
    """Give `deliverer` a bank account and 1240 cents."""
    BankAccountFactory(user=deliverer)
    CreditFactory(user=deliverer, amount_cents=1240)


@pytest.fixture
def exported_withdrawal(deliverer, operator):
    """The pending withdrawal of all 1240 cents of `deliverer`, in a batch."""
    withdrawal = create_withdrawal(user=deliverer, amount_cents=1240)
    create_payout_batch(operator=operator)
    withdrawal.refresh_from_db()
    return withdrawal
