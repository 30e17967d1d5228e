import json

import pytest
from django.utils import translation

from cabas.sms.tasks import send_due_sms
from tests.accounts.factories import AgentFactory, DelivererFactory
from tests.helpers import build_client
from tests.stores.factories import StaffFactory, StoreFactory


@pytest.fixture(autouse=True)
def isolate_test(settings, tmp_path):
    settings.VAR_DIRECTORY = tmp_path
    settings.MEDIA_ROOT = tmp_path / "media"
    yield
    translation.deactivate()


@pytest.fixture
def read_sms(tmp_path):
    """Return a function that sends the outbox and lists every sent SMS as {"to", "body"}."""

    def read():
        send_due_sms()
        log_path = tmp_path / "sms.jsonl"
        lines = log_path.read_text().splitlines() if log_path.exists() else []
        return [json.loads(line) for line in lines]

    return read


@pytest.fixture
def deliverer(db):
    return DelivererFactory()


@pytest.fixture
def store(db):
    return StoreFactory()


@pytest.fixture
def staff(store):
    return StaffFactory(store=store)


@pytest.fixture
def agent(db):
    return AgentFactory()


@pytest.fixture
def anonymous_client(db):
    return build_client()


@pytest.fixture
def deliverer_client(deliverer):
    return build_client(deliverer)


@pytest.fixture
def staff_client(staff):
    return build_client(staff)


@pytest.fixture
def agent_client(agent):
    return build_client(agent)
