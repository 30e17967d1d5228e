from uuid import UUID

from rest_framework.response import Response

from cabas.api.store.order_serializers import OrderSerializer, build_order_context
from cabas.api.views import StoreView
from cabas.deliveries.models import Delivery
from cabas.fulfillment.order_details import OrderDetails, OrderDetailsSerializer
from cabas.reports.store_orders import select_orders


class BaseOrderView(StoreView):
    """Another store's delivery is a 404."""

    def get_delivery(self, delivery_id: UUID) -> Delivery:
        return self.store.deliveries.get(id=delivery_id)

    def validate_details(self) -> OrderDetails:
        context = {"store": self.store}
        return OrderDetails(**self.validate_body(OrderDetailsSerializer, context=context))

    def respond_with_order(self, delivery_id: UUID, *, status: int = 200) -> Response:
        order = select_orders(store=self.store).get(id=delivery_id)
        serializer = OrderSerializer(order, context=build_order_context([order]))
        return Response(serializer.data, status=status)
