import pytest

from cabas.core.errors import InvalidInputError
from cabas.geography.distance import Point, measure_great_circle_km
from cabas.geography.locations import locate_postal_code, resolve_location

NANTES_CENTRE = Point(47.2172, -1.5534)


@pytest.mark.parametrize(
    ("postal_code", "town", "expected_town"),
    [
        ("44400", "REZE", "Rezé"),
        ("44230", "ST SEBASTIEN SUR LOIRE", "Saint-Sébastien-sur-Loire"),
        ("44980", "Ste-Luce s/ Loire", "Sainte-Luce-sur-Loire"),
        ("38520", "LE BOURG D OISANS", "Le Bourg-d'Oisans"),
        ("54500", "Vandoeuvre les Nancy", "Vandœuvre-lès-Nancy"),
        ("44319", "NANTES CEDEX 3", "Nantes"),
        ("44319", "Nantes", "Nantes"),
        ("44503", "LA BAULE CEDEX", "La Baule-Escoublac"),
        ("44370", "Varades", "Loireauxence"),
        ("75011", "Paris 11e", "Paris"),
        ("97221", "LE CARBET", "Le Carbet"),
        ("44700", "", "Orvault"),
    ],
)
def test_resolve_location_finds_town_when_written_as_on_an_envelope(
    postal_code, town, expected_town
):
    assert resolve_location(postal_code=postal_code, town=town).town == expected_town


@pytest.mark.parametrize("text", ["06240", "6240", " 06 240 ", "06\u00a0240", "F-06240"])
def test_resolve_location_normalizes_postal_code(text):
    assert resolve_location(postal_code=text, town="Beausoleil").postal_code == "06240"


@pytest.mark.parametrize("text", ["", "44", "440000", "Nantes", "99999"])
def test_resolve_location_rejects_postal_code_when_malformed_or_unknown(text):
    with pytest.raises(InvalidInputError) as error:
        resolve_location(postal_code=text)

    assert error.value.field == "postal_code"


@pytest.mark.parametrize("town", ["", "Nantes", "Saint"])
def test_resolve_location_offers_candidates_when_town_is_not_one_of_the_code(town):
    with pytest.raises(InvalidInputError) as error:
        resolve_location(postal_code="44360", town=town)

    assert error.value.field == "town"
    assert "Saint-Étienne-de-Montluc, Vigneux-de-Bretagne" in error.value.message


def test_resolve_location_returns_town_centre_without_pin():
    location = resolve_location(postal_code="44300")

    assert location.position == location.approximate_position == NANTES_CENTRE


def test_resolve_location_returns_district_centre_in_lyon():
    location = resolve_location(postal_code="69004", town="Lyon")

    assert location.position == Point(45.7751, 4.8271)


def test_resolve_location_keeps_pin_as_position():
    location = resolve_location(postal_code="44300", lat=47.2377, lon=-1.5326)

    assert location.position == Point(47.2377, -1.5326)


def test_approximate_position_is_town_centre_when_small_town_has_pin():
    location = resolve_location(postal_code="44880", lat=47.27, lon=-1.68)

    assert location.approximate_position == locate_postal_code("44880")


def test_approximate_position_is_within_a_grid_cell_of_pin_in_large_town():
    location = resolve_location(postal_code="44300", lat=47.2377, lon=-1.5326)

    assert 0 < measure_great_circle_km(location.position, location.approximate_position) < 0.71


def test_approximate_position_is_equal_for_neighbouring_pins_in_large_town():
    first = resolve_location(postal_code="44300", lat=47.2377, lon=-1.5326)
    second = resolve_location(postal_code="44300", lat=47.2381, lon=-1.5331)

    assert first.approximate_position == second.approximate_position


@pytest.mark.parametrize(
    ("lat", "lon"), [(48.8566, 2.3522), (-1.55, 47.21), (float("nan"), -1.55), (None, -1.55)]
)
def test_resolve_location_rejects_pin_when_far_from_town_or_incomplete(lat, lon):
    with pytest.raises(InvalidInputError) as error:
        resolve_location(postal_code="44000", lat=lat, lon=lon)

    assert error.value.field == "lat"


def test_locate_postal_code_returns_largest_town_when_code_has_several():
    expected = resolve_location(postal_code="44360", town="Saint-Étienne-de-Montluc").position

    assert locate_postal_code("44360") == expected
