"""Deliverers race for orders. Each winner hands over and withdraws, with parallel duplicates."""

from collections import Counter
from collections.abc import Callable, Sequence
from concurrent.futures import ThreadPoolExecutor
from functools import partial
from threading import Barrier
from uuid import UUID, uuid4

from django.db import connection

from cabas.deliveries.models import Delivery, DeliveryStatus
from cabas.fulfillment.booking import MAX_ACTIVE_DELIVERY_COUNT
from cabas.sms.models import OutboxSms
from cabas.wallet.models import TransactionType, WalletTransaction
from proofs import fixtures
from proofs.client import ApiClient, Response
from proofs.fixtures import TIP_CENTS, Account, Order
from proofs.processes import wait_until
from proofs.stack import Stack

DELIVERER_COUNT = 100
ORDER_COUNT = 50
DUPLICATE_COUNT = 3
SMS_COUNT_PER_ORDER = 2  # At publication and at pickup.


def send_simultaneously(requests: Sequence[Callable[[], Response]]) -> list[Response]:
    barrier = Barrier(len(requests), timeout=60)

    def send_request(request: Callable[[], Response]) -> Response:
        barrier.wait()
        return request()

    with ThreadPoolExecutor(len(requests)) as executor:
        return list(executor.map(send_request, requests))


class Load:
    """Records what the API acknowledged, to compare it with the database afterwards."""

    def __init__(self, stack: Stack, client: ApiClient, order_count: int = ORDER_COUNT) -> None:
        self.stack = stack
        self.client = client
        self.staff = fixtures.create_staff()
        self.deliverers = [fixtures.create_deliverer(client) for _ in range(DELIVERER_COUNT)]
        self.orders = [fixtures.publish_order(client, self.staff) for _ in range(order_count)]
        self.winner_id_by_order_id: dict[str, UUID] = {}
        self.withdrawal_ids: list[str] = []

    def deliver_orders(self, orders: list[Order]) -> None:
        """Race for each order in turn, while the earlier winners complete theirs."""
        with ThreadPoolExecutor(len(orders)) as executor:
            completions = [
                executor.submit(self._complete_order, order, self._race_for_order(order))
                for order in orders
            ]
        for completion in completions:
            completion.result()

    def _race_for_order(self, order: Order) -> Account:
        book = partial(self.client.send, "POST", f"/deliveries/{order.id}/book")
        responses = send_simultaneously([partial(book, user.token) for user in self.deliverers])
        statuses = [response.status for response in responses]
        assert Counter(statuses) == {200: 1, 409: DELIVERER_COUNT - 1}, Counter(statuses)
        winner = self.deliverers[statuses.index(200)]
        self.winner_id_by_order_id[order.id] = winner.id
        return winner

    def _complete_order(self, order: Order, winner: Account) -> None:
        self.client.call("POST", f"/store/deliveries/{order.id}/ready", self.staff.token)
        self.client.call("POST", f"/deliveries/{order.id}/collect", winner.token)
        path, body = f"/deliveries/{order.id}/handover", {"code": order.handover_code}
        hand_over = partial(self.client.send, "POST", path, winner.token, body)
        responses = send_simultaneously([hand_over] * DUPLICATE_COUNT)
        assert all(response.status == 200 for response in responses), responses
        self._withdraw_tip(winner)

    def _withdraw_tip(self, winner: Account) -> None:
        """Send several withdrawals of one tip at once, each twice under its idempotency key."""
        body = {"amountCents": TIP_CENTS}
        withdraw = partial(self.client.send, "POST", "/wallet/withdrawals", winner.token, body)
        requests = [
            partial(withdraw, {"Idempotency-Key": str(uuid4())}) for _ in range(DUPLICATE_COUNT)
        ]
        responses = send_simultaneously(requests * 2)
        assert all(response.status in (201, 409) for response in responses), responses
        self.withdrawal_ids.extend({body["id"] for status, body in responses if status == 201})

    def check_booking_cap(self) -> None:
        """One deliverer books more orders at once than the cap allows."""
        token = fixtures.create_deliverer(self.client).token
        orders = [fixtures.publish_order(self.client, self.staff) for _ in range(10)]
        paths = [f"/deliveries/{order.id}/book" for order in orders]
        responses = send_simultaneously(
            [partial(self.client.send, "POST", path, token) for path in paths]
        )
        refusal_codes = [body["code"] for status, body in responses if status != 200]
        assert refusal_codes == ["booking_limit"] * (len(orders) - MAX_ACTIVE_DELIVERY_COUNT)

    def check_database(self) -> None:
        connection.close()  # PostgreSQL can have restarted.
        delivered = Delivery.objects.filter(
            id__in=[order.id for order in self.orders], status=DeliveryStatus.DELIVERED
        )
        stored_winners = {str(row.id): row.deliverer_id for row in delivered}
        assert stored_winners == self.winner_id_by_order_id

        rows = WalletTransaction.objects.filter(user__in=[user.id for user in self.deliverers])
        assert rows.filter(type=TransactionType.TIP).count() == len(self.orders)
        stored_ids = [str(row.id) for row in rows.filter(type=TransactionType.WITHDRAWAL)]
        assert sorted(stored_ids) == sorted(self.withdrawal_ids)
        assert len(stored_ids) == len(self.orders)

        assert self.stack.postgresql.count_deadlocks() == 0
        self.stack.run_management_command("audit_ledger")
        print(f"{len(self.orders)} orders, each with one winner, one tip and one withdrawal")

    def check_sms(self) -> None:
        wait_until(lambda: not OutboxSms.objects.exists(), "an empty SMS outbox")
        bodies = [self.stack.sms.list_bodies(order.recipient_phone) for order in self.orders]
        assert all(len(set(order_bodies)) == SMS_COUNT_PER_ORDER for order_bodies in bodies)
        expected_count = SMS_COUNT_PER_ORDER * len(self.orders)
        print(f"{expected_count} SMS sent, {sum(map(len, bodies)) - expected_count} of them twice")
