"""Ledger invariants. Each is one SQL statement, so it holds on a database that is in use."""

from collections.abc import Callable, Iterable
from uuid import UUID

from django.db.models import Count, Exists, F, OuterRef, Q, Sum

from cabas.accounts.models import UserStatus
from cabas.deliveries.models import Delivery, DeliveryStatus
from cabas.wallet.credits import REFERRAL_BONUS_CENTS
from cabas.wallet.models import (
    PayoutBatch,
    TransactionStatus,
    TransactionType,
    WalletTransaction,
    Withdrawal,
)


def _list_deliveries_without_tip() -> Iterable[UUID]:
    tips = WalletTransaction.objects.filter(type=TransactionType.TIP, delivery=OuterRef("id"))
    deliveries = Delivery.objects.filter(~Exists(tips), status=DeliveryStatus.DELIVERED)
    return deliveries.values_list("id", flat=True)


def _list_mismatched_tips() -> Iterable[UUID]:
    matching_delivery = Delivery.objects.filter(
        id=OuterRef("delivery"),
        status=DeliveryStatus.DELIVERED,
        deliverer=OuterRef("user"),
        tip_cents=OuterRef("amount_cents"),
    )
    tips = WalletTransaction.objects.filter(~Exists(matching_delivery), type=TransactionType.TIP)
    return tips.values_list("id", flat=True)


def _list_unearned_bonuses() -> Iterable[UUID]:
    has_delivered = Exists(
        Delivery.objects.filter(
            deliverer=OuterRef("referred_user"), status=DeliveryStatus.DELIVERED
        )
    )
    is_party = Q(user=F("referred_user")) | Q(user=F("referred_user__referred_by"))
    bonuses = WalletTransaction.objects.filter(type=TransactionType.REFERRAL_BONUS)
    earned = bonuses.filter(has_delivered, is_party, amount_cents=REFERRAL_BONUS_CENTS)
    return bonuses.filter(~Exists(earned.filter(id=OuterRef("id")))).values_list("id", flat=True)


def _list_unpaired_bonuses() -> Iterable[UUID]:
    bonuses = WalletTransaction.objects.filter(type=TransactionType.REFERRAL_BONUS)
    counterpart = bonuses.filter(referred_user=OuterRef("referred_user")).exclude(id=OuterRef("id"))
    has_deleted_referrer = Q(
        user=F("referred_user"), referred_user__referred_by__status=UserStatus.DELETED
    )
    unpaired = bonuses.filter(~Exists(counterpart)).exclude(has_deleted_referrer)
    return unpaired.values_list("id", flat=True)


def _list_overdrawn_users() -> Iterable[UUID]:
    rows = WalletTransaction.objects.exclude(status=TransactionStatus.FAILED)
    balances = rows.values("user").annotate(balance_cents=Sum("amount_cents"))
    return balances.filter(balance_cents__lt=0).values_list("user", flat=True)


def _list_debits_without_payout() -> Iterable[UUID]:
    debits = WalletTransaction.objects.filter(type=TransactionType.WITHDRAWAL, withdrawal=None)
    return debits.values_list("id", flat=True)


def _list_inconsistent_payouts() -> Iterable[UUID]:
    is_pending = Q(transaction__status=TransactionStatus.PENDING, settled_at=None)
    is_settled = Q(
        transaction__status__in=(TransactionStatus.PAID, TransactionStatus.FAILED),
        settled_at__isnull=False,
        batch__isnull=False,
    )
    return Withdrawal.objects.exclude(is_pending | is_settled).values_list("pk", flat=True)


def _list_mismatched_batches() -> Iterable[UUID]:
    batches = PayoutBatch.objects.alias(
        actual_count=Count("withdrawals"),
        debited_cents=Sum("withdrawals__transaction__amount_cents", default=0),
    )
    mismatched = batches.exclude(
        actual_count=F("withdrawal_count"), debited_cents=-F("total_cents")
    )
    return mismatched.values_list("id", flat=True)


CHECKS: dict[str, Callable[[], Iterable[UUID]]] = {
    "Delivered orders without a tip": _list_deliveries_without_tip,
    "Tips that differ from their delivery": _list_mismatched_tips,
    "Bonuses that were not earned": _list_unearned_bonuses,
    "Bonuses without their counterpart": _list_unpaired_bonuses,
    "Users with a negative balance": _list_overdrawn_users,
    "Withdrawals without bank details": _list_debits_without_payout,
    "Withdrawals whose status and settlement disagree": _list_inconsistent_payouts,
    "Batches that differ from their withdrawals": _list_mismatched_batches,
}


def find_ledger_differences() -> dict[str, list[UUID]]:
    """Return the ids at fault for each entry of `CHECKS` that fails."""
    return {label: ids for label, list_ids in CHECKS.items() if (ids := list(list_ids()))}
