"""The secrets of a delivery: the handover code, the recipient's link and the pickup token."""

import secrets
from uuid import UUID

from django.core.signing import BadSignature, Signer
from django.utils.crypto import get_random_string

from cabas.deliveries.models import HANDOVER_CODE_LENGTH, Delivery
from cabas.fulfillment.errors import InvalidPickupTokenError

TRACKING_TOKEN_LENGTH = 22  # 131 bits.


def generate_handover_code(*, previous_code: str = "") -> str:
    while True:
        code = str(secrets.randbelow(10**HANDOVER_CODE_LENGTH)).zfill(HANDOVER_CODE_LENGTH)
        if code != previous_code:
            return code


def generate_tracking_token() -> str:
    """Return letters and digits only: messaging apps cut a link before trailing punctuation."""
    return get_random_string(TRACKING_TOKEN_LENGTH)


def sign_pickup_token(delivery: Delivery) -> str:
    return _create_booking_signer(delivery).sign(delivery.id.hex)


def parse_pickup_delivery_id(pickup_token: str) -> UUID:
    """Return the delivery id that `pickup_token` claims, without checking its signature."""
    try:
        return UUID(pickup_token.partition(":")[0])
    except ValueError as error:
        raise InvalidPickupTokenError from error


def verify_pickup_token(delivery: Delivery, pickup_token: str) -> None:
    try:
        _create_booking_signer(delivery).unsign(pickup_token)
    except BadSignature as error:
        raise InvalidPickupTokenError from error


def _create_booking_signer(delivery: Delivery) -> Signer:
    """The salt identifies the booking, so releasing the booking invalidates its token."""
    booked_timestamp = delivery.booked_at and delivery.booked_at.timestamp()
    return Signer(salt=f"pickup:{delivery.deliverer_id}:{booked_timestamp}")
