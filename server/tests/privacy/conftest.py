from datetime import date

import pytest
from django.utils import timezone

from cabas.accounts.models import VerifiedPhone
from cabas.accounts.phones import hash_phone
from cabas.badges.models import BadgeCode
from cabas.badges.services import award_badge
from cabas.ratings.models import RatingSource
from cabas.ratings.services import rate_deliverer
from cabas.sms.services import enqueue_sms
from tests.accounts.factories import PASSWORD, DelivererFactory
from tests.deliveries.factories import DeliveryFactory
from tests.helpers import build_client
from tests.routes.factories import RouteFactory
from tests.support.factories import build_upload
from tests.wallet.factories import BankAccountFactory


@pytest.fixture
def user_with_history(agent_client, anonymous_client):
    """A deliverer who has used every feature. Each free text about them holds "Zéphyrine"."""
    user = DelivererFactory(
        first_name="Zéphyrine",
        email="zephyrine@example.com",
        phone="+33611223344",
        birth_date=date(1971, 7, 23),
        vehicle_description="Zéphyrine’s yellow 2CV",
        referral_code="ZEPHYR23",
    )
    VerifiedPhone.objects.create(user=user, phone_hash=hash_phone(user.phone))
    RouteFactory(user=user, name="Zéphyrine’s commute", start_address="4 impasse Zéphyrine")
    BankAccountFactory(user=user, holder_name="Zéphyrine Duval")
    award_badge(user=user, code=BadgeCode.FIRST_ROUTE)
    enqueue_sms(to=user.phone, body="Hello Zéphyrine")
    delivery = DeliveryFactory(deliverer=user, collected=True)
    imminent_delivery = DeliveryFactory(window_start=timezone.now())

    client = build_client(user)
    responses = [
        anonymous_client.post(
            "/admin/login/", {"username": user.email, "password": "wrong"}, "multipart"
        ),
        client.post(f"/deliveries/{imminent_delivery.id}/book"),
        client.post(f"/deliveries/{imminent_delivery.id}/cancel"),
        client.post("/chat", {"text": "I am Zéphyrine", "photo": build_upload()}, "multipart"),
        client.post("/account/phone", {"phone": "+33655667788", "password": PASSWORD}),
        client.put("/notifications/device", {"token": "Zéphyrine-device", "platform": "ios"}),
        client.patch("/notifications/settings", {"routes": False}),
        agent_client.post(
            f"/agent/deliveries/{delivery.id}/actions",
            {"action": "complete", "reason": "Zéphyrine called us"},
        ),
        agent_client.post(f"/agent/users/{user.id}/suspend", {"reason": "Zéphyrine was rude"}),
    ]
    assert [response.text for response in responses if response.status_code >= 400] == []

    delivery.refresh_from_db()
    rate_deliverer(
        delivery=delivery, source=RatingSource.RECIPIENT, stars=5, comment="Thanks Zéphyrine"
    )
    return user
