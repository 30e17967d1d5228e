import factory

from cabas.ratings.models import Rating, RatingSource
from tests.deliveries.factories import DeliveryFactory


class RatingFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Rating

    delivery = factory.SubFactory(DeliveryFactory, delivered=True)
    deliverer = factory.SelfAttribute("delivery.deliverer")
    source = RatingSource.RECIPIENT
    stars = 5
