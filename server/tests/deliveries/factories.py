import secrets
from datetime import timedelta

import factory
from django.utils import timezone

from cabas.deliveries.models import Delivery, DeliveryStatus, WeightClass
from tests.accounts.factories import DelivererFactory
from tests.stores.factories import StoreFactory

HANDOVER_CODE = "4072"
NOW = factory.LazyFunction(timezone.now)


class DeliveryFactory(factory.django.DjangoModelFactory):
    """An open delivery; `booked=True`, `ready=True`, ... give the later states."""

    class Meta:
        model = Delivery

    class Params:
        booked = factory.Trait(
            status=DeliveryStatus.BOOKED,
            deliverer=factory.SubFactory(DelivererFactory),
            booked_at=NOW,
        )
        ready = factory.Trait(booked=True, status=DeliveryStatus.READY)
        collected = factory.Trait(booked=True, status=DeliveryStatus.COLLECTED, collected_at=NOW)
        delivered = factory.Trait(
            collected=True, status=DeliveryStatus.DELIVERED, delivered_at=NOW, ended_at=NOW
        )
        failed = factory.Trait(collected=True, status=DeliveryStatus.FAILED, ended_at=NOW)

    store = factory.SubFactory(StoreFactory)
    order_ref = factory.Sequence(lambda index: str(48000 + index))
    postal_code = "44700"
    town = "Orvault"
    approximate_lat = 47.2710
    approximate_lon = -1.6230
    window_start = factory.LazyFunction(lambda: timezone.now() + timedelta(hours=3))
    window_end = factory.LazyAttribute(lambda delivery: delivery.window_start + timedelta(hours=2))
    bags = 3
    weight_class = WeightClass.MEDIUM
    tip_cents = 600
    recipient_name = "Léa Moreau"
    recipient_phone = "+33698765432"
    address = "8 rue des Tilleuls"
    lat = 47.2688
    lon = -1.6194
    handover_code = HANDOVER_CODE
    tracking_token = factory.LazyFunction(lambda: secrets.token_urlsafe(16))
