from typing import Any

from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from cabas.api.views import AuthenticatedView
from cabas.support.faq import LocalizedFaqEntry, list_faq_entries


class FaqQuerySerializer(serializers.Serializer[Any]):
    search = serializers.CharField(max_length=100, allow_blank=True, default="")


class FaqEntrySerializer(serializers.Serializer[LocalizedFaqEntry]):
    id = serializers.UUIDField()
    question = serializers.CharField()
    answer = serializers.CharField()
    order = serializers.IntegerField()


class FaqView(AuthenticatedView):
    @extend_schema(parameters=[FaqQuerySerializer], responses=FaqEntrySerializer(many=True))
    def get(self, request: Request) -> Response:
        """The answers for the user's role. `search` ignores case and accents."""
        entries = list_faq_entries(user=self.user, **self.validate_query(FaqQuerySerializer))
        return self.respond_with_list(entries, FaqEntrySerializer)


urlpatterns = [path("faq", FaqView.as_view())]
