from datetime import timedelta

import pytest
from django.utils import timezone

from cabas.accounts.codes import CODE_LIFETIME
from cabas.accounts.models import AuthToken, Role, UserStatus, VerificationCode
from cabas.accounts.rate_limits import LOGINS_PER_EMAIL
from cabas.accounts.tasks import delete_expired_credentials
from cabas.accounts.tokens import TOKEN_IDLE_LIFETIME
from tests.accounts.factories import PASSWORD, DelivererFactory, UserFactory
from tests.helpers import build_client


def log_in(email, password=PASSWORD, **request_options):
    body = {"email": email, "password": password}
    return build_client().post("/auth/login", body, **request_options)


def test_login_ignores_the_case_of_the_email(deliverer):
    assert log_in(deliverer.email.upper()).json()["user"]["id"] == str(deliverer.id)


def test_login_stores_only_a_digest_of_the_token(deliverer):
    token = log_in(deliverer.email).json()["token"]

    assert token not in str(AuthToken.objects.values().get())


def test_login_gives_one_refusal_for_a_wrong_password_and_an_unknown_email(deliverer):
    wrong_password_response = log_in(deliverer.email, "wrong")
    unknown_email_response = log_in("nobody@example.com")

    assert wrong_password_response.status_code == unknown_email_response.status_code == 401
    assert wrong_password_response.json() == unknown_email_response.json()
    assert not AuthToken.objects.exists()


def test_login_refuses_an_operator(db):
    operator = UserFactory(role=Role.OPERATOR)

    assert log_in(operator.email).json()["code"] == "invalid_credentials"
    assert not AuthToken.objects.exists()


def test_login_gives_a_suspended_user_the_reason(db):
    user = DelivererFactory(status=UserStatus.SUSPENDED, suspension_reason="Three no-shows")

    assert log_in(user.email).json()["user"]["suspensionReason"] == "Three no-shows"


@pytest.mark.parametrize("role", [Role.RETAILER_STAFF, Role.AGENT])
def test_login_refuses_suspended_staff_and_agents(db, role):
    user = UserFactory(role=role, status=UserStatus.SUSPENDED)

    assert log_in(user.email).json()["code"] == "account_closed"
    assert not AuthToken.objects.exists()


def test_login_is_rate_limited_per_account_across_addresses(deliverer):
    for index in range(LOGINS_PER_EMAIL.max_count):
        log_in(deliverer.email, "wrong", REMOTE_ADDR=f"192.0.2.{index}")

    assert log_in(deliverer.email).status_code == 429
    assert not AuthToken.objects.exists()


def test_login_resets_the_account_limit_on_success(deliverer):
    for _ in range(LOGINS_PER_EMAIL.max_count):
        log_in(deliverer.email)

    assert log_in(deliverer.email).status_code == 200


def test_login_is_rate_limited_per_address_despite_a_forwarded_header(deliverer, settings):
    settings.AUTH_REQUESTS_PER_IP_PER_HOUR = 1
    log_in("nobody@example.com")

    response = log_in(deliverer.email, headers={"X-Forwarded-For": "192.0.2.1"})

    assert response.status_code == 429


def test_logout_revokes_only_this_device(deliverer, deliverer_client):
    other_device_client = build_client(deliverer)

    deliverer_client.post("/auth/logout")

    assert deliverer_client.get("/account").status_code == 401
    assert other_device_client.get("/account").status_code == 200


def test_token_expires_when_unused_for_90_days(deliverer_client, time_machine):
    time_machine.move_to(timezone.now() + TOKEN_IDLE_LIFETIME + timedelta(seconds=1))

    assert deliverer_client.get("/account").status_code == 401


def test_token_outlives_90_days_when_used(deliverer_client, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=60))
    deliverer_client.get("/account")
    time_machine.move_to(timezone.now() + timedelta(days=60))

    assert deliverer_client.get("/account").status_code == 200


def test_delete_expired_credentials_deletes_only_idle_tokens(deliverer, time_machine):
    build_client(deliverer)
    time_machine.move_to(timezone.now() + TOKEN_IDLE_LIFETIME + timedelta(seconds=1))
    recent_client = build_client(deliverer)

    delete_expired_credentials()

    assert AuthToken.objects.count() == 1
    assert recent_client.get("/account").status_code == 200


def test_delete_expired_credentials_deletes_expired_codes(unverified_user, time_machine):
    time_machine.move_to(timezone.now() + CODE_LIFETIME + timedelta(seconds=1))

    delete_expired_credentials()

    assert not VerificationCode.objects.exists()
