from typing import Any
from uuid import UUID

from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from cabas.api.store.order_serializers import OrderSerializer
from cabas.api.store.order_view import BaseOrderView
from cabas.fulfillment.pickup import confirm_pickup, confirm_pickup_by_token


class PickupSerializer(serializers.Serializer[Any]):
    # No length limit: any QR code can be scanned, and all wrong ones get the same message.
    pickup_token = serializers.CharField(help_text="The content of the deliverer's QR code.")


class PickupScanView(BaseOrderView):
    @extend_schema(request=PickupSerializer, responses=OrderSerializer)
    def post(self, request: Request) -> Response:
        """Confirm the pickup of the order whose QR code was scanned."""
        body = self.validate_body(PickupSerializer)
        delivery = confirm_pickup_by_token(store=self.store, actor=self.user, **body)
        return self.respond_with_order(delivery.id)


class OrderPickupView(BaseOrderView):
    @extend_schema(request=None, responses=OrderSerializer)
    def post(self, request: Request, pk: UUID) -> Response:
        """Confirm a pickup without a scan."""
        confirm_pickup(delivery=self.get_delivery(pk), actor=self.user)
        return self.respond_with_order(pk)


urlpatterns = [
    path("store/pickups", PickupScanView.as_view()),
    path("store/deliveries/<uuid:pk>/pickup", OrderPickupView.as_view()),
]
