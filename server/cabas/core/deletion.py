from typing import Any

from django.db.models import QuerySet

BATCH_SIZE = 10_000


def delete_in_batches(queryset: QuerySet[Any]) -> None:
    """Delete any number of rows that other rows refer to.

    Django passes each id to the cascade's query, and PostgreSQL accepts 65,535 parameters.
    """
    while ids := list(queryset.values_list("pk", flat=True)[:BATCH_SIZE]):
        queryset.filter(pk__in=ids).delete()
