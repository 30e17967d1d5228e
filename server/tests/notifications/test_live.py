import pytest
from channels.db import database_sync_to_async
from channels.testing import WebsocketCommunicator
from django.utils import timezone

from cabas.accounts.models import AuthToken, UserStatus
from cabas.accounts.tokens import TOKEN_IDLE_LIFETIME, issue_token
from cabas.api import live
from cabas.core.live import AGENTS_GROUP, Topic, get_store_group, get_user_group, publish_change
from config.asgi import application

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 5
WALLET_CHANGED = {"type": "changed", "topics": ["wallet"]}


@pytest.fixture
async def socket():
    communicator = WebsocketCommunicator(application, "/live")
    await communicator.connect(TIMEOUT_SECONDS)
    yield communicator
    await communicator.disconnect()


async def send_token(socket, user):
    token = await database_sync_to_async(issue_token)(user=user)
    await socket.send_json_to({"type": "authenticate", "token": token})


async def authenticate_socket(socket, user):
    await send_token(socket, user)
    assert await socket.receive_json_from(TIMEOUT_SECONDS) == {"type": "ready"}


async def publish_wallet_change(group):
    await database_sync_to_async(publish_change)(group, Topic.WALLET)


async def receive_close_code(socket):
    message = await socket.receive_output(TIMEOUT_SECONDS)
    assert message["type"] == "websocket.close"
    return message["code"]


async def test_socket_receives_events_of_own_user(socket, deliverer):
    await authenticate_socket(socket, deliverer)

    await publish_wallet_change(get_user_group(deliverer.id))

    assert await socket.receive_json_from(TIMEOUT_SECONDS) == WALLET_CHANGED


async def test_socket_of_staff_receives_events_of_store(socket, staff, store):
    await authenticate_socket(socket, staff)

    await publish_wallet_change(get_store_group(store.id))

    assert await socket.receive_json_from(TIMEOUT_SECONDS) == WALLET_CHANGED


async def test_socket_of_agent_receives_events_of_agents(socket, agent):
    await authenticate_socket(socket, agent)

    await publish_wallet_change(AGENTS_GROUP)

    assert await socket.receive_json_from(TIMEOUT_SECONDS) == WALLET_CHANGED


async def test_socket_receives_no_event_of_other_groups(socket, deliverer, agent, store):
    await authenticate_socket(socket, deliverer)

    for group in (get_user_group(agent.id), get_store_group(store.id), AGENTS_GROUP):
        await publish_wallet_change(group)

    await socket.send_json_to({"type": "ping"})
    assert await socket.receive_json_from(TIMEOUT_SECONDS) == {"type": "pong"}
    assert await socket.receive_nothing()


async def test_socket_closes_instead_of_receiving_when_token_is_revoked(socket, deliverer):
    await authenticate_socket(socket, deliverer)
    await AuthToken.objects.all().adelete()

    await publish_wallet_change(get_user_group(deliverer.id))

    assert await receive_close_code(socket) == live.CLOSE_UNAUTHENTICATED


async def test_socket_closes_on_ping_when_token_has_expired(socket, deliverer):
    await authenticate_socket(socket, deliverer)
    await AuthToken.objects.aupdate(last_used_at=timezone.now() - TOKEN_IDLE_LIFETIME)

    await socket.send_json_to({"type": "ping"})

    assert await receive_close_code(socket) == live.CLOSE_UNAUTHENTICATED


async def test_socket_closes_when_token_is_unknown(socket):
    await socket.send_json_to({"type": "authenticate", "token": "unknown"})

    assert await receive_close_code(socket) == live.CLOSE_UNAUTHENTICATED


async def test_socket_closes_when_phone_is_unverified(socket, deliverer):
    deliverer.status = UserStatus.PENDING_PHONE
    await deliverer.asave()

    await send_token(socket, deliverer)

    assert await receive_close_code(socket) == live.CLOSE_UNAUTHENTICATED


async def test_socket_closes_after_timeout_when_token_is_only_in_url(deliverer, monkeypatch):
    monkeypatch.setattr(live, "AUTHENTICATION_TIMEOUT_SECONDS", 0.05)
    token = await database_sync_to_async(issue_token)(user=deliverer)
    socket = WebsocketCommunicator(application, f"/live?token={token}")

    await socket.connect(TIMEOUT_SECONDS)

    assert await receive_close_code(socket) == live.CLOSE_UNAUTHENTICATED
    await socket.disconnect()


@pytest.mark.parametrize(
    "text", ["not json", '{"type": "ping"}', '{"type": "authenticate", "token": 1}']
)
async def test_socket_closes_when_first_message_is_invalid(socket, text):
    await socket.send_to(text_data=text)

    assert await receive_close_code(socket) == live.CLOSE_INVALID_MESSAGE
