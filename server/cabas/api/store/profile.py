from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from cabas.api.views import StoreView
from cabas.stores.models import Store


class StoreProfileSerializer(serializers.ModelSerializer[Store]):
    class Meta:
        model = Store
        fields = ("id", "name", "category", "address", "postal_code", "town", "time_zone")


class StoreProfileView(StoreView):
    @extend_schema(responses=StoreProfileSerializer)
    def get(self, request: Request) -> Response:
        return Response(StoreProfileSerializer(self.store).data)


urlpatterns = [path("store", StoreProfileView.as_view())]
