from typing import Any

from rest_framework import serializers

from cabas.accounts.codes import CODE_LENGTH
from cabas.api.common.account_serializers import (
    LowercaseEmailField,
    NewPasswordField,
    PasswordField,
    UserSerializer,
)
from cabas.core.fields import MobilePhoneField


class SessionSerializer(serializers.Serializer[dict[str, Any]]):
    token = serializers.CharField()
    user = UserSerializer()


class SignUpSerializer(serializers.Serializer[None]):
    email = LowercaseEmailField()
    password = NewPasswordField()
    first_name = serializers.CharField(max_length=50)
    birth_date = serializers.DateField()
    phone = MobilePhoneField()
    has_car = serializers.BooleanField()
    referral_code = serializers.CharField(
        max_length=40, required=False, allow_blank=True, allow_null=True
    )


class LoginSerializer(serializers.Serializer[None]):
    email = LowercaseEmailField()
    password = PasswordField()


class VerifyPhoneSerializer(serializers.Serializer[None]):
    code = serializers.CharField(max_length=CODE_LENGTH)


class ResendCodeSerializer(serializers.Serializer[None]):
    phone = MobilePhoneField(required=False, help_text="Replaces the phone given at sign-up.")


class PasswordResetSerializer(serializers.Serializer[None]):
    email = LowercaseEmailField()


class PasswordResetConfirmationSerializer(serializers.Serializer[None]):
    email = LowercaseEmailField()
    code = serializers.CharField(max_length=CODE_LENGTH)
    new_password = NewPasswordField()
