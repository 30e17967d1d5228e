import pytest

from cabas.wallet.adjustments import adjust_balance, forfeit_balance
from cabas.wallet.errors import InsufficientBalanceError, InvalidAdjustmentError
from cabas.wallet.selectors import get_balance_cents
from tests.wallet.factories import CreditFactory


@pytest.mark.parametrize("amount_cents", [20_000, -20_000])
def test_adjustment_is_accepted_at_limit(deliverer, agent, amount_cents):
    CreditFactory(user=deliverer, amount_cents=20_000)

    adjust_balance(user=deliverer, agent=agent, amount_cents=amount_cents, reason="Correction")

    assert get_balance_cents(user=deliverer) == 20_000 + amount_cents


@pytest.mark.parametrize("amount_cents", [20_001, -20_001, 0])
def test_adjustment_is_refused_outside_limit(deliverer, agent, amount_cents):
    CreditFactory(user=deliverer, amount_cents=30_000)

    with pytest.raises(InvalidAdjustmentError):
        adjust_balance(user=deliverer, agent=agent, amount_cents=amount_cents, reason="Correction")

    assert get_balance_cents(user=deliverer) == 30_000


def test_adjustment_is_refused_when_balance_would_be_negative(deliverer, agent, funded_wallet):
    with pytest.raises(InsufficientBalanceError):
        adjust_balance(user=deliverer, agent=agent, amount_cents=-1241, reason="Correction")

    assert get_balance_cents(user=deliverer) == 1240


def test_adjustment_records_agent_and_reason(deliverer, agent):
    adjust_balance(user=deliverer, agent=agent, amount_cents=300, reason="Parking fee")

    row = deliverer.wallet_transactions.get()
    assert (row.agent, row.reason) == (agent, "Parking fee")


def test_adjustment_notifies_user(deliverer, agent):
    adjust_balance(user=deliverer, agent=agent, amount_cents=300, reason="Parking fee")

    assert deliverer.notifications.get().kind == "wallet_adjusted"


def test_forfeit_empties_balance_above_adjustment_limit(deliverer):
    CreditFactory(user=deliverer, amount_cents=50_000)

    forfeit_balance(user=deliverer)

    assert get_balance_cents(user=deliverer) == 0


def test_forfeit_adds_no_row_when_balance_is_zero(deliverer):
    forfeit_balance(user=deliverer)

    assert not deliverer.wallet_transactions.exists()
