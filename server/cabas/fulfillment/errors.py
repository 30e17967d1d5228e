from django.utils.translation import gettext_lazy as _

from cabas.core.errors import ConflictError, ForbiddenError, InvalidInputError, NotFoundError


class AlreadyBookedError(ConflictError):
    code = "already_booked"
    message = _("Already taken. Another deliverer booked this delivery first.")


class BookingLimitError(ConflictError):
    code = "booking_limit"
    message = _("You have reached the limit of 3 active deliveries. Finish or cancel one first.")


class BookingClosedError(ConflictError):
    code = "booking_closed"
    message = _("This delivery can no longer be booked.")


class DelivererSuspendedError(ForbiddenError):
    code = "account_suspended"
    message = _("Your account is suspended, so you cannot book deliveries.")


class BookingNotFoundError(NotFoundError):
    code = "booking_not_found"
    message = _("This delivery is not among your bookings.")


class OrderNotReadyError(ConflictError):
    code = "order_not_ready"
    message = _("The store has not marked this order ready. Ask the staff to scan your QR code.")


class InvalidPickupTokenError(InvalidInputError):
    code = "invalid_pickup_token"
    field = "pickup_token"
    message = _("This QR code is not valid, or its booking was cancelled.")


class PickupNotFoundError(NotFoundError):
    code = "pickup_not_found"
    message = _("This QR code is not for one of your store’s orders.")


class InvalidHandoverCodeError(InvalidInputError):
    code = "invalid_handover_code"
    field = "code"
    message = _("That code is not right.")


class HandoverLockedError(ConflictError):
    code = "handover_locked"
    message = _("Too many wrong codes. Support will help you finish in the chat.")


class ResendLimitError(ConflictError):
    code = "resend_limit"
    message = _("The code has already been sent again twice. Contact support for help.")


class OrderRefTakenError(ConflictError):
    code = "order_ref_taken"
    field = "order_ref"
    message = _("An order in progress already has this number.")


class TipNotHigherError(InvalidInputError):
    code = "tip_not_higher"
    field = "tip_cents"
    message = _("The new tip must be higher than the current one.")


class OrderAlreadyReadyError(ConflictError):
    code = "invalid_status"
    message = _("This order is ready for pickup. Contact support to cancel it.")


class DelivererDeletedError(ConflictError):
    code = "deliverer_deleted"
    message = _("This deliverer has deleted their account.")
