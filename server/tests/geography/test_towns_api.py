import pytest

from cabas.geography.search import MAX_MAP_TOWN_COUNT

NANTES_AREA = {"south": 47.1, "west": -1.7, "north": 47.3, "east": -1.4}


def get_suggestions(client, query):
    return client.get("/towns", {"query": query}).json()["results"]


def test_suggestions_list_every_town_of_a_postal_code(deliverer_client):
    names = [town["name"] for town in get_suggestions(deliverer_client, "44 360")]

    assert names == [
        "Saint-Étienne-de-Montluc",
        "Vigneux-de-Bretagne",
        "Cordemais",
        "Le Temple-de-Bretagne",
    ]


def test_suggestion_has_centre_and_needs_pin_when_town_is_large(staff_client):
    assert get_suggestions(staff_client, "44300") == [
        {"postalCode": "44300", "name": "Nantes", "lat": 47.2172, "lon": -1.5534, "needsPin": True}
    ]


def test_suggestion_needs_no_pin_when_town_is_small(deliverer_client):
    assert get_suggestions(deliverer_client, "44880")[0]["needsPin"] is False


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("447", "Orvault"),
        ("reze", "Rezé"),
        ("St Herb", "Saint-Herblain"),
        ("baule", "La Baule-Escoublac"),
    ],
)
def test_suggestions_include_town_when_query_is_a_prefix(deliverer_client, query, expected_name):
    assert expected_name in [town["name"] for town in get_suggestions(deliverer_client, query)]


@pytest.mark.parametrize("query", ["99999", "zzzz", "--"])
def test_suggestions_are_empty_when_nothing_matches(deliverer_client, query):
    assert get_suggestions(deliverer_client, query) == []


def test_area_lists_towns_largest_first(deliverer_client):
    towns = deliverer_client.get("/towns/area", NANTES_AREA).json()["results"]

    assert [town["name"] for town in towns[:3]] == ["Nantes", "Saint-Herblain", "Rezé"]


def test_area_is_capped_when_it_covers_the_world(deliverer_client):
    world = {"south": -90, "west": -180, "north": 90, "east": 180}

    towns = deliverer_client.get("/towns/area", world).json()["results"]

    assert len(towns) == MAX_MAP_TOWN_COUNT


def test_area_returns_422_when_bound_is_not_a_number(deliverer_client):
    response = deliverer_client.get("/towns/area", {**NANTES_AREA, "south": "nan"})

    assert response.status_code == 422
    assert list(response.json()["fieldErrors"]) == ["south"]
