"""A delivery as the deliverer `context["viewer"]` may see it."""

from functools import cached_property
from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from cabas.api.deliverer.delivery_summary import (
    DeliverySummarySerializer,
    OfferSerializer,
    StoreSummarySerializer,
)
from cabas.core.fields import LatitudeField, LongitudeField
from cabas.deliveries.models import (
    AWAITING_PICKUP_STATUSES,
    HANDOVER_CODE_LENGTH,
    Delivery,
    DeliveryStatus,
    ProblemType,
)
from cabas.deliveries.selectors import DeliveryTab, Recipient, get_recipient, get_visible_status
from cabas.fulfillment.credentials import sign_pickup_token
from cabas.fulfillment.itinerary import Itinerary
from cabas.geography.distance import Point


class ItineraryQuerySerializer(serializers.Serializer[Any]):
    route_id = serializers.UUIDField(required=False)
    lat = LatitudeField(required=False)
    lon = LongitudeField(required=False)
    postal_code = serializers.CharField(required=False, max_length=20)


class BookedDeliveriesQuerySerializer(serializers.Serializer[Any]):
    tab = serializers.ChoiceField(DeliveryTab.choices)


class BookSerializer(serializers.Serializer[Any]):
    route_id = serializers.UUIDField(allow_null=True, default=None)


class HandoverSerializer(serializers.Serializer[Any]):
    code = serializers.RegexField(rf"^[0-9]{{{HANDOVER_CODE_LENGTH}}}$")


class ProblemSerializer(serializers.Serializer[Any]):
    problem_type = serializers.ChoiceField(ProblemType.choices)


class DelivererPositionSerializer(serializers.Serializer[Any]):
    lat = LatitudeField()
    lon = LongitudeField()


class DeliveryPointSerializer(serializers.Serializer[Point]):
    lat = serializers.FloatField()
    lon = serializers.FloatField()


class PickupStoreSerializer(StoreSummarySerializer):
    address = serializers.CharField()
    postal_code = serializers.CharField()
    town = serializers.CharField()


class RecipientSerializer(serializers.Serializer[Recipient]):
    first_name = serializers.CharField()
    phone = serializers.CharField()
    address = serializers.CharField()
    postal_code = serializers.CharField()
    town = serializers.CharField()
    lat = serializers.FloatField(allow_null=True)
    lon = serializers.FloatField(allow_null=True)
    has_pin = serializers.BooleanField(help_text="If false, lat and lon are the town's centre.")
    access_notes = serializers.CharField()


class BookingSerializer(serializers.Serializer[Delivery]):
    order_ref = serializers.CharField()
    on_route_id = serializers.UUIDField(allow_null=True)
    store_closed_reported_at = serializers.DateTimeField(
        allow_null=True, help_text="If set, a cancellation does not count as late."
    )
    collected_at = serializers.DateTimeField(allow_null=True)
    ended_at = serializers.DateTimeField(allow_null=True)
    returned_at = serializers.DateTimeField(allow_null=True)
    attempts_left = serializers.IntegerField()
    resends_left = serializers.IntegerField()


class DelivererDeliverySerializer(DeliverySummarySerializer):
    """Holds no recipient details, so the app can store it."""

    status = serializers.SerializerMethodField(  # type: ignore[assignment]
        help_text="Another deliverer's delivery reads `booked` unless it is cancelled or expired."
    )
    store = PickupStoreSerializer()
    approximate_position = DeliveryPointSerializer()
    retailer_notes = serializers.CharField()
    booking_closes_at = serializers.DateTimeField()
    free_cancellation_ends_at = serializers.DateTimeField()
    booking = serializers.SerializerMethodField(help_text="Only for the booked deliverer.")
    pickup_token = serializers.SerializerMethodField(
        help_text="Only for the booked deliverer, until pickup."
    )

    @extend_schema_field(serializers.ChoiceField(DeliveryStatus.choices))
    def get_status(self, delivery: Delivery) -> str:
        return get_visible_status(delivery=delivery, viewer=self.context["viewer"])

    @extend_schema_field(BookingSerializer(allow_null=True))
    def get_booking(self, delivery: Delivery) -> dict[str, Any] | None:
        if not self.is_booked_by_viewer(delivery):
            return None
        return self.booking_serializer.to_representation(delivery)

    @cached_property
    def booking_serializer(self) -> BookingSerializer:
        """One for all rows of a list, since building its fields costs more than a row."""
        return BookingSerializer()

    def get_pickup_token(self, delivery: Delivery) -> str | None:
        if self.is_booked_by_viewer(delivery) and delivery.status in AWAITING_PICKUP_STATUSES:
            return sign_pickup_token(delivery)
        return None

    def is_booked_by_viewer(self, delivery: Delivery) -> bool:
        return bool(delivery.deliverer_id == self.context["viewer"].id)


class DeliveryWithRecipientSerializer(DelivererDeliverySerializer):
    recipient = serializers.SerializerMethodField(
        help_text="Only for the booked deliverer, from pickup until 24 hours after delivery."
    )

    @extend_schema_field(RecipientSerializer(allow_null=True))
    def get_recipient(self, delivery: Delivery) -> dict[str, Any] | None:
        recipient = get_recipient(delivery=delivery, viewer=self.context["viewer"])
        return RecipientSerializer(recipient).data if recipient else None


class ItinerarySerializer(serializers.Serializer[Itinerary]):
    offer = OfferSerializer()
    start = DeliveryPointSerializer(
        allow_null=True, help_text="The route's start or the search position."
    )
    end = DeliveryPointSerializer(allow_null=True, help_text="The route's end.")
    route_name = serializers.CharField(allow_null=True)


class DeliveryDetailSerializer(DeliveryWithRecipientSerializer):
    itinerary = serializers.SerializerMethodField()

    @extend_schema_field(ItinerarySerializer)
    def get_itinerary(self, delivery: Delivery) -> dict[str, Any]:
        return ItinerarySerializer(self.context["itinerary"]).data
