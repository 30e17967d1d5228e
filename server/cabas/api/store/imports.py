from typing import Any

from django.http import HttpResponse
from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from cabas.api.views import StoreView
from cabas.core.errors import PayloadTooLargeError
from cabas.core.spreadsheets import build_csv_response
from cabas.fulfillment.order_details import OrderDetails
from cabas.order_import.errors import FileTooLargeError
from cabas.order_import.plan import RowError, plan_import
from cabas.order_import.reader import MAX_FILE_BYTES
from cabas.order_import.services import import_orders
from cabas.order_import.template import build_template_rows

MAX_LISTED_ERROR_COUNT = 100


class ImportFileSerializer(serializers.Serializer[Any]):
    file = serializers.FileField(allow_empty_file=True)


class ImportOrderSerializer(serializers.Serializer[OrderDetails]):
    order_ref = serializers.CharField()
    recipient_name = serializers.CharField()
    postal_code = serializers.CharField()
    town = serializers.CharField()
    window_start = serializers.DateTimeField()
    window_end = serializers.DateTimeField()
    bags = serializers.IntegerField()
    tip_cents = serializers.IntegerField()


class ImportErrorSerializer(serializers.Serializer[RowError]):
    row = serializers.IntegerField(help_text="As a spreadsheet numbers it.")
    column = serializers.CharField(help_text="The file's own header; empty for a whole row.")
    value = serializers.CharField()
    message = serializers.CharField()


class ImportPreviewSerializer(serializers.Serializer[Any]):
    time_zone = serializers.CharField()
    orders = ImportOrderSerializer(many=True)
    skipped_order_refs = serializers.ListField(child=serializers.CharField())
    ignored_columns = serializers.ListField(child=serializers.CharField())
    error_count = serializers.IntegerField()
    row_errors = ImportErrorSerializer(many=True, help_text=f"The first {MAX_LISTED_ERROR_COUNT}.")


class ImportResultSerializer(serializers.Serializer[Any]):
    created_count = serializers.IntegerField()
    skipped_count = serializers.IntegerField()


class BaseImportView(StoreView):
    parser_classes = (MultiPartParser,)
    max_body_bytes = MAX_FILE_BYTES + StoreView.max_body_bytes

    def handle_exception(self, exc: Exception) -> Response:
        is_too_large = isinstance(exc, PayloadTooLargeError)
        return super().handle_exception(FileTooLargeError() if is_too_large else exc)

    def read_file(self) -> bytes:
        content: bytes = self.validate_body(ImportFileSerializer)["file"].read()
        return content


class ImportPreviewView(BaseImportView):
    @extend_schema(request=ImportFileSerializer, responses=ImportPreviewSerializer)
    def post(self, request: Request) -> Response:
        """What importing the CSV file would do. Creates nothing."""
        plan = plan_import(store=self.store, content=self.read_file())
        preview = {
            "time_zone": self.store.time_zone,
            "orders": plan.orders,
            "skipped_order_refs": plan.skipped_order_refs,
            "ignored_columns": plan.ignored_headers,
            "error_count": len(plan.errors),
            "row_errors": plan.errors[:MAX_LISTED_ERROR_COUNT],
        }
        return Response(ImportPreviewSerializer(preview).data)


class ImportView(BaseImportView):
    @extend_schema(request=ImportFileSerializer, responses={201: ImportResultSerializer})
    def post(self, request: Request) -> Response:
        """Publish every new order of the CSV file, or none. Repeating the call creates nothing."""
        plan = import_orders(store=self.store, actor=self.user, content=self.read_file())
        result = {"created_count": len(plan.orders), "skipped_count": len(plan.skipped_order_refs)}
        return Response(result, status=201)


class ImportTemplateView(StoreView):
    @extend_schema(responses={(200, "text/csv"): str})
    def get(self, request: Request) -> HttpResponse:
        return build_csv_response(build_template_rows(store=self.store), file_name="cabas.csv")


urlpatterns = [
    path("store/imports", ImportView.as_view()),
    path("store/imports/preview", ImportPreviewView.as_view()),
    path("store/imports/template", ImportTemplateView.as_view()),
]
