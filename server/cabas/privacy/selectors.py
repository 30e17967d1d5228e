from dataclasses import dataclass

from cabas.accounts.models import User
from cabas.deliveries.models import ACTIVE_STATUSES, Delivery
from cabas.wallet.selectors import get_balance_cents


@dataclass(frozen=True)
class DeletionBlockers:
    active_deliveries: list[Delivery]
    balance_cents: int


def get_deletion_blockers(*, user: User) -> DeletionBlockers:
    active_deliveries = user.deliveries.filter(status__in=ACTIVE_STATUSES)
    return DeletionBlockers(
        active_deliveries=list(active_deliveries.select_related("store").order_by("window_start")),
        balance_cents=get_balance_cents(user=user),
    )
