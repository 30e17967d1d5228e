import pytest

from cabas.support.models import AgentAction, ChatMessage, Thread, ThreadStatus
from cabas.support.services import assign_thread, resolve_thread
from tests.accounts.factories import AgentFactory, DelivererFactory
from tests.deliveries.factories import DeliveryFactory
from tests.helpers import count_queries
from tests.stores.factories import StaffFactory
from tests.support.factories import create_user_message


def create_thread(delivery=None):
    return create_user_message(DelivererFactory(), delivery=delivery).thread


def list_thread_ids(client, inbox_filter="open"):
    threads = client.get("/agent/threads", {"filter": inbox_filter}).json()["results"]
    return [thread["id"] for thread in threads]


@pytest.fixture
def thread(db):
    return create_thread()


def test_inbox_lists_threads_about_active_deliveries_first(agent_client):
    collected = create_thread(DeliveryFactory(collected=True))
    unreturned = create_thread(DeliveryFactory(failed=True))
    delivered = create_thread(DeliveryFactory(delivered=True))
    general = create_thread()

    expected_threads = [unreturned, collected, general, delivered]
    assert list_thread_ids(agent_client) == [str(thread.id) for thread in expected_threads]


def test_inbox_continues_on_next_page_after_urgent_threads(agent_client, thread):
    delivery = DeliveryFactory(collected=True)
    for _ in range(20):
        create_thread(delivery)

    next_url = agent_client.get("/agent/threads").json()["next"]

    assert [row["id"] for row in agent_client.get(next_url).json()["results"]] == [str(thread.id)]


def test_inbox_lists_only_own_threads_when_filter_is_mine(agent, agent_client, thread):
    assign_thread(thread=thread, agent=agent)
    assign_thread(thread=create_thread(), agent=AgentFactory())

    assert list_thread_ids(agent_client, "mine") == [str(thread.id)]


def test_inbox_moves_thread_to_resolved(agent, agent_client, thread):
    resolve_thread(thread=thread, agent=agent)

    assert list_thread_ids(agent_client, "open") == []
    assert list_thread_ids(agent_client, "resolved") == [str(thread.id)]


def test_inbox_omits_new_thread_until_its_first_message(agent_client, deliverer):
    assert agent_client.post("/agent/threads", {"userId": deliverer.id}).status_code == 200
    assert list_thread_ids(agent_client) == []


def test_inbox_query_count_is_constant(agent_client, store, thread):
    expected_count = count_queries(lambda: list_thread_ids(agent_client))
    for _ in range(19):
        create_user_message(StaffFactory(store=store), delivery=DeliveryFactory(store=store))

    assert count_queries(lambda: list_thread_ids(agent_client)) == expected_count


def test_reply_assigns_thread_when_unassigned(agent, agent_client, thread):
    agent_client.post(f"/agent/threads/{thread.id}/messages", {"text": "Hi"})

    assert Thread.objects.get().assignee == agent


def test_reply_keeps_assignee_when_assigned(agent_client, thread):
    assignee = AgentFactory()
    assign_thread(thread=thread, agent=assignee)

    agent_client.post(f"/agent/threads/{thread.id}/messages", {"text": "Hi"})

    assert Thread.objects.get().assignee == assignee


def test_reply_is_stored_once_when_idempotency_key_repeats(agent_client, thread):
    for _ in range(2):
        agent_client.post(
            f"/agent/threads/{thread.id}/messages", {"text": "Hi"}, headers={"Idempotency-Key": "1"}
        )

    assert ChatMessage.objects.filter(text="Hi").count() == 1


def test_read_mark_clears_inbox_unread_count(agent_client, thread):
    agent_client.post("/chat/read", {"messageId": thread.last_message_id})

    assert agent_client.get(f"/agent/threads/{thread.id}").json()["unreadCount"] == 0


def test_resolve_returns_409_when_newer_message_exists(agent_client, thread):
    create_user_message(thread.user)

    response = agent_client.post(
        f"/agent/threads/{thread.id}/resolve", {"lastMessageId": thread.last_message_id}
    )

    assert (response.status_code, response.json()["code"]) == (409, "thread_changed")
    assert Thread.objects.get().status == ThreadStatus.OPEN


def test_thread_actions_are_recorded_once_with_their_agent(agent, agent_client, thread):
    for action in ["assign", "assign", "unassign", "unassign", "resolve", "resolve"]:
        agent_client.post(f"/agent/threads/{thread.id}/{action}")

    assert list(AgentAction.objects.order_by("created_at").values_list("type", "agent")) == [
        ("assign_thread", agent.id),
        ("unassign_thread", agent.id),
        ("resolve_thread", agent.id),
    ]
