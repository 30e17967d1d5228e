"""The columns of an import file and the headers that name them."""

import re
import unicodedata
from typing import NamedTuple

from django.utils.translation import pgettext_lazy
from django_stubs_ext import StrPromise


class Column(NamedTuple):
    label: StrPromise
    # Every accepted header, separated by "|". Includes both translations of `label`.
    headers: str
    is_required: bool = False


# Each key but "date" is a field of the order.
COLUMNS = {
    "order_ref": Column(
        pgettext_lazy("import column", "Order number"),
        "order number|order ref|order|order no|order id|reference|ref"
        "|numéro de commande|n° de commande|n° commande|no de commande|commande",
        is_required=True,
    ),
    "recipient_name": Column(
        pgettext_lazy("import column", "Recipient"),
        "recipient|recipient name|name|customer|customer name"
        "|destinataire|nom du destinataire|nom|client|nom du client",
        is_required=True,
    ),
    "recipient_phone": Column(
        pgettext_lazy("import column", "Mobile"),
        "mobile|mobile number|phone|phone number|recipient phone"
        "|portable|téléphone|tél|téléphone portable|numéro de téléphone",
        is_required=True,
    ),
    "address": Column(
        pgettext_lazy("import column", "Address"),
        "address|street|delivery address|adresse|rue|adresse de livraison",
        is_required=True,
    ),
    "postal_code": Column(
        pgettext_lazy("import column", "Postal code"),
        "postal code|postcode|zip|zip code|code postal|CP",
        is_required=True,
    ),
    "town": Column(pgettext_lazy("import column", "Town"), "town|city|ville|commune"),
    "date": Column(
        pgettext_lazy("import column", "Date"), "date|day|delivery date|jour|date de livraison"
    ),
    "window_start": Column(
        pgettext_lazy("import column", "Start"),
        "start|window start|from|start time|début|heure de début|début du créneau",
        is_required=True,
    ),
    "window_end": Column(
        pgettext_lazy("import column", "End"),
        "end|window end|to|end time|fin|heure de fin|fin du créneau",
        is_required=True,
    ),
    "bags": Column(
        pgettext_lazy("import column", "Bags"),
        "bags|number of bags|sacs|nombre de sacs|nb sacs|colis",
        is_required=True,
    ),
    "weight_class": Column(pgettext_lazy("import column", "Weight"), "weight|weight class|poids"),
    "tip_cents": Column(
        pgettext_lazy("import column", "Tip"), "tip|tip EUR|pourboire|pourboire EUR"
    ),
    "retailer_notes": Column(
        pgettext_lazy("import column", "Notes"),
        "notes|note|retailer notes|notes for deliverers|consignes|remarques",
    ),
    "access_notes": Column(
        pgettext_lazy("import column", "Access"), "access|access notes|accès|infos d’accès|digicode"
    ),
    "requires_age_check": Column(
        pgettext_lazy("import column", "Age check"),
        "age check|requires age check|contrôle d’âge|contrôle de l’âge|alcool",
    ),
}


def normalize_word(text: str) -> str:
    """Keep only the unaccented, lower-case letters and digits of `text`."""
    return re.sub(r"[^a-z0-9]", "", unicodedata.normalize("NFKD", text.casefold()))


_KEY_BY_HEADER = {
    normalize_word(header): key
    for key, column in COLUMNS.items()
    for header in column.headers.split("|")
}


def find_column_key(header: str) -> str | None:
    return _KEY_BY_HEADER.get(normalize_word(header))
