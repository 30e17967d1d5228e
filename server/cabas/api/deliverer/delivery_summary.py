"""The fields of a delivery card. Every deliverer may see all of them."""

from rest_framework import serializers

from cabas.deliveries.models import Delivery, DeliveryStatus, WeightClass
from cabas.matching.offers import Offer
from cabas.stores.models import Store, StoreCategory


class StoreSummarySerializer(serializers.Serializer[Store]):
    id = serializers.UUIDField()
    name = serializers.CharField()
    category = serializers.ChoiceField(StoreCategory.choices)
    lat = serializers.FloatField()
    lon = serializers.FloatField()
    time_zone = serializers.CharField()


class OfferSerializer(serializers.Serializer[Offer]):
    store_distance_km = serializers.FloatField(
        help_text="Straight line from the search position or the route's start."
    )
    extra_km = serializers.FloatField(
        help_text="The detour from the route or, without a route, the whole trip."
    )
    extra_minutes = serializers.IntegerField()
    net_gain_cents = serializers.IntegerField(help_text="The tip minus the fuel for extraKm.")


class DeliverySummarySerializer(serializers.Serializer[Delivery]):
    id = serializers.UUIDField()
    status = serializers.ChoiceField(DeliveryStatus.choices)
    store = StoreSummarySerializer()
    postal_code = serializers.CharField()
    town = serializers.CharField()
    window_start = serializers.DateTimeField()
    window_end = serializers.DateTimeField()
    bags = serializers.IntegerField()
    weight_class = serializers.ChoiceField(WeightClass.choices)
    tip_cents = serializers.IntegerField()
    requires_age_check = serializers.BooleanField()
