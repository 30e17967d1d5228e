from uuid import uuid4

import pytest

from cabas.badges.models import BadgeCode
from cabas.badges.services import award_badge
from cabas.deliveries.models import Delivery
from tests.accounts.factories import DelivererFactory
from tests.deliveries.factories import DeliveryFactory
from tests.fulfillment.helpers import list_notification_kinds
from tests.helpers import build_client
from tests.referrals.helpers import deliver_order, list_badge_codes

ROUTE_ID = uuid4()
ROUTE_BODY = {
    "name": "Commute",
    "start": {"postalCode": "44000"},
    "end": {"postalCode": "44700"},
    "days": [0],
    "departTime": "17:30",
}


@pytest.fixture
def create_history(deliverer, store):
    def create(delivery_count, **fields):
        Delivery.objects.bulk_create(
            DeliveryFactory.build_batch(
                delivery_count, delivered=True, deliverer=deliverer, store=store, **fields
            )
        )

    return create


def fetch_badges(client):
    return {badge["code"]: badge for badge in client.get("/badges").json()["results"]}


def post_celebration(client, code):
    return client.post("/badges/celebrations", {"codes": [code]})


def test_first_delivery_badge_is_awarded_at_the_first_handover(deliverer):
    deliver_order(deliverer)

    assert list_badge_codes(deliverer) == ["first_delivery"]


def test_first_route_badge_is_awarded_when_a_route_is_saved(deliverer, deliverer_client):
    deliverer_client.post("/routes", ROUTE_BODY)

    assert list_badge_codes(deliverer) == ["first_route"]


def test_first_route_badge_is_kept_when_the_route_is_deleted(deliverer, deliverer_client):
    route = deliverer_client.post("/routes", ROUTE_BODY).json()

    deliverer_client.delete(f"/routes/{route['id']}")

    assert list_badge_codes(deliverer) == ["first_route"]


def test_first_referral_badge_is_awarded_only_to_the_referrer(deliverer):
    referred_user = DelivererFactory(referred_by=deliverer)

    deliver_order(referred_user)

    assert list_badge_codes(deliverer) == ["first_referral"]
    assert list_badge_codes(referred_user) == ["first_delivery"]


@pytest.mark.parametrize(
    ("previous_count", "on_route_id", "is_expected"),
    [(8, ROUTE_ID, False), (9, None, False), (9, ROUTE_ID, True)],
    ids=["ninth", "tenth_off_route", "tenth"],
)
def test_ten_on_route_badge_is_awarded_at_the_tenth_delivery_on_a_route(
    deliverer, create_history, previous_count, on_route_id, is_expected
):
    create_history(previous_count, on_route_id=ROUTE_ID)

    deliver_order(deliverer, on_route_id=on_route_id)

    assert ("ten_on_route" in list_badge_codes(deliverer)) == is_expected


@pytest.mark.parametrize(("previous_count", "is_expected"), [(48, False), (49, True)])
def test_50_deliveries_badge_is_awarded_at_the_fiftieth_delivery(
    deliverer, create_history, previous_count, is_expected
):
    create_history(previous_count)

    deliver_order(deliverer)

    assert ("50_deliveries" in list_badge_codes(deliverer)) == is_expected


def test_award_badge_notifies_once_when_repeated(deliverer):
    award_badge(user=deliverer, code=BadgeCode.FIRST_ROUTE)

    award_badge(user=deliverer, code=BadgeCode.FIRST_ROUTE)

    assert list_notification_kinds(deliverer) == ["badge_earned"]


def test_badge_list_has_five_locked_badges_for_a_new_user(deliverer_client):
    badges = fetch_badges(deliverer_client).values()

    assert [(row["code"], row["earnedAt"], row["progress"], row["target"]) for row in badges] == [
        ("first_delivery", None, 0, 1),
        ("first_route", None, 0, 1),
        ("first_referral", None, 0, 1),
        ("ten_on_route", None, 0, 10),
        ("50_deliveries", None, 0, 50),
    ]


def test_badge_progress_counts_only_delivered_orders(deliverer, deliverer_client, create_history):
    create_history(3, on_route_id=ROUTE_ID)
    create_history(2)
    DeliveryFactory(failed=True, deliverer=deliverer, on_route_id=ROUTE_ID)

    badges = fetch_badges(deliverer_client)

    assert (badges["ten_on_route"]["progress"], badges["50_deliveries"]["progress"]) == (3, 5)


def test_new_badge_is_earned_and_not_celebrated(deliverer, deliverer_client):
    award_badge(user=deliverer, code=BadgeCode.FIRST_ROUTE)

    badge = fetch_badges(deliverer_client)["first_route"]

    assert badge["earnedAt"] is not None
    assert badge["celebratedAt"] is None


def test_celebration_is_visible_on_another_device(deliverer, deliverer_client):
    award_badge(user=deliverer, code=BadgeCode.FIRST_ROUTE)

    post_celebration(deliverer_client, "first_route")

    assert fetch_badges(build_client(deliverer))["first_route"]["celebratedAt"] is not None


def test_celebration_changes_only_the_named_badge_of_the_user(deliverer, deliverer_client):
    other_user = DelivererFactory()
    award_badge(user=deliverer, code=BadgeCode.FIRST_DELIVERY)
    award_badge(user=other_user, code=BadgeCode.FIRST_ROUTE)

    post_celebration(deliverer_client, "first_route")

    assert deliverer.badges.get().celebrated_at is None
    assert other_user.badges.get().celebrated_at is None


def test_celebration_returns_422_for_an_unknown_code(deliverer, deliverer_client):
    response = post_celebration(deliverer_client, "unknown")

    assert response.status_code == 422
    assert list_badge_codes(deliverer) == []
