from typing import Any

from django.contrib.auth.password_validation import validate_password
from rest_framework import serializers

from cabas.accounts.models import MAX_FUEL_COST_CENTS_PER_KM, User
from cabas.api.views import AuthenticatedView
from cabas.core.fields import MobilePhoneField
from cabas.deliveries.models import Delivery
from cabas.privacy.selectors import DeletionBlockers


class LowercaseEmailField(serializers.EmailField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=254, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        return super().to_internal_value(data).lower()


class PasswordField(serializers.CharField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=128, trim_whitespace=False, **kwargs)


class NewPasswordField(PasswordField):
    def to_internal_value(self, data: Any) -> str:
        password = super().to_internal_value(data)
        validate_password(password)
        return password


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
            "vehicle_description",
            "fuel_cost_cents_per_km",
            "language",
            "referral_code",
            "created_at",
        )


class ProfileSerializer(serializers.ModelSerializer[User]):
    class Meta:
        model = User
        fields = ("first_name", "vehicle_description", "fuel_cost_cents_per_km", "language")
        extra_kwargs = {
            "fuel_cost_cents_per_km": {"min_value": 1, "max_value": MAX_FUEL_COST_CENTS_PER_KM}
        }


class PasswordChangeSerializer(serializers.Serializer[None]):
    password = PasswordField()
    new_password = NewPasswordField()


class EmailChangeSerializer(serializers.Serializer[None]):
    email = LowercaseEmailField()
    password = PasswordField()


class PhoneChangeSerializer(serializers.Serializer[None]):
    phone = MobilePhoneField()
    password = PasswordField()


class AccountDeletionSerializer(serializers.Serializer[None]):
    password = PasswordField()
    forfeit_balance = serializers.BooleanField(default=False)


class BlockingDeliverySerializer(serializers.ModelSerializer[Delivery]):
    store_name = serializers.CharField(source="store.name")

    class Meta:
        model = Delivery
        fields = ("id", "order_ref", "store_name")


class DeletionBlockersSerializer(serializers.Serializer[DeletionBlockers]):
    active_deliveries = BlockingDeliverySerializer(many=True)
    balance_cents = serializers.IntegerField()


class OperatorSerializer(serializers.Serializer[dict[str, str]]):
    name = serializers.CharField()
    address = serializers.CharField()
    email = serializers.EmailField()
