import json
import re
from datetime import UTC, datetime
from functools import partial

import pytest
import time_machine
from django.conf import settings

from cabas.deliveries.models import Delivery
from tests.helpers import build_client, run_concurrently
from tests.store_console.orders import build_order_body


def test_create_order_returns_the_open_order(staff_client):
    response = staff_client.post("/store/deliveries", build_order_body())

    assert response.status_code == 201
    assert (response.json()["orderRef"], response.json()["status"]) == ("48213", "open")


def test_create_order_omits_the_handover_code_and_the_link(staff_client):
    response = staff_client.post("/store/deliveries", build_order_body())

    delivery = Delivery.objects.get()
    assert f'"{delivery.handover_code}"' not in response.text
    assert delivery.tracking_token not in response.text


def test_create_order_names_the_need_for_sms_when_the_phone_is_a_landline(staff_client):
    body = build_order_body(recipientPhone="02 40 12 34 56")

    response = staff_client.post("/store/deliveries", body)

    assert response.status_code == 422
    assert "SMS" in response.json()["fieldErrors"]["recipientPhone"][0]
    assert not Delivery.objects.exists()


@pytest.mark.django_db(transaction=True)
def test_create_order_stores_one_order_when_sent_twice_with_one_key(staff):
    body = build_order_body()
    headers = {"Idempotency-Key": "key-1"}
    calls = [
        partial(build_client(staff).post, "/store/deliveries", body, headers=headers)
        for _ in range(2)
    ]

    responses = run_concurrently(calls)

    assert [response.status_code for response in responses] == [201, 201]
    assert Delivery.objects.count() == 1


def test_create_order_returns_409_when_the_order_number_is_in_progress(staff_client):
    staff_client.post("/store/deliveries", build_order_body())

    response = staff_client.post("/store/deliveries", build_order_body())

    assert response.status_code == 409
    assert list(response.json()["fieldErrors"]) == ["orderRef"]
    assert Delivery.objects.count() == 1


def test_order_has_no_pin_when_none_was_given(staff_client):
    assert staff_client.post("/store/deliveries", build_order_body()).json()["pin"] is None


def test_order_returns_its_pin_when_one_was_given(staff_client):
    response = staff_client.post("/store/deliveries", build_order_body(lat=47.27, lon=-1.62))

    assert response.json()["pin"] == {"lat": 47.27, "lon": -1.62}


@time_machine.travel(datetime(2027, 3, 12, 9, tzinfo=UTC))
def test_documented_request_publishes_an_order(staff):
    page = (settings.BASE_DIR.parent / "docs" / "stores.md").read_text()
    request = re.search(r"```http\n(\w+) (\S+) HTTP/1.1\n(.*?)\n\n(.*?)```", page, re.DOTALL)
    method, path, header_lines, body = request.groups()
    headers = dict(line.split(": ") for line in header_lines.splitlines())
    assert headers.pop("Authorization") == "Bearer <token>"

    response = build_client(staff).generic(
        method, path, body, content_type=headers.pop("Content-Type"), headers=headers
    )

    assert response.status_code == 201
    assert Delivery.objects.get().order_ref == json.loads(body)["orderRef"]
