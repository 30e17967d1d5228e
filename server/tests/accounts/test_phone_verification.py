from collections import Counter
from datetime import timedelta
from functools import partial

import pytest
from django.utils import timezone

from cabas.accounts.codes import CODE_LIFETIME, MAX_CODE_ATTEMPT_COUNT
from cabas.accounts.models import UserStatus, VerificationCode
from cabas.accounts.phones import hash_phone
from cabas.accounts.rate_limits import CODES_PER_PHONE
from tests.accounts.factories import PASSWORD, DelivererFactory
from tests.helpers import build_client, run_concurrently

WRONG_CODE = "wrong"
NEW_PHONE = "+33698765432"


def verify_phone(client, code):
    return client.post("/auth/verify-phone", {"code": code})


def change_phone(client, *, password=PASSWORD):
    return client.post("/account/phone", {"phone": NEW_PHONE, "password": password})


def get_account(client):
    return client.get("/account").json()


def test_verify_phone_activates_the_account(unverified_client, read_code):
    assert verify_phone(unverified_client, read_code()).json()["status"] == "active"


def test_verify_phone_records_the_phone_hash(unverified_user, unverified_client, read_code):
    verify_phone(unverified_client, read_code())

    assert unverified_user.verified_phones.get().phone_hash == hash_phone(unverified_user.phone)


def test_verify_phone_refuses_a_wrong_code(unverified_client):
    response = verify_phone(unverified_client, WRONG_CODE)

    assert response.json()["code"] == "invalid_verification_code"
    assert get_account(unverified_client)["status"] == "pending_phone"


def test_verify_phone_refuses_an_expired_code(unverified_client, read_code, time_machine):
    code = read_code()
    time_machine.move_to(timezone.now() + CODE_LIFETIME + timedelta(seconds=1))

    assert verify_phone(unverified_client, code).json()["code"] == "verification_code_expired"


def test_verify_phone_refuses_the_right_code_after_five_wrong_ones(unverified_client, read_code):
    for _ in range(MAX_CODE_ATTEMPT_COUNT):
        verify_phone(unverified_client, WRONG_CODE)

    response = verify_phone(unverified_client, read_code())

    assert response.json()["code"] == "verification_code_expired"
    assert get_account(unverified_client)["status"] == "pending_phone"


@pytest.mark.django_db(transaction=True)
def test_verify_phone_checks_only_five_codes_when_sent_in_parallel(unverified_user):
    calls = [partial(verify_phone, build_client(unverified_user), WRONG_CODE) for _ in range(8)]

    error_counts = Counter(response.json()["code"] for response in run_concurrently(calls))

    assert error_counts == {"invalid_verification_code": 5, "verification_code_expired": 3}


def test_verify_phone_refuses_a_phone_that_another_account_verified_first(
    unverified_user, unverified_client, read_code
):
    DelivererFactory(phone=unverified_user.phone)

    response = verify_phone(unverified_client, read_code())

    assert response.json()["code"] == "phone_taken"
    assert get_account(unverified_client)["status"] == "pending_phone"


def test_resend_code_replaces_the_previous_code(unverified_client):
    previous_code = VerificationCode.objects.get()

    unverified_client.post("/auth/resend-code")

    assert VerificationCode.objects.get() != previous_code


def test_resend_code_corrects_a_mistyped_phone(unverified_client, read_sms, read_code):
    unverified_client.post("/auth/resend-code", {"phone": "06 98 76 54 32"})

    assert read_sms()[-1]["to"] == NEW_PHONE
    assert verify_phone(unverified_client, read_code()).json()["phone"] == NEW_PHONE


def test_resend_code_changes_nothing_once_the_phone_is_verified(
    deliverer, deliverer_client, read_sms
):
    response = deliverer_client.post("/auth/resend-code", {"phone": NEW_PHONE})

    assert response.json()["phone"] == deliverer.phone
    assert read_sms() == []


def test_resend_code_is_rate_limited_per_phone_across_accounts(
    unverified_user, unverified_client, read_sms
):
    for _ in range(CODES_PER_PHONE.max_count - 1):
        unverified_client.post("/auth/resend-code")
    other_user = DelivererFactory(phone=unverified_user.phone, status=UserStatus.PENDING_PHONE)

    response = build_client(other_user).post("/auth/resend-code")

    assert response.status_code == 429
    assert len(read_sms()) == CODES_PER_PHONE.max_count


def test_change_phone_keeps_the_current_phone_until_verified(deliverer, deliverer_client):
    assert change_phone(deliverer_client).status_code == 204
    assert get_account(deliverer_client)["phone"] == deliverer.phone


def test_change_phone_applies_the_new_phone_once_verified(deliverer_client, read_code):
    change_phone(deliverer_client)

    assert verify_phone(deliverer_client, read_code()).json()["phone"] == NEW_PHONE


def test_change_phone_keeps_a_suspension(db, read_code):
    client = build_client(DelivererFactory(status=UserStatus.SUSPENDED))
    change_phone(client)

    assert verify_phone(client, read_code()).json()["status"] == "suspended"


def test_change_phone_sends_nothing_when_the_password_is_wrong(deliverer_client, read_sms):
    response = change_phone(deliverer_client, password="wrong")

    assert response.json()["code"] == "wrong_password"
    assert read_sms() == []


def test_change_phone_sends_nothing_when_the_phone_is_taken(deliverer_client, read_sms):
    DelivererFactory(phone=NEW_PHONE)

    assert change_phone(deliverer_client).json()["code"] == "phone_taken"
    assert read_sms() == []
