import csv
from datetime import UTC, datetime

import pytest

from tests.deliveries.factories import DeliveryFactory
from tests.helpers import count_queries

MID_MARCH = datetime(2027, 3, 12, 16, 30, tzinfo=UTC)


def create_delivered(store, delivered_at=MID_MARCH, **fields):
    return DeliveryFactory(
        store=store, delivered=True, delivered_at=delivered_at, ended_at=delivered_at, **fields
    )


def read_csv(client, *, language="en", delimiter=","):
    response = client.get("/store/statements/2027-03/csv", headers={"Accept-Language": language})
    return list(csv.reader(response.content.decode("utf-8-sig").splitlines(), delimiter=delimiter))


def test_statement_sums_only_the_delivered_orders_of_the_store(staff_client, store):
    create_delivered(store, tip_cents=600)
    create_delivered(store, tip_cents=750)
    DeliveryFactory(store=store, failed=True, ended_at=MID_MARCH)
    DeliveryFactory(delivered=True, ended_at=MID_MARCH)

    statement = staff_client.get("/store/statements/2027-03").json()

    assert statement == {"deliveryCount": 2, "totalCents": 1350}


def test_statement_month_is_that_of_paris(staff_client, store):
    create_delivered(store, datetime(2027, 2, 28, 23, 30, tzinfo=UTC), order_ref="1 March")
    create_delivered(store, datetime(2027, 3, 31, 22, 30, tzinfo=UTC), order_ref="1 April")

    lines = staff_client.get("/store/statements/2027-03/lines").json()["results"]

    assert [line["orderRef"] for line in lines] == ["1 March"]


def test_statement_returns_404_for_a_month_that_does_not_exist(staff_client):
    assert staff_client.get("/store/statements/2027-13").status_code == 404


def test_lines_query_count_is_equal_for_1_and_20_orders(staff_client, store):
    def list_lines():
        staff_client.get("/store/statements/2027-03/lines")

    create_delivered(store)
    expected_count = count_queries(list_lines)
    for _ in range(19):
        create_delivered(store)

    assert count_queries(list_lines) == expected_count


def test_csv_lists_each_delivery_then_the_total(staff_client, store):
    create_delivered(store, order_ref="48213", tip_cents=750)

    assert read_csv(staff_client)[1:] == [
        ["2027-03-12 17:30", "48213", "44700 Orvault", "Camille", "7.50"],
        ["Total", "", "", "", "7.50"],
    ]


def test_csv_uses_semicolons_and_decimal_commas_in_french(staff_client, store):
    create_delivered(store, tip_cents=750)

    assert read_csv(staff_client, language="fr", delimiter=";")[1][-1] == "7,50"


@pytest.mark.parametrize("order_ref", ["=1+1", "+1", "-1", "@SUM(A1)"])
def test_csv_cell_stays_text_when_it_starts_like_a_formula(staff_client, store, order_ref):
    create_delivered(store, order_ref=order_ref)

    assert read_csv(staff_client)[1][1] == f"'{order_ref}"
