"""The recipient's SMS, in the store's language and time zone.

The handover code is the only run of 4 digits outside the link, so that a phone's code detection
finds nothing else. The templates keep to the GSM alphabet, which fits 160 characters in a segment.
"""

import re
from collections.abc import Iterable
from zoneinfo import ZoneInfo

from django.conf import settings
from django.utils import translation
from django.utils.translation import gettext_lazy as _
from django_stubs_ext import StrPromise

from cabas.deliveries.models import Delivery
from cabas.sms.services import enqueue_sms_batch

PUBLISHED_SMS = _("%(store)s: delivery on %(window)s. Code for the driver: %(code)s. %(link)s")
WINDOW_CHANGED_SMS = _(
    "%(store)s: delivery moved to %(window)s. Code for the driver: %(code)s. %(link)s"
)
COLLECTED_SMS = _("%(store)s: your order is on its way. Code for the driver: %(code)s. %(link)s")
NEW_CODE_SMS = _("%(store)s: your new code for the driver is %(code)s. %(link)s")
CANCELLED_SMS = _("%(store)s: your delivery on %(window)s is cancelled. Please contact the store.")
EXPIRED_SMS = _(
    "%(store)s: no driver could deliver your order on %(window)s. Please contact the store."
)


def send_recipient_sms(*, deliveries: Iterable[Delivery], template: StrPromise) -> None:
    enqueue_sms_batch(
        messages=[
            (delivery.recipient_phone, _render_sms(delivery, template)) for delivery in deliveries
        ]
    )


def _render_sms(delivery: Delivery, template: StrPromise) -> str:
    with translation.override(delivery.store.language):
        return template % {
            "store": _split_digit_runs(delivery.store.name),
            "window": _format_window(delivery),
            "code": delivery.handover_code,
            "link": f"{settings.PUBLIC_URL}/t/{delivery.tracking_token}",
        }


def _format_window(delivery: Delivery) -> str:
    """Return the window without its year, for example "12/01 18:00-20:00"."""
    time_zone = ZoneInfo(delivery.store.time_zone)
    start = delivery.window_start.astimezone(time_zone)
    end = delivery.window_end.astimezone(time_zone)
    return f"{start:%d/%m %H:%M}-{end:%H:%M}"


def _split_digit_runs(text: str) -> str:
    """Write each run of 4 or more digits in pairs: "Cave 1789" becomes "Cave 17 89"."""
    return re.sub(r"\d{4,}", lambda run: " ".join(re.findall(r"\d\d?", run.group())), text)
