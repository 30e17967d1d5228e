"""The WebSocket at /live. The protocol is described in docs/notifications.md."""

import asyncio
import json
from typing import Any, cast

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer
from django.urls import path

from cabas.accounts.models import LIVE_STATUSES, Role
from cabas.accounts.tokens import authenticate_token
from cabas.core.live import AGENTS_GROUP, get_store_group, get_user_group
from cabas.stores.models import Store

AUTHENTICATION_TIMEOUT_SECONDS = 10.0
MAX_MESSAGE_LENGTH = 1024
CLOSE_INVALID_MESSAGE = 4400
CLOSE_UNAUTHENTICATED = 4401


@database_sync_to_async
def list_groups(token: str) -> list[str]:
    """Return the groups that `token` can receive from: none if it is revoked or expired."""
    auth_token = authenticate_token(token)
    if auth_token is None or auth_token.user.status not in LIVE_STATUSES:
        return []
    user = auth_token.user
    groups = [get_user_group(user.id)]
    if user.role == Role.AGENT:
        groups.append(AGENTS_GROUP)
    if user.role == Role.RETAILER_STAFF:
        store_ids = Store.objects.filter(staff_members__user=user).values_list("id", flat=True)
        groups.extend(get_store_group(store_id) for store_id in store_ids)
    return groups


def parse_message(text: str | None) -> dict[str, Any]:
    """Return the JSON object in `text`, or an empty one if `text` holds none."""
    if text is None or len(text) > MAX_MESSAGE_LENGTH:
        return {}
    try:
        message = json.loads(text)
    except (ValueError, RecursionError):
        return {}
    return message if isinstance(message, dict) else {}


class LiveConsumer(AsyncJsonWebsocketConsumer):
    token = ""

    async def connect(self) -> None:
        await self.accept()
        self.timeout_task = asyncio.create_task(self.close_after_timeout())

    async def disconnect(self, code: int) -> None:
        self.timeout_task.cancel()

    async def close_after_timeout(self) -> None:
        await asyncio.sleep(AUTHENTICATION_TIMEOUT_SECONDS)
        await self.close(CLOSE_UNAUTHENTICATED)

    async def receive(
        self, text_data: str | None = None, bytes_data: bytes | None = None, **kwargs: Any
    ) -> None:
        match parse_message(text_data):
            case {"type": "authenticate", "token": str(token)} if (
                token.isascii() and not self.token
            ):
                await self.authenticate(token)
            case {"type": "ping"} if self.token:
                await self.send_if_authorized({"type": "pong"})
            case _:
                await self.close(CLOSE_INVALID_MESSAGE)

    async def authenticate(self, token: str) -> None:
        self.timeout_task.cancel()
        # The base class leaves `groups` when the connection closes.
        self.groups = await list_groups(token)
        if not self.groups:
            await self.close(CLOSE_UNAUTHENTICATED)
            return
        self.token = token
        for group in self.groups:
            await self.channel_layer.group_add(group, self.channel_name)
        await self.send_json({"type": "ready"})

    async def topics_changed(self, event: dict[str, Any]) -> None:
        await self.send_if_authorized({"type": "changed", "topics": event["topics"]})

    async def send_if_authorized(self, message: dict[str, Any]) -> None:
        """Send `message`, or close if the token's groups have changed since authentication."""
        if await list_groups(self.token) == self.groups:
            await self.send_json(message)
        else:
            await self.close(CLOSE_UNAUTHENTICATED)


# The stubs of `path` accept only HTTP views.
websocket_urlpatterns = [path("live", cast(Any, LiveConsumer.as_asgi()))]
