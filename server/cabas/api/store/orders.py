from uuid import UUID

from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from cabas.api.schema import IDEMPOTENCY_KEY_PARAMETER
from cabas.api.store.order_serializers import (
    BulkReadyResultSerializer,
    BulkReadySerializer,
    DayQuerySerializer,
    OrderCountsSerializer,
    OrderQuerySerializer,
    OrderRatingSerializer,
    OrderSerializer,
    OrderSummarySerializer,
    OrderTipSerializer,
    build_order_context,
)
from cabas.api.store.order_view import BaseOrderView
from cabas.fulfillment.closing import cancel_delivery, confirm_return
from cabas.fulfillment.order_details import OrderDetailsSerializer
from cabas.fulfillment.pickup import mark_many_ready, mark_ready
from cabas.fulfillment.publishing import (
    edit_delivery,
    publish_delivery,
    raise_tip,
    republish_delivery,
)
from cabas.ratings.models import RatingSource
from cabas.ratings.services import rate_deliverer
from cabas.reports.store_orders import count_unfinished_orders, get_ordering, list_orders


class OrderListView(BaseOrderView):
    @extend_schema(parameters=[OrderQuerySerializer], responses=OrderSummarySerializer(many=True))
    def get(self, request: Request) -> Response:
        """In an unfinished segment, orders that need attention come first, then the soonest."""
        query = self.validate_query(OrderQuerySerializer)
        return self.respond_with_page(
            list_orders(store=self.store, **query),
            OrderSummarySerializer,
            ordering=get_ordering(query.get("segment")),
            get_context=build_order_context,
        )

    @extend_schema(
        parameters=[IDEMPOTENCY_KEY_PARAMETER],
        request=OrderDetailsSerializer,
        responses={201: OrderSerializer},
    )
    def post(self, request: Request) -> Response:
        """Publish an order and send its recipient the handover code."""
        # Validation is inside `create_once`, so a retry succeeds after its window has closed.
        delivery = self.create_once(
            self.store.deliveries.all(),
            lambda: publish_delivery(
                store=self.store, actor=self.user, details=self.validate_details()
            ),
        )
        return self.respond_with_order(delivery.id, status=201)


class OrderCountsView(BaseOrderView):
    @extend_schema(parameters=[DayQuerySerializer], responses=OrderCountsSerializer)
    def get(self, request: Request) -> Response:
        query = self.validate_query(DayQuerySerializer)
        return Response(count_unfinished_orders(store=self.store, **query))


class OrderView(BaseOrderView):
    @extend_schema(responses=OrderSerializer)
    def get(self, request: Request, pk: UUID) -> Response:
        return self.respond_with_order(pk)

    @extend_schema(request=OrderDetailsSerializer, responses=OrderSerializer)
    def put(self, request: Request, pk: UUID) -> Response:
        """Edit an open order."""
        delivery = self.get_delivery(pk)
        edit_delivery(delivery=delivery, actor=self.user, details=self.validate_details())
        return self.respond_with_order(pk)


class OrderTipView(BaseOrderView):
    @extend_schema(request=OrderTipSerializer, responses=OrderSerializer)
    def post(self, request: Request, pk: UUID) -> Response:
        """Raise the tip of an open order to `tipCents`."""
        delivery = self.get_delivery(pk)
        raise_tip(delivery=delivery, actor=self.user, **self.validate_body(OrderTipSerializer))
        return self.respond_with_order(pk)


class OrderReadyView(BaseOrderView):
    @extend_schema(request=None, responses=OrderSerializer)
    def post(self, request: Request, pk: UUID) -> Response:
        mark_ready(delivery=self.get_delivery(pk), actor=self.user)
        return self.respond_with_order(pk)


class BulkReadyView(BaseOrderView):
    @extend_schema(
        operation_id="store_deliveries_bulk_ready",
        request=BulkReadySerializer,
        responses=BulkReadyResultSerializer,
    )
    def post(self, request: Request) -> Response:
        """Mark several orders ready. One that is no longer booked is skipped."""
        ids = set(self.validate_body(BulkReadySerializer)["ids"])
        ready_count = mark_many_ready(store=self.store, actor=self.user, delivery_ids=ids)
        return Response({"ready_count": ready_count, "skipped_count": len(ids) - ready_count})


class OrderCancelView(BaseOrderView):
    @extend_schema(request=None, responses=OrderSerializer)
    def post(self, request: Request, pk: UUID) -> Response:
        cancel_delivery(delivery=self.get_delivery(pk), actor=self.user)
        return self.respond_with_order(pk)


class OrderReturnView(BaseOrderView):
    @extend_schema(request=None, responses=OrderSerializer)
    def post(self, request: Request, pk: UUID) -> Response:
        """Confirm that the goods of a failed delivery are back."""
        confirm_return(delivery=self.get_delivery(pk), actor=self.user)
        return self.respond_with_order(pk)


class OrderRepublishView(BaseOrderView):
    @extend_schema(
        parameters=[IDEMPOTENCY_KEY_PARAMETER],
        request=OrderDetailsSerializer,
        responses={201: OrderSerializer},
    )
    def post(self, request: Request, pk: UUID) -> Response:
        """Publish a new order in place of one that expired, was cancelled or was returned."""
        delivery = self.get_delivery(pk)
        replacement = self.create_once(
            self.store.deliveries.all(),
            lambda: republish_delivery(
                delivery=delivery, actor=self.user, details=self.validate_details()
            ),
        )
        return self.respond_with_order(replacement.id, status=201)


class OrderRatingView(BaseOrderView):
    @extend_schema(request=OrderRatingSerializer, responses=OrderSerializer)
    def post(self, request: Request, pk: UUID) -> Response:
        """Rate the deliverer of a delivered order, once."""
        delivery = self.get_delivery(pk)
        body = self.validate_body(OrderRatingSerializer)
        rate_deliverer(delivery=delivery, source=RatingSource.RETAILER, **body)
        return self.respond_with_order(pk)


urlpatterns = [
    path("store/deliveries", OrderListView.as_view()),
    path("store/deliveries/counts", OrderCountsView.as_view()),
    path("store/deliveries/ready", BulkReadyView.as_view()),
    path("store/deliveries/<uuid:pk>", OrderView.as_view()),
    path("store/deliveries/<uuid:pk>/cancel", OrderCancelView.as_view()),
    path("store/deliveries/<uuid:pk>/rating", OrderRatingView.as_view()),
    path("store/deliveries/<uuid:pk>/ready", OrderReadyView.as_view()),
    path("store/deliveries/<uuid:pk>/republish", OrderRepublishView.as_view()),
    path("store/deliveries/<uuid:pk>/return", OrderReturnView.as_view()),
    path("store/deliveries/<uuid:pk>/tip", OrderTipView.as_view()),
]
