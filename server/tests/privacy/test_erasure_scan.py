import pytest
from django.apps import apps
from django.db import connection

from tests.accounts.factories import PASSWORD
from tests.helpers import build_client
from tests.wallet.factories import IBAN

PERSONAL_VALUES = (
    "Zéphyrine",
    "zephyrine@example.com",
    "611223344",
    "655667788",
    "1971-07-23",
    "ZEPHYR23",
    IBAN,
)


def read_tables():
    """Return the text of every table by name. The ORM decrypts the encrypted columns."""
    models = [
        model for model in apps.get_models(include_auto_created=True) if not model._meta.proxy
    ]
    return {
        model._meta.db_table: " ".join(
            str(value) for row in model._base_manager.values_list() for value in row
        )
        for model in models
    }


def find_tables_containing(*values):
    return {
        table for table, text in read_tables().items() if any(value in text for value in values)
    }


def list_stored_files(settings):
    return [path for path in settings.MEDIA_ROOT.rglob("*") if path.is_file()]


@pytest.fixture
def delete_user(user_with_history, django_capture_on_commit_callbacks):
    def delete():
        body = {"password": PASSWORD, "forfeitBalance": True}
        with django_capture_on_commit_callbacks(execute=True):
            assert build_client(user_with_history).delete("/account", body).status_code == 204

    return delete


def test_scan_reads_every_table(db):
    unread_tables = set(connection.introspection.table_names()) - set(read_tables())

    assert unread_tables == {"django_migrations"}


def test_delete_account_leaves_no_personal_value_in_any_table(delete_user):
    assert all(find_tables_containing(value) for value in PERSONAL_VALUES)

    delete_user()

    assert find_tables_containing(*PERSONAL_VALUES) == set()


def test_delete_account_leaves_the_user_id_only_in_retained_records(user_with_history, delete_user):
    delete_user()

    assert find_tables_containing(str(user_with_history.id)) == {
        "accounts_user",
        "accounts_verifiedphone",
        "deliveries_delivery",
        "deliveries_deliveryevent",
        "ratings_rating",
        "support_agentaction",
        "wallet_wallettransaction",
    }


def test_delete_account_leaves_no_stored_file(delete_user, settings):
    assert list_stored_files(settings)

    delete_user()

    assert list_stored_files(settings) == []
