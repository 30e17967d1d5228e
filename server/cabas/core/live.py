"""Live events. Each tells open apps which topics to refetch, so a lost event loses no data."""

from enum import StrEnum
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.db import transaction

AGENTS_GROUP = "agents"


class Topic(StrEnum):
    """The first element of the app's query keys."""

    ACCOUNT = "account"
    CHAT = "chat"
    DELIVERIES = "deliveries"
    INBOX = "inbox"
    NOTIFICATIONS = "notifications"
    ORDERS = "orders"
    REWARDS = "rewards"
    ROUTES = "routes"
    WALLET = "wallet"


def get_user_group(user_id: UUID) -> str:
    return f"user.{user_id}"


def get_store_group(store_id: UUID) -> str:
    return f"store.{store_id}"


def publish_change(group: str, *topics: Topic) -> None:
    """Send `topics` to `group` after the current transaction commits. A failure is only logged."""

    def send_event() -> None:
        if channel_layer := get_channel_layer():
            event = {"type": "topics.changed", "topics": [topic.value for topic in topics]}
            async_to_sync(channel_layer.group_send)(group, event)

    transaction.on_commit(send_event, robust=True)
