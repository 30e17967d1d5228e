from django.utils.translation import gettext_lazy as _

from cabas.core.errors import InvalidInputError


class SearchOriginRequiredError(InvalidInputError):
    message = _("Share your location, enter a postal code or choose a route.")
