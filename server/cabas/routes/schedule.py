from collections.abc import Collection
from datetime import UTC, datetime, time, timedelta
from zoneinfo import ZoneInfo

ROUTE_TIME_ZONE = ZoneInfo("Europe/Paris")


def list_departures(
    *, days: Collection[int], depart_time: time, start: datetime, end: datetime
) -> list[datetime]:
    """Return a route's departures from `start` to `end` inclusive, in UTC and in order.

    `days` (Monday = 0) and `depart_time` are wall-clock values in `ROUTE_TIME_ZONE`.
    """
    first_date = start.astimezone(ROUTE_TIME_ZONE).date()
    last_date = end.astimezone(ROUTE_TIME_ZONE).date()
    date_count = (last_date - first_date).days + 1
    dates = (first_date + timedelta(days=offset) for offset in range(date_count))
    departures = (
        datetime.combine(date, depart_time, tzinfo=ROUTE_TIME_ZONE).astimezone(UTC)
        for date in dates
        if date.weekday() in days
    )
    return [departure for departure in departures if start <= departure <= end]
