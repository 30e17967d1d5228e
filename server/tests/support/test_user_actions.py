from cabas.accounts.models import Role, UserStatus
from cabas.support.erasure import erase_support_data
from cabas.support.models import AgentAction
from tests.accounts.factories import DelivererFactory, UserFactory

BODY = {"reason": "Three orders were never collected"}


def get_user(client, user):
    return client.get(f"/agent/users/{user.id}").json()


def test_suspend_stores_status_and_reason(agent_client, deliverer):
    agent_client.post(f"/agent/users/{deliverer.id}/suspend", BODY)

    user = get_user(agent_client, deliverer)
    assert (user["status"], user["suspensionReason"]) == ("suspended", BODY["reason"])


def test_reinstate_activates_suspended_user(agent_client):
    deliverer = DelivererFactory(status=UserStatus.SUSPENDED)

    agent_client.post(f"/agent/users/{deliverer.id}/reinstate", BODY)

    assert get_user(agent_client, deliverer)["status"] == "active"


def test_user_lists_account_actions_with_their_agent(agent_client, deliverer):
    for action in ["suspend", "reinstate"]:
        agent_client.post(f"/agent/users/{deliverer.id}/{action}", BODY)

    actions = get_user(agent_client, deliverer)["recentActions"]
    assert [(action["type"], action["agentName"]) for action in actions] == [
        ("reinstate_user", "Nora"),
        ("suspend_user", "Nora"),
    ]


def test_suspend_returns_404_when_user_is_staff(agent_client, staff):
    assert agent_client.post(f"/agent/users/{staff.id}/suspend", BODY).status_code == 404
    assert not AgentAction.objects.exists()


def test_user_includes_store_name_when_staff(agent_client, staff, store):
    assert get_user(agent_client, staff)["storeName"] == store.name


def test_erase_support_data_clears_suspension_reason_in_audit_log(agent_client, deliverer):
    agent_client.post(f"/agent/users/{deliverer.id}/suspend", BODY)

    erase_support_data(user=deliverer)

    assert AgentAction.objects.get().reason == ""


def test_erase_support_data_clears_adjustment_reason_in_audit_log(agent_client, deliverer):
    agent_client.post(f"/agent/users/{deliverer.id}/adjustments", {**BODY, "amountCents": 100})

    erase_support_data(user=deliverer)

    assert AgentAction.objects.get().reason == ""


def test_admin_lists_agent_actions(client, agent_client, deliverer):
    agent_client.post(f"/agent/users/{deliverer.id}/suspend", BODY)
    client.force_login(UserFactory(role=Role.OPERATOR), "django.contrib.auth.backends.ModelBackend")

    assert BODY["reason"] in client.get("/admin/support/agentaction/").text
