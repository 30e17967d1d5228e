"""Base views. The base class that a view extends decides which roles can call it."""

from collections.abc import Callable, Hashable, Iterable
from functools import cache, cached_property
from typing import Any, cast

from django.core.exceptions import ValidationError
from django.db import DataError
from django.db.models import QuerySet
from django.utils.translation import get_language
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer
from rest_framework.views import APIView

from cabas.accounts.errors import PhoneNotVerifiedError
from cabas.accounts.models import Role, User, UserStatus
from cabas.api.formats import underscoreize_name
from cabas.core import idempotency
from cabas.core.errors import ForbiddenError, InvalidInputError, PayloadTooLargeError
from cabas.core.idempotency import CreatedModel
from cabas.core.pagination import CursorPagination
from cabas.stores.models import Store

SerializerClass = type[BaseSerializer[Any]]


@cache
def _get_query_serializer(serializer_class: SerializerClass, language: str) -> BaseSerializer[Any]:
    """Build the fields once. Their messages keep the `language` in which they are first read."""
    return serializer_class()


class BaseView(APIView):
    pagination_class = CursorPagination
    max_body_bytes = 64 * 1024

    def initial(self, request: Request, *args: Any, **kwargs: Any) -> None:
        super().initial(request, *args, **kwargs)
        content_length = request.META.get("CONTENT_LENGTH") or ""
        if content_length.isdecimal() and int(content_length) > self.max_body_bytes:
            raise PayloadTooLargeError

    def finalize_response(self, request: Request, *args: Any, **kwargs: Any) -> Response:
        response = super().finalize_response(request, *args, **kwargs)
        # The phone's HTTP cache must not keep addresses or balances.
        response.setdefault("Cache-Control", "no-store")
        return response

    def validate_body(self, serializer_class: SerializerClass, **options: Any) -> dict[str, Any]:
        serializer = serializer_class(data=self.request.data, **options)
        serializer.is_valid(raise_exception=True)
        return dict(serializer.validated_data)

    def validate_query(self, serializer_class: SerializerClass) -> dict[str, Any]:
        parameters = self.request.query_params.items()
        query = {underscoreize_name(name): value for name, value in parameters}
        serializer = _get_query_serializer(cast(Hashable, serializer_class), get_language())
        return dict(serializer.run_validation(query))

    def respond_with_page(
        self,
        queryset: QuerySet[Any],
        serializer_class: SerializerClass,
        *,
        ordering: tuple[str, ...] = ("-created_at", "id"),
        get_context: Callable[[list[Any]], dict[str, Any]] | None = None,
    ) -> Response:
        """Return one page of `queryset`. `get_context` loads data for all rows of the page."""
        paginator = self.pagination_class()
        paginator.ordering = ordering
        try:
            rows = paginator.paginate_queryset(queryset, self.request) or []
        except (DataError, OverflowError, ValidationError, ValueError) as error:
            raise InvalidInputError(field="cursor") from error
        context = {"request": self.request, **(get_context(rows) if get_context else {})}
        serializer = serializer_class(rows, many=True, context=context)
        return paginator.get_paginated_response(serializer.data)

    def respond_with_list(self, rows: Iterable[Any], serializer_class: SerializerClass) -> Response:
        """Return a list of bounded length as a single page."""
        serializer = serializer_class(rows, many=True, context={"request": self.request})
        return Response({"results": serializer.data, "next": None})


class PublicView(BaseView):
    """Open to anyone. An `Authorization` header is ignored."""

    authentication_classes = ()
    permission_classes = ()


class AuthenticatedView(BaseView):
    """Open to signed-in users with one of `roles` and one of `statuses`."""

    roles: tuple[Role, ...] = (Role.DELIVERER, Role.RETAILER_STAFF, Role.AGENT)
    statuses: tuple[UserStatus, ...] = (UserStatus.ACTIVE, UserStatus.SUSPENDED)

    @property
    def user(self) -> User:
        return cast(User, self.request.user)

    def check_permissions(self, request: Request) -> None:
        super().check_permissions(request)
        if self.user.role not in self.roles:
            raise ForbiddenError
        if self.user.status not in self.statuses:
            is_unverified = self.user.status == UserStatus.PENDING_PHONE
            raise PhoneNotVerifiedError if is_unverified else ForbiddenError

    def create_once(
        self, queryset: QuerySet[CreatedModel], create: Callable[[], CreatedModel]
    ) -> CreatedModel:
        """Call `create` once per `Idempotency-Key`; a repeat loads the object from `queryset`."""
        key = self.request.headers.get("Idempotency-Key")
        if not key:
            return create()
        # Uploaded files are compared by name.
        data = cast(dict[str, Any], self.request.data)
        body = sorted((name, str(value)) for name, value in data.items())
        return idempotency.create_once(
            user_id=self.user.id,
            key=key,
            request_fingerprint=ascii((self.request.path, body)),
            queryset=queryset,
            create=create,
        )


class DelivererView(AuthenticatedView):
    roles = (Role.DELIVERER,)


class StoreView(AuthenticatedView):
    roles = (Role.RETAILER_STAFF,)

    @cached_property
    def store(self) -> Store:
        try:
            return Store.objects.get(staff_members__user=self.user)
        except Store.DoesNotExist as error:
            raise ForbiddenError from error


class AgentView(AuthenticatedView):
    roles = (Role.AGENT,)
