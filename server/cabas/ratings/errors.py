from django.utils.translation import gettext_lazy as _

from cabas.core.errors import ConflictError


class NotDeliveredError(ConflictError):
    code = "not_delivered"
    message = _("You can rate the deliverer once the order is delivered.")


class AlreadyRatedError(ConflictError):
    code = "already_rated"
    message = _("This delivery has already been rated.")
