from time import perf_counter

from django.http import HttpRequest, HttpResponse
from django_structlog.middlewares import RequestMiddleware
from structlog.contextvars import bind_contextvars, get_contextvars

START_TIME_KEY = "cabas.start_time"


class RequestLogMiddleware(RequestMiddleware):
    """Logs one line a request, and returns its id in the `X-Request-ID` header."""

    def prepare(self, request: HttpRequest) -> None:
        request.META[START_TIME_KEY] = perf_counter()
        super().prepare(request)

    def handle_response(self, request: HttpRequest, response: HttpResponse) -> None:
        response["X-Request-ID"] = get_contextvars()["request_id"]
        duration_seconds = perf_counter() - request.META[START_TIME_KEY]
        bind_contextvars(duration_ms=round(duration_seconds * 1000, 1))
        super().handle_response(request, response)

    @staticmethod
    def format_request(request: HttpRequest) -> str:
        """Name the URL pattern: paths hold tokens, and queries hold positions and search text."""
        match = request.resolver_match
        return f"{request.method} /{match.route}" if match else f"{request.method} (no route)"
