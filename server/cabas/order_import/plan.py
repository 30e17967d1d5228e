"""Sorts the rows of an import file into new orders, skipped orders and errors."""

from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import datetime
from typing import Any, NamedTuple
from zoneinfo import ZoneInfo

from django.utils.translation import gettext as _
from rest_framework.exceptions import ValidationError
from rest_framework.serializers import as_serializer_error

from cabas.deliveries.models import UNFINISHED_STATUSES
from cabas.fulfillment.order_details import OrderDetails, OrderDetailsSerializer
from cabas.order_import import cells
from cabas.order_import.columns import COLUMNS
from cabas.order_import.reader import Row, Table, read_table
from cabas.stores.models import Store

MAX_QUOTED_VALUE_LENGTH = 60

# Any other column is plain text.
PARSERS: dict[str, Callable[[str], Any]] = {
    "order_ref": cells.parse_identifier,
    "recipient_phone": cells.parse_identifier,
    "postal_code": cells.parse_identifier,
    "date": cells.parse_date,
    "bags": cells.parse_bag_count,
    "weight_class": cells.parse_weight_class,
    "tip_cents": cells.parse_tip_cents,
    "requires_age_check": cells.parse_yes_or_no,
}


class RowError(NamedTuple):
    row: int
    column: str
    value: str
    message: str


@dataclass
class ImportPlan:
    ignored_headers: list[str]
    orders: list[OrderDetails] = field(default_factory=list)
    skipped_order_refs: list[str] = field(default_factory=list)
    errors: list[RowError] = field(default_factory=list)


@dataclass
class ParsedRow:
    """`values` and `messages` (errors for the user) are keyed as `COLUMNS` is."""

    row: Row
    values: dict[str, Any] = field(default_factory=dict)
    messages: dict[str, str] = field(default_factory=dict)


def plan_import(*, store: Store, content: bytes) -> ImportPlan:
    table = read_table(content)
    parsed_rows = [_parse_row(row, ZoneInfo(store.time_zone)) for row in table.rows]
    _report_repeated_order_refs(parsed_rows)
    is_published = _build_published_check(store, parsed_rows)
    serializer = OrderDetailsSerializer(context={"store": store})

    plan = ImportPlan(ignored_headers=table.ignored_headers)
    for parsed in parsed_rows:
        if parsed.row.has_extra_cells:
            message = _("This row has more cells than the header. Check its commas and semicolons.")
            plan.errors.append(RowError(parsed.row.number, "", "", message))
        elif not parsed.messages and is_published(parsed):
            # Checked before validation, since the window of a published order may have passed.
            plan.skipped_order_refs.append(parsed.values["order_ref"])
        elif details := _validate_row(parsed, serializer):
            plan.orders.append(details)
        else:
            plan.errors += _list_errors(parsed, table)
    return plan


def _parse_row(row: Row, zone: ZoneInfo) -> ParsedRow:
    parsed = ParsedRow(row)

    def parse_start(text: str) -> datetime:
        return cells.parse_datetime(text, default_date=parsed.values.get("date"), zone=zone)

    def parse_end(text: str) -> datetime:
        start = parsed.values["window_start"].astimezone(zone)
        return cells.parse_datetime(text, default_date=start.date(), zone=zone)

    parsers = {**PARSERS, "window_start": parse_start, "window_end": parse_end}
    for key, column in COLUMNS.items():
        text = row.cells.get(key, "")
        if column.is_required and not text:
            parsed.messages[key] = _("Fill in this cell.")
        elif not _has_invalid_prerequisite(parsed, key):
            try:
                parsed.values[key] = parsers.get(key, str)(text)
            except cells.CellError as error:
                parsed.messages[key] = str(error)
    return parsed


def _has_invalid_prerequisite(parsed: ParsedRow, key: str) -> bool:
    """A time takes its date from the cell before it, whose error is reported once."""
    prerequisite = {"window_start": "date", "window_end": "window_start"}.get(key)
    return prerequisite is not None and prerequisite not in parsed.values


def _report_repeated_order_refs(parsed_rows: list[ParsedRow]) -> None:
    first_numbers: dict[str, int] = {}
    for parsed in parsed_rows:
        if order_ref := parsed.values.get("order_ref"):
            first_number = first_numbers.setdefault(order_ref, parsed.row.number)
            if first_number != parsed.row.number:
                message = _("This order number is already on row %(row)s.")
                parsed.messages["order_ref"] = message % {"row": first_number}


def _build_published_check(
    store: Store, parsed_rows: list[ParsedRow]
) -> Callable[[ParsedRow], bool]:
    """A row is published if its number is in progress, or ever had the same window start."""
    starts = {parsed.values["window_start"] for parsed in parsed_rows if not parsed.messages}
    same_start = store.deliveries.filter(window_start__in=starts)
    published_pairs = set(same_start.values_list("order_ref", "window_start"))
    unfinished = store.deliveries.filter(status__in=UNFINISHED_STATUSES)
    unfinished_refs = set(unfinished.values_list("order_ref", flat=True))

    def is_published(parsed: ParsedRow) -> bool:
        order_ref, window_start = parsed.values["order_ref"], parsed.values["window_start"]
        return order_ref in unfinished_refs or (order_ref, window_start) in published_pairs

    return is_published


def _validate_row(parsed: ParsedRow, serializer: OrderDetailsSerializer) -> OrderDetails | None:
    """Return the order, or None after adding the row's errors to `parsed.messages`."""
    try:
        details = OrderDetails(**serializer.run_validation(parsed.values))
    except ValidationError as error:
        for key, messages in as_serializer_error(error).items():
            # A cell without a value already has its message.
            if key in parsed.values:
                parsed.messages.setdefault(key, str(messages[0]))
        return None
    return None if parsed.messages else details


def _list_errors(parsed: ParsedRow, table: Table) -> list[RowError]:
    return [
        RowError(
            row=parsed.row.number,
            column=table.header_by_key.get(key, str(column.label)),
            value=parsed.row.cells.get(key, "")[:MAX_QUOTED_VALUE_LENGTH],
            message=parsed.messages[key],
        )
        for key, column in COLUMNS.items()
        if key in parsed.messages
    ]
