import pytest

from cabas.geography.distance import Point, estimate_road_km, measure_great_circle_km
from cabas.geography.travel import Estimate, estimate_detour, estimate_minutes, estimate_trip

NANTES = Point(47.2172, -1.5534)
ORVAULT = Point(47.2710, -1.6236)
SAUTRON = Point(47.2630, -1.6710)
PARIS = Point(48.8534, 2.3488)
OPEN_SEA = Point(46.0, -5.0)


def test_great_circle_distance_matches_reference_from_nantes_to_paris():
    assert measure_great_circle_km(NANTES, PARIS) == pytest.approx(342, abs=1)


def test_estimate_trip_sums_road_km_of_legs():
    expected_km = estimate_road_km(NANTES, ORVAULT) + estimate_road_km(ORVAULT, SAUTRON)

    assert estimate_trip(NANTES, ORVAULT, SAUTRON).km == pytest.approx(expected_km)


def test_estimate_minutes_is_higher_in_larger_city():
    assert estimate_minutes(5, PARIS, PARIS) > estimate_minutes(5, SAUTRON, SAUTRON)


def test_estimate_minutes_uses_minimum_population_where_nobody_lives():
    assert estimate_minutes(1, OPEN_SEA, OPEN_SEA) == pytest.approx(2.18, abs=0.01)


@pytest.mark.parametrize("lat_span", [0.01, 0.5, 7])
def test_estimate_detour_is_zero_when_stops_are_on_the_route(lat_span):
    start, pickup, drop_off, end = (
        Point(43.5 + lat_span * fraction, 2.0) for fraction in (0, 0.3, 0.8, 1)
    )

    assert estimate_detour(start, pickup, drop_off, end) == Estimate(km=0, minutes=0)


def test_estimate_detour_counts_backtracking_when_stops_are_in_reverse_order():
    detour = estimate_detour(NANTES, SAUTRON, NANTES, SAUTRON)

    assert detour.km == pytest.approx(2 * estimate_road_km(NANTES, SAUTRON), abs=0.001)


def test_estimate_detour_applies_duration_model_to_extra_km_only():
    detour = estimate_detour(NANTES, ORVAULT, SAUTRON, SAUTRON)

    assert detour.minutes == estimate_minutes(detour.km, ORVAULT, SAUTRON)
