from typing import Any
from uuid import UUID

from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from cabas.api.agent.summaries import AgentUserSummarySerializer, PersonSerializer
from cabas.api.common.chat import MessageListView
from cabas.api.common.chat_serializers import (
    ChatMessageSerializer,
    NewMessageSerializer,
    ThreadDeliverySerializer,
)
from cabas.api.schema import IDEMPOTENCY_KEY_PARAMETER
from cabas.api.views import AgentView
from cabas.support import selectors, services
from cabas.support.lookup import list_supported_users
from cabas.support.models import Thread, ThreadStatus
from cabas.support.selectors import InboxFilter


class InboxQuerySerializer(serializers.Serializer[Any]):
    filter = serializers.ChoiceField(InboxFilter.choices, default=InboxFilter.OPEN.value)


class NewThreadSerializer(serializers.Serializer[Any]):
    user_id = serializers.UUIDField()


class ResolutionSerializer(serializers.Serializer[Any]):
    last_message_id = serializers.UUIDField(
        required=False, help_text="Refuses with `thread_changed` if a later message exists."
    )


class AgentThreadSerializer(serializers.Serializer[Thread]):
    id = serializers.UUIDField()
    status = serializers.ChoiceField(ThreadStatus.choices)
    is_urgent = serializers.BooleanField(help_text="Open, and about a delivery that is under way.")
    unread_count = serializers.IntegerField(source="agent_unread_count")
    user = AgentUserSummarySerializer()
    assignee = PersonSerializer(allow_null=True)
    delivery = ThreadDeliverySerializer(allow_null=True)
    last_message = ChatMessageSerializer(allow_null=True)


class BaseThreadView(AgentView):
    def get_thread(self, thread_id: UUID) -> Thread:
        return selectors.list_threads().get(id=thread_id)

    def respond_with_thread(self, thread_id: UUID) -> Response:
        context = {"request": self.request}
        return Response(AgentThreadSerializer(self.get_thread(thread_id), context=context).data)


class ThreadListView(BaseThreadView):
    @extend_schema(parameters=[InboxQuerySerializer], responses=AgentThreadSerializer(many=True))
    def get(self, request: Request) -> Response:
        """The inbox: threads about a delivery that is under way first, then the newest."""
        inbox_filter = InboxFilter(self.validate_query(InboxQuerySerializer)["filter"])
        threads = selectors.list_inbox_threads(agent=self.user, inbox_filter=inbox_filter)
        return self.respond_with_page(threads, AgentThreadSerializer, ordering=("-sort_key", "id"))

    @extend_schema(request=NewThreadSerializer, responses=AgentThreadSerializer)
    def post(self, request: Request) -> Response:
        """Get or create a user's thread. It enters the inbox with its first message."""
        user = list_supported_users().get(id=self.validate_body(NewThreadSerializer)["user_id"])
        return self.respond_with_thread(services.get_or_create_thread(user=user).id)


class ThreadView(BaseThreadView):
    @extend_schema(responses=AgentThreadSerializer)
    def get(self, request: Request, thread_id: UUID) -> Response:
        return self.respond_with_thread(thread_id)


class ThreadAssignView(BaseThreadView):
    @extend_schema(request=None, responses=AgentThreadSerializer)
    def post(self, request: Request, thread_id: UUID) -> Response:
        """Assign the thread to the calling agent."""
        services.assign_thread(thread=self.get_thread(thread_id), agent=self.user)
        return self.respond_with_thread(thread_id)


class ThreadUnassignView(BaseThreadView):
    @extend_schema(request=None, responses=AgentThreadSerializer)
    def post(self, request: Request, thread_id: UUID) -> Response:
        services.unassign_thread(thread=self.get_thread(thread_id), agent=self.user)
        return self.respond_with_thread(thread_id)


class ThreadResolveView(BaseThreadView):
    @extend_schema(request=ResolutionSerializer, responses=AgentThreadSerializer)
    def post(self, request: Request, thread_id: UUID) -> Response:
        body = self.validate_body(ResolutionSerializer)
        services.resolve_thread(thread=self.get_thread(thread_id), agent=self.user, **body)
        return self.respond_with_thread(thread_id)


class ThreadMessageListView(MessageListView, AgentView):
    @extend_schema(responses=ChatMessageSerializer(many=True))
    def get(self, request: Request, thread_id: UUID) -> Response:
        """The thread's messages, newest first."""
        thread = Thread.objects.get(id=thread_id)
        messages = selectors.list_readable_messages(reader=self.user).filter(thread=thread)
        return self.respond_with_page(messages, ChatMessageSerializer)

    @extend_schema(
        parameters=[IDEMPOTENCY_KEY_PARAMETER],
        request=NewMessageSerializer,
        responses={201: ChatMessageSerializer},
    )
    def post(self, request: Request, thread_id: UUID) -> Response:
        """Reply. A thread without an assignee is assigned to the calling agent."""
        thread = Thread.objects.get(id=thread_id)
        content = self.prepare_content(self.validate_body(NewMessageSerializer))
        message = self.create_once(
            selectors.list_readable_messages(reader=self.user),
            lambda: services.send_agent_message(thread=thread, agent=self.user, content=content),
        )
        return self.respond_with_new_message(message)


urlpatterns = [
    path("agent/threads", ThreadListView.as_view()),
    path("agent/threads/<uuid:thread_id>", ThreadView.as_view()),
    path("agent/threads/<uuid:thread_id>/assign", ThreadAssignView.as_view()),
    path("agent/threads/<uuid:thread_id>/unassign", ThreadUnassignView.as_view()),
    path("agent/threads/<uuid:thread_id>/resolve", ThreadResolveView.as_view()),
    path("agent/threads/<uuid:thread_id>/messages", ThreadMessageListView.as_view()),
]
