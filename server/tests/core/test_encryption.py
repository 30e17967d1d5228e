from cryptography.fernet import Fernet
from django.core.management import call_command
from django.db import connection

from tests.deliveries.factories import DeliveryFactory

SECRET = "plain text"


def test_column_does_not_hold_the_plain_text(db):
    DeliveryFactory(handover_code=SECRET)

    with connection.cursor() as cursor:
        cursor.execute("SELECT handover_code FROM deliveries_delivery")
        [stored_value] = cursor.fetchone()

    assert SECRET not in stored_value


def test_rotation_lets_the_old_key_be_removed(db, settings):
    delivery = DeliveryFactory(handover_code=SECRET)
    new_key = Fernet.generate_key().decode()
    settings.ENCRYPTION_KEYS = [new_key, *settings.ENCRYPTION_KEYS]

    call_command("rotate_encryption_keys")

    settings.ENCRYPTION_KEYS = [new_key]
    delivery.refresh_from_db()
    assert delivery.handover_code == SECRET
