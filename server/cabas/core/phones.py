import phonenumbers
from django.core.exceptions import ValidationError
from django.utils.translation import gettext as _
from phonenumbers import PhoneNumberFormat, PhoneNumberType

DEFAULT_REGION = "FR"
SMS_CAPABLE_TYPES = {PhoneNumberType.MOBILE, PhoneNumberType.FIXED_LINE_OR_MOBILE}


def parse_mobile_phone(text: str) -> str:
    """Return `text` in E.164, or raise `ValidationError` unless the number can receive an SMS."""
    invalid_message = _("Enter a valid mobile number, such as 06 12 34 56 78.")
    try:
        number = phonenumbers.parse(text, DEFAULT_REGION)
    except phonenumbers.NumberParseException as error:
        raise ValidationError(invalid_message) from error
    if not phonenumbers.is_valid_number(number):
        raise ValidationError(invalid_message)
    if phonenumbers.number_type(number) not in SMS_CAPABLE_TYPES:
        raise ValidationError(_("Enter a mobile number: the code is sent by SMS."))
    return phonenumbers.format_number(number, PhoneNumberFormat.E164)
