import pytest

from tests.matching.helpers import parse_paris_time


@pytest.fixture(autouse=True)
def travel_to_monday_afternoon(time_machine):
    """The factories then give a window of 17:00 to 19:00 and a departure at 17:30."""
    time_machine.move_to(parse_paris_time("2027-01-11 14:00"), tick=False)
