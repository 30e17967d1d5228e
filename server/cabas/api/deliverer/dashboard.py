from typing import Any

from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from cabas.api.views import DelivererView
from cabas.reports.dashboard import get_dashboard


class MonthlyEarningsSerializer(serializers.Serializer[Any]):
    month = serializers.DateField(help_text="The first day of the month.")
    earned_cents = serializers.IntegerField()


class DashboardSerializer(serializers.Serializer[Any]):
    joined_on = serializers.DateField()
    delivery_count = serializers.IntegerField()
    total_earned_cents = serializers.IntegerField(help_text="Tips and referral bonuses.")
    average_rating = serializers.FloatField(allow_null=True)
    route_share_percent = serializers.IntegerField()
    late_cancellation_count = serializers.IntegerField()
    monthly_earnings = MonthlyEarningsSerializer(
        many=True, help_text="The last six months, ending with the current one."
    )


class DashboardView(DelivererView):
    @extend_schema(responses=DashboardSerializer)
    def get(self, request: Request) -> Response:
        return Response(DashboardSerializer(get_dashboard(user=self.user)).data)


urlpatterns = [path("dashboard", DashboardView.as_view())]
