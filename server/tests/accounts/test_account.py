import pytest

from cabas.accounts.models import User
from tests.accounts.factories import PASSWORD, DelivererFactory


def change_email(client, email, *, password=PASSWORD):
    return client.post("/account/email", {"email": email, "password": password})


def test_patch_account_updates_the_profile(deliverer_client):
    changes = {
        "firstName": "Camille-Anne",
        "vehicleDescription": "Blue Clio",
        "fuelCostCentsPerKm": 4,
        "language": "fr",
    }

    deliverer_client.patch("/account", changes)

    assert changes.items() <= deliverer_client.get("/account").json().items()


def test_patch_account_ignores_protected_fields(deliverer_client):
    account = deliverer_client.get("/account").json()

    deliverer_client.patch("/account", {"role": "agent", "email": "a@example.com", "phone": ""})

    assert deliverer_client.get("/account").json() == account


@pytest.mark.parametrize(
    ("field", "value"),
    [("firstName", ""), ("fuelCostCentsPerKm", -1), ("fuelCostCentsPerKm", 101), ("language", "x")],
)
def test_patch_account_names_the_field_when_a_value_is_invalid(deliverer_client, field, value):
    account = deliverer_client.get("/account").json()

    response = deliverer_client.patch("/account", {field: value})

    assert list(response.json()["fieldErrors"]) == [field]
    assert deliverer_client.get("/account").json() == account


def test_change_email_stores_the_address_in_lower_case(deliverer_client):
    assert change_email(deliverer_client, "New@Example.com").json()["email"] == "new@example.com"


def test_change_email_refuses_a_wrong_password(deliverer, deliverer_client):
    response = change_email(deliverer_client, "new@example.com", password="wrong")

    assert response.json()["code"] == "wrong_password"
    assert User.objects.get().email == deliverer.email


def test_change_email_refuses_the_address_of_another_account(deliverer, deliverer_client):
    response = change_email(deliverer_client, DelivererFactory().email)

    assert response.json()["code"] == "email_taken"
    assert User.objects.get(id=deliverer.id).email == deliverer.email


def test_change_email_takes_over_the_address_of_an_unverified_sign_up(
    deliverer_client, unverified_user
):
    assert change_email(deliverer_client, unverified_user.email).status_code == 200


def test_get_operator_returns_the_configured_company(anonymous_client, settings):
    settings.OPERATOR_NAME = "Livraisons de l’Ouest"

    assert anonymous_client.get("/operator").json()["name"] == "Livraisons de l’Ouest"
