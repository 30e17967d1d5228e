import re

from text_unidecode import unidecode

MAX_NAME_LENGTH = 70
# Every SEPA bank accepts the basic Latin set; any other character can get a whole file refused.
UNSUPPORTED_CHARACTERS = re.compile(r"[^A-Za-z0-9?:().,'+-]+")


def format_sepa_name(name: str) -> str:
    """Return `name` transliterated to SEPA's character set and cut to `MAX_NAME_LENGTH`."""
    latin_name = unidecode(name).replace("&", "+")
    return UNSUPPORTED_CHARACTERS.sub(" ", latin_name).strip()[:MAX_NAME_LENGTH].rstrip()
