from django.utils.translation import gettext_lazy as _

from cabas.core.errors import InvalidInputError, PayloadTooLargeError


class FileTooLargeError(PayloadTooLargeError):
    message = _("This file is over 2 MB. Split it into smaller files.")


class UnreadableFileError(InvalidInputError):
    code = "unreadable_file"
    field = "file"


class TooManyRowsError(InvalidInputError):
    code = "too_many_rows"
    field = "file"
    message = _("This file has more than 2,000 orders. Split it into smaller files.")


class InvalidRowsError(InvalidInputError):
    code = "invalid_rows"
    field = "file"
