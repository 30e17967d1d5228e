"""A user's copy of their own data. It holds nothing about recipients or other users."""

from typing import Any

from django.db.models import F
from django.utils import timezone

from cabas.accounts.models import User
from cabas.notifications.models import MutedCategory
from cabas.support.models import ChatMessage
from cabas.wallet.selectors import find_bank_account

ACCOUNT_FIELDS = (
    "id",
    "role",
    "status",
    "suspension_reason",
    "email",
    "phone",
    "first_name",
    "birth_date",
    "has_car",
    "vehicle_description",
    "fuel_cost_cents_per_km",
    "language",
    "referral_code",
    "created_at",
)
DELIVERY_FIELDS = (
    "order_ref",
    "status",
    "postal_code",
    "town",
    "tip_cents",
    "booked_at",
    "collected_at",
    "delivered_at",
)


def export_user_data(*, user: User) -> dict[str, Any]:
    sections = {
        "sessions": user.auth_tokens.values("created_at", "last_used_at"),
        "routes": user.routes.values(),
        "deliveries": user.deliveries.values(*DELIVERY_FIELDS, store_name=F("store__name")),
        "late_cancellations": user.late_cancellations.values("created_at"),
        "ratings": user.ratings.values("source", "stars", "comment", "created_at"),
        "wallet_transactions": user.wallet_transactions.values(
            "type", "status", "amount_cents", "reason", "created_at"
        ),
        "notifications": user.notifications.values("kind", "params", "created_at", "read_at"),
        "chat_messages": ChatMessage.objects.filter(thread__user=user).values(
            "kind", "text", "reason", "photo", "created_at"
        ),
    }
    return {
        "exported_at": timezone.now(),
        "account": {field: getattr(user, field) for field in ACCOUNT_FIELDS},
        "bank_account": _export_bank_account(user),
        **{name: list(rows.order_by("created_at")) for name, rows in sections.items()},
        "badges": list(user.badges.order_by("earned_at").values("code", "earned_at")),
        "muted_notification_categories": list(
            MutedCategory.objects.filter(user=user).values_list("category", flat=True)
        ),
    }


def _export_bank_account(user: User) -> dict[str, str] | None:
    bank_account = find_bank_account(user=user)
    if bank_account is None:
        return None
    return {"masked_iban": bank_account.masked_iban, "holder_name": bank_account.holder_name}
