from datetime import date

from django.http import HttpResponse
from django.urls import path, register_converter
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from cabas.api.views import StoreView
from cabas.core.spreadsheets import build_csv_response
from cabas.deliveries.models import Delivery
from cabas.reports.statements import (
    Statement,
    get_statement,
    iterate_statement_rows,
    list_statement_deliveries,
)


class MonthConverter:
    """Converts "YYYY-MM" in a path to the first day of that month."""

    regex = "2[0-9]{3}-(?:0[1-9]|1[0-2])"

    def to_python(self, value: str) -> date:
        return date.fromisoformat(f"{value}-01")

    def to_url(self, value: date) -> str:
        return f"{value:%Y-%m}"


register_converter(MonthConverter, "month")

MONTH_PARAMETER = OpenApiParameter(
    "month", location=OpenApiParameter.PATH, pattern=f"^{MonthConverter.regex}$"
)


class StatementSerializer(serializers.Serializer[Statement]):
    delivery_count = serializers.IntegerField()
    total_cents = serializers.IntegerField()


class StatementLineSerializer(serializers.ModelSerializer[Delivery]):
    delivered_at = serializers.DateTimeField()

    class Meta:
        model = Delivery
        fields = ("id", "order_ref", "delivered_at", "town", "tip_cents")


class StatementView(StoreView):
    @extend_schema(parameters=[MONTH_PARAMETER], responses=StatementSerializer)
    def get(self, request: Request, month: date) -> Response:
        """The tips owed for the orders delivered in `month`, in Europe/Paris."""
        return Response(StatementSerializer(get_statement(store=self.store, month=month)).data)


class StatementLinesView(StoreView):
    @extend_schema(parameters=[MONTH_PARAMETER], responses=StatementLineSerializer(many=True))
    def get(self, request: Request, month: date) -> Response:
        return self.respond_with_page(
            list_statement_deliveries(store=self.store, month=month),
            StatementLineSerializer,
            ordering=("-ended_at", "id"),
        )


class StatementCsvView(StoreView):
    @extend_schema(parameters=[MONTH_PARAMETER], responses={(200, "text/csv"): str})
    def get(self, request: Request, month: date) -> HttpResponse:
        return build_csv_response(
            iterate_statement_rows(store=self.store, month=month),
            file_name=f"cabas-{month:%Y-%m}.csv",
        )


urlpatterns = [
    path("store/statements/<month:month>", StatementView.as_view()),
    path("store/statements/<month:month>/lines", StatementLinesView.as_view()),
    path("store/statements/<month:month>/csv", StatementCsvView.as_view()),
]
