from django.utils.translation import gettext_lazy as _

from cabas.core.errors import ForbiddenError


class PhoneNotVerifiedError(ForbiddenError):
    code = "phone_not_verified"
    message = _("Confirm your phone number first.")
