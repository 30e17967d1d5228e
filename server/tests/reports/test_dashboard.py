from datetime import datetime
from uuid import uuid4

import pytest
import time_machine

from cabas.deliveries.models import LateCancellation
from cabas.wallet.adjustments import adjust_balance
from cabas.wallet.credits import credit_referral_bonus, credit_tip
from cabas.wallet.withdrawals import request_withdrawal
from tests.accounts.factories import DelivererFactory
from tests.deliveries.factories import DeliveryFactory
from tests.helpers import build_client, count_queries
from tests.ratings.factories import RatingFactory
from tests.wallet.factories import BankAccountFactory


@pytest.fixture
def create_delivered(deliverer, store):
    def create(delivery_count=1, **fields):
        deliveries = DeliveryFactory.create_batch(
            delivery_count, delivered=True, deliverer=deliverer, store=store, **fields
        )
        for delivery in deliveries:
            credit_tip(delivery=delivery)
        return deliveries

    return create


def fetch_dashboard(user):
    return build_client(user).get("/dashboard").json()


def fetch_cents_by_month(user):
    return {row["month"]: row["earnedCents"] for row in fetch_dashboard(user)["monthlyEarnings"]}


def travel_to(instant):
    return time_machine.travel(datetime.fromisoformat(instant), tick=False)


def test_dashboard_has_zeros_and_no_rating_for_a_new_user(db):
    with travel_to("2027-01-31T12:00Z"):
        dashboard = fetch_dashboard(DelivererFactory())

    assert dashboard == {
        "joinedOn": "2027-01-31",
        "deliveryCount": 0,
        "totalEarnedCents": 0,
        "averageRating": None,
        "routeSharePercent": 0,
        "lateCancellationCount": 0,
        "monthlyEarnings": [
            {"month": f"{month}-01", "earnedCents": 0}
            for month in ["2026-08", "2026-09", "2026-10", "2026-11", "2026-12", "2027-01"]
        ],
    }


@pytest.mark.parametrize(
    ("on_route_count", "delivery_count", "expected_percent"),
    [(3, 4, 75), (1, 8, 13), (5, 8, 63), (1, 3, 33), (2, 3, 67), (0, 1, 0), (1, 1, 100)],
)
def test_route_share_rounds_halves_up(
    deliverer, create_delivered, on_route_count, delivery_count, expected_percent
):
    create_delivered(on_route_count, on_route_id=uuid4())
    create_delivered(delivery_count - on_route_count)

    assert fetch_dashboard(deliverer)["routeSharePercent"] == expected_percent


def test_delivery_figures_count_only_the_delivered_orders_of_the_user(deliverer, create_delivered):
    create_delivered(2)
    DeliveryFactory(collected=True, deliverer=deliverer, on_route_id=uuid4())
    DeliveryFactory(failed=True, deliverer=deliverer, on_route_id=uuid4())
    DeliveryFactory(delivered=True, on_route_id=uuid4())

    dashboard = fetch_dashboard(deliverer)

    assert (dashboard["deliveryCount"], dashboard["routeSharePercent"]) == (2, 0)


def test_average_rating_rounds_halves_up(deliverer, create_delivered):
    for delivery, stars in zip(create_delivered(4), [5, 4, 4, 4], strict=True):
        RatingFactory(delivery=delivery, stars=stars)

    assert fetch_dashboard(deliverer)["averageRating"] == 4.3


def test_total_earned_adds_tips_and_referral_bonuses(deliverer, create_delivered):
    create_delivered(2, tip_cents=620)
    credit_referral_bonus(user=deliverer, referred_user=deliverer)

    assert fetch_dashboard(deliverer)["totalEarnedCents"] == 1740


def test_total_earned_ignores_withdrawals_and_adjustments(deliverer, agent, create_delivered):
    create_delivered(tip_cents=620)
    BankAccountFactory(user=deliverer)
    request_withdrawal(user=deliverer, amount_cents=500)
    adjust_balance(user=deliverer, agent=agent, amount_cents=200, reason="Parking fee")

    assert fetch_dashboard(deliverer)["totalEarnedCents"] == 620


def test_late_cancellation_count_covers_only_the_user(deliverer):
    delivery = DeliveryFactory()
    LateCancellation.objects.create(deliverer=deliverer, delivery=delivery)
    LateCancellation.objects.create(deliverer=DelivererFactory(), delivery=delivery)

    assert fetch_dashboard(deliverer)["lateCancellationCount"] == 1


@pytest.mark.parametrize(
    ("instant", "expected_month"),
    [
        ("2026-09-30T21:59:59Z", "2026-09-01"),
        ("2026-09-30T22:00:00Z", "2026-10-01"),
        ("2026-12-31T22:59:59Z", "2026-12-01"),
        ("2026-12-31T23:00:00Z", "2027-01-01"),
    ],
)
def test_monthly_earnings_change_month_at_midnight_in_paris(
    deliverer, create_delivered, instant, expected_month
):
    with travel_to(instant):
        create_delivered(tip_cents=600)

    with travel_to("2026-12-31T23:30Z"):
        cents_by_month = fetch_cents_by_month(deliverer)

    assert cents_by_month[expected_month] == sum(cents_by_month.values()) == 600


def test_tip_older_than_six_months_counts_only_in_the_total(deliverer, create_delivered):
    with travel_to("2026-07-31T21:59Z"):
        create_delivered(tip_cents=600)

    with travel_to("2027-01-15T12:00Z"):
        assert sum(fetch_cents_by_month(deliverer).values()) == 0
        assert fetch_dashboard(deliverer)["totalEarnedCents"] == 600


def test_dashboard_query_count_is_equal_for_1_and_20_deliveries(deliverer, create_delivered):
    create_delivered(1)
    expected_count = count_queries(lambda: fetch_dashboard(deliverer))
    create_delivered(19)

    assert count_queries(lambda: fetch_dashboard(deliverer)) == expected_count
