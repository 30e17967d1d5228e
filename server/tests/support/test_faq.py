from importlib import import_module

import pytest
from django.apps import apps

from cabas.support.models import FaqEntry

migration = import_module("cabas.support.migrations.0002_faq_entries")


@pytest.fixture(autouse=True)
def load_shipped_entries(db):
    """Transactional tests flush the rows that the data migration created."""
    migration.delete_faq_entries(apps, None)
    migration.create_faq_entries(apps, None)


def list_questions(client, search="", language="en"):
    response = client.get("/faq", {"search": search}, headers={"Accept-Language": language})
    return [entry["question"] for entry in response.json()["results"]]


def test_faq_lists_entries_in_order(deliverer_client):
    assert list_questions(deliverer_client)[:2] == [
        "Who can deliver with Cabas?",
        "How do I book a delivery?",
    ]


def test_faq_omits_entries_for_other_roles(staff_client):
    questions = list_questions(staff_client)

    assert "How do I publish an order?" in questions
    assert "How do I book a delivery?" not in questions


def test_faq_lists_every_entry_for_agent(agent_client):
    assert len(list_questions(agent_client)) == FaqEntry.objects.count()


@pytest.mark.parametrize("search", ["ABIMES", "abîmés", "degats photo"])
def test_faq_search_ignores_case_accents_and_word_order(deliverer_client, search):
    assert list_questions(deliverer_client, search, "fr") == [
        "Que faire si des produits sont abîmés\u00a0?"
    ]
