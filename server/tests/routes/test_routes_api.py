from functools import partial

import pytest

from cabas.badges.models import BadgeCode
from cabas.routes.models import Route
from cabas.routes.services import MAX_ROUTE_COUNT
from tests.helpers import build_client, count_queries, run_concurrently
from tests.routes.factories import RouteFactory

ROUTE_BODY = {
    "name": "Work → home",
    "start": {"postalCode": "44000", "address": "1 rue de Valmy", "lat": 47.213, "lon": -1.545},
    "end": {"postalCode": "44880"},
    "days": [0, 1, 2, 3, 4],
    "departTime": "17:30",
}


def post_route(client, **overrides):
    return client.post("/routes", {**ROUTE_BODY, **overrides}, format="json")


def test_create_route_returns_201_with_resolved_endpoints(deliverer_client):
    response = post_route(deliverer_client)

    assert response.status_code == 201
    assert response.json() == {
        **ROUTE_BODY,
        "id": str(Route.objects.get().id),
        "start": {**ROUTE_BODY["start"], "town": "Nantes", "hasPin": True},
        "end": {
            "address": "",
            "postalCode": "44880",
            "town": "Sautron",
            "lat": pytest.approx(47.26, abs=0.01),
            "lon": pytest.approx(-1.67, abs=0.01),
            "hasPin": False,
        },
        "polyline": "ghd_HfwlH_zH~yW",
        "alertsEnabled": True,
    }


def test_create_route_takes_largest_town_when_postal_code_has_several(deliverer_client):
    response = post_route(deliverer_client, end={"postalCode": "44360"})

    assert response.json()["end"]["town"] == "Saint-Étienne-de-Montluc"


def test_create_route_sorts_and_deduplicates_days(deliverer_client):
    assert post_route(deliverer_client, days=[4, 0, 4]).json()["days"] == [0, 4]


def test_create_route_awards_first_route_badge_once(deliverer, deliverer_client):
    post_route(deliverer_client)
    post_route(deliverer_client)

    assert [badge.code for badge in deliverer.badges.all()] == [BadgeCode.FIRST_ROUTE]


def test_create_route_writes_once_when_idempotency_key_repeats(deliverer_client):
    for _ in range(2):
        deliverer_client.post("/routes", ROUTE_BODY, format="json", HTTP_IDEMPOTENCY_KEY="key")

    assert Route.objects.count() == 1


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"name": " "}, "name"),
        ({"days": []}, "days"),
        ({"days": [7]}, "days.0"),
        ({"departTime": "25:00"}, "departTime"),
        ({"start": "44000"}, "start.nonFieldErrors"),
        ({"start": {"postalCode": "99999"}}, "start.postalCode"),
        ({"end": {"postalCode": "44880", "town": "Rennes"}}, "end.town"),
        ({"end": {"postalCode": "44880", "lat": 48.85, "lon": 2.35}}, "end.lat"),
    ],
)
def test_create_route_returns_422_naming_invalid_field(deliverer_client, overrides, expected_field):
    response = post_route(deliverer_client, **overrides)

    assert response.status_code == 422
    assert list(response.json()["fieldErrors"]) == [expected_field]
    assert not Route.objects.exists()


def test_create_route_returns_409_when_limit_is_reached(deliverer, deliverer_client):
    RouteFactory.create_batch(MAX_ROUTE_COUNT, user=deliverer)

    response = post_route(deliverer_client)

    assert (response.status_code, response.json()["code"]) == (409, "route_limit")
    assert Route.objects.count() == MAX_ROUTE_COUNT


@pytest.mark.django_db(transaction=True)
def test_create_route_keeps_limit_under_parallel_requests(deliverer):
    RouteFactory.create_batch(MAX_ROUTE_COUNT - 1, user=deliverer)

    responses = run_concurrently([partial(post_route, build_client(deliverer)) for _ in range(6)])

    assert sorted(response.status_code for response in responses) == [201] + [409] * 5
    assert Route.objects.count() == MAX_ROUTE_COUNT


def test_list_routes_returns_own_routes_oldest_first(deliverer, deliverer_client):
    expected_ids = [str(route.id) for route in RouteFactory.create_batch(2, user=deliverer)]
    RouteFactory()

    results = deliverer_client.get("/routes").json()["results"]

    assert [route["id"] for route in results] == expected_ids


def test_list_routes_query_count_is_equal_for_one_route_and_six(deliverer, deliverer_client):
    list_routes = partial(deliverer_client.get, "/routes")
    RouteFactory(user=deliverer)
    single_route_query_count = count_queries(list_routes)
    RouteFactory.create_batch(MAX_ROUTE_COUNT - 1, user=deliverer)

    assert count_queries(list_routes) == single_route_query_count


def test_replace_route_succeeds_when_limit_is_reached(deliverer, deliverer_client):
    route, *_ = RouteFactory.create_batch(MAX_ROUTE_COUNT, user=deliverer)

    deliverer_client.put(f"/routes/{route.id}", ROUTE_BODY, format="json")

    route.refresh_from_db()
    assert (route.end_town, route.days) == ("Sautron", [0, 1, 2, 3, 4])


def test_patch_route_changes_only_alert_switch(deliverer, deliverer_client):
    url = f"/routes/{RouteFactory(user=deliverer).id}"
    original = deliverer_client.get(url).json()

    deliverer_client.patch(url, {"alertsEnabled": False}, format="json")

    assert deliverer_client.get(url).json() == {**original, "alertsEnabled": False}


def test_patch_route_returns_422_when_endpoint_has_no_postal_code(deliverer, deliverer_client):
    route = RouteFactory(user=deliverer)

    response = deliverer_client.patch(
        f"/routes/{route.id}", {"end": {"town": "Sautron"}}, format="json"
    )

    assert list(response.json()["fieldErrors"]) == ["end.postalCode"]
    assert Route.objects.get().end_town == route.end_town


def test_delete_route_returns_204_and_removes_it(deliverer, deliverer_client):
    route = RouteFactory(user=deliverer)

    assert deliverer_client.delete(f"/routes/{route.id}").status_code == 204
    assert not Route.objects.exists()


@pytest.mark.parametrize("method", ["get", "put", "patch", "delete"])
def test_route_request_returns_404_when_another_user_owns_it(deliverer_client, method):
    route = RouteFactory(name="Private")
    body = {} if method == "get" else ROUTE_BODY

    response = getattr(deliverer_client, method)(f"/routes/{route.id}", body, format="json")

    assert response.status_code == 404
    assert Route.objects.get().name == "Private"
