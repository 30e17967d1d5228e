from uuid import UUID

from cabas.accounts.locks import lock_users
from cabas.accounts.models import User, UserStatus
from cabas.badges.models import BadgeCode
from cabas.badges.services import BADGE_TARGETS, award_delivery_badges
from cabas.deliveries.models import Delivery, DeliveryStatus, EventType
from cabas.deliveries.transitions import apply_transition
from cabas.fulfillment.errors import DelivererDeletedError
from cabas.fulfillment.locks import lock_booking
from cabas.fulfillment.notices import notify_store
from cabas.notifications.kinds import NotificationKind
from cabas.referrals.services import grant_referral_bonus
from cabas.wallet.credits import credit_tip


def lock_for_completion(*, delivery_id: UUID, deliverer: User) -> Delivery:
    """Lock the users who can be paid, then the delivery, which refers to those locked rows."""
    referrer_id = deliverer.referred_by_id
    users = lock_users([deliverer.id, referrer_id] if referrer_id else [deliverer.id])
    deliverer = users[deliverer.id]
    if deliverer.status == UserStatus.DELETED:
        raise DelivererDeletedError
    if referrer_id:
        deliverer.referred_by = users[referrer_id]
    delivery = lock_booking(delivery_id=delivery_id, deliverer=deliverer)
    delivery.deliverer = deliverer
    return delivery


def complete_delivery(*, delivery: Delivery, actor: User, reason: str = "") -> None:
    """The only way to `delivered`. `delivery` must come from `lock_for_completion`."""
    apply_transition(delivery=delivery, event_type=EventType.DELIVERED, actor=actor, reason=reason)
    credit_tip(delivery=delivery)
    assert delivery.deliverer is not None
    _grant_rewards(delivery.deliverer)
    notify_store(delivery=delivery, kind=NotificationKind.ORDER_DELIVERED)


def _grant_rewards(deliverer: User) -> None:
    # Each count stops at its badge's target, so the cost does not grow with the history.
    delivered = Delivery.objects.filter(deliverer=deliverer, status=DeliveryStatus.DELIVERED)
    on_route = delivered.filter(on_route_id__isnull=False)
    delivered_count = delivered[: BADGE_TARGETS[BadgeCode.FIFTY_DELIVERIES]].count()
    on_route_count = on_route[: BADGE_TARGETS[BadgeCode.TEN_ON_ROUTE]].count()

    if delivered_count == 1 and deliverer.referred_by:
        grant_referral_bonus(referred_user=deliverer, referrer=deliverer.referred_by)
    award_delivery_badges(
        user=deliverer, delivered_count=delivered_count, on_route_count=on_route_count
    )
