from django.utils.translation import gettext_lazy as _

from cabas.core.errors import ConflictError


class InvalidTransitionError(ConflictError):
    code = "invalid_status"
    message = _("This is no longer possible: the delivery’s status has changed.")
