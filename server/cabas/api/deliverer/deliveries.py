from typing import Any
from uuid import UUID

from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from cabas.api.deliverer.delivery_serializers import (
    BookedDeliveriesQuerySerializer,
    BookSerializer,
    DelivererDeliverySerializer,
    DelivererPositionSerializer,
    DeliveryDetailSerializer,
    DeliveryWithRecipientSerializer,
    HandoverSerializer,
    ItineraryQuerySerializer,
    ProblemSerializer,
)
from cabas.api.deliverer.search import get_origin
from cabas.api.views import DelivererView
from cabas.deliveries.models import Delivery
from cabas.deliveries.selectors import DeliveryTab, select_deliverer_deliveries
from cabas.fulfillment.booking import book_delivery
from cabas.fulfillment.handover import hand_over_delivery, record_position, resend_handover_code
from cabas.fulfillment.itinerary import plan_itinerary
from cabas.fulfillment.pickup import collect_delivery
from cabas.fulfillment.problems import report_problem
from cabas.fulfillment.release import cancel_booking


class BookedDeliveriesView(DelivererView):
    """The deliverer's own deliveries: the soonest first or, in the history, the latest first."""

    @extend_schema(
        parameters=[BookedDeliveriesQuerySerializer],
        responses=DelivererDeliverySerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        tab = self.validate_query(BookedDeliveriesQuerySerializer)["tab"]
        return self.respond_with_page(
            select_deliverer_deliveries(deliverer=self.user, tab=tab),
            DelivererDeliverySerializer,
            ordering=("-ended_at" if tab == DeliveryTab.HISTORY else "window_start", "id"),
            get_context=lambda rows: {"viewer": self.user},
        )


class DeliveryDetailView(DelivererView):
    """One delivery, with its itinerary along `routeId` or from `lat` and `lon` or `postalCode`."""

    @extend_schema(parameters=[ItineraryQuerySerializer], responses=DeliveryDetailSerializer)
    def get(self, request: Request, pk: UUID) -> Response:
        query = self.validate_query(ItineraryQuerySerializer)
        has_origin = query.keys() & {"lat", "lon", "postal_code"}
        delivery = Delivery.objects.select_related("store").get(id=pk)
        itinerary = plan_itinerary(
            user=self.user,
            delivery=delivery,
            route_id=query.get("route_id"),
            origin=get_origin(query) if has_origin else None,
        )
        context: dict[str, Any] = {"viewer": self.user, "itinerary": itinerary}
        return Response(DeliveryDetailSerializer(delivery, context=context).data)


class DeliveryActionView(DelivererView):
    def respond_with_delivery(self, delivery: Delivery) -> Response:
        serializer = DeliveryWithRecipientSerializer(delivery, context={"viewer": self.user})
        return Response(serializer.data)


class BookView(DeliveryActionView):
    """Book an open delivery. A repeat by the same deliverer succeeds."""

    @extend_schema(request=BookSerializer, responses=DeliveryWithRecipientSerializer)
    def post(self, request: Request, pk: UUID) -> Response:
        body = self.validate_body(BookSerializer)
        return self.respond_with_delivery(
            book_delivery(delivery_id=pk, deliverer=self.user, **body)
        )


class CancelView(DeliveryActionView):
    """Give up a booking before pickup. It counts as late after `freeCancellationEndsAt`."""

    @extend_schema(request=None, responses=DeliveryWithRecipientSerializer)
    def post(self, request: Request, pk: UUID) -> Response:
        return self.respond_with_delivery(cancel_booking(delivery_id=pk, deliverer=self.user))


class CollectView(DeliveryActionView):
    """Confirm the pickup of a ready order."""

    @extend_schema(request=None, responses=DeliveryWithRecipientSerializer)
    def post(self, request: Request, pk: UUID) -> Response:
        return self.respond_with_delivery(collect_delivery(delivery_id=pk, deliverer=self.user))


class HandoverView(DeliveryActionView):
    """Complete the delivery with the recipient's code. The fifth wrong code locks the handover."""

    @extend_schema(request=HandoverSerializer, responses=DeliveryWithRecipientSerializer)
    def post(self, request: Request, pk: UUID) -> Response:
        body = self.validate_body(HandoverSerializer)
        return self.respond_with_delivery(
            hand_over_delivery(delivery_id=pk, deliverer=self.user, **body)
        )


class ResendHandoverCodeView(DeliveryActionView):
    """Send the recipient their code again, twice at most."""

    @extend_schema(request=None, responses=DeliveryWithRecipientSerializer)
    def post(self, request: Request, pk: UUID) -> Response:
        return self.respond_with_delivery(resend_handover_code(delivery_id=pk, deliverer=self.user))


class ProblemsView(DeliveryActionView):
    """Report a problem, which opens the support chat."""

    @extend_schema(request=ProblemSerializer, responses=DeliveryWithRecipientSerializer)
    def post(self, request: Request, pk: UUID) -> Response:
        body = self.validate_body(ProblemSerializer)
        return self.respond_with_delivery(
            report_problem(delivery_id=pk, deliverer=self.user, **body)
        )


class PositionView(DelivererView):
    """Store the position behind the recipient's arrival estimate. 409 unless collected."""

    @extend_schema(request=DelivererPositionSerializer, responses={204: None})
    def post(self, request: Request, pk: UUID) -> Response:
        body = self.validate_body(DelivererPositionSerializer)
        record_position(delivery_id=pk, deliverer=self.user, **body)
        return Response(status=204)


urlpatterns = [
    path("deliveries/mine", BookedDeliveriesView.as_view()),
    path("deliveries/<uuid:pk>", DeliveryDetailView.as_view()),
    path("deliveries/<uuid:pk>/book", BookView.as_view()),
    path("deliveries/<uuid:pk>/cancel", CancelView.as_view()),
    path("deliveries/<uuid:pk>/collect", CollectView.as_view()),
    path("deliveries/<uuid:pk>/handover", HandoverView.as_view()),
    path("deliveries/<uuid:pk>/resend-code", ResendHandoverCodeView.as_view()),
    path("deliveries/<uuid:pk>/problems", ProblemsView.as_view()),
    path("deliveries/<uuid:pk>/position", PositionView.as_view()),
]
