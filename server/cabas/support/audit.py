from django.db.models import QuerySet

from cabas.accounts.models import User
from cabas.core.live import AGENTS_GROUP, Topic, publish_change
from cabas.deliveries.models import Delivery
from cabas.support.models import AgentAction, AgentActionType

ACCOUNT_ACTION_TYPES = (
    AgentActionType.SUSPEND_USER,
    AgentActionType.REINSTATE_USER,
    AgentActionType.ADJUST_WALLET,
)


def record_agent_action(
    *,
    agent: User,
    action_type: AgentActionType,
    user: User | None,
    reason: str = "",
    delivery: Delivery | None = None,
    amount_cents: int | None = None,
) -> AgentAction:
    """Append to the audit log. Call it in the transaction that performs the action."""
    publish_change(AGENTS_GROUP, Topic.INBOX)
    return AgentAction.objects.create(
        agent=agent,
        type=action_type,
        user=user,
        reason=reason,
        delivery=delivery,
        amount_cents=amount_cents,
    )


def list_account_actions(*, user: User) -> QuerySet[AgentAction]:
    actions = AgentAction.objects.filter(user=user, type__in=ACCOUNT_ACTION_TYPES)
    return actions.select_related("agent").order_by("-created_at")
