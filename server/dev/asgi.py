"""The development server's application: HTTP and WebSocket in one process."""

import asyncio
from typing import Any

from config.asgi import application as production_application

# Under ASGI each request has its own thread and database connection. PostgreSQL allows 100.
_request_semaphore = asyncio.Semaphore(20)


async def application(scope: Any, receive: Any, send: Any) -> None:
    if scope["type"] == "http":
        async with _request_semaphore:
            await production_application(scope, receive, send)
    else:
        await production_application(scope, receive, send)
