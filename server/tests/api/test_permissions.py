"""Which role can call which endpoint. A new endpoint fails here until it is in the table."""

import re
from uuid import uuid4

import pytest
from drf_spectacular.generators import SchemaGenerator

from cabas.accounts.models import Role, UserStatus
from tests.accounts.factories import AgentFactory, DelivererFactory, UserFactory
from tests.helpers import build_client
from tests.stores.factories import StaffFactory

pytestmark = pytest.mark.django_db

PUBLIC = ("anonymous", "unverified", "deliverer", "staff", "agent", "suspended_agent", "operator")
ANY_ACCOUNT = ("unverified", "deliverer", "staff", "agent")
VERIFIED = ("deliverer", "staff", "agent")
ANY_DELIVERER = ("unverified", "deliverer")
SUPPORTED = ("deliverer", "staff")

ENDPOINTS_BY_CALLERS = {
    PUBLIC: """
        POST /auth/signup
        POST /auth/login
        POST /auth/password-reset
        POST /auth/password-reset/confirm
        GET /operator
    """,
    ANY_ACCOUNT: """
        GET /account
        PATCH /account
        POST /auth/logout
    """,
    ANY_DELIVERER: """
        DELETE /account
        POST /auth/verify-phone
        POST /auth/resend-code
    """,
    VERIFIED: """
        GET /account/export
        POST /account/email
        POST /account/password
        GET /chat/photos/{id}
        POST /chat/read
        GET /faq
        GET /notifications
        GET /notifications/settings
        PATCH /notifications/settings
        GET /notifications/summary
        PUT /notifications/device
        POST /notifications/read-all
        POST /notifications/{id}/read
        GET /towns
        GET /towns/area
    """,
    SUPPORTED: """
        GET /chat
        POST /chat
        GET /chat/thread
    """,
    ("deliverer",): """
        GET /account/deletion-blockers
        POST /account/phone
        GET /badges
        POST /badges/celebrations
        GET /dashboard
        GET /deliveries
        GET /deliveries/mine
        GET /deliveries/{id}
        POST /deliveries/{id}/book
        POST /deliveries/{id}/cancel
        POST /deliveries/{id}/collect
        POST /deliveries/{id}/handover
        POST /deliveries/{id}/position
        POST /deliveries/{id}/problems
        POST /deliveries/{id}/resend-code
        GET /referrals
        GET /routes
        POST /routes
        GET /routes/{id}
        PUT /routes/{id}
        PATCH /routes/{id}
        DELETE /routes/{id}
        GET /wallet
        PUT /wallet/bank-account
        GET /wallet/transactions
        GET /wallet/transactions/{id}
        POST /wallet/withdrawals
    """,
    ("staff",): """
        GET /store
        GET /store/coverage
        GET /store/deliveries
        POST /store/deliveries
        GET /store/deliveries/counts
        POST /store/deliveries/ready
        GET /store/deliveries/{id}
        PUT /store/deliveries/{id}
        POST /store/deliveries/{id}/cancel
        POST /store/deliveries/{id}/pickup
        POST /store/deliveries/{id}/rating
        POST /store/deliveries/{id}/ready
        POST /store/deliveries/{id}/republish
        POST /store/deliveries/{id}/return
        POST /store/deliveries/{id}/tip
        POST /store/imports
        POST /store/imports/preview
        GET /store/imports/template
        POST /store/pickups
        GET /store/statements/{month}
        GET /store/statements/{month}/csv
        GET /store/statements/{month}/lines
    """,
    ("agent",): """
        GET /agent/deliveries/{id}
        POST /agent/deliveries/{id}/actions
        GET /agent/lookup
        GET /agent/threads
        POST /agent/threads
        GET /agent/threads/{id}
        POST /agent/threads/{id}/assign
        GET /agent/threads/{id}/messages
        POST /agent/threads/{id}/messages
        POST /agent/threads/{id}/resolve
        POST /agent/threads/{id}/unassign
        GET /agent/users/{id}
        POST /agent/users/{id}/adjustments
        POST /agent/users/{id}/reinstate
        POST /agent/users/{id}/suspend
    """,
}
CALLERS_BY_ENDPOINT = {
    line.strip(): callers
    for callers, lines in ENDPOINTS_BY_CALLERS.items()
    for line in lines.strip().splitlines()
}
USER_FACTORIES = {
    "anonymous": lambda: None,
    "unverified": lambda: DelivererFactory(status=UserStatus.PENDING_PHONE),
    "deliverer": DelivererFactory,
    "staff": StaffFactory,
    "agent": AgentFactory,
    "suspended_agent": lambda: AgentFactory(status=UserStatus.SUSPENDED),
    "operator": lambda: UserFactory(role=Role.OPERATOR),
}


def is_admitted(user, endpoint):
    method, path = endpoint.format(id=uuid4(), month="2027-01").split()
    response = build_client(user).generic(method, path)
    return response.status_code not in (401, 403)


def test_table_lists_every_endpoint():
    paths = SchemaGenerator().get_schema(public=True)["paths"]

    endpoints = {
        f"{method.upper()} {re.sub(r'{[a-z]+Id}', '{id}', path)}"
        for path, operations in paths.items()
        for method in operations
    }

    assert endpoints == CALLERS_BY_ENDPOINT.keys()


@pytest.mark.parametrize("caller", USER_FACTORIES)
def test_caller_is_admitted_to_exactly_the_listed_endpoints(caller):
    user = USER_FACTORIES[caller]()

    admitted = {endpoint for endpoint in CALLERS_BY_ENDPOINT if is_admitted(user, endpoint)}

    assert admitted == {
        endpoint for endpoint, callers in CALLERS_BY_ENDPOINT.items() if caller in callers
    }
