"""Refusals raised by services. The API renders each as `{code, message, fieldErrors?}`."""

from django.utils.translation import gettext_lazy as _
from django_stubs_ext import StrOrPromise


class DomainError(Exception):
    """A refusal whose `message` is text for the user and whose `field` names the input at fault."""

    status_code = 400
    code = "bad_request"
    message: StrOrPromise = _("This request could not be understood.")
    field: str | None = None

    def __init__(self, message: StrOrPromise | None = None, *, field: str | None = None) -> None:
        super().__init__(self.code)
        self.message = message or self.message
        self.field = field or self.field


class UnauthenticatedError(DomainError):
    status_code = 401
    code = "not_authenticated"
    message = _("Please log in again.")


class ForbiddenError(DomainError):
    status_code = 403
    code = "forbidden"
    message = _("Your account does not have access to this.")


class NotFoundError(DomainError):
    status_code = 404
    code = "not_found"
    message = _("We could not find this. It may no longer be available.")


class ConflictError(DomainError):
    status_code = 409
    code = "conflict"
    message = _("This has changed in the meantime. Refresh and try again.")


class PayloadTooLargeError(DomainError):
    status_code = 413
    code = "payload_too_large"
    message = _("This is too large to send.")


class InvalidInputError(DomainError):
    status_code = 422
    code = "invalid_input"
    message = _("Some details are missing or not valid.")


class MalformedBodyError(InvalidInputError):
    code = "malformed_body"
    message = _("This request could not be understood.")


class IdempotencyKeyReusedError(InvalidInputError):
    code = "idempotency_key_reused"
    message = _("This request was already sent with different details.")


class RateLimitedError(DomainError):
    status_code = 429
    code = "rate_limited"
    message = _("Too many attempts. Please wait a few minutes and try again.")


class ServerError(DomainError):
    status_code = 500
    code = "server_error"
    message = _("Something went wrong on our side. Please try again.")
