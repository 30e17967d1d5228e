"""Splits an import file into rows of text cells, keyed as `COLUMNS` is."""

import csv
import io
import re
import unicodedata
from collections.abc import Iterator
from itertools import islice
from typing import NamedTuple

from bs4 import UnicodeDammit
from django.utils.translation import gettext as _

from cabas.order_import.columns import COLUMNS, find_column_key, normalize_word
from cabas.order_import.errors import FileTooLargeError, TooManyRowsError, UnreadableFileError

MAX_FILE_BYTES = 2 * 1024 * 1024
MAX_ROW_COUNT = 2000
DELIMITERS = ";,\t|"
HEADER_SEARCH_LINE_COUNT = 20
MIN_HEADER_MATCH_COUNT = 2
TOTAL_LABELS = {"total", "totaux", "grandtotal", "totalgeneral"}
# Spreadsheets keep leading zeros with ="0612" or '0612.
TEXT_MARKER = re.compile(r"""="(.*)"|'([+0-9].*)""")


class Row(NamedTuple):
    # As a spreadsheet numbers it: title, header and empty rows count.
    number: int
    cells: dict[str, str]
    has_extra_cells: bool


class Table(NamedTuple):
    header_by_key: dict[str, str]
    ignored_headers: list[str]
    rows: list[Row]


def read_table(content: bytes) -> Table:
    if len(content) > MAX_FILE_BYTES:
        raise FileTooLargeError
    text = UnicodeDammit(content, user_encodings=["utf-8", "windows-1252"]).unicode_markup or ""
    lines = io.StringIO(unicodedata.normalize("NFC", text), newline=None).readlines()
    header_index, delimiter = _locate_header(lines)
    records = _iterate_records(lines[header_index:], delimiter, first_number=header_index + 1)
    _header_number, headers = next(records)
    index_by_key = _index_columns(headers)
    all_rows = (
        Row(
            number=number,
            cells={key: cells[index] for key, index in index_by_key.items() if index < len(cells)},
            has_extra_cells=any(cells[len(headers) :]),
        )
        for number, cells in records
        if not _is_total_row(cells, phone_index=index_by_key["recipient_phone"])
    )
    rows = list(islice(all_rows, MAX_ROW_COUNT + 1))
    if len(rows) > MAX_ROW_COUNT:
        raise TooManyRowsError
    if not rows:
        raise UnreadableFileError(_("This file has no order below its header."))
    return Table(
        header_by_key={key: headers[index] for key, index in index_by_key.items()},
        ignored_headers=[header for header in headers if header and not find_column_key(header)],
        rows=rows,
    )


def _locate_header(lines: list[str]) -> tuple[int, str]:
    """Return the index of the first line that names columns, and the delimiter that splits it."""
    for index, line in enumerate(lines[:HEADER_SEARCH_LINE_COUNT]):
        match_counts = {
            delimiter: sum(1 for cell in line.split(delimiter) if find_column_key(cell))
            for delimiter in DELIMITERS
        }
        delimiter = max(match_counts, key=match_counts.__getitem__)
        if match_counts[delimiter] >= MIN_HEADER_MATCH_COUNT:
            return index, delimiter
    raise UnreadableFileError(
        _("We could not find the column names. Start from the template and save it as CSV.")
    )


def _iterate_records(
    lines: list[str], delimiter: str, *, first_number: int
) -> Iterator[tuple[int, list[str]]]:
    """Yield the row number and the cleaned cells of each record that is not empty."""
    number = first_number
    try:
        for cells in csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True):
            if "".join(cells).strip():
                yield number, [_clean_cell(cell) for cell in cells]
            number += 1
    except csv.Error as error:
        message = _("Row %(row)s cannot be read. Check its quotation marks.") % {"row": number}
        raise UnreadableFileError(message) from error


def _is_total_row(cells: list[str], *, phone_index: int) -> bool:
    """A row with a phone is an order, even for a recipient named "Total"."""
    first_text = next((cell for cell in cells if cell), "")
    has_phone = phone_index < len(cells) and re.search(r"\d", cells[phone_index])
    return normalize_word(first_text) in TOTAL_LABELS and not has_phone


def _clean_cell(cell: str) -> str:
    text = " ".join(cell.split())
    marked = TEXT_MARKER.fullmatch(text)
    return (marked[1] or marked[2] or "") if marked else text


def _index_columns(headers: list[str]) -> dict[str, int]:
    index_by_key: dict[str, int] = {}
    for index, header in enumerate(headers):
        key = find_column_key(header)
        if key in index_by_key:
            message = _("The columns “%(first)s” and “%(second)s” mean the same. Keep only one.")
            raise UnreadableFileError(
                message % {"first": headers[index_by_key[key]], "second": header}
            )
        if key:
            index_by_key[key] = index
    missing_labels = [
        str(column.label)
        for key, column in COLUMNS.items()
        if column.is_required and key not in index_by_key
    ]
    if missing_labels:
        raise UnreadableFileError(
            _("Add the missing columns: %(columns)s.") % {"columns": ", ".join(missing_labels)}
        )
    return index_by_key
