from typing import Any
from uuid import UUID

from django.urls import path
from drf_spectacular.utils import extend_schema, extend_schema_field
from rest_framework import serializers, status
from rest_framework.request import Request
from rest_framework.response import Response

from cabas.accounts.models import LIVE_STATUSES, Role, User
from cabas.api.agent.summaries import (
    ActionReasonSerializer,
    AgentDeliverySummarySerializer,
    AgentUserSummarySerializer,
)
from cabas.api.schema import IDEMPOTENCY_KEY_PARAMETER
from cabas.api.views import AgentView
from cabas.fulfillment.account_actions import adjust_wallet, reinstate_deliverer, suspend_deliverer
from cabas.ratings.selectors import get_average_rating
from cabas.support.audit import ACCOUNT_ACTION_TYPES, list_account_actions
from cabas.support.lookup import list_supported_users, list_user_deliveries
from cabas.support.models import AgentAction
from cabas.wallet.adjustments import MAX_ADJUSTMENT_CENTS
from cabas.wallet.models import TransactionStatus, TransactionType
from cabas.wallet.selectors import get_balance_cents

RECENT_ROW_COUNT = 5


class AdjustmentSerializer(ActionReasonSerializer):
    amount_cents = serializers.IntegerField(
        min_value=-MAX_ADJUSTMENT_CENTS,
        max_value=MAX_ADJUSTMENT_CENTS,
        help_text="Negative for a debit; never zero.",
    )


class AgentActionSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    type = serializers.ChoiceField([action_type.value for action_type in ACCOUNT_ACTION_TYPES])
    agent_name = serializers.CharField(source="agent.first_name")
    reason = serializers.CharField()
    amount_cents = serializers.IntegerField(allow_null=True)
    created_at = serializers.DateTimeField()


class AgentTransactionSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    type = serializers.ChoiceField(TransactionType.choices)
    status = serializers.ChoiceField(TransactionStatus.choices)
    amount_cents = serializers.IntegerField()
    created_at = serializers.DateTimeField()


class AgentUserSerializer(AgentUserSummarySerializer):
    created_at = serializers.DateTimeField()
    suspension_reason = serializers.CharField()
    balance_cents = serializers.SerializerMethodField()
    average_rating = serializers.SerializerMethodField()
    late_cancellation_count = serializers.IntegerField(source="late_cancellations.count")
    recent_deliveries = serializers.SerializerMethodField()
    recent_transactions = serializers.SerializerMethodField()
    recent_actions = serializers.SerializerMethodField()

    def get_balance_cents(self, user: User) -> int:
        return get_balance_cents(user=user)

    def get_average_rating(self, user: User) -> float | None:
        return get_average_rating(deliverer_id=user.id)

    @extend_schema_field(AgentDeliverySummarySerializer(many=True))
    def get_recent_deliveries(self, user: User) -> Any:
        deliveries = list_user_deliveries(user=user)[:RECENT_ROW_COUNT]
        return AgentDeliverySummarySerializer(deliveries, many=True).data

    @extend_schema_field(AgentTransactionSerializer(many=True))
    def get_recent_transactions(self, user: User) -> Any:
        transactions = user.wallet_transactions.order_by("-created_at")[:RECENT_ROW_COUNT]
        return AgentTransactionSerializer(transactions, many=True).data

    @extend_schema_field(AgentActionSerializer(many=True))
    def get_recent_actions(self, user: User) -> Any:
        actions = list_account_actions(user=user)[:RECENT_ROW_COUNT]
        return AgentActionSerializer(actions, many=True).data


def get_live_deliverer(user_id: UUID) -> User:
    """Store staff are managed by the operator, so account actions apply to deliverers only."""
    return User.objects.get(id=user_id, role=Role.DELIVERER, status__in=LIVE_STATUSES)


class UserView(AgentView):
    @extend_schema(responses=AgentUserSerializer)
    def get(self, request: Request, user_id: UUID) -> Response:
        """A deliverer or a member of a store's staff."""
        return Response(AgentUserSerializer(list_supported_users().get(id=user_id)).data)


class SuspendView(AgentView):
    @extend_schema(
        parameters=[IDEMPOTENCY_KEY_PARAMETER],
        request=ActionReasonSerializer,
        responses=AgentActionSerializer,
    )
    def post(self, request: Request, user_id: UUID) -> Response:
        """Suspend a deliverer, who sees `reason`, and release their uncollected bookings."""
        body = self.validate_body(ActionReasonSerializer)
        user = get_live_deliverer(user_id)
        action = self.create_once(
            AgentAction.objects.all(), lambda: suspend_deliverer(user=user, agent=self.user, **body)
        )
        return Response(AgentActionSerializer(action).data)


class ReinstateView(AgentView):
    @extend_schema(
        parameters=[IDEMPOTENCY_KEY_PARAMETER],
        request=ActionReasonSerializer,
        responses=AgentActionSerializer,
    )
    def post(self, request: Request, user_id: UUID) -> Response:
        body = self.validate_body(ActionReasonSerializer)
        user = get_live_deliverer(user_id)
        action = self.create_once(
            AgentAction.objects.all(),
            lambda: reinstate_deliverer(user=user, agent=self.user, **body),
        )
        return Response(AgentActionSerializer(action).data)


class AdjustmentView(AgentView):
    @extend_schema(
        parameters=[IDEMPOTENCY_KEY_PARAMETER],
        request=AdjustmentSerializer,
        responses={201: AgentActionSerializer},
    )
    def post(self, request: Request, user_id: UUID) -> Response:
        """Credit or debit the wallet of a deliverer, who sees `reason`."""
        body = self.validate_body(AdjustmentSerializer)
        user = get_live_deliverer(user_id)
        action = self.create_once(
            AgentAction.objects.all(), lambda: adjust_wallet(user=user, agent=self.user, **body)
        )
        return Response(AgentActionSerializer(action).data, status=status.HTTP_201_CREATED)


urlpatterns = [
    path("agent/users/<uuid:user_id>", UserView.as_view()),
    path("agent/users/<uuid:user_id>/suspend", SuspendView.as_view()),
    path("agent/users/<uuid:user_id>/reinstate", ReinstateView.as_view()),
    path("agent/users/<uuid:user_id>/adjustments", AdjustmentView.as_view()),
]
