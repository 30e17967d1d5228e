from typing import Any, cast
from uuid import UUID

from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers, status
from rest_framework.request import Request
from rest_framework.response import Response

from cabas.accounts.models import AuthToken
from cabas.api.views import AuthenticatedView
from cabas.notifications import rendering, selectors, services
from cabas.notifications.models import Notification, PushPlatform
from cabas.support.selectors import count_unread_messages


class NotificationSerializer(serializers.ModelSerializer[Notification]):
    title = serializers.SerializerMethodField()
    body = serializers.SerializerMethodField()
    route_id = serializers.SerializerMethodField()

    class Meta:
        model = Notification
        fields = ("id", "kind", "title", "body", "subject_id", "route_id", "read_at", "created_at")

    def get_title(self, notification: Notification) -> str:
        return rendering.render_title(notification)

    def get_body(self, notification: Notification) -> str:
        return rendering.render_body(notification)

    def get_route_id(self, notification: Notification) -> str | None:
        route_id: str | None = notification.params.get("route_id")
        return route_id


class UnreadSummarySerializer(serializers.Serializer[Any]):
    notification_count = serializers.IntegerField()
    chat_message_count = serializers.IntegerField()


class PushSettingsSerializer(serializers.Serializer[Any]):
    deliveries = serializers.BooleanField()
    routes = serializers.BooleanField()
    wallet = serializers.BooleanField()
    rewards = serializers.BooleanField()
    support = serializers.BooleanField()


class PushDeviceSerializer(serializers.Serializer[Any]):
    token = serializers.CharField(max_length=512)
    platform = serializers.ChoiceField(PushPlatform.choices)


class NotificationListView(AuthenticatedView):
    @extend_schema(operation_id="notifications_list", responses=NotificationSerializer(many=True))
    def get(self, request: Request) -> Response:
        notifications = selectors.list_notifications(user=self.user)
        return self.respond_with_page(notifications, NotificationSerializer)


class NotificationReadView(AuthenticatedView):
    @extend_schema(request=None, responses=NotificationSerializer)
    def post(self, request: Request, pk: UUID) -> Response:
        notification = services.mark_notification_read(user=self.user, notification_id=pk)
        return Response(NotificationSerializer(notification).data)


class NotificationReadAllView(AuthenticatedView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        services.mark_all_notifications_read(user=self.user)
        return Response(status=status.HTTP_204_NO_CONTENT)


class UnreadSummaryView(AuthenticatedView):
    @extend_schema(responses=UnreadSummarySerializer)
    def get(self, request: Request) -> Response:
        summary = {
            "notification_count": selectors.count_unread_notifications(user=self.user),
            "chat_message_count": count_unread_messages(user=self.user),
        }
        return Response(UnreadSummarySerializer(summary).data)


class PushSettingsView(AuthenticatedView):
    @extend_schema(responses=PushSettingsSerializer)
    def get(self, request: Request) -> Response:
        return Response(PushSettingsSerializer(selectors.get_push_settings(user=self.user)).data)

    @extend_schema(request=PushSettingsSerializer, responses=PushSettingsSerializer)
    def patch(self, request: Request) -> Response:
        changes = self.validate_body(PushSettingsSerializer, partial=True)
        services.update_push_settings(user=self.user, enabled_by_category=changes)
        return self.get(request)


class PushDeviceView(AuthenticatedView):
    @extend_schema(request=PushDeviceSerializer, responses={204: None})
    def put(self, request: Request) -> Response:
        device = self.validate_body(PushDeviceSerializer)
        services.register_push_device(auth_token=cast(AuthToken, request.auth), **device)
        return Response(status=status.HTTP_204_NO_CONTENT)


urlpatterns = [
    path("notifications", NotificationListView.as_view()),
    path("notifications/<uuid:pk>/read", NotificationReadView.as_view()),
    path("notifications/read-all", NotificationReadAllView.as_view()),
    path("notifications/summary", UnreadSummaryView.as_view()),
    path("notifications/settings", PushSettingsView.as_view()),
    path("notifications/device", PushDeviceView.as_view()),
]
