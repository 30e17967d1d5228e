"""Serializers that several of the agent's resources embed."""

from typing import Any

from rest_framework import serializers

from cabas.accounts.models import Role, User, UserStatus
from cabas.deliveries.models import DeliveryStatus
from cabas.support.models import MAX_REASON_LENGTH


class ActionReasonSerializer(serializers.Serializer[Any]):
    reason = serializers.CharField(max_length=MAX_REASON_LENGTH)


class PersonSerializer(serializers.Serializer[User]):
    id = serializers.UUIDField()
    first_name = serializers.CharField()


class AgentUserSummarySerializer(PersonSerializer):
    role = serializers.ChoiceField(Role.choices)
    status = serializers.ChoiceField(UserStatus.choices)
    email = serializers.CharField()
    phone = serializers.CharField()
    store_name = serializers.CharField(source="staff_member.store.name", allow_null=True)


class AgentDeliverySummarySerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    order_ref = serializers.CharField()
    status = serializers.ChoiceField(DeliveryStatus.choices)
    store_name = serializers.CharField(source="store.name")
    time_zone = serializers.CharField(source="store.time_zone")
    postal_code = serializers.CharField()
    town = serializers.CharField()
    window_start = serializers.DateTimeField()
    window_end = serializers.DateTimeField()
    tip_cents = serializers.IntegerField()
    deliverer = PersonSerializer(allow_null=True)
