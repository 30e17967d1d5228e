from cabas.core.money import format_cents
from cabas.notifications.kinds import TEMPLATES, NotificationKind, NotificationTemplate
from cabas.notifications.models import Notification


def get_template(notification: Notification) -> NotificationTemplate:
    return TEMPLATES[NotificationKind(notification.kind)]


def render_title(notification: Notification) -> str:
    return str(get_template(notification).title)


def render_body(notification: Notification) -> str:
    params = dict(notification.params)
    if "amount_cents" in params:
        params["amount"] = format_cents(params["amount_cents"])
    return str(get_template(notification).body) % params
