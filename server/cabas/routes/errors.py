from django.utils.translation import gettext_lazy as _

from cabas.core.errors import ConflictError


class RouteLimitError(ConflictError):
    code = "route_limit"
    message = _("You can save up to 6 routes. Delete one to add another.")
