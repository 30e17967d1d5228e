import pytest

from cabas.notifications.kinds import NotificationKind
from cabas.notifications.models import Notification
from cabas.support.models import ChatMessage, Thread, ThreadReason, ThreadStatus
from cabas.support.selectors import count_unread_messages
from cabas.support.services import MESSAGE_RATE_LIMIT, assign_thread, open_thread, resolve_thread
from tests.accounts.factories import AgentFactory, DelivererFactory
from tests.deliveries.factories import DeliveryFactory
from tests.helpers import build_client, count_queries, run_concurrently
from tests.support.factories import create_agent_message, create_user_message

IDEMPOTENCY_HEADERS = {"Idempotency-Key": "message-1"}


def list_texts(client, **options):
    return [message["text"] for message in client.get("/chat", **options).json()["results"]]


def list_notified_user_ids(kind):
    return list(Notification.objects.filter(kind=kind).values_list("user_id", flat=True))


def test_chat_lists_messages_newest_first(deliverer, deliverer_client, agent):
    response = deliverer_client.post("/chat", {"text": " Hello "})
    create_agent_message(deliverer.support_thread, agent, "Hi")

    assert response.status_code == 201
    assert list_texts(deliverer_client) == ["Hi", "Hello"]


def test_chat_omits_messages_of_other_users(deliverer_client):
    create_user_message(DelivererFactory())

    assert list_texts(deliverer_client) == []


def test_chat_accepts_message_when_user_is_suspended(db):
    client = build_client(DelivererFactory(status="suspended"))

    assert client.post("/chat", {"text": "Why?"}).status_code == 201


@pytest.mark.parametrize("text", ["", "   ", "a" * 2001, "a\x00b"], ids=range(4))
def test_chat_returns_422_when_text_is_invalid(deliverer_client, text):
    response = deliverer_client.post("/chat", {"text": text})

    assert response.status_code == 422
    assert "text" in response.json()["fieldErrors"]
    assert not Thread.objects.exists()


def test_chat_returns_429_when_rate_limit_is_reached(deliverer_client):
    for _ in range(MESSAGE_RATE_LIMIT.max_count):
        deliverer_client.post("/chat", {"text": "Hello"})

    assert deliverer_client.post("/chat", {"text": "Hello"}).status_code == 429
    assert ChatMessage.objects.count() == MESSAGE_RATE_LIMIT.max_count


def test_chat_returns_first_message_when_idempotency_key_repeats(deliverer_client):
    first = deliverer_client.post("/chat", {"text": "Hello"}, headers=IDEMPOTENCY_HEADERS)
    second = deliverer_client.post("/chat", {"text": "Hello"}, headers=IDEMPOTENCY_HEADERS)

    assert second.json() == first.json()
    assert ChatMessage.objects.get().client_id == "message-1"


@pytest.mark.django_db(transaction=True)
def test_chat_counts_every_message_when_first_messages_are_concurrent(deliverer):
    run_concurrently([lambda: create_user_message(deliverer)] * 5)

    assert Thread.objects.get().agent_unread_count == 5


def test_chat_pages_without_duplicates_when_reply_arrives_between_pages(
    deliverer, deliverer_client, agent
):
    for index in range(21):
        create_user_message(deliverer, str(index))
    first_page = deliverer_client.get("/chat").json()
    create_agent_message(deliverer.support_thread, agent)

    second_page = deliverer_client.get(first_page["next"]).json()

    assert [message["text"] for message in second_page["results"]] == ["0"]


def test_chat_query_count_is_constant(deliverer, deliverer_client, agent):
    thread = create_user_message(deliverer).thread
    expected_count = count_queries(lambda: deliverer_client.get("/chat"))
    for _ in range(19):
        create_agent_message(thread, agent)

    assert count_queries(lambda: deliverer_client.get("/chat")) == expected_count


def test_chat_attaches_order_when_staff_names_own_order(staff_client, store):
    order = DeliveryFactory(store=store)

    staff_client.post("/chat", {"text": "Hi", "deliveryId": order.id}, format="multipart")

    assert staff_client.get("/chat/thread").json()["delivery"]["id"] == str(order.id)


def test_chat_sends_message_without_delivery_when_it_belongs_to_another_user(deliverer_client):
    delivery = DeliveryFactory(booked=True)

    response = deliverer_client.post("/chat", {"text": "Hi", "deliveryId": delivery.id})

    assert response.status_code == 201
    assert Thread.objects.get().delivery is None


def test_message_reopens_thread_without_delivery_or_assignee_when_resolved(deliverer, agent):
    thread = create_user_message(deliverer, delivery=DeliveryFactory(deliverer=deliverer)).thread
    assign_thread(thread=thread, agent=agent)
    resolve_thread(thread=thread, agent=agent)

    thread = create_user_message(deliverer).thread

    assert (thread.status, thread.delivery, thread.assignee) == (ThreadStatus.OPEN, None, None)


@pytest.mark.parametrize(
    ("language", "expected_text"),
    [("en", "You reported damaged goods"), ("fr", "Vous avez signalé des produits abîmés")],
)
def test_system_entry_uses_request_language(deliverer, deliverer_client, language, expected_text):
    open_thread(user=deliverer, delivery=DeliveryFactory(), reason=ThreadReason.DAMAGED_GOODS)

    assert list_texts(deliverer_client, headers={"Accept-Language": language}) == [expected_text]


def test_open_thread_adds_one_entry_when_repeated(deliverer):
    delivery = DeliveryFactory()
    for _ in range(2):
        open_thread(user=deliverer, delivery=delivery, reason=ThreadReason.DELIVERY_OVERDUE)

    assert ChatMessage.objects.count() == 1


def test_read_mark_keeps_later_replies_unread(deliverer, deliverer_client, agent):
    thread = create_user_message(deliverer).thread
    displayed_reply = create_agent_message(thread, agent)
    create_agent_message(thread, agent)

    deliverer_client.post("/chat/read", {"messageId": displayed_reply.id})

    assert count_unread_messages(user=deliverer) == 1


def test_read_mark_changes_nothing_when_message_is_older(deliverer, deliverer_client, agent):
    question = create_user_message(deliverer)
    reply = create_agent_message(question.thread, agent)
    deliverer_client.post("/chat/read", {"messageId": reply.id})

    deliverer_client.post("/chat/read", {"messageId": question.id})

    assert count_unread_messages(user=deliverer) == 0


def test_read_mark_returns_404_when_message_belongs_to_another_user(deliverer_client):
    message = create_user_message(DelivererFactory())

    assert deliverer_client.post("/chat/read", {"messageId": message.id}).status_code == 404


def test_read_mark_deletes_reply_notification(deliverer, deliverer_client, agent):
    reply = create_agent_message(create_user_message(deliverer).thread, agent)

    deliverer_client.post("/chat/read", {"messageId": reply.id})

    assert list_notified_user_ids(NotificationKind.SUPPORT_REPLY) == []


def test_replies_notify_user_once_while_unread(deliverer, agent):
    thread = create_user_message(deliverer).thread
    for _ in range(3):
        create_agent_message(thread, agent)

    assert list_notified_user_ids(NotificationKind.SUPPORT_REPLY) == [deliverer.id]


def test_messages_notify_each_agent_once_while_unread(deliverer):
    agents = AgentFactory.create_batch(2)
    for _ in range(3):
        create_user_message(deliverer)

    notified_ids = list_notified_user_ids(NotificationKind.SUPPORT_REQUEST)
    assert sorted(notified_ids) == sorted(agent.id for agent in agents)


def test_message_notifies_only_assignee_when_assigned(deliverer, agent, agent_client):
    AgentFactory()
    question = create_user_message(deliverer)
    assign_thread(thread=question.thread, agent=agent)
    agent_client.post("/chat/read", {"messageId": question.id})

    create_user_message(deliverer)

    assert list_notified_user_ids(NotificationKind.SUPPORT_REQUEST) == [agent.id]
