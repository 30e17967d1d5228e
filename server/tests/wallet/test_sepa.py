from importlib.resources import files
from xml.etree import ElementTree

import pytest
from xmlschema import XMLSchema

from cabas.wallet.payouts import create_payout_batch
from cabas.wallet.sepa_text import format_sepa_name
from tests.wallet.factories import IBAN, OTHER_IBAN, create_withdrawal

SEPA_NAME_BY_HOLDER_NAME = {
    "Éloïse Lefèvre-Noël": "Eloise Lefevre-Noel",
    "Jeanne d’Arc N'Diaye": "Jeanne d'Arc N'Diaye",
    "M. & Mme Lecœur": "M. + Mme Lecoeur",
    "Łukasz Weiß": "Lukasz Weiss",
    "Νίκος <Παπάς>": "Nikos Papas",
    "Œ" * 70: "OE" * 35,
}


@pytest.fixture(autouse=True)
def use_sepa_gateway(settings):
    settings.PAYOUT_GATEWAY = "cabas.wallet.sepa.SepaPayoutGateway"


def find_text(element, path):
    return element.findtext(".//" + "/".join(f"{{*}}{tag}" for tag in path.split("/")))


def export_document(operator):
    return ElementTree.fromstring(create_payout_batch(operator=operator).document)


@pytest.mark.parametrize(("holder_name", "expected_name"), SEPA_NAME_BY_HOLDER_NAME.items())
def test_name_is_transliterated_to_sepa_characters(holder_name, expected_name):
    assert format_sepa_name(holder_name) == expected_name


def test_file_validates_against_schema_with_real_names(operator):
    for holder_name in SEPA_NAME_BY_HOLDER_NAME:
        create_withdrawal(holder_name=holder_name)
    schema = XMLSchema(str(files("sepaxml") / "schemas" / "pain.001.001.09.xsd"))

    assert schema.is_valid(create_payout_batch(operator=operator).document)


def test_file_pays_each_withdrawal_to_its_iban(operator):
    first = create_withdrawal(amount_cents=1, iban=IBAN)
    second = create_withdrawal(amount_cents=123_450, iban=OTHER_IBAN)

    payments = export_document(operator).findall(".//{*}CdtTrfTxInf")

    assert [
        [find_text(payment, tag) for tag in ("EndToEndId", "IBAN", "InstdAmt")]
        for payment in payments
    ] == [[first.reference, IBAN, "0.01"], [second.reference, OTHER_IBAN, "1234.50"]]


def test_file_debits_total_from_operator_account(operator, settings):
    settings.PAYOUT_IBAN = "DE89 3704 0044 0532 0130 00"
    create_withdrawal(amount_cents=500)
    create_withdrawal(amount_cents=740)

    document = export_document(operator)

    assert find_text(document, "GrpHdr/CtrlSum") == "12.40"
    assert find_text(document, "DbtrAcct/Id/IBAN") == OTHER_IBAN
    assert find_text(document, "DbtrAgt/FinInstnId/BICFI") == "COBADEFF"
