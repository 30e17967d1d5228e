import re

import pytest

from cabas.accounts.phones import request_phone_change, verify_phone
from cabas.accounts.services import suspend_user
from cabas.wallet.selectors import get_balance_cents
from tests.accounts.factories import PASSWORD
from tests.deliveries.factories import DeliveryFactory
from tests.fulfillment.helpers import list_notification_kinds, post_action
from tests.helpers import build_client, run_concurrently
from tests.referrals.helpers import (
    OTHER_PHONE,
    PHONE,
    create_verified_deliverer,
    delete_account,
    deliver_order,
    list_badge_codes,
    list_bonus_cents,
    prepare_handover,
)


@pytest.fixture
def change_phone(read_sms):
    def change(user, phone):
        request_phone_change(user=user, phone=phone, password=PASSWORD)
        latest_body = [sms["body"] for sms in read_sms() if sms["to"] == phone][-1]
        [code] = re.findall(r"\b\d{6}\b", latest_body)
        verify_phone(user=user, code=code)

    return change


def test_first_delivery_pays_500_cents_to_both_users(referrer, referred_user):
    deliver_order(referred_user, tip_cents=600)

    assert get_balance_cents(user=referrer) == 500
    assert get_balance_cents(user=referred_user) == 1100


def test_first_delivery_notifies_both_users_of_the_bonus(referrer, referred_user):
    deliver_order(referred_user)

    assert "referral_bonus" in list_notification_kinds(referrer)
    assert "referral_bonus" in list_notification_kinds(referred_user)


def test_first_delivery_pays_no_bonus_without_a_referrer(deliverer):
    deliver_order(deliverer)

    assert list_bonus_cents(deliverer) == []


def test_first_delivery_pays_both_users_when_an_agent_completes_it(
    referrer, referred_user, agent_client
):
    delivery = DeliveryFactory(failed=True, deliverer=referred_user)
    body = {"action": "complete", "reason": "The recipient called back."}

    agent_client.post(f"/agent/deliveries/{delivery.id}/actions", body)

    assert list_bonus_cents(referrer) == list_bonus_cents(referred_user) == [500]


def test_failed_delivery_pays_no_bonus(referrer, referred_user):
    delivery = DeliveryFactory(collected=True, deliverer=referred_user)

    post_action(build_client(referred_user), delivery, "problems", problemType="recipient_absent")

    assert list_bonus_cents(referrer) == list_bonus_cents(referred_user) == []


def test_second_delivery_pays_no_further_bonus(referrer, referred_user):
    deliver_order(referred_user)

    deliver_order(referred_user)

    assert list_bonus_cents(referrer) == list_bonus_cents(referred_user) == [500]


def test_repeated_handover_pays_no_further_bonus(referrer, referred_user):
    hand_over_delivery = prepare_handover(referred_user)
    hand_over_delivery()

    hand_over_delivery()

    assert list_bonus_cents(referrer) == list_bonus_cents(referred_user) == [500]


def test_referred_user_earns_another_bonus_as_a_referrer(referrer, referred_user):
    deliver_order(referred_user)

    deliver_order(create_verified_deliverer(referred_by=referred_user))

    assert list_bonus_cents(referred_user) == [500, 500]
    assert list_bonus_cents(referrer) == [500]


def test_bonus_is_paid_to_a_suspended_referrer(referrer, referred_user):
    suspend_user(user=referrer, reason="Under review")

    deliver_order(referred_user)

    assert list_bonus_cents(referrer) == [500]


def test_bonus_is_paid_only_to_the_referred_user_when_the_referrer_is_deleted(
    referrer, referred_user
):
    delete_account(referrer)

    deliver_order(referred_user)

    assert list_bonus_cents(referred_user) == [500]
    assert list_bonus_cents(referrer) == []
    assert list_badge_codes(referrer) == []


def test_bonus_is_paid_after_a_change_to_an_unused_phone(referrer, referred_user, change_phone):
    change_phone(referred_user, OTHER_PHONE)

    deliver_order(referred_user)

    assert list_bonus_cents(referrer) == list_bonus_cents(referred_user) == [500]


def test_bonus_is_refused_for_a_previous_phone_of_the_referrer(referrer, change_phone):
    previous_phone = referrer.phone
    change_phone(referrer, OTHER_PHONE)
    referred_user = create_verified_deliverer(phone=previous_phone, referred_by=referrer)

    deliver_order(referred_user)

    assert list_bonus_cents(referrer) == list_bonus_cents(referred_user) == []
    assert list_badge_codes(referrer) == []


def test_bonus_is_refused_when_the_referred_user_replaces_the_shared_phone(db, change_phone):
    referrer = create_verified_deliverer(previous_phone=PHONE)
    referred_user = create_verified_deliverer(phone=PHONE, referred_by=referrer)
    change_phone(referred_user, OTHER_PHONE)

    deliver_order(referred_user)

    assert list_bonus_cents(referrer) == list_bonus_cents(referred_user) == []


def test_bonus_is_refused_for_the_phone_of_a_deleted_referrer(referrer):
    referred_user = create_verified_deliverer(previous_phone=referrer.phone, referred_by=referrer)
    delete_account(referrer)

    deliver_order(referred_user)

    assert list_bonus_cents(referred_user) == []


def test_bonus_is_refused_for_a_rewarded_phone_after_a_phone_change(
    referrer, referred_user, change_phone
):
    deliver_order(referred_user)
    change_phone(referred_user, OTHER_PHONE)
    second_account = create_verified_deliverer(phone=PHONE, referred_by=referrer)

    deliver_order(second_account)

    assert list_bonus_cents(second_account) == []
    assert list_bonus_cents(referrer) == [500]


def test_bonus_is_refused_for_a_rewarded_phone_after_deletion_and_a_new_sign_up(referred_user):
    deliver_order(referred_user)
    delete_account(referred_user)
    other_referrer = create_verified_deliverer()
    second_account = create_verified_deliverer(phone=PHONE, referred_by=other_referrer)

    deliver_order(second_account)

    assert list_bonus_cents(other_referrer) == list_bonus_cents(second_account) == []


def test_bonus_is_paid_when_the_deleted_account_of_the_phone_earned_none(referrer, referred_user):
    delete_account(referred_user)
    second_account = create_verified_deliverer(phone=PHONE, referred_by=referrer)

    deliver_order(second_account)

    assert list_bonus_cents(referrer) == list_bonus_cents(second_account) == [500]


@pytest.mark.django_db(transaction=True)
def test_parallel_first_deliveries_of_one_user_pay_one_bonus(referrer, referred_user):
    run_concurrently([prepare_handover(referred_user) for _ in range(3)])

    assert list_bonus_cents(referrer) == list_bonus_cents(referred_user) == [500]


@pytest.mark.django_db(transaction=True)
def test_parallel_first_deliveries_of_several_users_each_pay_the_referrer(referrer):
    users = [create_verified_deliverer(referred_by=referrer) for _ in range(4)]

    run_concurrently([prepare_handover(user) for user in users])

    assert list_bonus_cents(referrer) == [500] * 4
    assert list_badge_codes(referrer) == ["first_referral"]


@pytest.mark.django_db(transaction=True)
def test_parallel_first_deliveries_of_accounts_that_share_a_phone_pay_one_bonus():
    users = [
        create_verified_deliverer(previous_phone=PHONE, referred_by=create_verified_deliverer())
        for _ in range(4)
    ]

    run_concurrently([prepare_handover(user) for user in users])

    assert sorted(list_bonus_cents(user) for user in users) == [[], [], [], [500]]
