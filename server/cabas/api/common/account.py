from typing import cast

from django.conf import settings
from django.urls import path
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from cabas.accounts.models import AuthToken, Role, UserStatus
from cabas.accounts.passwords import change_password
from cabas.accounts.phones import request_phone_change
from cabas.accounts.services import change_email, update_profile
from cabas.api.common.account_serializers import (
    AccountDeletionSerializer,
    DeletionBlockersSerializer,
    EmailChangeSerializer,
    OperatorSerializer,
    PasswordChangeSerializer,
    PhoneChangeSerializer,
    ProfileSerializer,
    UserSerializer,
)
from cabas.api.views import AuthenticatedView, DelivererView, PublicView
from cabas.core.errors import ForbiddenError
from cabas.privacy.deletion import delete_account
from cabas.privacy.export import export_user_data
from cabas.privacy.selectors import get_deletion_blockers

SIGNED_IN_STATUSES = (UserStatus.PENDING_PHONE, UserStatus.ACTIVE, UserStatus.SUSPENDED)


class AccountView(AuthenticatedView):
    statuses = SIGNED_IN_STATUSES

    @extend_schema(responses=UserSerializer)
    def get(self, request: Request) -> Response:
        return Response(UserSerializer(self.user).data)

    @extend_schema(request=ProfileSerializer, responses=UserSerializer)
    def patch(self, request: Request) -> Response:
        changes = self.validate_body(ProfileSerializer, partial=True)
        return Response(UserSerializer(update_profile(user=self.user, **changes)).data)

    @extend_schema(request=AccountDeletionSerializer, responses={204: None})
    def delete(self, request: Request) -> Response:
        """Delete a deliverer's account. The operator closes those of staff and agents."""
        if self.user.role != Role.DELIVERER:
            raise ForbiddenError
        delete_account(user=self.user, **self.validate_body(AccountDeletionSerializer))
        return Response(status=status.HTTP_204_NO_CONTENT)


class PasswordView(AuthenticatedView):
    @extend_schema(request=PasswordChangeSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Change the password, and revoke the sessions of all other devices."""
        body = self.validate_body(PasswordChangeSerializer)
        change_password(auth_token=cast(AuthToken, request.auth), **body)
        return Response(status=status.HTTP_204_NO_CONTENT)


class EmailView(AuthenticatedView):
    @extend_schema(request=EmailChangeSerializer, responses=UserSerializer)
    def post(self, request: Request) -> Response:
        user = change_email(user=self.user, **self.validate_body(EmailChangeSerializer))
        return Response(UserSerializer(user).data)


class PhoneView(DelivererView):
    @extend_schema(request=PhoneChangeSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Send a code to the new phone. `POST /auth/verify-phone` completes the change."""
        request_phone_change(user=self.user, **self.validate_body(PhoneChangeSerializer))
        return Response(status=status.HTTP_204_NO_CONTENT)


class DeletionBlockersView(DelivererView):
    @extend_schema(responses=DeletionBlockersSerializer)
    def get(self, request: Request) -> Response:
        """What `DELETE /account` would refuse at this moment."""
        return Response(DeletionBlockersSerializer(get_deletion_blockers(user=self.user)).data)


class ExportView(AuthenticatedView):
    @extend_schema(responses=OpenApiTypes.OBJECT)
    def get(self, request: Request) -> Response:
        """A copy of the user's personal data, as one JSON document."""
        return Response(export_user_data(user=self.user))


class OperatorView(PublicView):
    @extend_schema(responses=OperatorSerializer)
    def get(self, request: Request) -> Response:
        """The company that runs the service, for the terms and the privacy policy."""
        operator = {
            "name": settings.OPERATOR_NAME,
            "address": settings.OPERATOR_ADDRESS,
            "email": settings.OPERATOR_EMAIL,
        }
        return Response(OperatorSerializer(operator).data)


urlpatterns = [
    path("account", AccountView.as_view()),
    path("account/password", PasswordView.as_view()),
    path("account/email", EmailView.as_view()),
    path("account/phone", PhoneView.as_view()),
    path("account/deletion-blockers", DeletionBlockersView.as_view()),
    path("account/export", ExportView.as_view()),
    path("operator", OperatorView.as_view()),
]
