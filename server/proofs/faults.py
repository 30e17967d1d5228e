"""The load under five faults. Each starts while requests are in flight."""

from collections.abc import Callable, Iterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import AbstractContextManager, contextmanager
from time import sleep

import redis

from cabas.core.live import get_store_group
from cabas.stores.models import Store
from proofs import fixtures
from proofs.client import ApiClient, discard_pending_events, open_live_socket, wait_for_topic
from proofs.fixtures import Order
from proofs.load import ORDER_COUNT, Load
from proofs.processes import kill_service, wait_until
from proofs.stack import Stack

MAX_ATTEMPT_COUNT = 120
DATABASE_OUTAGE_SECONDS = 2

Fault = Callable[[Load], AbstractContextManager[None]]


def kill_http_server(load: Load) -> AbstractContextManager[None]:
    return kill_service(load.stack.http_servers[0])


def kill_worker(load: Load) -> AbstractContextManager[None]:
    return kill_service(load.stack.worker)


@contextmanager
def restart_redis(load: Load) -> Iterator[None]:
    """Keep Redis down for the rest of the orders. A socket must outlive the outage."""
    with open_live_socket(load.stack, load.staff.token) as socket:
        with kill_service(load.stack.redis):
            yield
            assert load.client.call("GET", "/ready") == {"database": True, "redis": False}
        wait_for_store_subscription(load)
        discard_pending_events(socket)
        fixtures.publish_order(load.client, load.staff)
        wait_for_topic(socket, "orders")


def wait_for_store_subscription(load: Load) -> None:
    group = get_store_group(Store.objects.get(staff_members__user=load.staff.id).id)
    with redis.Redis.from_url(load.stack.environment["REDIS_URL"]) as client:
        wait_until(lambda: client.pubsub_channels(f"*{group}"), "uvicorn to subscribe again")


@contextmanager
def restart_postgresql(load: Load) -> Iterator[None]:
    load.stack.postgresql.crash()
    sleep(DATABASE_OUTAGE_SECONDS)
    load.stack.postgresql.start()
    yield


@contextmanager
def stall_sms_gateway(load: Load) -> Iterator[None]:
    sms = load.stack.sms
    sms.is_stalled = True
    yield
    wait_until(lambda: sms.timeout_count, "an SMS request to time out")
    sms.is_stalled = False


# Each fault, with the failures that a client can see during it.
ALLOWED_FAILURES: dict[Fault, set[str]] = {
    kill_http_server: {"connection errors"},
    kill_worker: set(),
    restart_redis: set(),
    restart_postgresql: {"5xx"},
    stall_sms_gateway: set(),
}


def run_proof(stack: Stack) -> None:
    client = ApiClient(*stack.http_ports, max_attempt_count=MAX_ATTEMPT_COUNT)
    load = Load(stack, client)
    batch_size = ORDER_COUNT // len(ALLOWED_FAILURES)

    for index, (fault, allowed_failures) in enumerate(ALLOWED_FAILURES.items()):
        client.counts.clear()
        deliver_during_fault(load, load.orders[index * batch_size :][:batch_size], fault)
        print(f"{fault.__name__}: {dict(client.counts)}", flush=True)
        assert set(client.counts) <= {"requests", *allowed_failures}

    load.check_database()
    load.check_sms()
    assert all(service.is_running() for service in stack.application_services)


def deliver_during_fault(load: Load, orders: list[Order], fault: Fault) -> None:
    withdrawal_count = len(load.withdrawal_ids)
    with ThreadPoolExecutor(1) as executor:
        deliveries = executor.submit(load.deliver_orders, orders)
        wait_until(
            lambda: len(load.withdrawal_ids) > withdrawal_count or deliveries.done(),
            "the first withdrawal",
        )
        with fault(load):
            deliveries.result()
