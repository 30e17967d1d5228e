from datetime import UTC, datetime

import pytest
from django.db import connection
from psycopg.pq import Format

from config.postgresql.base import UtcTimestampLoader


@pytest.mark.parametrize(
    ("text", "expected_time"),
    [
        ("2027-03-12 17:30:00+01", datetime(2027, 3, 12, 16, 30, tzinfo=UTC)),
        ("2027-03-12 17:30:00.12+00", datetime(2027, 3, 12, 17, 30, 0, 120_000, tzinfo=UTC)),
        ("0001-01-01 00:00:00+00", datetime(1, 1, 1, tzinfo=UTC)),
    ],
)
def test_timestamp_loads_in_utc(db, text, expected_time):
    with connection.cursor() as cursor:
        [loaded_time] = cursor.execute("SELECT %s::timestamptz", [text]).fetchone()

    assert (loaded_time, loaded_time.tzinfo) == (expected_time, UTC)


def test_django_keeps_the_timestamp_loader(db):
    with connection.cursor() as cursor:
        timestamptz_oid = cursor.adapters.types["timestamptz"].oid

        assert cursor.adapters.get_loader(timestamptz_oid, Format.TEXT) is UtcTimestampLoader
