"""What an agent can do to a deliverer's account. Each returns its entry of the audit log."""

from django.db import transaction

from cabas.accounts.locks import lock_undeleted_user
from cabas.accounts.models import User, UserStatus
from cabas.accounts.services import reinstate_user, suspend_user
from cabas.deliveries.locks import select_locked_deliveries
from cabas.deliveries.models import AWAITING_PICKUP_STATUSES
from cabas.fulfillment.agent_actions import release_booking
from cabas.notifications.kinds import NotificationKind
from cabas.notifications.services import notify_users
from cabas.support.audit import record_agent_action
from cabas.support.models import AgentAction, AgentActionType
from cabas.wallet.adjustments import adjust_balance


@transaction.atomic
def suspend_deliverer(*, user: User, agent: User, reason: str) -> AgentAction:
    """Suspend `user` and release their uncollected bookings. A repeat is only logged."""
    user = lock_undeleted_user(user.id)
    if user.status != UserStatus.SUSPENDED:
        suspend_user(user=user, reason=reason)
        _release_bookings(user, agent)
        notify_users(user_ids=[user.id], kind=NotificationKind.ACCOUNT_SUSPENDED)
    return record_agent_action(
        agent=agent, action_type=AgentActionType.SUSPEND_USER, user=user, reason=reason
    )


@transaction.atomic
def reinstate_deliverer(*, user: User, agent: User, reason: str) -> AgentAction:
    user = lock_undeleted_user(user.id)
    if user.status == UserStatus.SUSPENDED:
        reinstate_user(user=user)
        notify_users(user_ids=[user.id], kind=NotificationKind.ACCOUNT_REINSTATED)
    return record_agent_action(
        agent=agent, action_type=AgentActionType.REINSTATE_USER, user=user, reason=reason
    )


@transaction.atomic
def adjust_wallet(*, user: User, agent: User, amount_cents: int, reason: str) -> AgentAction:
    adjust_balance(user=user, agent=agent, amount_cents=amount_cents, reason=reason)
    return record_agent_action(
        agent=agent,
        action_type=AgentActionType.ADJUST_WALLET,
        user=user,
        reason=reason,
        amount_cents=amount_cents,
    )


def _release_bookings(user: User, agent: User) -> None:
    bookings = select_locked_deliveries().filter(
        deliverer=user, status__in=AWAITING_PICKUP_STATUSES
    )
    for delivery in bookings.order_by("id"):
        # The store reads the event log, so the suspension's reason stays on the account only.
        release_booking(delivery=delivery, actor=agent, reason="")
