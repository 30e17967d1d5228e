from datetime import UTC, datetime

import pytest

from cabas.accounts.models import Role, User, UserStatus
from cabas.sms.models import OutboxSms
from cabas.sms.tasks import send_due_sms
from tests.accounts.factories import PASSWORD, DelivererFactory
from tests.helpers import build_client, run_concurrently

SIGN_UP_BODY = {
    "email": "lea@example.com",
    "password": PASSWORD,
    "firstName": "Léa",
    "birthDate": "1990-05-17",
    "phone": "06 12 34 56 78",
    "hasCar": True,
}
PHONE = "+33612345678"


def sign_up(client, **overrides):
    return client.post("/auth/signup", {**SIGN_UP_BODY, **overrides})


def assert_refused(response, *, field):
    assert response.status_code == 422
    assert list(response.json()["fieldErrors"]) == [field]
    assert not User.objects.filter(first_name="Léa").exists()
    assert not OutboxSms.objects.exists()


def test_sign_up_opens_an_unverified_session(anonymous_client):
    response = sign_up(anonymous_client)

    assert response.status_code == 201
    headers = {"Authorization": f"Bearer {response.json()['token']}"}
    assert anonymous_client.get("/account", headers=headers).json()["status"] == "pending_phone"


def test_sign_up_creates_a_deliverer_when_another_role_is_requested(anonymous_client):
    sign_up(anonymous_client, role="agent")

    assert User.objects.get().role == Role.DELIVERER


def test_sign_up_sends_the_code_in_the_request_language(anonymous_client, read_sms):
    anonymous_client.post("/auth/signup", SIGN_UP_BODY, headers={"Accept-Language": "fr-FR"})

    [sms] = read_sms()
    assert sms["to"] == PHONE
    assert "votre code Cabas" in sms["body"]


def test_sign_up_ignores_a_stale_authorization_header(anonymous_client):
    anonymous_client.credentials(HTTP_AUTHORIZATION="Bearer revoked")

    assert sign_up(anonymous_client).status_code == 201


def test_sign_up_succeeds_at_half_past_midnight_in_paris_on_the_18th_birthday(
    anonymous_client, time_machine
):
    time_machine.move_to(datetime(2027, 3, 14, 23, 30, tzinfo=UTC))

    response = sign_up(anonymous_client, birthDate="2009-03-15")

    assert response.json()["user"]["birthDate"] == "2009-03-15"


def test_sign_up_returns_under_age_on_the_eve_of_the_18th_birthday(anonymous_client, time_machine):
    time_machine.move_to(datetime(2027, 3, 14, 22, 30, tzinfo=UTC))

    response = sign_up(anonymous_client, birthDate="2009-03-15")

    assert response.json()["code"] == "under_age"
    assert_refused(response, field="birthDate")


def test_sign_up_returns_car_required_without_a_car(anonymous_client):
    response = sign_up(anonymous_client, hasCar=False)

    assert response.json()["code"] == "car_required"
    assert_refused(response, field="hasCar")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("email", "lea"),
        ("password", "short"),
        ("password", "password"),
        ("firstName", " "),
        ("firstName", "L\x00a"),
        ("birthDate", "0001-01-01"),
        ("birthDate", "1990-02-30"),
        ("phone", "12"),
        ("referralCode", "UNKNOWN2"),
    ],
)
def test_sign_up_names_the_field_when_a_value_is_invalid(anonymous_client, field, value):
    assert_refused(sign_up(anonymous_client, **{field: value}), field=field)


@pytest.mark.parametrize("phone", ["06 12 34 56 78", "06.12.34.56.78", "+33 6 12 34 56 78"])
def test_sign_up_refuses_a_verified_phone_in_any_notation(anonymous_client, phone):
    DelivererFactory(phone=PHONE)

    assert_refused(sign_up(anonymous_client, phone=phone), field="phone")


def test_sign_up_accepts_a_foreign_mobile(anonymous_client):
    response = sign_up(anonymous_client, phone="+32470123456")

    assert response.json()["user"]["phone"] == "+32470123456"


def test_sign_up_names_the_need_for_sms_when_the_phone_is_a_landline(anonymous_client):
    response = sign_up(anonymous_client, phone="02 40 12 34 56")

    assert "SMS" in response.json()["fieldErrors"]["phone"][0]
    assert_refused(response, field="phone")


def test_sign_up_refuses_a_used_email_in_any_case(anonymous_client):
    DelivererFactory(email="lea@example.com")

    assert_refused(sign_up(anonymous_client, email="LEA@Example.com"), field="email")


def test_sign_up_replaces_an_unverified_sign_up_with_the_same_email(
    anonymous_client, unverified_user, unverified_client
):
    response = sign_up(anonymous_client, email=unverified_user.email)

    assert response.status_code == 201
    assert unverified_client.get("/account").status_code == 401


def test_sign_up_succeeds_when_an_unverified_sign_up_has_the_same_phone(anonymous_client):
    DelivererFactory(phone=PHONE, status=UserStatus.PENDING_PHONE)

    assert sign_up(anonymous_client).status_code == 201


def test_sign_up_finds_the_referrer_despite_case_and_spaces(anonymous_client):
    referrer = DelivererFactory(referral_code="K7M2QX9D")

    sign_up(anonymous_client, referralCode=" k7m2 qx9d ")

    assert User.objects.get(first_name="Léa").referred_by == referrer


@pytest.mark.parametrize("status", [UserStatus.PENDING_PHONE, UserStatus.DELETED])
def test_sign_up_refuses_the_referral_code_of_an_account_that_is_not_live(anonymous_client, status):
    referrer = DelivererFactory(status=status)

    response = sign_up(anonymous_client, referralCode=referrer.referral_code)

    assert_refused(response, field="referralCode")


@pytest.mark.django_db(transaction=True)
def test_sign_up_keeps_one_account_when_sent_in_parallel():
    responses = run_concurrently([lambda: sign_up(build_client())] * 4)

    assert {response.status_code for response in responses} <= {201, 422}
    assert User.objects.count() == 1


@pytest.mark.django_db(transaction=True)
def test_sign_up_succeeds_when_a_repeat_replaces_it_right_after_the_commit(monkeypatch):
    monkeypatch.setattr(send_due_sms, "delay", lambda: User.objects.all().delete())

    assert sign_up(build_client()).status_code == 201
