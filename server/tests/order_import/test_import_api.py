from datetime import timedelta
from functools import partial

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from django.utils import timezone

from cabas.deliveries.models import Delivery, DeliveryStatus
from cabas.sms.models import OutboxSms
from tests.helpers import build_client, count_queries, run_concurrently
from tests.order_import.files import ROW, build_csv, build_rows


def upload_file(client, path, content):
    return client.post(path, {"file": SimpleUploadedFile("orders.csv", content)}, "multipart")


def preview_file(client, content):
    return upload_file(client, "/store/imports/preview", content)


def import_file(client, content):
    return upload_file(client, "/store/imports", content)


@pytest.fixture
def file_with_bad_phone():
    rows = build_rows(60)
    rows[35]["Mobile"] = "06 12 34"
    return build_csv(*rows)


def test_preview_lists_the_orders_and_creates_none(staff_client):
    preview = preview_file(staff_client, build_csv(*build_rows(2))).json()

    assert [order["orderRef"] for order in preview["orders"]] == ["1000", "1001"]
    assert not Delivery.objects.exists()


def test_preview_names_the_row_and_column_of_a_bad_phone(staff_client, file_with_bad_phone):
    [error] = preview_file(staff_client, file_with_bad_phone).json()["rowErrors"]

    assert (error["row"], error["column"], error["value"]) == (37, "Mobile", "06 12 34")


def test_preview_names_the_columns_that_it_ignores(staff_client):
    preview = preview_file(staff_client, build_csv({**ROW, "Till": "4"})).json()

    assert preview["ignoredColumns"] == ["Till"]


def test_import_creates_nothing_when_one_row_is_invalid(staff_client, file_with_bad_phone):
    response = import_file(staff_client, file_with_bad_phone)

    assert response.status_code == 422
    assert response.json()["message"].startswith("Row 37, column “Mobile”")
    assert not Delivery.objects.exists()


def test_import_sends_each_recipient_an_sms(staff_client):
    import_file(staff_client, build_csv(*build_rows(3)))

    assert OutboxSms.objects.count() == 3


def test_second_import_of_a_file_creates_no_duplicate(staff_client):
    content = build_csv(*build_rows(60))
    import_file(staff_client, content)

    response = import_file(staff_client, content)

    assert response.json() == {"createdCount": 0, "skippedCount": 60}
    assert Delivery.objects.count() == 60


def test_import_skips_a_finished_order_whose_window_has_passed(staff_client, time_machine):
    import_file(staff_client, build_csv(ROW))
    Delivery.objects.update(status=DeliveryStatus.EXPIRED, ended_at=timezone.now())
    time_machine.shift(timedelta(days=3))

    assert import_file(staff_client, build_csv(ROW)).json()["skippedCount"] == 1


def test_import_reuses_the_number_of_a_finished_order_for_another_window(staff_client):
    import_file(staff_client, build_csv(ROW))
    Delivery.objects.update(status=DeliveryStatus.CANCELLED, ended_at=timezone.now())

    response = import_file(staff_client, build_csv({**ROW, "Date": "03/03/2027"}))

    assert response.json()["createdCount"] == 1


@pytest.mark.django_db(transaction=True)
def test_parallel_imports_of_a_file_create_each_order_once(staff):
    content = build_csv(*build_rows(20))

    responses = run_concurrently(
        [partial(import_file, build_client(staff), content) for _ in range(3)]
    )

    assert sorted(response.json()["createdCount"] for response in responses) == [0, 0, 20]


def test_import_query_count_is_equal_for_1_and_20_rows(staff_client):
    first_row, *other_rows = build_rows(21)

    expected_count = count_queries(lambda: import_file(staff_client, build_csv(first_row)))

    assert (
        count_queries(lambda: import_file(staff_client, build_csv(*other_rows))) == expected_count
    )


def test_import_creates_2000_rows(staff_client):
    import_file(staff_client, build_csv(*build_rows(2000)))

    assert Delivery.objects.count() == 2000


def test_import_is_refused_over_2000_rows(staff_client):
    response = import_file(staff_client, build_csv(*build_rows(2001)))

    assert response.json()["code"] == "too_many_rows"
    assert not Delivery.objects.exists()


@pytest.mark.parametrize("byte_count", [2 * 1024**2 + 1, 3 * 1024**2])
def test_import_is_refused_over_2_mb(staff_client, byte_count):
    response = import_file(staff_client, build_csv(ROW).ljust(byte_count))

    assert response.status_code == 413
    assert "2 MB" in response.json()["message"]
    assert not Delivery.objects.exists()


@pytest.mark.parametrize("language", ["en", "fr"])
def test_template_is_a_valid_import_file(staff_client, language):
    template = staff_client.get("/store/imports/template", headers={"Accept-Language": language})

    preview = preview_file(staff_client, template.content).json()

    assert (len(preview["orders"]), preview["rowErrors"], preview["ignoredColumns"]) == (1, [], [])
