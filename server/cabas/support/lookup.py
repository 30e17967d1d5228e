"""The agent's search. Every query reads a bounded number of rows from one index."""

import re
from typing import NamedTuple

from django.core.exceptions import ValidationError
from django.db.models import Q, QuerySet

from cabas.accounts.models import LIVE_STATUSES, Role, User
from cabas.core.phones import parse_mobile_phone
from cabas.deliveries.models import Delivery

MAX_DELIVERY_COUNT = 20
LISTED_FIELDS = (
    "created_at",
    "order_ref",
    "status",
    "postal_code",
    "town",
    "window_start",
    "window_end",
    "tip_cents",
    "store__name",
    "store__time_zone",
    "deliverer__first_name",
)

# "#48213", "n° 48213", "Order 48213", "Commande no. 48213"
ORDER_REF_PREFIX = re.compile(r"^((order|commande)\s+)?(#|n[°º]|no\.|no\s)?\s*", re.IGNORECASE)


class LookupResult(NamedTuple):
    users: list[User]
    deliveries: list[Delivery]


def list_supported_users() -> QuerySet[User]:
    """Return the accounts that agents can see: deliverers and store staff."""
    users = User.objects.filter(role__in=(Role.DELIVERER, Role.RETAILER_STAFF))
    return users.select_related("staff_member__store")


def search_users_and_deliveries(*, text: str) -> LookupResult:
    """Match `text` as an order number, an account's e-mail or phone, and a recipient's phone."""
    order_refs = {text, ORDER_REF_PREFIX.sub("", text)}
    deliveries = {
        delivery
        for order_ref in order_refs
        for delivery in _list_latest_deliveries(Q(order_ref__iexact=order_ref))
    }
    user_condition = Q(email=text.lower())
    if phone := _parse_optional_phone(text):
        user_condition |= Q(phone=phone, status__in=LIVE_STATUSES)
        deliveries.update(_list_latest_deliveries(Q(recipient_phone=phone)))
    users = list(list_supported_users().filter(user_condition))
    for user in users:
        deliveries.update(list_user_deliveries(user=user))
    latest_first = sorted(deliveries, key=lambda delivery: delivery.created_at, reverse=True)
    return LookupResult(users, latest_first[:MAX_DELIVERY_COUNT])


def list_user_deliveries(*, user: User) -> QuerySet[Delivery]:
    """Return the latest deliveries of a deliverer, or of the store where `user` works."""
    if hasattr(user, "staff_member"):
        return _list_latest_deliveries(Q(store=user.staff_member.store), ordering="-window_start")
    return _list_latest_deliveries(Q(deliverer=user))


def _list_latest_deliveries(condition: Q, ordering: str = "-created_at") -> QuerySet[Delivery]:
    deliveries = Delivery.objects.filter(condition).select_related("store", "deliverer")
    return deliveries.only(*LISTED_FIELDS).order_by(ordering)[:MAX_DELIVERY_COUNT]


def _parse_optional_phone(text: str) -> str | None:
    try:
        return parse_mobile_phone(text)
    except ValidationError:
        return None
