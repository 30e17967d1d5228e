import pytest
from django.db import connection

from cabas.wallet.bank_accounts import delete_bank_account
from cabas.wallet.models import BankAccount, Withdrawal
from tests.accounts.factories import PASSWORD
from tests.wallet.factories import (
    IBAN,
    MASKED_IBAN,
    OTHER_IBAN,
    BankAccountFactory,
    create_withdrawal,
)


def put_account(client, **fields):
    return client.put(
        "/wallet/bank-account", {"iban": IBAN, "holderName": "Camille Martin", **fields}
    )


@pytest.mark.parametrize(
    "text",
    [
        "FR76 3000 6000 0112 3456 7890 189",
        " fr76-3000-6000-0112-3456-7890-189\n",
        "IBAN : FR76\u00a03000\u202f6000\u200b0112.3456.7890.189",
    ],
)
def test_iban_is_normalized_when_typed_or_pasted(deliverer_client, text):
    put_account(deliverer_client, iban=text)

    assert BankAccount.objects.get().iban == IBAN


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("FR7630006000011234567890188", "not valid"),
        ("FR76 3000 6000", "not valid"),
        ("FR76３0006000011234567890189", "not valid"),
        ("---", "not valid"),
        ("TN5910006035183598478831", "SEPA"),
    ],
)
def test_iban_is_refused_with_reason(deliverer_client, text, expected_message):
    response = put_account(deliverer_client, iban=text)

    assert response.status_code == 422
    assert expected_message in response.json()["fieldErrors"]["iban"][0]
    assert not BankAccount.objects.exists()


@pytest.mark.parametrize("holder_name", [" ", "1234", "🙂", "a" * 71])
def test_holder_name_is_refused_when_bank_cannot_read_it(deliverer_client, holder_name):
    response = put_account(deliverer_client, holderName=holder_name)

    assert list(response.json()["fieldErrors"]) == ["holderName"]
    assert not BankAccount.objects.exists()


def test_bank_account_is_returned_masked(deliverer_client):
    expected = {"maskedIban": MASKED_IBAN, "holderName": "Camille Martin", "verifiedAt": None}

    assert put_account(deliverer_client).json() == expected
    assert deliverer_client.get("/wallet").json()["bankAccount"] == expected


@pytest.mark.parametrize("table_name", ["wallet_bankaccount", "wallet_withdrawal"])
def test_bank_details_are_stored_encrypted(db, table_name):
    create_withdrawal()

    with connection.cursor() as cursor:
        cursor.execute(f"SELECT iban || holder_name FROM {table_name}")
        [stored_text] = cursor.fetchone()

    assert IBAN not in stored_text
    assert "Martin" not in stored_text


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [({}, "password_required"), ({"password": "incorrect"}, "wrong_password")],
)
def test_replacement_is_refused_without_right_password(
    deliverer, deliverer_client, fields, expected_code
):
    BankAccountFactory(user=deliverer)

    response = put_account(deliverer_client, iban=OTHER_IBAN, **fields)

    assert (response.status_code, response.json()["code"]) == (422, expected_code)
    assert BankAccount.objects.get().iban == IBAN


def test_replacement_notifies_user(deliverer, deliverer_client):
    BankAccountFactory(user=deliverer)

    put_account(deliverer_client, iban=OTHER_IBAN, password=PASSWORD)

    assert BankAccount.objects.get().iban == OTHER_IBAN
    assert deliverer.notifications.get().kind == "bank_account_changed"


def test_repeated_request_succeeds_without_password(deliverer, deliverer_client):
    put_account(deliverer_client)

    assert put_account(deliverer_client).status_code == 200
    assert not deliverer.notifications.exists()


def test_withdrawal_keeps_its_iban_after_replacement(deliverer, deliverer_client):
    create_withdrawal(user=deliverer)

    put_account(deliverer_client, iban=OTHER_IBAN, password=PASSWORD)

    assert Withdrawal.objects.get().iban == IBAN


def test_withdrawal_keeps_its_iban_after_bank_account_deletion(deliverer):
    create_withdrawal(user=deliverer)

    delete_bank_account(user=deliverer)

    assert not BankAccount.objects.exists()
    assert Withdrawal.objects.get().iban == IBAN
