from collections.abc import Callable
from typing import TypeVar
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet

from cabas.core.errors import IdempotencyKeyReusedError
from cabas.core.hashing import compute_digest
from cabas.core.models import IdempotencyRecord, UuidModel

CreatedModel = TypeVar("CreatedModel", bound=UuidModel)


@transaction.atomic
def create_once(
    *,
    user_id: UUID,
    key: str,
    request_fingerprint: str,
    queryset: QuerySet[CreatedModel],
    create: Callable[[], CreatedModel],
) -> CreatedModel:
    """Call `create` for a new `key`; for a known `key`, load its object from `queryset`.

    The record commits with the object, so a refused call leaves `key` unused, and a concurrent
    duplicate waits on the primary key until the first call has committed.
    """
    request_digest = compute_digest("idempotency-request", request_fingerprint)
    record, is_new = IdempotencyRecord.objects.get_or_create(
        key_digest=compute_digest("idempotency-key", f"{user_id}:{key}"),
        defaults={"request_digest": request_digest},
    )
    if record.request_digest != request_digest:
        raise IdempotencyKeyReusedError
    if not is_new:
        return queryset.get(pk=record.object_id)

    created = create()
    record.object_id = created.pk
    record.save(update_fields=["object_id"])
    return created
