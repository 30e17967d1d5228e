from collections.abc import Callable

from django.http import HttpRequest, HttpResponse
from django.utils import translation

ADMIN_PATH = "/admin/"

Handler = Callable[[HttpRequest], HttpResponse]


def use_english_in_admin(get_response: Handler) -> Handler:
    """Our admin labels exist in English only, so Django's own text must not be translated."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        if request.path.startswith(ADMIN_PATH):
            translation.activate("en")
        return get_response(request)

    return handle_request
