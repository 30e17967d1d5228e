from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from typing import Literal, Protocol
from uuid import UUID

from django.conf import settings
from django.utils.module_loading import import_string

from cabas.wallet.models import TransactionStatus, Withdrawal

PayoutResult = Literal[TransactionStatus.PAID, TransactionStatus.FAILED]


@dataclass(frozen=True)
class PayoutExport:
    document: str
    # By withdrawal id. A withdrawal without a result stays pending until the operator records one.
    results: Mapping[UUID, PayoutResult] = field(default_factory=dict)


class PayoutGateway(Protocol):
    def export(self, withdrawals: Sequence[Withdrawal]) -> PayoutExport:
        """Write the payment order of `withdrawals`. An exception rolls the whole batch back."""


def get_payout_gateway() -> PayoutGateway:
    gateway: PayoutGateway = import_string(settings.PAYOUT_GATEWAY)()
    return gateway
