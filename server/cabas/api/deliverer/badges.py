from typing import Any

from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers, status
from rest_framework.request import Request
from rest_framework.response import Response

from cabas.api.views import DelivererView
from cabas.badges.models import BadgeCode
from cabas.badges.services import mark_badges_celebrated
from cabas.reports.badge_progress import list_badge_progress


class BadgeSerializer(serializers.Serializer[Any]):
    code = serializers.ChoiceField(BadgeCode.choices)
    target = serializers.IntegerField()
    progress = serializers.IntegerField(help_text="From 0 to `target`.")
    earned_at = serializers.DateTimeField(allow_null=True)
    celebrated_at = serializers.DateTimeField(allow_null=True)


class BadgeCelebrationSerializer(serializers.Serializer[Any]):
    codes = serializers.ListField(
        child=serializers.ChoiceField(BadgeCode.choices), max_length=len(BadgeCode)
    )


class BadgeListView(DelivererView):
    @extend_schema(operation_id="badges_list", responses=BadgeSerializer(many=True))
    def get(self, request: Request) -> Response:
        return self.respond_with_list(list_badge_progress(user=self.user), BadgeSerializer)


class BadgeCelebrationView(DelivererView):
    @extend_schema(request=BadgeCelebrationSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Record that the app has celebrated these badges, so that no device does it again."""
        mark_badges_celebrated(user=self.user, **self.validate_body(BadgeCelebrationSerializer))
        return Response(status=status.HTTP_204_NO_CONTENT)


urlpatterns = [
    path("badges", BadgeListView.as_view()),
    path("badges/celebrations", BadgeCelebrationView.as_view()),
]
