"""The accounts, rows and valid field values of one Schemathesis run."""

from io import BytesIO
from typing import Any

import httpx
from django.utils import timezone
from PIL import Image

from cabas.accounts.models import Role, User
from cabas.notifications.models import Notification
from cabas.wallet.models import WalletTransaction
from proofs import fixtures
from proofs.client import PROXY_HEADERS, TIMEOUT_SECONDS, ApiClient
from proofs.fixtures import Account, Order
from proofs.processes import HOST

SESSION_ENDING_OPERATIONS = ("POST /auth/logout", "DELETE /account")
ROUTE = {
    "name": "Work",
    "start": {"postalCode": "44000"},
    "end": {"postalCode": "44700"},
    "days": [1, 2, 3, 4, 5],
    "departTime": "18:00",
}


def build_fuzz_fixture(client: ApiClient, role: str) -> dict[str, Any]:
    staff, deliverer = fixtures.create_staff(), fixtures.create_deliverer(client)
    agent = fixtures.create_account(Role.AGENT)
    orders = create_orders(client, staff, deliverer)
    booking = client.call("POST", f"/deliveries/{orders[-1].id}/book", deliverer.token)
    route = client.call("POST", "/routes", deliverer.token, **ROUTE)
    message = send_photo(client, deliverer)
    thread = client.call("POST", "/agent/threads", agent.token, userId=deliverer.id)
    accounts = {"deliverer": deliverer, "retailer_staff": staff, "agent": agent}
    user = User.objects.get(id=accounts.get(role, deliverer).id)
    order_ids, details = [order.id for order in orders], fixtures.build_order_details()

    path_values = {
        "/deliveries": order_ids,
        "/notifications": [row.id for row in Notification.objects.filter(user=user)],
        "/photos": [message["id"]],
        "/routes": [route["id"]],
        "/statements": [f"{timezone.localdate():%Y-%m}"],
        "/threads": [thread["id"]],
        "/transactions": [row.id for row in WalletTransaction.objects.filter(user=deliverer.id)],
        "/users": [deliverer.id, staff.id],
    }
    field_values = {
        **{name: [details[name]] for name in ("postalCode", "town", "windowStart", "windowEnd")},
        **{name: [ROUTE[name]] for name in ("start", "end", "days", "departTime")},
        "amountCents": [1, 100],
        "birthDate": ["1990-01-01"],
        "code": [order.handover_code for order in orders],
        "deliveryId": order_ids,
        "file": [f"{';'.join(details)}\n{';'.join(map(str, details.values()))}"],
        "hasCar": [True],
        "holderName": ["Camille Martin"],
        "iban": [fixtures.IBAN],
        "ids": [order_ids[:2]],
        "lastMessageId": [message["id"]],
        "lat": [47.27],
        "lon": [-1.62],
        "messageId": [message["id"]],
        "password": [fixtures.PASSWORD],
        "newPassword": [fixtures.PASSWORD],
        "pickupToken": [booking["pickupToken"]],
        "phone": [fixtures.generate_phone() for _ in range(20)],
        "recipientPhone": [details["recipientPhone"]],
        "routeId": [route["id"]],
        "text": ["Hello"],
        "userId": [deliverer.id, staff.id],
        "windows": [f"{details['windowStart']}/{details['windowEnd']}"],
    }
    return {
        "token": accounts[role].token if role in accounts else "",
        "token_by_operation": {
            operation: create_disposable_account(client, role).token
            for operation in SESSION_ENDING_OPERATIONS
            if role in accounts
        },
        "values": path_values | field_values,
    }


def create_disposable_account(client: ApiClient, role: str) -> Account:
    if role == Role.DELIVERER:
        return fixtures.create_deliverer(client)
    return fixtures.create_account(Role(role))


def create_orders(client: ApiClient, staff: Account, deliverer: Account) -> list[Order]:
    """Return orders that are delivered, failed, collected and open."""
    orders = [fixtures.publish_order(client, staff) for _ in range(6)]
    delivered, failed, collected = orders[:3]

    def collect_order(order: Order) -> None:
        client.call("POST", f"/deliveries/{order.id}/book", deliverer.token)
        client.call("POST", f"/store/deliveries/{order.id}/pickup", staff.token)

    collect_order(delivered)
    path = f"/deliveries/{delivered.id}/handover"
    client.call("POST", path, deliverer.token, code=delivered.handover_code)
    collect_order(failed)
    path = f"/deliveries/{failed.id}/problems"
    client.call("POST", path, deliverer.token, problemType="recipient_absent")
    collect_order(collected)
    return orders


def send_photo(client: ApiClient, deliverer: Account) -> Any:
    photo = BytesIO()
    Image.new("RGB", (64, 48)).save(photo, "JPEG")
    response = httpx.post(
        f"http://{HOST}:{client.ports[0]}/chat",
        files={"photo": ("photo.jpg", photo.getvalue())},
        headers={**PROXY_HEADERS, "Authorization": f"Bearer {deliverer.token}"},
        timeout=TIMEOUT_SECONDS,
        trust_env=False,
    )
    return response.raise_for_status().json()
