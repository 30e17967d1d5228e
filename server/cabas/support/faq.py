import re
from typing import NamedTuple
from uuid import UUID

from django.utils.translation import get_language
from text_unidecode import unidecode

from cabas.accounts.models import Role, User
from cabas.support.models import FaqEntry


class LocalizedFaqEntry(NamedTuple):
    id: UUID
    question: str
    answer: str
    order: int


def list_faq_entries(*, user: User, search: str = "") -> list[LocalizedFaqEntry]:
    """Return the entries for the role of `user` that contain every word of `search`."""
    entries = FaqEntry.objects.all()
    if user.role != Role.AGENT:
        entries = entries.filter(audience__in=("", user.role))
    words = normalize_search_text(search).split()
    return [entry for entry in map(localize_entry, entries) if contains_words(entry, words)]


def localize_entry(entry: FaqEntry) -> LocalizedFaqEntry:
    if get_language() == "fr":
        return LocalizedFaqEntry(entry.id, entry.question_fr, entry.answer_fr, entry.order)
    return LocalizedFaqEntry(entry.id, entry.question_en, entry.answer_en, entry.order)


def contains_words(entry: LocalizedFaqEntry, words: list[str]) -> bool:
    if not words:
        return True
    text = normalize_search_text(f"{entry.question} {entry.answer}")
    return all(word in text for word in words)


def normalize_search_text(text: str) -> str:
    """Drop case and accents, and replace punctuation with spaces."""
    return re.sub(r"[^a-z0-9]", " ", unidecode(text).lower())
