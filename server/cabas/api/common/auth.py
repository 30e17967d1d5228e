from typing import Any, cast

from django.db import transaction
from django.urls import path
from django.utils.translation import get_language_from_request
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from cabas.accounts.models import AuthToken, User
from cabas.accounts.passwords import authenticate_user, request_password_reset, reset_password
from cabas.accounts.phones import send_sign_up_code, verify_phone
from cabas.accounts.rate_limits import consume_ip_rate_limit
from cabas.accounts.sign_up import sign_up_deliverer
from cabas.accounts.tokens import issue_token, revoke_token
from cabas.api.common.account import SIGNED_IN_STATUSES
from cabas.api.common.account_serializers import UserSerializer
from cabas.api.common.auth_serializers import (
    LoginSerializer,
    PasswordResetConfirmationSerializer,
    PasswordResetSerializer,
    ResendCodeSerializer,
    SessionSerializer,
    SignUpSerializer,
    VerifyPhoneSerializer,
)
from cabas.api.views import AuthenticatedView, DelivererView, PublicView
from cabas.core.rate_limits import get_client_ip


class CredentialsView(PublicView):
    """A public view that counts towards the client address's rate limit."""

    def initial(self, request: Request, *args: Any, **kwargs: Any) -> None:
        super().initial(request, *args, **kwargs)
        consume_ip_rate_limit(get_client_ip(request))

    def respond_with_session(self, user: User, status_code: int = status.HTTP_200_OK) -> Response:
        session = {"token": issue_token(user=user), "user": user}
        return Response(SessionSerializer(session).data, status=status_code)


class SignUpView(CredentialsView):
    @extend_schema(request=SignUpSerializer, responses={201: SessionSerializer})
    def post(self, request: Request) -> Response:
        """Create a deliverer in `pending_phone`, and send a verification code by SMS."""
        body = self.validate_body(SignUpSerializer)
        # Once the user commits, a second sign-up can delete it, so the session commits with it.
        with transaction.atomic():
            user = sign_up_deliverer(language=get_language_from_request(request), **body)
            return self.respond_with_session(user, status.HTTP_201_CREATED)


class LoginView(CredentialsView):
    @extend_schema(request=LoginSerializer, responses=SessionSerializer)
    def post(self, request: Request) -> Response:
        return self.respond_with_session(authenticate_user(**self.validate_body(LoginSerializer)))


class PasswordResetView(CredentialsView):
    @extend_schema(request=PasswordResetSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Send a code by SMS (deliverers) or a link by mail. Succeeds for any e-mail."""
        request_password_reset(**self.validate_body(PasswordResetSerializer))
        return Response(status=status.HTTP_204_NO_CONTENT)


class PasswordResetConfirmationView(CredentialsView):
    @extend_schema(request=PasswordResetConfirmationSerializer, responses=SessionSerializer)
    def post(self, request: Request) -> Response:
        """Set a deliverer's new password, revoke all sessions, and open a new one."""
        user = reset_password(**self.validate_body(PasswordResetConfirmationSerializer))
        return self.respond_with_session(user)


class VerifyPhoneView(DelivererView):
    statuses = SIGNED_IN_STATUSES

    @extend_schema(request=VerifyPhoneSerializer, responses=UserSerializer)
    def post(self, request: Request) -> Response:
        """Complete a sign-up or a phone change."""
        user = verify_phone(user=self.user, **self.validate_body(VerifyPhoneSerializer))
        return Response(UserSerializer(user).data)


class ResendCodeView(DelivererView):
    statuses = SIGNED_IN_STATUSES

    @extend_schema(request=ResendCodeSerializer, responses=UserSerializer)
    def post(self, request: Request) -> Response:
        """Send a new sign-up code. Does nothing once the phone is verified."""
        consume_ip_rate_limit(get_client_ip(request))
        user = send_sign_up_code(user=self.user, **self.validate_body(ResendCodeSerializer))
        return Response(UserSerializer(user).data)


class LogoutView(AuthenticatedView):
    statuses = SIGNED_IN_STATUSES

    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        """Revoke this device's session."""
        revoke_token(auth_token=cast(AuthToken, request.auth))
        return Response(status=status.HTTP_204_NO_CONTENT)


urlpatterns = [
    path("auth/signup", SignUpView.as_view()),
    path("auth/verify-phone", VerifyPhoneView.as_view()),
    path("auth/resend-code", ResendCodeView.as_view()),
    path("auth/login", LoginView.as_view()),
    path("auth/logout", LogoutView.as_view()),
    path("auth/password-reset", PasswordResetView.as_view()),
    path("auth/password-reset/confirm", PasswordResetConfirmationView.as_view()),
]
