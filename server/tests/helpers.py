from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection
from django.test.utils import CaptureQueriesContext
from rest_framework.test import APIClient

from cabas.accounts.tokens import issue_token


def build_client(user=None):
    client = APIClient()
    if user:
        client.credentials(HTTP_AUTHORIZATION=f"Bearer {issue_token(user=user)}")
    return client


def run_concurrently(calls):
    """Start all `calls` together, each on its own thread and connection; return their results.

    The test needs `@pytest.mark.django_db(transaction=True)`.
    """
    barrier = Barrier(len(calls))

    def run_call(call):
        try:
            connection.ensure_connection()
            barrier.wait(timeout=30)
            return call()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(calls)) as executor:
        return list(executor.map(run_call, calls))


def count_queries(call):
    with CaptureQueriesContext(connection) as queries:
        call()
    return len(queries)
