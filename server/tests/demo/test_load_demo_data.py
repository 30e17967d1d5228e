import json

import pytest
from django.core.management import CommandError, call_command

from cabas.deliveries.models import Delivery
from cabas.stores.models import Store
from dev.demo.accounts import ACCOUNTS_PATH
from tests.matching.helpers import NANTES, parse_paris_time


def test_demo_login_sees_open_orders_at_3_in_the_morning(anonymous_client, time_machine):
    time_machine.move_to(parse_paris_time("2027-08-15 03:10"))
    call_command("load_demo_data")
    login = json.loads(ACCOUNTS_PATH.read_text())[0]
    token = anonymous_client.post("/auth/login", login).json()["token"]

    response = anonymous_client.get(
        "/deliveries",
        {**NANTES, "windowTo": "2027-08-15T06:00+02:00"},
        headers={"Authorization": f"Bearer {token}"},
    )

    assert response.json()["results"]


def test_second_run_adds_no_delivery(db, time_machine):
    time_machine.move_to(parse_paris_time("2027-01-11 14:10"))
    call_command("load_demo_data")
    delivery_count = Delivery.objects.count()

    call_command("load_demo_data")

    assert Delivery.objects.count() == delivery_count


def test_database_with_other_accounts_is_refused(deliverer):
    with pytest.raises(CommandError, match="other accounts"):
        call_command("load_demo_data")

    assert not Store.objects.exists()
