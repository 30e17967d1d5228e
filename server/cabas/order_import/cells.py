"""Parsers for cells as French and English spreadsheets save them. Each raises `CellError`."""

import re
from datetime import date, datetime, time, tzinfo
from decimal import Decimal

from django.utils.translation import gettext as _

from cabas.deliveries.models import WeightClass
from cabas.order_import.columns import normalize_word

DEFAULT_TIP_CENTS = 600
PLAUSIBLE_YEARS = range(2000, 3000)

WEIGHT_CLASS_BY_WORD = {
    **dict.fromkeys(("light", "leger", "legere"), WeightClass.LIGHT),
    **dict.fromkeys(("medium", "moyen", "moyenne"), WeightClass.MEDIUM),
    **dict.fromkeys(("heavy", "lourd", "lourde"), WeightClass.HEAVY),
}
YES_WORDS = {"yes", "y", "true", "oui", "o", "vrai", "x", "1"}
NO_WORDS = {"no", "n", "false", "non", "faux", "0"}

MONTH_NAMES = (
    "january jan janvier janv",
    "february feb fevrier fevr fev",
    "march mar mars",
    "april apr avril avr",
    "may mai",
    "june jun juin",
    "july jul juillet juil",
    "august aug aout",
    "september sep sept septembre",
    "october oct octobre",
    "november nov novembre",
    "december dec decembre",
)
MONTH_BY_NAME = {
    name: str(month) for month, names in enumerate(MONTH_NAMES, start=1) for name in names.split()
}

DATE_FORMATS = ("%d/%m/%y", "%d/%m/%Y", "%Y/%m/%d")
TIME_FORMATS = ("%H:%M", "%H:%M:%S", "%HH%M", "%HH", "%I:%M%p", "%I:%M:%S%p", "%I%p")
DATE_THEN_TIME = re.compile(r"(.+[-/. ]\d+)[ T](\d{1,2} ?[:hH].*)")
ISO_WITH_OFFSET = re.compile(r"2\d{3}-\d\d-\d\d[ T][\d:.]+(Z|[+-][\d:]+)")
SCIENTIFIC_NOTATION = re.compile(r"\d([.,]\d+)?E\+\d+", re.IGNORECASE)
# "44400", or as a number format writes it: "44 400", "44,400", "44400.00".
WHOLE_NUMBER = re.compile(r"([0-9]+|[1-9][0-9]{0,2}(?:[ ,][0-9]{3})+)([.,]00?)?")
BAG_COUNT = re.compile(r"([0-9]{1,6})([.,]00?)?")
EURO_AMOUNT = re.compile(r"[0-9]{1,6}([.,][0-9]{1,2})?")


class CellError(Exception):
    """The message is text for the user."""


def parse_identifier(text: str) -> str:
    """Remove a spreadsheet's number format. Digits that it rounded off cannot be restored."""
    if SCIENTIFIC_NOTATION.fullmatch(text):
        raise CellError(_("The spreadsheet shortened this number. Format the column as text."))
    match = WHOLE_NUMBER.fullmatch(text)
    return re.sub("[ ,]", "", match[1]) if match else text


def parse_bag_count(text: str) -> int:
    match = BAG_COUNT.fullmatch(text)
    if not match:
        raise CellError(_("Write a whole number of bags, such as 3."))
    return int(match[1])


def parse_tip_cents(text: str) -> int:
    if not text:
        return DEFAULT_TIP_CENTS
    amount = re.sub(r"€|euros?|eur", "", text.casefold()).strip()
    if not EURO_AMOUNT.fullmatch(amount):
        raise CellError(_("Write the tip in euros with at most two decimals, such as 6.50."))
    return int(Decimal(amount.replace(",", ".")) * 100)


def parse_weight_class(text: str) -> WeightClass:
    if not text:
        return WeightClass.MEDIUM
    weight_class = WEIGHT_CLASS_BY_WORD.get(normalize_word(text))
    if weight_class is None:
        raise CellError(_("Write light, medium or heavy."))
    return weight_class


def parse_yes_or_no(text: str) -> bool:
    word = normalize_word(text)
    if text and word not in YES_WORDS | NO_WORDS:
        raise CellError(_("Write yes or no."))
    return word in YES_WORDS


def parse_date(text: str) -> date | None:
    """Read a day-first or ISO date. A spreadsheet may append midnight to it."""
    if not text:
        return None
    parts = re.split(r"[-/., ]+", re.sub(r"[ T]0?0:00(:00)?$", "", text))
    if normalize_word(parts[0]) in MONTH_BY_NAME:  # "March 2, 2027"
        parts[:2] = reversed(parts[:2])
    digits = [MONTH_BY_NAME.get(normalize_word(part), part) for part in parts]
    parsed = _parse_with_formats("/".join(digits), DATE_FORMATS)
    if parsed is None or parsed.year not in PLAUSIBLE_YEARS:
        raise CellError(_("Write the date with the day first, such as 31/01/2027."))
    return parsed.date()


def parse_time(text: str) -> time:
    parsed = _parse_with_formats(text.replace(" ", "").upper(), TIME_FORMATS)
    if parsed is None:
        raise CellError(_("Write a time, such as 17:30."))
    return parsed.time()


def parse_datetime(text: str, *, default_date: date | None, zone: tzinfo) -> datetime:
    """Read a date and a time, or a time on `default_date`. `zone` applies without a UTC offset."""
    if ISO_WITH_OFFSET.fullmatch(text):
        try:
            return datetime.fromisoformat(text)
        except ValueError as error:
            raise CellError(_("This date or time does not exist.")) from error
    match = DATE_THEN_TIME.fullmatch(text)
    time_of_day = parse_time(match[2] if match else text)
    day = parse_date(match[1]) if match else default_date
    if day is None:
        raise CellError(_("Add the date, in this cell or in the Date column."))
    moment = datetime.combine(day, time_of_day, zone)
    if moment.utcoffset() != moment.replace(fold=1).utcoffset():
        raise CellError(_("The clocks change at this time. Choose another one."))
    return moment


def _parse_with_formats(text: str, formats: tuple[str, ...]) -> datetime | None:
    for text_format in formats:
        try:
            return datetime.strptime(text, text_format)  # noqa: DTZ007
        except ValueError:
            continue
    return None
