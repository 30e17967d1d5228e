from typing import ClassVar, NamedTuple
from uuid import UUID


class SentPush(NamedTuple):
    user_id: UUID
    title: str
    body: str
    notification_id: UUID


class MemoryPushGateway:
    """Records every call in class attributes, for tests to read."""

    registered_tokens: ClassVar[list[str]] = []
    sent_pushes: ClassVar[list[SentPush]] = []

    def register(self, *, token: str) -> None:
        self.registered_tokens.append(token)

    def send(self, *, user_id: UUID, title: str, body: str, notification_id: UUID) -> None:
        self.sent_pushes.append(SentPush(user_id, title, body, notification_id))
