"""Canonical forms of town names and postal codes, as people and spreadsheets write them."""

import re
import unicodedata

POSTAL_CODE_LENGTH = 5

_LIGATURES = str.maketrans({"œ": "oe", "æ": "ae"})
_ABBREVIATIONS = {"st": "saint", "ste": "sainte", "sts": "saints", "stes": "saintes", "s": "sur"}
# "Nantes Cedex 3", "Paris 11e Arrondissement", "Lyon 02"
_SUFFIX = re.compile(r" (cedex\b|\d).*$")


def normalize_town_name(name: str) -> str:
    """Drop case, accents, punctuation, abbreviations and a CEDEX or district suffix."""
    decomposed = unicodedata.normalize("NFKD", name.casefold().translate(_LIGATURES))
    unaccented = "".join(char for char in decomposed if not unicodedata.combining(char))
    words = [_ABBREVIATIONS.get(word, word) for word in re.findall(r"[a-z0-9]+", unaccented)]
    return _SUFFIX.sub("", " ".join(words))


def normalize_postal_code(text: str) -> str | None:
    """Return the 5 digits of `text`, restoring a lost leading zero; None if it is malformed."""
    digits = re.sub(r"^F(R)?-?|[\s.]", "", text.strip().upper())
    if not re.fullmatch(r"[0-9]{4,5}", digits):
        return None
    return digits.zfill(POSTAL_CODE_LENGTH)


def get_department_prefix(postal_code: str) -> str:
    is_overseas = postal_code.startswith("97")
    return postal_code[:3] if is_overseas else postal_code[:2]
