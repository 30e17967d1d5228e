"""Writes CSV files that a spreadsheet in the active language opens with a double click."""

import csv
import io
from collections.abc import Iterable, Sequence
from decimal import Decimal

from django.http import HttpResponse
from django.utils.formats import get_format, number_format
from django.utils.http import content_disposition_header

FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")

Cell = str | int | Decimal


def write_csv(rows: Iterable[Sequence[Cell]]) -> bytes:
    """Return `rows` in UTF-8 with a byte-order mark, which Excel needs to read accents."""
    delimiter = ";" if get_format("DECIMAL_SEPARATOR") == "," else ","
    output = io.StringIO()
    # Quoting every cell keeps it whole in a spreadsheet that expects the other delimiter.
    writer = csv.writer(output, delimiter=delimiter, quoting=csv.QUOTE_ALL)
    writer.writerows([_format_cell(cell) for cell in row] for row in rows)
    return output.getvalue().encode("utf-8-sig")


def build_csv_response(rows: Iterable[Sequence[Cell]], *, file_name: str) -> HttpResponse:
    return HttpResponse(
        write_csv(rows),
        content_type="text/csv; charset=utf-8",
        headers={"Content-Disposition": content_disposition_header(True, file_name)},
    )


def _format_cell(cell: Cell) -> str:
    if not isinstance(cell, str):
        return number_format(cell)
    return f"'{cell}" if cell.startswith(FORMULA_PREFIXES) else cell
