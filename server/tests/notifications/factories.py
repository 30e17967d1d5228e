import factory

from cabas.notifications.kinds import NotificationKind
from cabas.notifications.models import Notification
from tests.accounts.factories import DelivererFactory


class NotificationFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Notification

    user = factory.SubFactory(DelivererFactory)
    kind = NotificationKind.TIP_RECEIVED
    params = {"amount_cents": 750, "store_name": "Marché Bellevue"}
