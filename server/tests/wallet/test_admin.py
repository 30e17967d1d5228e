import pytest
from bs4 import BeautifulSoup

from cabas.accounts.models import User, UserStatus
from cabas.wallet.bank_accounts import save_bank_account
from cabas.wallet.models import PayoutBatch, TransactionStatus, WalletTransaction
from cabas.wallet.payouts import create_payout_batch, settle_withdrawal
from tests.accounts.factories import PASSWORD
from tests.wallet.factories import IBAN, MASKED_IBAN, OTHER_IBAN, create_withdrawal

BATCHES_URL = "/admin/wallet/payoutbatch/"
WITHDRAWALS_URL = "/admin/wallet/withdrawal/"
BACKEND = "django.contrib.auth.backends.ModelBackend"


@pytest.fixture
def operator_client(client, operator):
    client.force_login(operator, BACKEND)
    return client


def select_action(client, action, withdrawal, **fields):
    data = {"action": action, "index": 0, "_selected_action": withdrawal.pk, **fields}
    return client.post(WITHDRAWALS_URL, data)


def confirm_action(client, confirmation):
    inputs = BeautifulSoup(confirmation.text, "html.parser").select("#content [type=hidden]")
    data = {field["name"]: field["value"] for field in inputs}
    return client.post(WITHDRAWALS_URL, data, follow=True)


def get_status(withdrawal):
    return WalletTransaction.objects.get(id=withdrawal.pk).status


def test_batch_form_shows_waiting_total_without_exporting(operator_client):
    create_withdrawal(amount_cents=1240)

    assert "€12.40" in operator_client.get(f"{BATCHES_URL}add/").text
    assert not PayoutBatch.objects.exists()


def test_new_batch_links_to_its_file(operator_client):
    create_withdrawal()

    response = operator_client.post(f"{BATCHES_URL}add/", follow=True)

    assert f"{BATCHES_URL}{PayoutBatch.objects.get().id}/file/" in response.text


def test_second_submission_creates_no_batch(operator_client, exported_withdrawal):
    response = operator_client.post(f"{BATCHES_URL}add/", follow=True)

    assert "No withdrawal is waiting" in response.text
    assert PayoutBatch.objects.count() == 1


def test_file_is_unchanged_when_downloaded_again(operator, operator_client, deliverer, settings):
    settings.PAYOUT_GATEWAY = "cabas.wallet.sepa.SepaPayoutGateway"
    create_withdrawal(user=deliverer)
    url = f"{BATCHES_URL}{create_payout_batch(operator=operator).id}/file/"
    first_content = operator_client.get(url).content

    save_bank_account(user=deliverer, iban=OTHER_IBAN, holder_name="Camille", password=PASSWORD)

    assert IBAN.encode() in first_content
    assert operator_client.get(url).content == first_content


def test_file_is_refused_to_agent(client, agent, exported_withdrawal):
    client.force_login(agent, BACKEND)

    response = client.get(f"{BATCHES_URL}{exported_withdrawal.batch_id}/file/")

    assert response.url.startswith("/admin/login/")


@pytest.mark.parametrize("path", ["", "?batch={batch_id}", "?q={reference}", "{id}/change/"])
def test_withdrawal_pages_mask_iban(operator_client, exported_withdrawal, path):
    url = WITHDRAWALS_URL + path.format(
        id=exported_withdrawal.pk,
        batch_id=exported_withdrawal.batch_id,
        reference=exported_withdrawal.reference.upper(),
    )

    page = operator_client.get(url).text

    assert MASKED_IBAN in page
    assert IBAN not in page


def test_result_is_not_recorded_before_confirmation(operator_client, exported_withdrawal):
    select_action(operator_client, "record_failed", exported_withdrawal)

    assert get_status(exported_withdrawal) == "pending"


@pytest.mark.parametrize("result", ["paid", "failed"])
def test_result_is_recorded_after_confirmation(operator_client, exported_withdrawal, result):
    confirmation = select_action(operator_client, f"record_{result}", exported_withdrawal)

    confirm_action(operator_client, confirmation)

    assert get_status(exported_withdrawal) == result


def test_repeated_result_is_reported(operator_client, exported_withdrawal):
    confirmation = select_action(operator_client, "record_failed", exported_withdrawal)
    confirm_action(operator_client, confirmation)

    assert "Already recorded" in confirm_action(operator_client, confirmation).text


def test_select_all_skips_withdrawal_exported_since_confirmation_page(
    operator, operator_client, exported_withdrawal
):
    confirmation = select_action(
        operator_client, "record_paid", exported_withdrawal, select_across=1
    )
    later_withdrawal = create_withdrawal()
    create_payout_batch(operator=operator)

    confirm_action(operator_client, confirmation)

    assert (get_status(exported_withdrawal), get_status(later_withdrawal)) == ("paid", "pending")


def test_unclaimed_payouts_list_failure_after_deletion(
    operator_client, deliverer, exported_withdrawal
):
    User.objects.filter(id=deliverer.id).update(status=UserStatus.DELETED)
    settle_withdrawal(withdrawal_id=exported_withdrawal.pk, result=TransactionStatus.FAILED)

    page = operator_client.get("/admin/wallet/unclaimedpayout/").text

    assert exported_withdrawal.reference in page
