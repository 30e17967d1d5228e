from contextlib import suppress

from django.conf import settings
from django.http import HttpRequest, HttpResponse, HttpResponseRedirect
from django.shortcuts import render
from django.utils import timezone, translation
from django.views.decorators.cache import never_cache
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_http_methods

from cabas.core.errors import ConflictError
from cabas.deliveries.models import Delivery, DeliveryStatus
from cabas.ratings.models import RatingSource
from cabas.ratings.services import rate_deliverer
from cabas.tracking.forms import STAR_VALUES, RatingForm
from cabas.tracking.progress import HEADINGS, list_steps
from cabas.tracking.selectors import estimate_arrival_minutes, find_tracked_delivery

PRIVACY_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; font-src 'self'; img-src data:; "
        "form-action 'self'"
    ),
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex, nofollow",
}


@csrf_exempt  # The secret `token` is the only credential: the page uses no cookie.
@never_cache
@require_http_methods(["GET", "HEAD", "POST"])
def show_tracking_page(request: HttpRequest, token: str) -> HttpResponse:
    """Respond in the language of the `lang` parameter, else that of the browser."""
    if request.GET.get("lang") in dict(settings.LANGUAGES):
        translation.activate(request.GET["lang"])
    delivery = find_tracked_delivery(token=token)
    if delivery is None:
        response = render(request, "tracking/expired.html", status=404)
    elif request.method == "POST":
        response = _submit_rating(request, delivery)
    else:
        response = _render_delivery(request, delivery, RatingForm())
    for name, value in PRIVACY_HEADERS.items():
        response[name] = value
    return response


def _submit_rating(request: HttpRequest, delivery: Delivery) -> HttpResponse:
    form = RatingForm(request.POST)
    if not form.is_valid():
        return _render_delivery(request, delivery, form, status=422)
    # After a refusal the page shows its cause: the first rating, or an undelivered order.
    with suppress(ConflictError):
        rate_deliverer(delivery=delivery, source=RatingSource.RECIPIENT, **form.cleaned_data)
    return HttpResponseRedirect(request.get_full_path(), status=303)


def _render_delivery(
    request: HttpRequest, delivery: Delivery, form: RatingForm, *, status: int = 200
) -> HttpResponse:
    # The template gets single fields, never the delivery with its address, phone and code.
    context = {
        "status": delivery.status,
        "heading": HEADINGS[DeliveryStatus(delivery.status)],
        "store_name": delivery.store.name,
        "window_start": delivery.window_start,
        "window_end": delivery.window_end,
        "deliverer_name": delivery.deliverer.first_name if delivery.deliverer else "",
        "steps": list_steps(delivery),
        "arrival_minutes": estimate_arrival_minutes(delivery=delivery),
        "rating": delivery.ratings.filter(source=RatingSource.RECIPIENT).first(),
        "form": form,
        "star_values": STAR_VALUES,
    }
    with timezone.override(delivery.store.time_zone):
        return render(request, "tracking/delivery.html", context, status=status)
