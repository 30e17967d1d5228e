"""The load without faults. The client does not retry, so one 5xx fails the proof."""

from time import monotonic

from proofs.client import ApiClient
from proofs.load import Load
from proofs.stack import Stack

CAP_RACE_COUNT = 10


def run_proof(stack: Stack) -> None:
    client = ApiClient(*stack.http_ports)
    load = Load(stack, client)

    client.counts.clear()
    start_time = monotonic()
    load.deliver_orders(load.orders)
    print(f"{client.counts['requests']} requests in {monotonic() - start_time:.0f} s")
    for _ in range(CAP_RACE_COUNT):
        load.check_booking_cap()

    load.check_database()
    load.check_sms()
