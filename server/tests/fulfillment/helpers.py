import re
from datetime import timedelta

from django.utils import timezone

from cabas.fulfillment.order_details import OrderDetails, OrderDetailsSerializer
from cabas.notifications.models import Notification


def get_relative_time(**duration):
    return timezone.now() + timedelta(**duration)


def build_order_data(**overrides):
    return {
        "order_ref": "48213",
        "recipient_name": "Léa Moreau",
        "recipient_phone": "06 98 76 54 32",
        "address": "8 rue des Tilleuls",
        "postal_code": "44700",
        "town": "Orvault",
        "window_start": get_relative_time(hours=3),
        "window_end": get_relative_time(hours=5),
        "bags": 3,
        "weight_class": "medium",
        "tip_cents": 600,
        **overrides,
    }


def build_details(store, **overrides):
    serializer = OrderDetailsSerializer(context={"store": store})
    return OrderDetails(**serializer.run_validation(build_order_data(**overrides)))


def post_action(client, delivery, action, **body):
    return client.post(f"/deliveries/{delivery.id}/{action}", body)


def get_refusal(response):
    return response.status_code, response.json()["code"]


def reload_delivery(delivery):
    delivery.refresh_from_db()
    return delivery


def list_event_types(delivery):
    return list(delivery.events.order_by("id").values_list("type", flat=True))


def list_notification_kinds(user):
    return sorted(Notification.objects.filter(user=user).values_list("kind", flat=True))


def find_codes(sms):
    """Return the stand-alone runs of 4 digits outside the link."""
    return re.findall(r"(?<!\d)\d{4}(?!\d)", re.sub(r"https?://\S+", "", sms["body"]))
