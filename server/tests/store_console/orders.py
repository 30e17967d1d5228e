from datetime import timedelta

from django.utils import timezone


def build_order_body(**overrides):
    window_start = (timezone.now() + timedelta(hours=3)).replace(microsecond=0)
    return {
        "orderRef": "48213",
        "recipientName": "Léa Moreau",
        "recipientPhone": "06 12 34 56 78",
        "address": "8 rue des Tilleuls",
        "postalCode": "44700",
        "town": "Orvault",
        "windowStart": window_start.isoformat(),
        "windowEnd": (window_start + timedelta(hours=2)).isoformat(),
        "bags": 3,
        "weightClass": "medium",
        "tipCents": 600,
        **overrides,
    }
