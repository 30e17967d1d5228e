import json
from collections import Counter
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from http.client import HTTPConnection, HTTPException
from itertools import cycle
from threading import Lock
from time import sleep
from typing import Any, NamedTuple
from uuid import uuid4

from websockets.sync.client import ClientConnection, connect

from proofs.processes import HOST
from proofs.stack import Stack

TIMEOUT_SECONDS = 60
RETRY_DELAY_SECONDS = 0.5
MAX_LIVE_MESSAGE_COUNT = 100
PROXY_HEADERS = {"X-Forwarded-Proto": "https"}


class Response(NamedTuple):
    status: int
    body: Any


class ApiClient:
    """Acts as the reverse proxy, and alternates between `ports`.

    A connection error or a 5xx is retried with the same idempotency key, as a user of the app
    would, until `max_attempt_count` is reached.
    """

    def __init__(self, *ports: int, max_attempt_count: int = 1) -> None:
        self.max_attempt_count = max_attempt_count
        self.counts: Counter[str] = Counter()
        self.ports = ports
        self._port_cycle = cycle(ports)
        self._lock = Lock()

    def call(self, method: str, path: str, token: str = "", /, **body: Any) -> Any:
        """Return the body of a request that must succeed."""
        response = self.send(method, path, token, body)
        assert response.status < 300, f"{method} {path} returned {response}"
        return response.body

    def send(
        self,
        method: str,
        path: str,
        token: str = "",
        body: dict[str, Any] | None = None,
        headers: dict[str, str] | None = None,
    ) -> Response:
        content = json.dumps(body, default=str) if body else None
        all_headers = {
            **PROXY_HEADERS,
            "Authorization": f"Bearer {token}",
            "Content-Type": "application/json",
            "Idempotency-Key": str(uuid4()),
            **(headers or {}),
        }
        for _ in range(self.max_attempt_count):
            self._increment_count("requests")
            try:
                response = self._send_once(method, path, content, all_headers)
            except (OSError, HTTPException):
                self._increment_count("connection errors")
            else:
                if response.status < 500:
                    return response
                self._increment_count("5xx")
            sleep(RETRY_DELAY_SECONDS)
        raise AssertionError(f"{method} {path} failed on every attempt: {dict(self.counts)}")

    def _send_once(
        self, method: str, path: str, content: str | None, headers: dict[str, str]
    ) -> Response:
        connection = HTTPConnection(HOST, next(self._port_cycle), timeout=TIMEOUT_SECONDS)
        try:
            connection.request(method, path, content, headers)
            response = connection.getresponse()
            body = response.read()
        finally:
            connection.close()
        is_json = response.headers["Content-Type"] == "application/json"
        return Response(response.status, json.loads(body) if is_json else body)

    def _increment_count(self, name: str) -> None:
        with self._lock:
            self.counts[name] += 1


@contextmanager
def open_live_socket(stack: Stack, token: str) -> Iterator[ClientConnection]:
    url = f"ws://{HOST}:{stack.live_port}/live"
    with connect(url, proxy=None, open_timeout=TIMEOUT_SECONDS) as socket:
        socket.send(json.dumps({"type": "authenticate", "token": token}))
        assert json.loads(socket.recv(TIMEOUT_SECONDS)) == {"type": "ready"}
        yield socket


def wait_for_topic(socket: ClientConnection, topic: str) -> None:
    for _ in range(MAX_LIVE_MESSAGE_COUNT):
        if topic in json.loads(socket.recv(TIMEOUT_SECONDS))["topics"]:
            return
    raise AssertionError(f"None of {MAX_LIVE_MESSAGE_COUNT} live events named {topic!r}.")


def discard_pending_events(socket: ClientConnection) -> None:
    with suppress(TimeoutError):
        for _ in range(MAX_LIVE_MESSAGE_COUNT):
            socket.recv(timeout=0.5)
