from datetime import date
from typing import Any

from django.core.validators import MaxValueValidator, MinValueValidator
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from cabas.accounts.models import User
from cabas.api.delivery_events import DeliveryEventSerializer
from cabas.deliveries.models import Delivery, DeliveryStatus, EventType
from cabas.deliveries.transitions import can_apply
from cabas.fulfillment.order_details import TipCentsField
from cabas.ratings.models import MAX_COMMENT_LENGTH, MAX_STARS, MIN_STARS
from cabas.ratings.selectors import get_average_ratings
from cabas.reports.store_orders import RECENT_PERIOD, Attention, Segment

MAX_BULK_SIZE = 200


class DayQuerySerializer(serializers.Serializer[Any]):
    day = serializers.DateField(
        required=False,
        validators=[MinValueValidator(date(2000, 1, 1)), MaxValueValidator(date(2999, 12, 31))],
        help_text="The date on which the window starts, in the store's time zone.",
    )


class OrderQuerySerializer(DayQuerySerializer):
    segment = serializers.ChoiceField(Segment.choices, required=False)
    status = serializers.ChoiceField(DeliveryStatus.choices, required=False)
    search = serializers.CharField(
        required=False,
        allow_blank=True,
        max_length=100,
        help_text=(
            "Words of the order number or the recipient's name. "
            f"Without `day`, covers the last {RECENT_PERIOD.days} days."
        ),
    )


class OrderCountsSerializer(serializers.Serializer[Any]):
    to_prepare = serializers.IntegerField()
    under_way = serializers.IntegerField()


class OrderTipSerializer(serializers.Serializer[Any]):
    tip_cents = TipCentsField()


class OrderRatingSerializer(serializers.Serializer[Any]):
    stars = serializers.IntegerField(min_value=MIN_STARS, max_value=MAX_STARS)
    comment = serializers.CharField(max_length=MAX_COMMENT_LENGTH, allow_blank=True, default="")


class BulkReadySerializer(serializers.Serializer[Any]):
    ids = serializers.ListField(
        child=serializers.UUIDField(), min_length=1, max_length=MAX_BULK_SIZE
    )


class BulkReadyResultSerializer(serializers.Serializer[Any]):
    ready_count = serializers.IntegerField()
    skipped_count = serializers.IntegerField()


def build_order_context(orders: list[Delivery]) -> dict[str, Any]:
    deliverer_ids = {order.deliverer_id for order in orders if order.deliverer_id}
    return {"average_ratings": get_average_ratings(deliverer_ids=deliverer_ids)}


class OrderDelivererSerializer(serializers.Serializer[User]):
    first_name = serializers.CharField()
    vehicle_description = serializers.CharField()
    average_rating = serializers.SerializerMethodField()

    def get_average_rating(self, deliverer: User) -> float | None:
        average_ratings: dict[Any, float] = self.context["average_ratings"]
        return average_ratings.get(deliverer.id)


class OrderSummarySerializer(serializers.ModelSerializer[Delivery]):
    # Takes a row of `select_orders` and the context of `build_order_context`.
    time_zone = serializers.CharField(source="store.time_zone")
    attention = serializers.ChoiceField(Attention.choices, allow_null=True)
    deliverer = OrderDelivererSerializer(allow_null=True)
    given_stars = serializers.IntegerField(allow_null=True, help_text="The store's own rating.")
    can_republish = serializers.SerializerMethodField()

    class Meta:
        model = Delivery
        fields: tuple[str, ...] = (
            "id",
            "order_ref",
            "status",
            "attention",
            "recipient_name",
            "postal_code",
            "town",
            "window_start",
            "window_end",
            "time_zone",
            "bags",
            "tip_cents",
            "deliverer",
            "given_stars",
            "can_republish",
        )

    def get_can_republish(self, order: Delivery) -> bool:
        return can_apply(order, EventType.REPUBLISHED)


class OrderPinSerializer(serializers.Serializer[Delivery]):
    lat = serializers.FloatField()
    lon = serializers.FloatField()


class OrderSerializer(OrderSummarySerializer):
    pin = serializers.SerializerMethodField()
    can_cancel = serializers.SerializerMethodField()
    events = serializers.SerializerMethodField()

    class Meta(OrderSummarySerializer.Meta):
        fields = (
            *OrderSummarySerializer.Meta.fields,
            "recipient_phone",
            "address",
            "pin",
            "weight_class",
            "retailer_notes",
            "access_notes",
            "requires_age_check",
            "can_cancel",
            "events",
        )

    @extend_schema_field(OrderPinSerializer(allow_null=True))
    def get_pin(self, order: Delivery) -> dict[str, Any] | None:
        return OrderPinSerializer(order).data if order.has_pin and order.lat is not None else None

    def get_can_cancel(self, order: Delivery) -> bool:
        return order.status in (DeliveryStatus.OPEN, DeliveryStatus.BOOKED)

    @extend_schema_field(DeliveryEventSerializer(many=True))
    def get_events(self, order: Delivery) -> Any:
        events = order.events.select_related("actor").order_by("id")
        return DeliveryEventSerializer(events, many=True).data
