import io
import json
import logging

import pytest
from django.db import IntegrityError, connection
from django.test import Client

from config.logs import LibraryArgumentFilter, build_json_formatter

PRIVATE_TEXT = "lea-moreau"


@pytest.fixture
def log_output(caplog):
    """The text that the production handler writes, with every logger at INFO."""
    caplog.set_level(logging.INFO)
    handler = logging.StreamHandler(io.StringIO())
    handler.addFilter(LibraryArgumentFilter())
    handler.setFormatter(build_json_formatter())
    logging.root.addHandler(handler)
    yield handler.stream
    logging.root.removeHandler(handler)


def find_event(log_output, name):
    events = map(json.loads, log_output.getvalue().splitlines())
    return next(event for event in events if event["event"] == name)


def fail_query(*args):
    raise IntegrityError(f"Key (email)=({PRIVATE_TEXT}) already exists.")


def request_failing_page():
    with connection.execute_wrapper(fail_query):
        return Client(raise_request_exception=False).get(f"/t/{PRIVATE_TEXT}")


def test_request_is_logged_with_the_id_of_its_response(client, log_output):
    response = client.get("/health")

    assert find_event(log_output, "request_finished")["request_id"] == response["X-Request-ID"]


def test_request_is_logged_by_url_pattern(anonymous_client, log_output):
    anonymous_client.get(f"/t/{PRIVATE_TEXT}")

    assert find_event(log_output, "request_finished")["request"] == "GET /t/<slug:token>"


@pytest.mark.parametrize("url", ["/t/{}", "/set-password/MQ/{}", "/towns?query={}", "/unknown/{}"])
def test_log_omits_paths_and_queries(deliverer_client, log_output, url):
    deliverer_client.get(url.format(PRIVATE_TEXT))

    assert PRIVATE_TEXT not in log_output.getvalue()


def test_log_omits_the_path_of_a_csrf_failure(db, log_output):
    Client(enforce_csrf_checks=True).post(f"/set-password/MQ/{PRIVATE_TEXT}")

    assert PRIVATE_TEXT not in log_output.getvalue()


def test_log_omits_the_identity_of_the_caller(deliverer, deliverer_client, log_output):
    deliverer_client.get("/account", HTTP_USER_AGENT=PRIVATE_TEXT, REMOTE_ADDR="203.0.113.7")

    for value in (PRIVATE_TEXT, "203.0.113.7", str(deliverer.id)):
        assert value not in log_output.getvalue()


def test_failure_is_logged_with_its_exception_type(db, log_output):
    request_failing_page()

    [exception] = find_event(log_output, "request_failed")["exception"]
    assert exception["type"] == "django.db.utils.IntegrityError"


def test_log_omits_exception_messages(db, log_output):
    request_failing_page()

    assert PRIVATE_TEXT not in log_output.getvalue()


def test_log_omits_positional_arguments_of_libraries(log_output):
    logging.getLogger("httpx").warning("HTTP Request: %s %d", PRIVATE_TEXT, 202)

    assert find_event(log_output, "HTTP Request: [redacted] 202")


def test_log_omits_named_arguments_of_libraries(log_output):
    logging.getLogger("celery.app.trace").error("Task raised %(exc)s", {"exc": PRIVATE_TEXT})

    assert find_event(log_output, "Task raised [redacted]")
