import re

import pytest
from django.test import Client

from cabas.accounts.codes import MAX_CODE_ATTEMPT_COUNT
from cabas.accounts.mail import send_set_password_mail
from cabas.accounts.models import Role
from cabas.accounts.rate_limits import PASSWORD_CHECKS_PER_USER, RESETS_PER_EMAIL
from tests.accounts.factories import PASSWORD, UserFactory
from tests.helpers import build_client

NEW_PASSWORD = "another-horse-77"
UNKNOWN_EMAIL = "nobody@example.com"


def has_password(user, password):
    user.refresh_from_db()
    return user.check_password(password)


def change_password(client, *, password=PASSWORD, new_password=NEW_PASSWORD):
    return client.post("/account/password", {"password": password, "newPassword": new_password})


def request_reset(email):
    return build_client().post("/auth/password-reset", {"email": email})


def confirm_reset(email, code):
    body = {"email": email, "code": code, "newPassword": NEW_PASSWORD}
    return build_client().post("/auth/password-reset/confirm", body)


def submit_set_password_page(link, password):
    browser = Client()
    form_path = browser.get(link).url
    return browser.post(form_path, {"new_password1": password, "new_password2": password})


@pytest.fixture
def set_password_link(agent, mailoutbox):
    send_set_password_mail(user=agent)
    return re.search(r"http\S+", mailoutbox[0].body).group()


def test_change_password_replaces_the_password(deliverer, deliverer_client):
    change_password(deliverer_client)

    assert has_password(deliverer, NEW_PASSWORD)


def test_change_password_revokes_only_the_other_devices(deliverer, deliverer_client):
    other_device_client = build_client(deliverer)

    change_password(deliverer_client)

    assert other_device_client.get("/account").status_code == 401
    assert deliverer_client.get("/account").status_code == 200


def test_change_password_refuses_a_wrong_current_password(deliverer, deliverer_client):
    assert change_password(deliverer_client, password="wrong").json()["code"] == "wrong_password"
    assert has_password(deliverer, PASSWORD)


def test_change_password_refuses_a_weak_password(deliverer, deliverer_client):
    response = change_password(deliverer_client, new_password="12345678")

    assert list(response.json()["fieldErrors"]) == ["newPassword"]
    assert has_password(deliverer, PASSWORD)


def test_change_password_is_rate_limited_after_wrong_passwords(deliverer, deliverer_client):
    for _ in range(PASSWORD_CHECKS_PER_USER.max_count):
        change_password(deliverer_client, password="wrong")

    assert change_password(deliverer_client).status_code == 429
    assert has_password(deliverer, PASSWORD)


def test_password_reset_replaces_the_password_with_the_sms_code(deliverer, read_code):
    request_reset(deliverer.email)

    assert confirm_reset(deliverer.email, read_code()).status_code == 200
    assert has_password(deliverer, NEW_PASSWORD)


def test_password_reset_revokes_every_session(deliverer, deliverer_client, read_code):
    request_reset(deliverer.email)

    confirm_reset(deliverer.email, read_code())

    assert deliverer_client.get("/account").status_code == 401


def test_password_reset_refuses_a_used_code(deliverer, read_code):
    request_reset(deliverer.email)
    confirm_reset(deliverer.email, read_code())

    assert confirm_reset(deliverer.email, read_code()).status_code == 422


def test_password_reset_refuses_the_right_code_after_five_wrong_ones(deliverer, read_code):
    request_reset(deliverer.email)
    for _ in range(MAX_CODE_ATTEMPT_COUNT):
        confirm_reset(deliverer.email, "wrong")

    assert confirm_reset(deliverer.email, read_code()).status_code == 422
    assert has_password(deliverer, PASSWORD)


def test_password_reset_refuses_a_phone_change_code(deliverer, deliverer_client, read_code):
    deliverer_client.post("/account/phone", {"phone": "+33698765432", "password": PASSWORD})

    assert confirm_reset(deliverer.email, read_code()).status_code == 422
    assert has_password(deliverer, PASSWORD)


def test_password_reset_responds_alike_for_a_known_and_an_unknown_email(deliverer):
    def list_responses(email):
        responses = [request_reset(email) for _ in range(RESETS_PER_EMAIL.max_count + 1)]
        responses.append(confirm_reset(email, "wrong"))
        return [(response.status_code, response.content) for response in responses]

    assert list_responses(deliverer.email) == list_responses(UNKNOWN_EMAIL)


def test_password_reset_mails_a_link_to_staff(
    staff, mailoutbox, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        request_reset(staff.email)

    assert [mail.to for mail in mailoutbox] == [[staff.email]]


def test_password_reset_sends_nothing_to_an_operator(
    db, mailoutbox, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        request_reset(UserFactory(role=Role.OPERATOR).email)

    assert mailoutbox == []


def test_set_password_page_replaces_the_password(agent, set_password_link):
    submit_set_password_page(set_password_link, NEW_PASSWORD)

    assert has_password(agent, NEW_PASSWORD)


def test_set_password_page_revokes_every_session(agent_client, set_password_link):
    submit_set_password_page(set_password_link, NEW_PASSWORD)

    assert agent_client.get("/account").status_code == 401


def test_set_password_page_refuses_a_weak_password(agent, set_password_link):
    response = submit_set_password_page(set_password_link, "12345678")

    assert "too common" in response.text
    assert has_password(agent, PASSWORD)


def test_set_password_page_refuses_a_used_link(set_password_link):
    submit_set_password_page(set_password_link, NEW_PASSWORD)

    assert "This link no longer works" in Client().get(set_password_link).text
