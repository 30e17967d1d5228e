import pytest
from django.utils import translation

from cabas.order_import.columns import COLUMNS, find_column_key
from cabas.order_import.errors import UnreadableFileError
from cabas.order_import.plan import plan_import
from tests.order_import.files import ROW, build_csv

CLEAN_FILE = build_csv(ROW)
FRENCH_FILE = (
    "N° de commande;NOM;Tél.;Adresse;CP;Ville;Date;Début;Fin;Sacs;Poids;Pourboire (€);Alcool\r\n"
    "48213;Léa Moreau;612345678;8, rue de l’Église;1000;BOURG EN BRESSE;"
    "2/3/27;17h30;19h;3;Léger;6,5;OUI\r\n"
)


def omit_date(row):
    return {header: cell for header, cell in row.items() if header != "Date"}


EQUIVALENT_FILES = {
    "semicolons": build_csv(ROW, delimiter=";"),
    "tabs in UTF-16": build_csv(ROW, delimiter="\t", encoding="utf-16"),
    "byte-order mark": build_csv(ROW, encoding="utf-8-sig"),
    "French Excel": FRENCH_FILE.encode("windows-1252"),
    "reversed columns": build_csv(dict(reversed(ROW.items()))),
    "title above the header": b"Orders, 2 March\n\n" + CLEAN_FILE,
    "empty rows": CLEAN_FILE.replace(b"\r\n", b"\r\n\r\n,,,\r\n"),
    "total row": CLEAN_FILE + b"Total,,,,,,,,,3,,6.50,",
    "total column first": build_csv({"Total": "84.20", **ROW}),
    "unknown column": build_csv({**ROW, "Till": "4"}),
    "full date-times": build_csv(
        omit_date({**ROW, "Start": "02/03/2027 17:30", "End": "2027-03-02T19:00:00"})
    ),
}


def assert_same_orders(store, content):
    plan = plan_import(store=store, content=content)
    [expected_order] = plan_import(store=store, content=CLEAN_FILE).orders
    assert (plan.errors, plan.orders) == ([], [expected_order])


def test_clean_file_is_read_in_the_time_zone_of_the_store(store):
    [order] = plan_import(store=store, content=CLEAN_FILE).orders

    assert order.window_start.isoformat() == "2027-03-02T16:30:00+00:00"


@pytest.mark.parametrize("content", EQUIVALENT_FILES.values(), ids=EQUIVALENT_FILES)
def test_file_gives_the_same_order_as_the_clean_one(store, content):
    assert_same_orders(store, content)


@pytest.mark.parametrize(
    ("header", "cell"),
    [
        ("Order number", "48\u202f213"),
        ("Order number", "48213.0"),
        ("Postal code", "1,000"),
        ("Mobile", "33612345678"),
        ("Mobile", '="0612345678"'),
        ("Postal code", "'01000"),
        ("Date", "2027-03-02"),
        ("Date", "02.03.2027"),
        ("Date", "02-Mar-27"),
        ("Date", "2 mars 2027"),
        ("Date", "02/03/2027 00:00"),
        ("Start", "5:30 PM"),
        ("Start", "17:30:00"),
        ("Start", "2027-03-02T16:30:00Z"),
        ("Bags", "3.0"),
        ("Tip", "6,50\u00a0€"),
        ("Tip", "€6.50"),
        ("Recipient", "  Le\u0301a  Moreau "),
    ],
)
def test_cell_gives_the_same_order_as_the_clean_one(store, header, cell):
    assert_same_orders(store, build_csv({**ROW, header: cell}))


def test_empty_optional_cells_take_their_defaults(store):
    content = build_csv({**ROW, "Weight": "", "Tip": "", "Age check": ""})

    [order] = plan_import(store=store, content=content).orders

    assert (order.weight_class, order.tip_cents, order.requires_age_check) == ("medium", 600, False)


@pytest.mark.parametrize(
    ("header", "cell", "expected_text"),
    [
        ("Order number", "4,82131E+12", "Format the column as text"),
        ("Recipient", "", "Fill in"),
        ("Mobile", "02 40 12 34 56", "SMS"),
        ("Town", "Nantes", "Bourg-en-Bresse"),
        ("Date", "03/14/2027", "day first"),
        ("Start", "0.729", "17:30"),
        ("Start", "28/03/2027 02:30", "clocks change"),
        ("End", "17:00", "after it starts"),
        ("Bags", "11", "10"),
        ("Weight", "5 kg", "light, medium or heavy"),
        ("Tip", "1,234", "two decimals"),
        ("Tip", "60", "€50"),
    ],
)
def test_invalid_cell_gives_one_error_that_names_its_cause(store, header, cell, expected_text):
    [error] = plan_import(store=store, content=build_csv({**ROW, header: cell})).errors

    assert (error.row, error.column, error.value) == (2, header, cell)
    assert expected_text in error.message


def test_row_number_counts_title_and_empty_rows(store):
    content = b"Orders\n\n" + build_csv({**ROW, "Bags": "0"}).replace(b"\r\n", b"\r\n\r\n")

    assert plan_import(store=store, content=content).errors[0].row == 5


def test_repeated_order_number_names_its_first_row(store):
    [error] = plan_import(store=store, content=build_csv(ROW, ROW)).errors

    assert (error.row, error.message) == (3, "This order number is already on row 2.")


def test_unquoted_decimal_comma_is_an_error_of_the_row(store):
    [error] = plan_import(store=store, content=CLEAN_FILE.replace(b"6.50", b"6,50")).errors

    assert "more cells than the header" in error.message


@pytest.mark.parametrize(
    ("content", "expected_text"),
    [
        (b"", "column names"),
        (b"PK\x03\x04\x00\x81\x9d", "save it as CSV"),
        (CLEAN_FILE.splitlines()[0], "no order"),
        (CLEAN_FILE.replace(b"Mobile", b"Fax"), "missing columns: Mobile"),
        (build_csv({**ROW, "Phone": ""}), "“Mobile” and “Phone”"),
        (CLEAN_FILE + b'"48214,Paul', "Row 3"),
    ],
)
def test_unreadable_file_names_its_cause(store, content, expected_text):
    with pytest.raises(UnreadableFileError) as refusal:
        plan_import(store=store, content=content)

    assert expected_text in refusal.value.message


@pytest.mark.parametrize("language", ["en", "fr"])
def test_every_label_is_an_accepted_header(language):
    with translation.override(language):
        assert [find_column_key(str(column.label)) for column in COLUMNS.values()] == list(COLUMNS)


def test_order_is_kept_when_its_first_cell_reads_total(store):
    row = {"Company": "Total", **ROW}

    [order] = plan_import(store=store, content=build_csv(row)).orders

    assert order.order_ref == ROW["Order number"]
