from rest_framework import serializers

from cabas.accounts.models import Role
from cabas.deliveries.models import DeliveryEvent


class DeliveryEventSerializer(serializers.ModelSerializer[DeliveryEvent]):
    """An entry of a delivery's timeline. The actor's fields are null for a timed event."""

    actor_role = serializers.ChoiceField(Role.choices, source="actor.role", allow_null=True)
    actor_name = serializers.CharField(source="actor.first_name", allow_null=True)

    class Meta:
        model = DeliveryEvent
        fields = ("type", "actor_role", "actor_name", "reason", "created_at")
