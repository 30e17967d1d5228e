from datetime import timedelta
from decimal import Decimal
from zoneinfo import ZoneInfo

from django.utils import timezone
from django.utils.translation import gettext as _

from cabas.core.spreadsheets import Cell
from cabas.order_import.columns import COLUMNS
from cabas.stores.models import Store


def build_template_rows(*, store: Store) -> list[list[Cell]]:
    """Return the header and one example, which is a valid order for tomorrow."""
    tomorrow = timezone.localdate(timezone=ZoneInfo(store.time_zone)) + timedelta(days=1)
    example: dict[str, Cell] = {
        "order_ref": _("EXAMPLE-1"),
        "recipient_name": "Léa Moreau",
        "recipient_phone": "06 12 34 56 78",
        "address": "8 rue des Tilleuls",
        "postal_code": store.postal_code,
        "town": store.town,
        "date": f"{tomorrow:%d/%m/%Y}",
        "window_start": "17:30",
        "window_end": "19:00",
        "bags": 3,
        "weight_class": _("medium"),
        "tip_cents": Decimal("6.00"),
        "retailer_notes": _("Contains frozen food"),
        "access_notes": _("Second floor"),
        "requires_age_check": _("no"),
    }
    return [[str(column.label) for column in COLUMNS.values()], [example[key] for key in COLUMNS]]
