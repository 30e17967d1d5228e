from contextlib import suppress
from datetime import timedelta

import pytest
from django.db import connection, transaction
from django.utils import timezone

from cabas.sms.gateway import SmsGatewayError
from cabas.sms.models import OutboxSms
from cabas.sms.services import enqueue_sms
from cabas.sms.tasks import ABANDON_AFTER, FIRST_RETRY_DELAY, send_due_sms
from tests.helpers import run_concurrently

pytestmark = pytest.mark.django_db

SMS = {"to": "+33612345678", "body": "Your code is 481516"}


class FailingSmsGateway:
    def send(self, *, to, body):
        raise SmsGatewayError("timeout")


@pytest.fixture
def fail_sending(settings):
    """Return a function that runs the task once against a gateway that fails."""

    def send():
        working_gateway = settings.SMS_GATEWAY
        settings.SMS_GATEWAY = f"{__name__}.FailingSmsGateway"
        send_due_sms()
        settings.SMS_GATEWAY = working_gateway

    return send


def test_enqueue_sms_sends_only_after_the_commit(django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True):
        enqueue_sms(**SMS)
        assert OutboxSms.objects.exists()

    assert not OutboxSms.objects.exists()


def test_enqueue_sms_sends_nothing_when_its_transaction_rolls_back(read_sms):
    with suppress(ValueError), transaction.atomic():
        enqueue_sms(**SMS)
        raise ValueError

    assert read_sms() == []


def test_enqueue_sms_stores_the_body_encrypted():
    enqueue_sms(**SMS)

    with connection.cursor() as cursor:
        cursor.execute("SELECT body FROM sms_outboxsms")
        assert SMS["body"] not in cursor.fetchone()[0]


def test_send_due_sms_sends_once_when_run_twice(read_sms):
    enqueue_sms(**SMS)

    send_due_sms()
    send_due_sms()

    assert read_sms() == [SMS]


@pytest.mark.django_db(transaction=True)
def test_send_due_sms_sends_once_when_run_in_parallel(read_sms):
    OutboxSms.objects.create(**SMS)

    run_concurrently([send_due_sms] * 4)

    assert read_sms() == [SMS]


def test_send_due_sms_waits_before_a_retry(fail_sending, read_sms):
    enqueue_sms(**SMS)

    fail_sending()

    assert read_sms() == []


def test_send_due_sms_retries_after_the_delay(fail_sending, read_sms, time_machine):
    enqueue_sms(**SMS)
    fail_sending()

    time_machine.move_to(timezone.now() + FIRST_RETRY_DELAY)

    assert read_sms() == [SMS]


def test_send_due_sms_erases_an_sms_that_failed_for_a_day(fail_sending, time_machine):
    enqueue_sms(**SMS)
    time_machine.move_to(timezone.now() + ABANDON_AFTER + timedelta(minutes=1))

    fail_sending()

    assert not OutboxSms.objects.exists()


def test_send_due_sms_logs_no_phone_or_body_on_failure(fail_sending, caplog):
    enqueue_sms(**SMS)

    fail_sending()

    assert "timeout" in caplog.text
    assert not any(value in caplog.text for value in SMS.values())
