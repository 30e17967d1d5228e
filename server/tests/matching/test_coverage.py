import pytest

from tests.routes.factories import RouteFactory

MORNING = "2027-01-12T08:00Z/2027-01-12T10:00Z"
EVENING = "2027-01-12T16:00Z/2027-01-12T18:00Z"


def list_driver_counts(client, windows, **query):
    response = client.get("/store/coverage", {"windows": ",".join(windows), **query})
    return [row["driverCount"] for row in response.json()["results"]]


def test_coverage_counts_the_drivers_of_each_window(staff_client):
    RouteFactory.create_batch(3)

    assert list_driver_counts(staff_client, [MORNING, EVENING]) == [None, 3]


def test_coverage_hides_a_count_below_3(staff_client):
    RouteFactory.create_batch(2)

    assert list_driver_counts(staff_client, [EVENING]) == [None]


def test_coverage_counts_a_driver_with_two_routes_once(staff_client, deliverer):
    RouteFactory.create_batch(3)
    RouteFactory.create_batch(2, user=deliverer)

    assert list_driver_counts(staff_client, [EVENING]) == [4]


@pytest.mark.parametrize(("postal_code", "expected_count"), [("44700", 3), ("44120", None)])
def test_coverage_depends_on_the_drop_off(staff_client, postal_code, expected_count):
    RouteFactory.create_batch(3)

    assert list_driver_counts(staff_client, [EVENING], postalCode=postal_code) == [expected_count]


@pytest.mark.parametrize(
    "windows",
    [
        "tomorrow",
        "0001-01-01T00:00",
        "2027-01-12T10:00Z/2027-01-12T08:00Z",
        "0001-01-02T00:00Z/9999-01-01T00:00Z",
    ],
)
def test_coverage_returns_422_for_invalid_windows(staff_client, windows):
    response = staff_client.get("/store/coverage", {"windows": windows})

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, ["windows"])
