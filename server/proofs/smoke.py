"""A delivery, a live chat and a rate limit across the two HTTP servers, then two short faults."""

import json
import re
from time import monotonic, sleep
from uuid import UUID

from django.conf import settings
from django.db import connection

from cabas.accounts.models import Role
from proofs import fixtures
from proofs.client import ApiClient, open_live_socket, wait_for_topic
from proofs.fixtures import Account
from proofs.processes import kill_service, wait_until
from proofs.stack import Stack

# Longer than redis-py's default read timeout, which drops the sockets of `RedisChannelLayer`.
SOCKET_IDLE_SECONDS = 6


def run_proof(stack: Stack) -> None:
    check_probes_and_static_files(stack)
    deliverer = sign_up_deliverer(stack)
    check_delivery(stack, deliverer)
    check_live_chat(stack, deliverer)
    check_shared_rate_limit(stack)
    check_logs(stack, deliverer)
    check_database_reconnection(stack, deliverer)
    check_delivery_without_redis(stack, deliverer)


def check_probes_and_static_files(stack: Stack) -> None:
    for port in stack.http_ports:
        client = ApiClient(port)
        assert client.call("GET", "/ready") == {"database": True, "redis": True}
        client.call("GET", "/static/admin/css/base.css")


def wait_for_sms(stack: Stack, phone: str) -> str:
    wait_until(lambda: stack.sms.list_bodies(phone), f"an SMS to {phone}")
    return stack.sms.list_bodies(phone)[0]


def sign_up_deliverer(stack: Stack) -> Account:
    client, phone = ApiClient(*stack.http_ports), fixtures.generate_phone()
    session = client.call(
        "POST",
        "/auth/signup",
        email="noa@proof.example",
        password=fixtures.PASSWORD,
        firstName="Noa",
        birthDate="1990-01-01",
        phone=phone,
        hasCar=True,
    )
    [code] = re.findall(r"\b\d{6}\b", wait_for_sms(stack, phone))
    client.call("POST", "/auth/verify-phone", session["token"], code=code)
    return Account(UUID(session["user"]["id"]), session["token"])


def check_delivery(stack: Stack, deliverer: Account) -> None:
    client, staff = ApiClient(*stack.http_ports), fixtures.create_staff()
    order = fixtures.publish_order(client, staff)
    text, _, link = wait_for_sms(stack, order.recipient_phone).partition(settings.PUBLIC_URL)
    [code] = re.findall(r"\b\d{4}\b", text)

    offers = client.call("GET", "/deliveries?lat=47.2184&lon=-1.5536", deliverer.token)
    assert order.id in [offer["id"] for offer in offers["results"]]
    booking = client.call("POST", f"/deliveries/{order.id}/book", deliverer.token)
    client.call("POST", "/store/pickups", staff.token, pickupToken=booking["pickupToken"])
    client.call("GET", link)
    client.call("POST", f"/deliveries/{order.id}/handover", deliverer.token, code=code)

    assert client.call("GET", "/wallet", deliverer.token)["balanceCents"] == fixtures.TIP_CENTS


def check_live_chat(stack: Stack, deliverer: Account) -> None:
    deliverer_client, agent_client = (ApiClient(port) for port in stack.http_ports)
    agent = fixtures.create_account(Role.AGENT)
    with (
        open_live_socket(stack, agent.token) as agent_socket,
        open_live_socket(stack, deliverer.token) as deliverer_socket,
    ):
        sleep(SOCKET_IDLE_SECONDS)
        deliverer_client.call("POST", "/chat", deliverer.token, text="Where do I park?")
        wait_for_topic(agent_socket, "inbox")
        wait_for_topic(deliverer_socket, "chat")

        thread = agent_client.call("POST", "/agent/threads", agent.token, userId=deliverer.id)
        path = f"/agent/threads/{thread['id']}/messages"
        start_time = monotonic()
        reply = agent_client.call("POST", path, agent.token, text="Behind the store.")
        wait_for_topic(deliverer_socket, "chat")
        print(f"A reply reached the deliverer's socket in {monotonic() - start_time:.2f} s")

    messages = deliverer_client.call("GET", "/chat", deliverer.token)["results"]
    assert reply["id"] in [message["id"] for message in messages]


def check_shared_rate_limit(stack: Stack) -> None:
    """The client varies its own `X-Forwarded-For`; the proxy appends the real address."""
    client, limit = ApiClient(*stack.http_ports), settings.AUTH_REQUESTS_PER_IP_PER_HOUR

    def send_empty_login(forwarded_for: str) -> int:
        return client.send("POST", "/auth/login", headers={"X-Forwarded-For": forwarded_for}).status

    statuses = [send_empty_login(f"198.51.100.{index}, 203.0.113.7") for index in range(limit + 2)]

    assert statuses == [422] * limit + [429] * 2
    assert send_empty_login("203.0.113.8") == 422


def check_logs(stack: Stack, deliverer: Account) -> None:
    for server in stack.http_servers:
        assert all(json.loads(line) for line in server.read_log().splitlines())
    tracking_tokens = [body.rpartition("/t/")[2] for _, body in stack.sms.messages]
    secrets = [settings.KANNEL_PASSWORD, deliverer.token, *tracking_tokens]
    personal_data = ["noa@", "3361000", "47.2184", "203.0.113.7", "Tilleuls", "Where do I park"]
    logs = stack.read_application_logs()
    assert [text for text in secrets + personal_data if text in logs] == []
    assert '"level": "error"' not in logs


def check_database_reconnection(stack: Stack, deliverer: Account) -> None:
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
            " WHERE backend_type = 'client backend' AND pid <> pg_backend_pid()"
        )
    client = ApiClient(*stack.http_ports)
    for _ in range(8):
        client.call("GET", "/account", deliverer.token)


def check_delivery_without_redis(stack: Stack, deliverer: Account) -> None:
    client, staff = ApiClient(*stack.http_ports), fixtures.create_staff()
    with kill_service(stack.redis):
        order = fixtures.publish_order(client, staff)
        client.call("POST", f"/deliveries/{order.id}/book", deliverer.token)
        client.call("POST", f"/store/deliveries/{order.id}/pickup", staff.token)
        path = f"/deliveries/{order.id}/handover"
        client.call("POST", path, deliverer.token, code=order.handover_code)
