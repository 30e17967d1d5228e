import pytest

from cabas.accounts.models import User, UserStatus
from cabas.fulfillment.account_actions import reinstate_deliverer, suspend_deliverer
from tests.deliveries.factories import DeliveryFactory
from tests.fulfillment.helpers import post_action, reload_delivery

REASON = "Three no-shows"


def test_suspension_releases_only_the_uncollected_bookings(agent, deliverer):
    deliveries = [
        DeliveryFactory(deliverer=deliverer, **{trait: True})
        for trait in ("booked", "ready", "collected")
    ]

    suspend_deliverer(user=deliverer, agent=agent, reason=REASON)

    statuses = [reload_delivery(delivery).status for delivery in deliveries]
    assert statuses == ["open", "open", "collected"]


def test_reinstatement_allows_booking_again(agent, deliverer, deliverer_client):
    suspend_deliverer(user=deliverer, agent=agent, reason=REASON)

    reinstate_deliverer(user=deliverer, agent=agent, reason=REASON)

    assert post_action(deliverer_client, DeliveryFactory(), "book").status_code == 200


def test_suspension_is_refused_when_the_account_was_deleted_meanwhile(agent, deliverer):
    User.objects.filter(id=deliverer.id).update(status=UserStatus.DELETED)

    with pytest.raises(User.DoesNotExist):
        suspend_deliverer(user=deliverer, agent=agent, reason=REASON)

    assert User.objects.get(id=deliverer.id).status == UserStatus.DELETED


def test_reinstatement_is_refused_when_the_account_was_deleted_meanwhile(agent, deliverer):
    User.objects.filter(id=deliverer.id).update(status=UserStatus.DELETED)

    with pytest.raises(User.DoesNotExist):
        reinstate_deliverer(user=deliverer, agent=agent, reason=REASON)

    assert User.objects.get(id=deliverer.id).status == UserStatus.DELETED
