from django.utils.translation import gettext_lazy as _

from cabas.core.errors import ConflictError, InvalidInputError, PayloadTooLargeError


class EmptyMessageError(InvalidInputError):
    code = "empty_message"
    message = _("Write a message or add a photo.")
    field = "text"


class InvalidPhotoError(InvalidInputError):
    code = "invalid_photo"
    message = _("This file is not a photo that we can read. Send a JPEG, PNG or WebP image.")
    field = "photo"


class PhotoFileTooLargeError(PayloadTooLargeError):
    code = "photo_too_large"
    message = _("This photo is too large. The limit is 10 MB.")
    field = "photo"


class PhotoResolutionTooHighError(InvalidInputError):
    code = "photo_resolution_too_high"
    message = _("This photo is too large. The limit is 50 megapixels.")
    field = "photo"


class ThreadChangedError(ConflictError):
    code = "thread_changed"
    message = _("A new message has just arrived. Read it before you resolve the conversation.")
