import pytest

from dev.push import MemoryPushGateway


@pytest.fixture
def push_gateway():
    MemoryPushGateway.registered_tokens.clear()
    MemoryPushGateway.sent_pushes.clear()
    return MemoryPushGateway
