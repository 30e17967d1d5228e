"""Django's PostgreSQL backend, with a faster decoder for `timestamptz` columns."""

from datetime import UTC, datetime
from typing import Any

from django.db.backends.postgresql import base
from psycopg.abc import Buffer
from psycopg.adapt import Loader


class UtcTimestampLoader(Loader):
    """Django's loader parses with a regular expression, which takes ten times as long."""

    # Django restores its own loader unless this equals the connection's time zone.
    timezone = UTC

    def load(self, data: Buffer) -> datetime:
        return datetime.fromisoformat(str(data, "ascii"))


class DatabaseWrapper(base.DatabaseWrapper):
    def get_new_connection(self, conn_params: dict[str, Any]) -> Any:
        connection = super().get_new_connection(conn_params)
        connection.adapters.register_loader("timestamptz", UtcTimestampLoader)
        return connection
