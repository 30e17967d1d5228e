from datetime import time

import factory

from cabas.routes.models import Route
from tests.accounts.factories import DelivererFactory


class RouteFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Route

    user = factory.SubFactory(DelivererFactory)
    name = "Work → home"
    start_postal_code = "44000"
    start_town = "Nantes"
    start_lat = 47.2130
    start_lon = -1.5450
    end_postal_code = "44700"
    end_town = "Orvault"
    end_lat = 47.2710
    end_lon = -1.6230
    days = factory.List(range(7))
    depart_time = time(17, 30)
