"""Runs random sequences of the real services against an in-memory model of the balances."""

from dataclasses import dataclass

import pytest
from django.db import transaction
from hypothesis import HealthCheck, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)

from cabas.accounts.models import User
from cabas.fulfillment.handover import hand_over_delivery
from cabas.privacy.deletion import delete_account
from cabas.wallet.adjustments import adjust_balance
from cabas.wallet.audit import find_ledger_differences
from cabas.wallet.errors import InsufficientBalanceError
from cabas.wallet.models import TransactionStatus
from cabas.wallet.payouts import create_payout_batch, settle_withdrawal
from cabas.wallet.selectors import get_balance_cents, list_unclaimed_payouts
from cabas.wallet.withdrawals import request_withdrawal
from tests.accounts.factories import PASSWORD, AgentFactory, DelivererFactory
from tests.deliveries.factories import HANDOVER_CODE, DeliveryFactory
from tests.stores.factories import StoreFactory
from tests.wallet.factories import BankAccountFactory, OperatorFactory

BONUS_CENTS = 500


@dataclass(eq=False)
class ExpectedWallet:
    user: User
    referrer: "ExpectedWallet | None"
    balance_cents: int = 0
    has_delivered: bool = False
    is_deleted: bool = False


class LedgerMachine(RuleBasedStateMachine):
    def __init__(self):
        super().__init__()
        self.savepoint = transaction.savepoint()
        self.store, self.agent, self.operator = StoreFactory(), AgentFactory(), OperatorFactory()
        self.wallets = []
        self.withdrawals = {}
        self.waiting_ids = set()
        self.exported_ids = []
        self.settled_ids = set()
        self.unclaimed_ids = set()

    def teardown(self):
        transaction.savepoint_rollback(self.savepoint)

    def list_open_wallets(self):
        return [wallet for wallet in self.wallets if not wallet.is_deleted]

    def draw_wallet(self, data):
        return data.draw(st.sampled_from(self.list_open_wallets()))

    def add_wallet(self, referrer):
        user = DelivererFactory(referred_by=referrer and referrer.user)
        BankAccountFactory(user=user)
        self.wallets.append(ExpectedWallet(user, referrer))

    @initialize(data=st.data())
    def start_with_pending_withdrawal(self, data):
        """Short sequences would rarely reach a settlement from an empty ledger."""
        self.add_wallet(referrer=None)
        self.deliver(data, tip_cents=1240)
        self.withdraw(data, percent=50)
        self.refer(data)

    @rule(data=st.data())
    def refer(self, data):
        self.add_wallet(referrer=self.draw_wallet(data))

    @rule(data=st.data(), tip_cents=st.integers(100, 5000))
    def deliver(self, data, tip_cents):
        wallet = self.draw_wallet(data)
        delivery = DeliveryFactory(
            collected=True, store=self.store, deliverer=wallet.user, tip_cents=tip_cents
        )
        hand_over_delivery(delivery_id=delivery.id, deliverer=wallet.user, code=HANDOVER_CODE)
        wallet.balance_cents += tip_cents
        if wallet.referrer and not wallet.has_delivered:
            wallet.balance_cents += BONUS_CENTS
            if not wallet.referrer.is_deleted:
                wallet.referrer.balance_cents += BONUS_CENTS
        wallet.has_delivered = True

    @rule(data=st.data(), percent=st.sampled_from([50, 100, 0, 101]))
    def withdraw(self, data, percent):
        wallet = self.draw_wallet(data)
        amount_cents = max(1, wallet.balance_cents * percent // 100)
        if amount_cents > wallet.balance_cents:
            with pytest.raises(InsufficientBalanceError):
                request_withdrawal(user=wallet.user, amount_cents=amount_cents)
            return
        debit = request_withdrawal(user=wallet.user, amount_cents=amount_cents)
        wallet.balance_cents -= amount_cents
        self.withdrawals[debit.id] = (wallet, amount_cents)
        self.waiting_ids.add(debit.id)

    @precondition(lambda self: self.waiting_ids)
    @rule()
    def export(self):
        batch = create_payout_batch(operator=self.operator)
        assert set(batch.withdrawals.values_list("pk", flat=True)) == self.waiting_ids
        self.exported_ids = list(self.withdrawals)
        self.waiting_ids.clear()

    @precondition(lambda self: self.exported_ids)
    @rule(
        data=st.data(), result=st.sampled_from([TransactionStatus.FAILED, TransactionStatus.PAID])
    )
    def settle(self, data, result):
        withdrawal_id = data.draw(st.sampled_from(self.exported_ids))
        settle_withdrawal(withdrawal_id=withdrawal_id, result=result)
        if result == TransactionStatus.FAILED and withdrawal_id not in self.settled_ids:
            wallet, amount_cents = self.withdrawals[withdrawal_id]
            wallet.balance_cents += amount_cents
            if wallet.is_deleted:
                self.unclaimed_ids.add(withdrawal_id)
        self.settled_ids.add(withdrawal_id)

    @rule(data=st.data(), amount_cents=st.integers(-2000, 2000).filter(bool))
    def adjust(self, data, amount_cents):
        wallet = self.draw_wallet(data)
        arguments = {"agent": self.agent, "amount_cents": amount_cents, "reason": "Correction"}
        if wallet.balance_cents + amount_cents < 0:
            with pytest.raises(InsufficientBalanceError):
                adjust_balance(user=wallet.user, **arguments)
            return
        adjust_balance(user=wallet.user, **arguments)
        wallet.balance_cents += amount_cents

    @precondition(lambda self: len(self.list_open_wallets()) > 1)
    @rule(data=st.data())
    def delete(self, data):
        wallet = self.draw_wallet(data)
        delete_account(user=wallet.user, password=PASSWORD, forfeit_balance=True)
        wallet.balance_cents = 0
        wallet.is_deleted = True

    @invariant()
    def check_balances(self):
        for wallet in self.wallets:
            assert get_balance_cents(user=wallet.user) == wallet.balance_cents

    @invariant()
    def check_audit(self):
        assert find_ledger_differences() == {}

    @invariant()
    def check_unclaimed_payouts(self):
        assert set(list_unclaimed_payouts().values_list("pk", flat=True)) == self.unclaimed_ids


@pytest.mark.django_db
def test_ledger_matches_model_after_any_sequence_of_operations():
    run_state_machine_as_test(
        LedgerMachine,
        settings=settings(
            max_examples=8,
            stateful_step_count=20,
            deadline=None,
            database=None,
            suppress_health_check=[HealthCheck.too_slow],
        ),
    )
