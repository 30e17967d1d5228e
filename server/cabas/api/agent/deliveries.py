from typing import Any, NamedTuple, Protocol
from uuid import UUID

from django.db import models, transaction
from django.urls import path
from drf_spectacular.utils import extend_schema, extend_schema_field
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from cabas.accounts.models import User
from cabas.api.agent.summaries import (
    ActionReasonSerializer,
    AgentDeliverySummarySerializer,
    AgentUserSummarySerializer,
)
from cabas.api.delivery_events import DeliveryEventSerializer
from cabas.api.schema import IDEMPOTENCY_KEY_PARAMETER
from cabas.api.views import AgentView
from cabas.deliveries.models import Delivery, EventType, WeightClass
from cabas.deliveries.transitions import can_apply
from cabas.fulfillment.agent_actions import override_handover, release_booking, unlock_handover
from cabas.fulfillment.closing import cancel_delivery, fail_delivery
from cabas.support.audit import record_agent_action
from cabas.support.lookup import search_users_and_deliveries
from cabas.support.models import AgentAction, AgentActionType


class DeliveryAction(models.TextChoices):
    UNLOCK = "unlock"
    COMPLETE = "complete"
    FAIL = "fail"
    RELEASE = "release"
    CANCEL = "cancel"


class DeliveryService(Protocol):
    def __call__(self, *, delivery: Delivery, actor: User, reason: str) -> Delivery: ...


class ActionHandler(NamedTuple):
    service: DeliveryService
    event_type: EventType
    audit_type: AgentActionType


HANDLERS = {
    DeliveryAction.UNLOCK: ActionHandler(
        unlock_handover, EventType.HANDOVER_UNLOCKED, AgentActionType.UNLOCK_HANDOVER
    ),
    DeliveryAction.COMPLETE: ActionHandler(
        override_handover, EventType.DELIVERED, AgentActionType.COMPLETE_DELIVERY
    ),
    DeliveryAction.FAIL: ActionHandler(
        fail_delivery, EventType.FAILED, AgentActionType.FAIL_DELIVERY
    ),
    DeliveryAction.RELEASE: ActionHandler(
        release_booking, EventType.RELEASED, AgentActionType.RELEASE_BOOKING
    ),
    DeliveryAction.CANCEL: ActionHandler(
        cancel_delivery, EventType.CANCELLED, AgentActionType.CANCEL_DELIVERY
    ),
}


class LookupQuerySerializer(serializers.Serializer[Any]):
    search = serializers.CharField(
        max_length=254, help_text="An order number, an e-mail address or a phone number."
    )


class LookupResultSerializer(serializers.Serializer[Any]):
    users = AgentUserSummarySerializer(many=True)
    deliveries = AgentDeliverySummarySerializer(many=True)


class DeliveryActionSerializer(ActionReasonSerializer):
    action = serializers.ChoiceField(DeliveryAction.choices)


class AgentDeliverySerializer(AgentDeliverySummarySerializer):
    """Omits the recipient's address, phone and handover code, which agents never see."""

    store_address = serializers.CharField(source="store.address")
    store_town = serializers.CharField(source="store.town")
    recipient_name = serializers.CharField()
    bags = serializers.IntegerField()
    weight_class = serializers.ChoiceField(WeightClass.choices)
    requires_age_check = serializers.BooleanField()
    retailer_notes = serializers.CharField()
    is_handover_locked = serializers.BooleanField()
    events = serializers.SerializerMethodField()
    allowed_actions = serializers.SerializerMethodField()

    @extend_schema_field(DeliveryEventSerializer(many=True))
    def get_events(self, delivery: Delivery) -> Any:
        events = delivery.events.select_related("actor").order_by("created_at", "id")
        return DeliveryEventSerializer(events, many=True).data

    @extend_schema_field(
        serializers.ListField(child=serializers.ChoiceField(DeliveryAction.choices))
    )
    def get_allowed_actions(self, delivery: Delivery) -> list[str]:
        return [
            action
            for action, handler in HANDLERS.items()
            if can_apply(delivery, handler.event_type)
        ]


def get_delivery(delivery_id: UUID) -> Delivery:
    return Delivery.objects.select_related("store", "deliverer").get(id=delivery_id)


class LookupView(AgentView):
    @extend_schema(parameters=[LookupQuerySerializer], responses=LookupResultSerializer)
    def get(self, request: Request) -> Response:
        """The matching accounts, and the 20 latest matching deliveries."""
        search = self.validate_query(LookupQuerySerializer)["search"]
        return Response(LookupResultSerializer(search_users_and_deliveries(text=search)).data)


class DeliveryView(AgentView):
    @extend_schema(responses=AgentDeliverySerializer)
    def get(self, request: Request, delivery_id: UUID) -> Response:
        return Response(AgentDeliverySerializer(get_delivery(delivery_id)).data)


class DeliveryActionView(AgentView):
    @extend_schema(
        parameters=[IDEMPOTENCY_KEY_PARAMETER],
        request=DeliveryActionSerializer,
        responses=AgentDeliverySerializer,
    )
    def post(self, request: Request, delivery_id: UUID) -> Response:
        """Perform one of the delivery's `allowedActions`."""
        body = self.validate_body(DeliveryActionSerializer)
        handler = HANDLERS[body["action"]]
        delivery = get_delivery(delivery_id)

        @transaction.atomic
        def perform_action() -> AgentAction:
            handler.service(delivery=delivery, actor=self.user, reason=body["reason"])
            return record_agent_action(
                agent=self.user,
                action_type=handler.audit_type,
                user=delivery.deliverer,
                delivery=delivery,
                reason=body["reason"],
            )

        self.create_once(AgentAction.objects.all(), perform_action)
        return Response(AgentDeliverySerializer(get_delivery(delivery_id)).data)


urlpatterns = [
    path("agent/lookup", LookupView.as_view()),
    path("agent/deliveries/<uuid:delivery_id>", DeliveryView.as_view()),
    path("agent/deliveries/<uuid:delivery_id>/actions", DeliveryActionView.as_view()),
]
