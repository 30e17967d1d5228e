"""The rules of an order's input, shared by the store API and the CSV import."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any
from zoneinfo import ZoneInfo

from django.utils import timezone
from django.utils.translation import gettext, gettext_lazy
from rest_framework import serializers

from cabas.core.errors import InvalidInputError
from cabas.core.fields import (
    LatitudeField,
    LongitudeField,
    MobilePhoneField,
    OptionalTextField,
    UtcDateTimeField,
)
from cabas.deliveries.models import (
    BOOKING_CUTOFF,
    MAX_BAGS,
    MAX_TIP_CENTS,
    MAX_WINDOW_DURATION,
    MAX_WINDOW_HORIZON,
    MIN_BAGS,
    MIN_TIP_CENTS,
    WeightClass,
)
from cabas.geography.locations import resolve_location


@dataclass(frozen=True)
class OrderDetails:
    """The `validated_data` of `OrderDetailsSerializer`. Each name is a field of `Delivery`."""

    order_ref: str
    recipient_name: str
    recipient_phone: str
    address: str
    postal_code: str
    town: str
    lat: float
    lon: float
    has_pin: bool
    approximate_lat: float
    approximate_lon: float
    window_start: datetime
    window_end: datetime
    bags: int
    weight_class: WeightClass
    tip_cents: int
    retailer_notes: str
    access_notes: str
    requires_age_check: bool


class StoreDateTimeField(UtcDateTimeField):
    """Reads a time without an offset in the zone of `context["store"]`."""

    def default_timezone(self) -> ZoneInfo:
        return ZoneInfo(self.context["store"].time_zone)


class TipCentsField(serializers.IntegerField):
    default_error_messages = dict.fromkeys(
        ["min_value", "max_value"], gettext_lazy("The tip must be between €1 and €50.")
    )

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=MIN_TIP_CENTS, max_value=MAX_TIP_CENTS, **kwargs)


class OrderDetailsSerializer(serializers.Serializer[Any]):
    """An order as a store enters it. A time without an offset is read in the store's time zone."""

    order_ref = serializers.CharField(max_length=40)
    recipient_name = serializers.CharField(max_length=100)
    recipient_phone = MobilePhoneField()
    address = serializers.CharField(max_length=200)
    postal_code = serializers.CharField(max_length=10)
    town = OptionalTextField(max_length=100)
    lat = LatitudeField(allow_null=True, default=None)
    lon = LongitudeField(allow_null=True, default=None)
    window_start = StoreDateTimeField()
    window_end = StoreDateTimeField()
    bags = serializers.IntegerField(min_value=MIN_BAGS, max_value=MAX_BAGS)
    weight_class = serializers.ChoiceField(WeightClass.choices)
    tip_cents = TipCentsField()
    retailer_notes = OptionalTextField(max_length=500)
    access_notes = OptionalTextField(max_length=500)
    requires_age_check = serializers.BooleanField(default=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        errors = find_window_errors(attrs["window_start"], attrs["window_end"])
        try:
            location = resolve_location(
                postal_code=attrs["postal_code"],
                town=attrs["town"],
                lat=attrs["lat"],
                lon=attrs["lon"],
            )
        except InvalidInputError as error:
            errors[str(error.field)] = str(error.message)
        if errors:
            raise serializers.ValidationError(errors)
        return {
            **attrs,
            "postal_code": location.postal_code,
            "town": location.town,
            "lat": location.position.lat,
            "lon": location.position.lon,
            "has_pin": attrs["lat"] is not None,
            "approximate_lat": location.approximate_position.lat,
            "approximate_lon": location.approximate_position.lon,
        }


def find_window_errors(window_start: datetime, window_end: datetime) -> dict[str, str]:
    """Return the message of the first rule that the window breaks, by field name."""
    now = timezone.now()
    if window_end <= window_start:
        return {"window_end": gettext("The window must end after it starts.")}
    if window_end <= now + BOOKING_CUTOFF:
        return {"window_end": gettext("The window must end more than 30 minutes from now.")}
    if window_end - window_start > MAX_WINDOW_DURATION:
        return {"window_end": gettext("The window can last 12 hours at most.")}
    if window_start > now + MAX_WINDOW_HORIZON:
        return {"window_start": gettext("The window must start within 90 days.")}
    return {}
