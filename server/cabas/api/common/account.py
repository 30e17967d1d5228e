from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from cabas.accounts.models import User, UserStatus
from cabas.api.views import AuthenticatedView


class UserSerializer(serializers.ModelSerializer[User]):
    role = serializers.ChoiceField(AuthenticatedView.roles)

    class Meta:
        model = User
        fields = (
            "id",
            "role",
            "status",
            "suspension_reason",
            "email",
            "phone",
            "first_name",
            "birth_date",
            "has_car",
            "fuel_cost_cents_per_km",
            "language",
            "referral_code",
            "created_at",
        )


class AccountView(AuthenticatedView):
    statuses = (UserStatus.PENDING_PHONE, UserStatus.ACTIVE, UserStatus.SUSPENDED)

    @extend_schema(responses=UserSerializer)
    def get(self, request: Request) -> Response:
        return Response(UserSerializer(self.user).data)


urlpatterns = [path("account", AccountView.as_view())]
