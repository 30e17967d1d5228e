import pytest
from django.test import Client

from tests.accounts.factories import PASSWORD
from tests.wallet.factories import OperatorFactory

CLIENT_IP = "203.0.113.7"


@pytest.fixture
def operator(db, settings):
    settings.REST_FRAMEWORK = settings.REST_FRAMEWORK | {"NUM_PROXIES": 1}
    return OperatorFactory()


def log_in(operator, *, password=PASSWORD, forwarded_for=CLIENT_IP):
    form = {"username": operator.email, "password": password}
    return Client().post("/admin/login/", form, headers={"X-Forwarded-For": forwarded_for})


@pytest.fixture
def locked_operator(operator, settings):
    for _ in range(settings.AXES_FAILURE_LIMIT):
        log_in(operator, password="wrong-password")
    return operator


def test_admin_login_returns_429_after_repeated_failures(locked_operator):
    assert log_in(locked_operator).status_code == 429


def test_admin_lockout_ignores_hops_that_the_client_added(locked_operator):
    response = log_in(locked_operator, forwarded_for=f"198.51.100.1, {CLIENT_IP}")

    assert response.status_code == 429


def test_admin_lockout_spares_other_addresses(locked_operator):
    assert log_in(locked_operator, forwarded_for="198.51.100.1").status_code == 302


def test_admin_login_passes_the_csrf_check_behind_a_tls_proxy(operator, settings):
    settings.SECURE_SSL_REDIRECT = True
    headers = {"Host": "cabas.example", "X-Forwarded-Proto": "https"}
    client = Client(enforce_csrf_checks=True, headers=headers)
    csrf_token = client.get("/admin/login/").cookies["csrftoken"].value
    form = {"username": operator.email, "password": PASSWORD, "csrfmiddlewaretoken": csrf_token}

    response = client.post("/admin/login/", form, headers={"Origin": "https://cabas.example"})

    assert "sessionid" in response.cookies
