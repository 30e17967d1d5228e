from typing import Any

from django.urls import reverse
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from cabas.accounts.models import Role
from cabas.deliveries.models import Delivery, DeliveryStatus
from cabas.deliveries.selectors import get_visible_status
from cabas.support.models import (
    MAX_MESSAGE_LENGTH,
    ChatMessage,
    MessageKind,
    ThreadReason,
)
from cabas.support.system_entries import render_message_text


class NewMessageSerializer(serializers.Serializer[Any]):
    text = serializers.CharField(max_length=MAX_MESSAGE_LENGTH, allow_blank=True, default="")
    photo = serializers.FileField(required=False, allow_null=True, help_text="JPEG, PNG or WebP.")


class NewUserMessageSerializer(NewMessageSerializer):
    delivery_id = serializers.UUIDField(
        required=False,
        help_text="A delivery to attach to the thread. Ignored unless it is the user's.",
    )


class ReadMarkSerializer(serializers.Serializer[Any]):
    message_id = serializers.UUIDField(help_text="The latest message that was displayed.")


class ChatMessageSerializer(serializers.Serializer[ChatMessage]):
    id = serializers.UUIDField()
    client_id = serializers.CharField(help_text="The Idempotency-Key that it was sent with.")
    kind = serializers.ChoiceField(MessageKind.choices)
    author_id = serializers.UUIDField(allow_null=True)
    author_name = serializers.CharField(source="author.first_name", allow_null=True)
    text = serializers.SerializerMethodField()
    photo_url = serializers.SerializerMethodField(help_text="Needs the Authorization header.")
    reason = serializers.SerializerMethodField()
    order_ref = serializers.CharField(source="delivery.order_ref", allow_null=True)
    sent_at = serializers.DateTimeField(source="created_at")

    def get_text(self, message: ChatMessage) -> str:
        return render_message_text(message=message, reader=self.context["request"].user)

    def get_photo_url(self, message: ChatMessage) -> str | None:
        if not message.photo:
            return None
        return str(
            self.context["request"].build_absolute_uri(reverse("chat-photo", args=[message.id]))
        )

    @extend_schema_field(serializers.ChoiceField(ThreadReason.choices, allow_null=True))
    def get_reason(self, message: ChatMessage) -> str | None:
        return message.reason or None


class ThreadDeliverySerializer(serializers.Serializer[Delivery]):
    id = serializers.UUIDField()
    order_ref = serializers.CharField()
    store_name = serializers.CharField(source="store.name")
    status = serializers.SerializerMethodField()

    @extend_schema_field(serializers.ChoiceField(DeliveryStatus.choices))
    def get_status(self, delivery: Delivery) -> str:
        reader = self.context["request"].user
        if reader.role == Role.DELIVERER:
            return get_visible_status(delivery=delivery, viewer=reader)
        return delivery.status


class ChatThreadSerializer(serializers.Serializer[Any]):
    unread_count = serializers.IntegerField()
    delivery = ThreadDeliverySerializer(allow_null=True)


class ChatThreadQuerySerializer(serializers.Serializer[Any]):
    delivery_id = serializers.UUIDField(
        required=False,
        help_text="Replaces the attached delivery in the result, if it is the user's.",
    )
