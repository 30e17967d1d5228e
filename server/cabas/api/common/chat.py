from typing import Any
from uuid import UUID

from django.http import HttpResponse
from django.urls import path
from djangorestframework_camel_case.parser import CamelCaseMultiPartParser
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from cabas.accounts.models import Role
from cabas.api.common.chat_serializers import (
    ChatMessageSerializer,
    ChatThreadQuerySerializer,
    ChatThreadSerializer,
    NewUserMessageSerializer,
    ReadMarkSerializer,
)
from cabas.api.formats import JsonParser
from cabas.api.schema import IDEMPOTENCY_KEY_PARAMETER
from cabas.api.views import AuthenticatedView
from cabas.core.errors import NotFoundError, PayloadTooLargeError
from cabas.support import selectors, services
from cabas.support.errors import PhotoFileTooLargeError
from cabas.support.models import MAX_CLIENT_ID_LENGTH, ChatMessage, ThreadStatus
from cabas.support.photos import MAX_PHOTO_BYTES

CHAT_USER_ROLES = (Role.DELIVERER, Role.RETAILER_STAFF)


class MessageListView(AuthenticatedView):
    """Base of the views that accept a message as JSON or, with a photo, as multipart."""

    parser_classes = (JsonParser, CamelCaseMultiPartParser)
    max_body_bytes = MAX_PHOTO_BYTES + AuthenticatedView.max_body_bytes

    def initial(self, request: Request, *args: Any, **kwargs: Any) -> None:
        try:
            super().initial(request, *args, **kwargs)
        except PayloadTooLargeError as error:
            raise PhotoFileTooLargeError from error

    def prepare_content(self, body: dict[str, Any]) -> services.MessageContent:
        return services.prepare_message(
            author=self.user,
            text=body["text"],
            upload=body.get("photo"),
            client_id=self.request.headers.get("Idempotency-Key", "")[:MAX_CLIENT_ID_LENGTH],
        )

    def respond_with_new_message(self, message: ChatMessage) -> Response:
        serializer = ChatMessageSerializer(message, context={"request": self.request})
        return Response(serializer.data, status=status.HTTP_201_CREATED)


class ChatView(MessageListView):
    roles = CHAT_USER_ROLES

    @extend_schema(responses=ChatMessageSerializer(many=True))
    def get(self, request: Request) -> Response:
        """The user's messages with support, newest first."""
        messages = selectors.list_readable_messages(reader=self.user)
        return self.respond_with_page(messages, ChatMessageSerializer)

    @extend_schema(
        parameters=[IDEMPOTENCY_KEY_PARAMETER],
        request=NewUserMessageSerializer,
        responses={201: ChatMessageSerializer},
    )
    def post(self, request: Request) -> Response:
        """Send a text, a photo or both. Reopens a resolved thread."""
        body = self.validate_body(NewUserMessageSerializer)
        delivery_id = body.get("delivery_id")
        delivery = selectors.find_attachable_delivery(user=self.user, delivery_id=delivery_id)
        content = self.prepare_content(body)
        message = self.create_once(
            selectors.list_readable_messages(reader=self.user),
            lambda: services.send_user_message(user=self.user, content=content, delivery=delivery),
        )
        return self.respond_with_new_message(message)


class ChatThreadView(AuthenticatedView):
    roles = CHAT_USER_ROLES

    @extend_schema(parameters=[ChatThreadQuerySerializer], responses=ChatThreadSerializer)
    def get(self, request: Request) -> Response:
        """The unread count, and the delivery that the open thread concerns."""
        delivery_id = self.validate_query(ChatThreadQuerySerializer).get("delivery_id")
        delivery = selectors.find_attachable_delivery(user=self.user, delivery_id=delivery_id)
        thread = selectors.find_user_thread(user=self.user)
        if delivery is None and thread and thread.status == ThreadStatus.OPEN:
            delivery = thread.delivery
        summary = {"unread_count": thread.user_unread_count if thread else 0, "delivery": delivery}
        return Response(ChatThreadSerializer(summary, context={"request": request}).data)


class ChatReadView(AuthenticatedView):
    @extend_schema(request=ReadMarkSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Mark a message and the earlier ones as read. Agents share one read mark."""
        message_id = self.validate_body(ReadMarkSerializer)["message_id"]
        message = selectors.list_readable_messages(reader=self.user).get(id=message_id)
        if self.user.role == Role.AGENT:
            services.mark_read_by_agents(message=message)
        else:
            services.mark_read_by_user(message=message)
        return Response(status=status.HTTP_204_NO_CONTENT)


class ChatPhotoView(AuthenticatedView):
    @extend_schema(responses={(200, "image/jpeg"): OpenApiTypes.BINARY})
    def get(self, request: Request, message_id: UUID) -> HttpResponse:
        """The photo of a message, for the thread's user and for agents."""
        messages = selectors.list_readable_messages(reader=self.user).exclude(photo="")
        try:
            with messages.get(id=message_id).photo.open("rb") as photo_file:
                return HttpResponse(photo_file.read(), content_type="image/jpeg")
        except FileNotFoundError as error:
            raise NotFoundError from error


urlpatterns = [
    path("chat", ChatView.as_view()),
    path("chat/thread", ChatThreadView.as_view()),
    path("chat/read", ChatReadView.as_view()),
    path("chat/photos/<uuid:message_id>", ChatPhotoView.as_view(), name="chat-photo"),
]
