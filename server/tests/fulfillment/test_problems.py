import pytest

from cabas.support.models import Thread
from tests.deliveries.factories import DeliveryFactory
from tests.fulfillment.helpers import (
    get_refusal,
    list_event_types,
    list_notification_kinds,
    post_action,
)

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize(
    ("trait", "problem_type", "expected_status"),
    [
        ("collected", "recipient_absent", "failed"),
        ("collected", "damaged_goods", "collected"),
        ("ready", "damaged_goods", "ready"),
        ("booked", "store_closed", "booked"),
    ],
)
def test_problem_opens_a_thread_about_the_delivery(
    deliverer, deliverer_client, trait, problem_type, expected_status
):
    delivery = DeliveryFactory(deliverer=deliverer, **{trait: True})

    response = post_action(deliverer_client, delivery, "problems", problemType=problem_type)

    assert response.json()["status"] == expected_status
    assert Thread.objects.get(user=deliverer).delivery == delivery


@pytest.mark.parametrize(
    ("trait", "problem_type"),
    [("ready", "recipient_absent"), ("collected", "store_closed"), ("delivered", "damaged_goods")],
)
def test_problem_returns_409_at_another_step(deliverer, deliverer_client, trait, problem_type):
    delivery = DeliveryFactory(deliverer=deliverer, **{trait: True})

    response = post_action(deliverer_client, delivery, "problems", problemType=problem_type)

    assert get_refusal(response) == (409, "invalid_status")
    assert not Thread.objects.exists()


def test_absent_report_fails_the_delivery_once_when_repeated(
    deliverer, deliverer_client, store, staff
):
    delivery = DeliveryFactory(collected=True, deliverer=deliverer, store=store)
    post_action(deliverer_client, delivery, "problems", problemType="recipient_absent")

    response = post_action(deliverer_client, delivery, "problems", problemType="recipient_absent")

    assert response.status_code == 200
    assert list_event_types(delivery) == ["failed"]
    assert list_notification_kinds(staff) == ["order_failed"]
