import socket

import pytest
from django.db import OperationalError, connection


@pytest.fixture(autouse=True)
def refuse_redis_connections(settings):
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        settings.REDIS_URL = f"redis://127.0.0.1:{closed_socket.getsockname()[1]}"
        yield


def fail_query(*args):
    raise OperationalError


def test_health_returns_200_without_database_access(client):
    assert client.get("/health").status_code == 200


def test_health_is_not_redirected_to_https(client, settings):
    settings.SECURE_SSL_REDIRECT = True

    assert client.get("/health").status_code == 200


def test_readiness_returns_200_when_redis_is_down(client, db):
    response = client.get("/ready")

    assert (response.status_code, response.json()) == (200, {"database": True, "redis": False})


def test_readiness_returns_503_when_the_database_is_down(client, db):
    with connection.execute_wrapper(fail_query):
        assert client.get("/ready").status_code == 503
