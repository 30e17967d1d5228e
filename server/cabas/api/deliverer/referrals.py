from typing import Any

from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from cabas.api.views import DelivererView
from cabas.referrals.selectors import ReferralStatus, list_referrals


class ReferralSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    first_name = serializers.CharField(help_text="Empty once the account is deleted.")
    status = serializers.ChoiceField(ReferralStatus.choices, source="referral_status")
    joined_at = serializers.DateTimeField(source="created_at")
    rewarded_at = serializers.DateTimeField(allow_null=True)
    bonus_cents = serializers.IntegerField(allow_null=True)


class ReferralListView(DelivererView):
    @extend_schema(operation_id="referrals_list", responses=ReferralSerializer(many=True))
    def get(self, request: Request) -> Response:
        return self.respond_with_page(list_referrals(referrer=self.user), ReferralSerializer)


urlpatterns = [path("referrals", ReferralListView.as_view())]
