from datetime import datetime, time

from cabas.routes.schedule import list_departures

MONDAY, SUNDAY = 0, 6
parse = datetime.fromisoformat


def test_departure_keeps_wall_clock_time_across_daylight_saving_change():
    departures = list_departures(
        days=[MONDAY],
        depart_time=time(8),
        start=parse("2027-03-22T00:00Z"),
        end=parse("2027-03-30T00:00Z"),
    )

    assert departures == [parse("2027-03-22T07:00Z"), parse("2027-03-29T06:00Z")]


def test_sunday_night_departure_is_listed_when_range_surrounds_a_monday_window():
    departures = list_departures(
        days=[SUNDAY],
        depart_time=time(23, 30),
        start=parse("2027-03-21T22:30+01:00"),
        end=parse("2027-03-22T03:30+01:00"),
    )

    assert departures == [parse("2027-03-21T23:30+01:00")]


def test_departure_day_is_local_when_utc_date_differs():
    departures = list_departures(
        days=[MONDAY],
        depart_time=time(0, 30),
        start=parse("2027-03-21T23:00Z"),
        end=parse("2027-03-21T23:45Z"),
    )

    assert departures == [parse("2027-03-22T00:30+01:00")]


def test_departure_is_listed_when_on_both_bounds():
    instant = parse("2027-03-22T07:00Z")

    departures = list_departures(days=[MONDAY], depart_time=time(8), start=instant, end=instant)

    assert departures == [instant]


def test_departures_are_empty_on_other_days():
    departures = list_departures(
        days=[SUNDAY],
        depart_time=time(8),
        start=parse("2027-03-22T00:00Z"),
        end=parse("2027-03-27T00:00Z"),
    )

    assert departures == []
