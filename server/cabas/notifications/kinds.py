"""What can be notified. Text is rendered when read, and never names a person."""

from typing import NamedTuple

from django.db import models
from django.utils.translation import gettext_lazy as _
from django_stubs_ext import StrPromise


class NotificationCategory(models.TextChoices):
    DELIVERIES = "deliveries"
    ROUTES = "routes"
    WALLET = "wallet"
    REWARDS = "rewards"
    SUPPORT = "support"
    SECURITY = "security"


OPTIONAL_CATEGORIES = [
    category for category in NotificationCategory if category != NotificationCategory.SECURITY
]


class NotificationKind(models.TextChoices):
    ROUTE_ALERT = "route_alert"
    ORDER_READY = "order_ready"
    PICKUP_REMINDER = "pickup_reminder"
    PICKUP_CONFIRMED = "pickup_confirmed"
    BOOKING_CANCELLED = "booking_cancelled"
    BOOKING_EXPIRED = "booking_expired"
    BOOKING_RELEASED = "booking_released"
    DELIVERY_FAILED = "delivery_failed"
    HANDOVER_UNLOCKED = "handover_unlocked"
    TIP_RECEIVED = "tip_received"
    REFERRAL_BONUS = "referral_bonus"
    WALLET_ADJUSTED = "wallet_adjusted"
    WITHDRAWAL_PAID = "withdrawal_paid"
    WITHDRAWAL_FAILED = "withdrawal_failed"
    BANK_ACCOUNT_CHANGED = "bank_account_changed"
    ACCOUNT_SUSPENDED = "account_suspended"
    ACCOUNT_REINSTATED = "account_reinstated"
    BADGE_EARNED = "badge_earned"
    SUPPORT_REPLY = "support_reply"
    SUPPORT_REQUEST = "support_request"
    ORDER_BOOKED = "order_booked"
    ORDER_RELEASED = "order_released"
    ORDER_COLLECTED = "order_collected"
    ORDER_DELIVERED = "order_delivered"
    ORDER_FAILED = "order_failed"
    ORDER_EXPIRED = "order_expired"
    ORDER_CANCELLED = "order_cancelled"
    ORDER_UNBOOKED = "order_unbooked"


class NotificationTemplate(NamedTuple):
    category: NotificationCategory
    title: StrPromise
    body: StrPromise


TEMPLATES = {
    NotificationKind.ROUTE_ALERT: NotificationTemplate(
        NotificationCategory.ROUTES,
        _("New delivery on your way"),
        _("%(store_name)s offers %(amount)s along “%(route_name)s”."),
    ),
    NotificationKind.ORDER_READY: NotificationTemplate(
        NotificationCategory.DELIVERIES,
        _("Order ready for pickup"),
        _("Order %(order_ref)s is waiting for you at %(store_name)s."),
    ),
    NotificationKind.PICKUP_REMINDER: NotificationTemplate(
        NotificationCategory.DELIVERIES,
        _("Pickup coming up"),
        _("Remember to collect order %(order_ref)s at %(store_name)s."),
    ),
    NotificationKind.PICKUP_CONFIRMED: NotificationTemplate(
        NotificationCategory.DELIVERIES,
        _("Pickup confirmed"),
        _("The address for order %(order_ref)s is now in the app."),
    ),
    NotificationKind.BOOKING_CANCELLED: NotificationTemplate(
        NotificationCategory.DELIVERIES,
        _("Delivery cancelled"),
        _("Order %(order_ref)s from %(store_name)s was cancelled."),
    ),
    NotificationKind.BOOKING_EXPIRED: NotificationTemplate(
        NotificationCategory.DELIVERIES,
        _("Booking expired"),
        _("Order %(order_ref)s from %(store_name)s was not collected in time."),
    ),
    NotificationKind.BOOKING_RELEASED: NotificationTemplate(
        NotificationCategory.DELIVERIES,
        _("Booking released"),
        _("You no longer need to collect order %(order_ref)s."),
    ),
    NotificationKind.DELIVERY_FAILED: NotificationTemplate(
        NotificationCategory.DELIVERIES,
        _("Delivery not completed"),
        _("Please take order %(order_ref)s back to %(store_name)s."),
    ),
    NotificationKind.HANDOVER_UNLOCKED: NotificationTemplate(
        NotificationCategory.DELIVERIES,
        _("Handover unlocked"),
        _("The recipient of order %(order_ref)s has a new code."),
    ),
    NotificationKind.TIP_RECEIVED: NotificationTemplate(
        NotificationCategory.WALLET,
        _("Tip received"),
        _("%(amount)s from %(store_name)s is in your wallet."),
    ),
    NotificationKind.REFERRAL_BONUS: NotificationTemplate(
        NotificationCategory.WALLET, _("Referral bonus"), _("%(amount)s was added to your wallet.")
    ),
    NotificationKind.WALLET_ADJUSTED: NotificationTemplate(
        NotificationCategory.WALLET,
        _("Wallet adjusted"),
        _("Support adjusted your balance by %(amount)s."),
    ),
    NotificationKind.WITHDRAWAL_PAID: NotificationTemplate(
        NotificationCategory.WALLET,
        _("Transfer paid"),
        _("%(amount)s was sent to your bank account."),
    ),
    NotificationKind.WITHDRAWAL_FAILED: NotificationTemplate(
        NotificationCategory.WALLET,
        _("Transfer failed"),
        _("Your bank refused the transfer. %(amount)s is back in your wallet."),
    ),
    NotificationKind.BANK_ACCOUNT_CHANGED: NotificationTemplate(
        NotificationCategory.SECURITY,
        _("Bank account changed"),
        _("If you did not make this change, contact support now."),
    ),
    NotificationKind.ACCOUNT_SUSPENDED: NotificationTemplate(
        NotificationCategory.SECURITY,
        _("Account suspended"),
        _("You cannot book deliveries for now. You can still withdraw your money."),
    ),
    NotificationKind.ACCOUNT_REINSTATED: NotificationTemplate(
        NotificationCategory.SECURITY, _("Account reinstated"), _("You can book deliveries again.")
    ),
    NotificationKind.BADGE_EARNED: NotificationTemplate(
        NotificationCategory.REWARDS, _("New badge"), _("You earned a badge. Come and see it!")
    ),
    NotificationKind.SUPPORT_REPLY: NotificationTemplate(
        NotificationCategory.SUPPORT,
        _("Support replied"),
        _("You have a new message from support."),
    ),
    NotificationKind.SUPPORT_REQUEST: NotificationTemplate(
        NotificationCategory.SUPPORT,
        _("New support request"),
        _("A conversation is waiting for an answer."),
    ),
    NotificationKind.ORDER_BOOKED: NotificationTemplate(
        NotificationCategory.DELIVERIES,
        _("Deliverer found"),
        _("Order %(order_ref)s is booked. Mark it ready once it is packed."),
    ),
    NotificationKind.ORDER_RELEASED: NotificationTemplate(
        NotificationCategory.DELIVERIES,
        _("Deliverer withdrew"),
        _("Order %(order_ref)s is open to other deliverers again."),
    ),
    NotificationKind.ORDER_COLLECTED: NotificationTemplate(
        NotificationCategory.DELIVERIES,
        _("Order collected"),
        _("Order %(order_ref)s is on its way."),
    ),
    NotificationKind.ORDER_DELIVERED: NotificationTemplate(
        NotificationCategory.DELIVERIES,
        _("Order delivered"),
        _("Order %(order_ref)s reached your customer."),
    ),
    NotificationKind.ORDER_FAILED: NotificationTemplate(
        NotificationCategory.DELIVERIES,
        _("Delivery failed"),
        _("Order %(order_ref)s is coming back to the store."),
    ),
    NotificationKind.ORDER_EXPIRED: NotificationTemplate(
        NotificationCategory.DELIVERIES,
        _("Order expired"),
        _("Order %(order_ref)s was not collected. You can publish it again."),
    ),
    NotificationKind.ORDER_CANCELLED: NotificationTemplate(
        NotificationCategory.DELIVERIES,
        _("Order cancelled"),
        _("Support cancelled order %(order_ref)s."),
    ),
    NotificationKind.ORDER_UNBOOKED: NotificationTemplate(
        NotificationCategory.DELIVERIES,
        _("No deliverer yet"),
        _("Raise the tip or move the window of order %(order_ref)s."),
    ),
}
