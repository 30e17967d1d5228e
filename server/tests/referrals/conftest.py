import pytest

from tests.referrals.helpers import PHONE, create_verified_deliverer


@pytest.fixture
def referrer(db):
    return create_verified_deliverer()


@pytest.fixture
def referred_user(referrer):
    return create_verified_deliverer(first_name="Hugo", phone=PHONE, referred_by=referrer)
