from functools import partial
from uuid import uuid4

import pytest

from cabas.deliveries.models import DelivererPosition
from cabas.support.models import Thread
from cabas.wallet.models import WalletTransaction
from cabas.wallet.selectors import get_balance_cents
from tests.accounts.factories import DelivererFactory
from tests.deliveries.factories import HANDOVER_CODE, DeliveryFactory
from tests.fulfillment.helpers import (
    find_codes,
    get_refusal,
    list_event_types,
    list_notification_kinds,
    post_action,
    reload_delivery,
)
from tests.helpers import build_client, count_queries, run_concurrently

pytestmark = pytest.mark.django_db

WRONG_CODE = "0000"


@pytest.fixture
def delivery(deliverer, store):
    return DeliveryFactory(collected=True, deliverer=deliverer, store=store)


@pytest.fixture
def enter_code(deliverer_client, delivery):
    return lambda code: post_action(deliverer_client, delivery, "handover", code=code)


def hand_over_new_delivery(deliverer, **fields):
    delivery = DeliveryFactory(collected=True, deliverer=deliverer, **fields)
    return post_action(build_client(deliverer), delivery, "handover", code=HANDOVER_CODE)


def test_handover_credits_an_available_tip(deliverer, enter_code):
    response = enter_code(HANDOVER_CODE)

    tip = WalletTransaction.objects.get(user=deliverer)
    assert response.json()["status"] == "delivered"
    assert (tip.type, tip.status, tip.amount_cents) == ("tip", "available", 600)


def test_handover_notifies_the_store(staff, enter_code):
    enter_code(HANDOVER_CODE)

    assert list_notification_kinds(staff) == ["order_delivered"]


def test_handover_pays_one_tip_when_repeated(deliverer, enter_code):
    enter_code(HANDOVER_CODE)

    response = enter_code(HANDOVER_CODE)

    assert response.status_code == 200
    assert get_balance_cents(user=deliverer) == 600


def test_handover_needs_only_the_code_for_an_age_checked_order(deliverer):
    assert hand_over_new_delivery(deliverer, requires_age_check=True).status_code == 200


def test_handover_succeeds_for_a_suspended_deliverer():
    assert hand_over_new_delivery(DelivererFactory(status="suspended")).status_code == 200


def test_handover_counts_a_wrong_code(delivery, enter_code):
    response = enter_code(WRONG_CODE)

    assert get_refusal(response) == (422, "invalid_handover_code")
    assert reload_delivery(delivery).attempts_left == 4


@pytest.mark.parametrize("code", ["", "407", "40721", "abcd", "٤٠٧٢", None])
def test_handover_does_not_count_a_malformed_code(delivery, enter_code, code):
    response = enter_code(code)

    assert list(response.json()["fieldErrors"]) == ["code"]
    assert reload_delivery(delivery).attempts_left == 5


def test_handover_accepts_the_right_code_on_the_fifth_attempt(enter_code):
    for _ in range(4):
        enter_code(WRONG_CODE)

    assert enter_code(HANDOVER_CODE).status_code == 200


def test_handover_refuses_the_right_code_after_five_wrong_ones(enter_code):
    for _ in range(5):
        enter_code(WRONG_CODE)

    response = enter_code(HANDOVER_CODE)

    assert get_refusal(response) == (409, "handover_locked")
    assert not WalletTransaction.objects.exists()


def test_handover_opens_a_thread_on_the_fifth_wrong_code(deliverer, delivery, enter_code):
    for _ in range(5):
        enter_code(WRONG_CODE)

    assert Thread.objects.get(user=deliverer).delivery == delivery


@pytest.mark.parametrize("trait", ["ready", "failed"])
def test_handover_returns_409_unless_collected(deliverer, deliverer_client, trait):
    delivery = DeliveryFactory(deliverer=deliverer, **{trait: True})

    response = post_action(deliverer_client, delivery, "handover", code=HANDOVER_CODE)

    assert get_refusal(response) == (409, "invalid_status")
    assert not WalletTransaction.objects.exists()


def send_codes_concurrently(delivery, code, request_count):
    return run_concurrently(
        [
            partial(post_action, build_client(delivery.deliverer), delivery, "handover", code=code)
            for _ in range(request_count)
        ]
    )


@pytest.mark.django_db(transaction=True)
def test_handover_checks_five_codes_under_parallel_requests():
    delivery = DeliveryFactory(collected=True)

    responses = send_codes_concurrently(delivery, WRONG_CODE, request_count=8)

    assert sorted(response.status_code for response in responses) == [409] * 4 + [422] * 4
    assert reload_delivery(delivery).wrong_code_count == 5
    assert list_event_types(delivery) == ["handover_locked"]


@pytest.mark.django_db(transaction=True)
def test_handover_pays_one_tip_under_parallel_requests():
    delivery = DeliveryFactory(collected=True)

    responses = send_codes_concurrently(delivery, HANDOVER_CODE, request_count=4)

    assert {response.status_code for response in responses} == {200}
    assert get_balance_cents(user=delivery.deliverer) == 600


def test_handover_pays_the_referral_bonus_on_the_first_delivery_only(deliverer):
    referred_user = DelivererFactory(referred_by=deliverer)

    hand_over_new_delivery(referred_user)
    hand_over_new_delivery(referred_user)

    assert get_balance_cents(user=deliverer) == 500
    assert get_balance_cents(user=referred_user) == 500 + 2 * 600


def test_handover_awards_the_route_badge_on_the_tenth_delivery_on_a_route(deliverer, store):
    fields = {"store": store, "on_route_id": uuid4()}
    DeliveryFactory.create_batch(9, delivered=True, deliverer=deliverer, **fields)

    hand_over_new_delivery(deliverer, **fields)

    assert deliverer.badges.filter(code="ten_on_route").exists()


def test_handover_query_count_is_bounded(deliverer, enter_code):
    hand_over_new_delivery(deliverer)

    assert count_queries(lambda: enter_code(HANDOVER_CODE)) <= 16


def test_resend_sends_the_same_code_twice_at_most(deliverer_client, delivery, read_sms):
    responses = [post_action(deliverer_client, delivery, "resend-code") for _ in range(3)]

    assert get_refusal(responses[2]) == (409, "resend_limit")
    assert [find_codes(sms) for sms in read_sms()] == [[HANDOVER_CODE]] * 2


def test_position_keeps_only_the_latest(deliverer_client, delivery):
    post_action(deliverer_client, delivery, "position", lat=47.2, lon=-1.5)

    response = post_action(deliverer_client, delivery, "position", lat=47.3, lon=-1.6)

    assert response.status_code == 204
    assert list(DelivererPosition.objects.values_list("lat", "lon")) == [(47.3, -1.6)]


@pytest.mark.parametrize("trait", ["ready", "delivered", "failed"])
def test_position_returns_409_unless_collected(deliverer, deliverer_client, trait):
    delivery = DeliveryFactory(deliverer=deliverer, **{trait: True})

    response = post_action(deliverer_client, delivery, "position", lat=47.2, lon=-1.5)

    assert response.status_code == 409
    assert not DelivererPosition.objects.exists()
