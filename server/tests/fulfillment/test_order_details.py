from datetime import UTC, datetime

import pytest
import time_machine
from rest_framework.exceptions import ValidationError

from tests.fulfillment.helpers import build_details
from tests.stores.factories import StoreFactory

STORE = StoreFactory.build()
WINDOW = {"window_start": "2027-03-12T18:00", "window_end": "2027-03-12T20:00"}


@pytest.fixture(autouse=True)
def freeze_time():
    with time_machine.travel(datetime(2027, 3, 12, 9, tzinfo=UTC)):
        yield


@pytest.mark.parametrize(
    ("time_zone", "expected_hour"), [("Europe/Paris", 17), ("Indian/Reunion", 14)]
)
def test_time_without_offset_is_read_in_the_stores_zone(time_zone, expected_hour):
    details = build_details(StoreFactory.build(time_zone=time_zone), **WINDOW)

    assert details.window_start == datetime(2027, 3, 12, expected_hour, tzinfo=UTC)


def test_phone_is_normalized():
    assert build_details(STORE, recipient_phone="06.12.34.56.78").recipient_phone == "+33612345678"


def test_pin_is_kept_apart_from_the_approximate_position():
    details = build_details(STORE, postal_code="44000", town="nantes", lat=47.2101, lon=-1.5502)

    assert (details.has_pin, details.lat) == (True, 47.2101)
    assert details.approximate_lat != details.lat


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"window_end": "2027-03-12T18:00"}, "window_end"),
        ({"window_end": "2027-03-13T06:01"}, "window_end"),
        ({"window_start": "2027-03-12T09:00", "window_end": "2027-03-12T10:29"}, "window_end"),
        ({"window_start": "2027-07-01T18:00", "window_end": "2027-07-01T20:00"}, "window_start"),
        ({"window_start": "0001-01-01T00:00"}, "window_start"),
        ({"window_end": "9999-12-31T23:59-12:00"}, "window_end"),
        ({"window_start": "tomorrow"}, "window_start"),
        ({"recipient_phone": "02 40 12 34 56"}, "recipient_phone"),
        ({"postal_code": "00000"}, "postal_code"),
        ({"town": "Paris"}, "town"),
        ({"lat": 48.85, "lon": 2.35}, "lat"),
        ({"bags": 11}, "bags"),
        ({"tip_cents": 99}, "tip_cents"),
        ({"tip_cents": 5001}, "tip_cents"),
        ({"address": "a\0b"}, "address"),
    ],
)
def test_invalid_input_names_its_field(overrides, expected_field):
    with pytest.raises(ValidationError) as raised:
        build_details(STORE, **{**WINDOW, **overrides})

    assert list(raised.value.detail) == [expected_field]


@pytest.mark.parametrize("field_name", ["retailer_notes", "access_notes"])
def test_null_notes_are_read_as_empty(store, field_name):
    assert getattr(build_details(store, **{field_name: None}), field_name) == ""
