from uuid import uuid4

import pytest

from cabas.core.errors import ConflictError, IdempotencyKeyReusedError
from cabas.core.idempotency import create_once
from cabas.stores.models import Store
from tests.helpers import run_concurrently
from tests.stores.factories import StoreFactory

pytestmark = pytest.mark.django_db

USER_ID = uuid4()


def create_store_once(**overrides):
    arguments = {"user_id": USER_ID, "request_fingerprint": "body", "create": StoreFactory}
    return create_once(key="key", queryset=Store.objects.all(), **arguments | overrides)


def refuse_request():
    raise ConflictError


def test_repeated_key_returns_the_first_object():
    assert create_store_once() == create_store_once()


def test_key_of_another_user_creates_a_new_object():
    assert create_store_once() != create_store_once(user_id=uuid4())


def test_key_reused_for_another_request_is_refused():
    create_store_once()

    with pytest.raises(IdempotencyKeyReusedError):
        create_store_once(request_fingerprint="other body")
    assert Store.objects.count() == 1


def test_refused_request_leaves_the_key_unused():
    with pytest.raises(ConflictError):
        create_store_once(create=refuse_request)

    assert create_store_once(request_fingerprint="corrected body") == Store.objects.get()


@pytest.mark.django_db(transaction=True)
def test_parallel_requests_with_one_key_create_one_object():
    stores = run_concurrently([create_store_once] * 8)

    assert set(stores) == {Store.objects.get()}
