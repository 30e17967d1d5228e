from cabas.accounts.models import VerifiedPhone
from cabas.accounts.phones import hash_phone
from cabas.wallet.models import TransactionType
from tests.accounts.factories import PASSWORD, DelivererFactory
from tests.deliveries.factories import HANDOVER_CODE, DeliveryFactory
from tests.fulfillment.helpers import post_action
from tests.helpers import build_client

PHONE = "+33612345678"
OTHER_PHONE = "+33687654321"


def create_verified_deliverer(*, previous_phone=None, **fields):
    user = DelivererFactory(**fields)
    for phone in filter(None, [previous_phone, user.phone]):
        VerifiedPhone.objects.create(user=user, phone_hash=hash_phone(phone))
    return user


def prepare_handover(user, **fields):
    """Give `user` a collected delivery, and return a function that hands it over."""
    delivery = DeliveryFactory(collected=True, deliverer=user, **fields)
    client = build_client(user)

    def hand_over_delivery():
        assert post_action(client, delivery, "handover", code=HANDOVER_CODE).status_code == 200

    return hand_over_delivery


def deliver_order(user, **fields):
    prepare_handover(user, **fields)()


def delete_account(user):
    response = build_client(user).delete("/account", {"password": PASSWORD, "forfeitBalance": True})
    assert response.status_code == 204


def list_bonus_cents(user):
    bonuses = user.wallet_transactions.filter(type=TransactionType.REFERRAL_BONUS)
    return list(bonuses.values_list("amount_cents", flat=True))


def list_badge_codes(user):
    return sorted(user.badges.values_list("code", flat=True))
