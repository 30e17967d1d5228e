from datetime import time, timedelta

import pytest

from cabas.accounts.models import UserStatus
from cabas.matching.tasks import send_route_alerts
from cabas.notifications.kinds import NotificationKind
from cabas.notifications.models import Notification
from config.celery import TASK_INTERVAL_SECONDS
from tests.deliveries.factories import DeliveryFactory
from tests.helpers import count_queries, run_concurrently
from tests.matching.helpers import parse_paris_time
from tests.routes.factories import RouteFactory

pytestmark = pytest.mark.django_db

alerts = Notification.objects.filter(kind=NotificationKind.ROUTE_ALERT)
TOMORROW_EVENING = parse_paris_time("2027-01-12 17:00")


def test_alert_names_the_delivery_and_the_route_to_its_owner():
    route, delivery = RouteFactory(), DeliveryFactory()

    send_route_alerts()

    alert = alerts.get()
    assert (alert.user, alert.subject_id) == (route.user, delivery.id)
    assert alert.params["route_id"] == str(route.id)


def test_query_count_is_equal_for_1_and_20_drivers():
    RouteFactory()
    DeliveryFactory()
    expected_count = count_queries(send_route_alerts)
    RouteFactory.create_batch(19)
    DeliveryFactory()

    assert count_queries(send_route_alerts) == expected_count


def test_alerts_are_swept_more_than_once_a_minute():
    assert TASK_INTERVAL_SECONDS[send_route_alerts.name] < 60


def test_second_sweep_sends_no_second_alert():
    RouteFactory()
    DeliveryFactory()

    send_route_alerts()
    send_route_alerts()

    assert alerts.count() == 1


def test_owner_of_two_matching_routes_gets_one_alert(deliverer):
    RouteFactory.create_batch(2, user=deliverer)
    DeliveryFactory()

    send_route_alerts()

    assert alerts.count() == 1


@pytest.mark.parametrize(
    "route_fields",
    [
        {"alerts_enabled": False},
        {"depart_time": time(8)},
        {"end_lat": 47.1, "end_lon": -1.4},
        {"user__status": UserStatus.SUSPENDED},
    ],
)
def test_no_alert_is_sent_when_the_route_does_not_qualify(route_fields):
    RouteFactory(**route_fields)
    DeliveryFactory()

    send_route_alerts()

    assert not alerts.exists()


@pytest.mark.parametrize(
    ("sweep_time", "expected_count"),
    [("11 21:59", 1), ("11 22:00", 0), ("12 06:59", 0), ("12 07:00", 1)],
)
def test_alerts_pause_from_22_to_7(time_machine, sweep_time, expected_count):
    RouteFactory()
    DeliveryFactory(window_start=TOMORROW_EVENING)
    time_machine.move_to(parse_paris_time(f"2027-01-{sweep_time}"), tick=False)

    send_route_alerts()

    assert alerts.count() == expected_count


def test_daily_limit_resets_the_next_day(time_machine):
    RouteFactory()
    DeliveryFactory.create_batch(5)
    send_route_alerts()
    time_machine.shift(timedelta(days=1))
    DeliveryFactory()

    send_route_alerts()

    assert alerts.count() == 6


@pytest.mark.django_db(transaction=True)
def test_parallel_sweeps_send_at_most_5_alerts_a_day():
    RouteFactory()
    DeliveryFactory.create_batch(8)

    run_concurrently([send_route_alerts] * 4)

    assert alerts.count() == 5
