"""Renders every failure as `{code, message, fieldErrors?}`."""

from collections.abc import Iterator
from typing import Any

from django.core.exceptions import ObjectDoesNotExist, RequestDataTooBig, SuspiciousOperation
from django.http import Http404, HttpRequest, JsonResponse
from rest_framework import exceptions
from rest_framework.response import Response

from cabas.core import errors

DOMAIN_ERROR_BY_EXCEPTION: dict[type[Exception], type[errors.DomainError]] = {
    exceptions.AuthenticationFailed: errors.UnauthenticatedError,
    exceptions.NotAuthenticated: errors.UnauthenticatedError,
    exceptions.PermissionDenied: errors.ForbiddenError,
    exceptions.NotFound: errors.NotFoundError,
    Http404: errors.NotFoundError,
    ObjectDoesNotExist: errors.NotFoundError,
    RequestDataTooBig: errors.PayloadTooLargeError,
    exceptions.ParseError: errors.MalformedBodyError,
    exceptions.UnsupportedMediaType: errors.MalformedBodyError,
    SuspiciousOperation: errors.MalformedBodyError,
}


def handle_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(exception, errors.DomainError):
        return build_error_response(exception)
    if isinstance(exception, exceptions.ValidationError):
        response = build_error_response(errors.InvalidInputError())
        response.data["field_errors"] = dict(flatten_field_errors(exception.detail))
        return response
    for exception_class, error_class in DOMAIN_ERROR_BY_EXCEPTION.items():
        if isinstance(exception, exception_class):
            return build_error_response(error_class())
    if isinstance(exception, exceptions.APIException):
        body = {"code": exception.default_code, "message": exception.detail}
        return Response(body, status=exception.status_code)
    return None


def build_error_response(error: errors.DomainError) -> Response:
    body: dict[str, Any] = {"code": error.code, "message": str(error.message)}
    if error.field:
        body["field_errors"] = {error.field: [str(error.message)]}
    headers = {"WWW-Authenticate": "Bearer"} if error.status_code == 401 else None
    return Response(body, status=error.status_code, headers=headers)


def flatten_field_errors(detail: Any, path: str = "") -> Iterator[tuple[str, list[str]]]:
    """Yield (dotted field path, messages), for example ("start.postal_code", [...])."""
    if isinstance(detail, str):
        detail = [detail]
    if isinstance(detail, list) and all(isinstance(item, str) for item in detail):
        # A message can quote the input, and UTF-8 cannot encode a lone surrogate.
        messages = [message.encode(errors="replace").decode() for message in detail]
        yield path or "non_field_errors", messages
        return
    for key, child in detail.items() if isinstance(detail, dict) else enumerate(detail):
        yield from flatten_field_errors(child, f"{path}.{key}" if path else str(key))


def _build_django_response(error: errors.DomainError) -> JsonResponse:
    return JsonResponse(build_error_response(error).data, status=error.status_code)


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return _build_django_response(errors.DomainError())


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return _build_django_response(errors.NotFoundError())


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return _build_django_response(errors.ServerError())
