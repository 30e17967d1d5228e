from collections.abc import Iterable

from cabas.core.jobs import run_after_commit
from cabas.sms.models import OutboxSms
from cabas.sms.tasks import send_due_sms


def enqueue_sms(*, to: str, body: str) -> None:
    enqueue_sms_batch(messages=[(to, body)])


def enqueue_sms_batch(*, messages: Iterable[tuple[str, str]]) -> None:
    """Store each (to, body) in the current transaction, and send them after it commits."""
    OutboxSms.objects.bulk_create(OutboxSms(to=to, body=body) for to, body in messages)
    run_after_commit(send_due_sms)
