import pytest

from cabas.support.lookup import MAX_DELIVERY_COUNT
from tests.accounts.factories import DelivererFactory
from tests.deliveries.factories import DeliveryFactory
from tests.helpers import count_queries


def search(client, text):
    return client.get("/agent/lookup", {"search": text}).json()


def list_ids(rows):
    return [row["id"] for row in rows]


@pytest.mark.parametrize(
    "text",
    [
        "AB-48213",
        " ab-48213 ",
        "#AB-48213",
        "Commande n° AB-48213",
        "Camille@Example.com",
        "06 12 34 56 78",
        "06.12.34.56.78",
        "+33 6 12 34 56 78",
        "07 81 22 33 44",
    ],
)
def test_lookup_finds_delivery_by_order_ref_email_or_phone(agent_client, text):
    deliverer = DelivererFactory(email="camille@example.com", phone="+33612345678")
    delivery = DeliveryFactory(
        booked=True, deliverer=deliverer, order_ref="AB-48213", recipient_phone="+33781223344"
    )
    DeliveryFactory(booked=True)

    assert list_ids(search(agent_client, text)["deliveries"]) == [str(delivery.id)]


def test_lookup_finds_user_without_deliveries(agent_client, deliverer):
    assert list_ids(search(agent_client, deliverer.phone)["users"]) == [str(deliverer.id)]


def test_lookup_finds_store_orders_by_staff_email(agent_client, staff, store):
    order = DeliveryFactory(store=store)

    assert list_ids(search(agent_client, staff.email)["deliveries"]) == [str(order.id)]


def test_lookup_omits_agents(agent, agent_client):
    assert search(agent_client, agent.email) == {"users": [], "deliveries": []}


def test_lookup_returns_only_latest_deliveries(agent_client, deliverer, store):
    deliveries = DeliveryFactory.create_batch(
        MAX_DELIVERY_COUNT + 1, delivered=True, deliverer=deliverer, store=store
    )

    expected_ids = [str(delivery.id) for delivery in reversed(deliveries[1:])]
    assert list_ids(search(agent_client, deliverer.email)["deliveries"]) == expected_ids


def test_lookup_query_count_is_constant(agent_client, deliverer):
    DeliveryFactory(delivered=True, deliverer=deliverer)
    expected_count = count_queries(lambda: search(agent_client, deliverer.phone))
    DeliveryFactory.create_batch(19, delivered=True, deliverer=deliverer)

    assert count_queries(lambda: search(agent_client, deliverer.phone)) == expected_count
