import re

import pytest

from cabas.accounts.models import UserStatus
from cabas.accounts.phones import send_sign_up_code
from tests.accounts.factories import DelivererFactory
from tests.helpers import build_client


@pytest.fixture
def read_code(read_sms):
    """Return a function that gives the code in the latest SMS."""

    def read():
        [code] = re.findall(r"\b\d{6}\b", read_sms()[-1]["body"])
        return code

    return read


@pytest.fixture
def unverified_user(db):
    return send_sign_up_code(user=DelivererFactory(status=UserStatus.PENDING_PHONE))


@pytest.fixture
def unverified_client(unverified_user):
    return build_client(unverified_user)
