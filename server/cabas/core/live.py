"""Live events. Each tells open apps which topics to refetch, so a lost event loses no data."""

import asyncio
import threading
from enum import StrEnum
from typing import Any
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from channels_redis.pubsub import RedisPubSubChannelLayer
from django.db import transaction

AGENTS_GROUP = "agents"
SEND_TIMEOUT_SECONDS = 1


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


class PublisherState(threading.local):
    def __init__(self) -> None:
        self.topics_by_group: dict[str, set[Topic]] = {}
        self.runner = asyncio.Runner()


_state = PublisherState()


def get_user_group(user_id: UUID) -> str:
    return f"user.{user_id}"


def get_store_group(store_id: UUID) -> str:
    return f"store.{store_id}"


def publish_change(group: str, *topics: Topic) -> None:
    """Send `topics` to `group` after the current transaction commits. A failure is only logged.

    The events of one transaction are merged. After a rollback they go out with the next commit,
    which only causes a needless refetch.
    """
    _state.topics_by_group.setdefault(group, set()).update(topics)
    transaction.on_commit(_flush_events, robust=True)


def _flush_events() -> None:
    topics_by_group, _state.topics_by_group = _state.topics_by_group, {}
    channel_layer = get_channel_layer()
    if not topics_by_group or channel_layer is None:
        return
    if isinstance(channel_layer, RedisPubSubChannelLayer):
        # A Redis connection lives as long as its event loop; async_to_sync would discard both.
        _state.runner.run(_send_events(channel_layer, topics_by_group))
    else:
        async_to_sync(_send_events)(channel_layer, topics_by_group)


async def _send_events(channel_layer: Any, topics_by_group: dict[str, set[Topic]]) -> None:
    async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
        for group, topics in topics_by_group.items():
            event = {"type": "topics.changed", "topics": sorted(topic.value for topic in topics)}
            await channel_layer.group_send(group, event)
