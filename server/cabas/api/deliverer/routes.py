from uuid import UUID

from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from cabas.api.deliverer.routes_serializers import RouteInputSerializer, RouteSerializer
from cabas.api.schema import IDEMPOTENCY_KEY_PARAMETER
from cabas.api.views import DelivererView
from cabas.routes.services import create_route, delete_route, update_route


class RouteListView(DelivererView):
    @extend_schema(operation_id="routes_list", responses=RouteSerializer(many=True))
    def get(self, request: Request) -> Response:
        routes = self.user.routes.order_by("created_at", "id")
        return self.respond_with_list(routes, RouteSerializer)

    @extend_schema(
        request=RouteInputSerializer,
        responses={201: RouteSerializer},
        parameters=[IDEMPOTENCY_KEY_PARAMETER],
    )
    def post(self, request: Request) -> Response:
        fields = self.validate_body(RouteInputSerializer)
        route = self.create_once(
            self.user.routes.all(), lambda: create_route(user=self.user, **fields)
        )
        return Response(RouteSerializer(route).data, status=201)


class RouteDetailView(DelivererView):
    @extend_schema(responses=RouteSerializer)
    def get(self, request: Request, route_id: UUID) -> Response:
        return Response(RouteSerializer(self.user.routes.get(id=route_id)).data)

    @extend_schema(request=RouteInputSerializer, responses=RouteSerializer)
    def put(self, request: Request, route_id: UUID) -> Response:
        fields = self.validate_body(RouteInputSerializer)
        route = update_route(user=self.user, route_id=route_id, **fields)
        return Response(RouteSerializer(route).data)

    @extend_schema(request=RouteInputSerializer, responses=RouteSerializer)
    def patch(self, request: Request, route_id: UUID) -> Response:
        fields = self.validate_body(RouteInputSerializer, partial=True)
        route = update_route(user=self.user, route_id=route_id, **fields)
        return Response(RouteSerializer(route).data)

    @extend_schema(request=None, responses={204: None})
    def delete(self, request: Request, route_id: UUID) -> Response:
        delete_route(user=self.user, route_id=route_id)
        return Response(status=204)


urlpatterns = [
    path("routes", RouteListView.as_view()),
    path("routes/<uuid:route_id>", RouteDetailView.as_view()),
]
