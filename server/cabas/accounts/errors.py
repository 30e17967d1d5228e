from django.utils.translation import gettext_lazy as _

from cabas.core.errors import ForbiddenError, InvalidInputError, UnauthenticatedError


class PhoneNotVerifiedError(ForbiddenError):
    code = "phone_not_verified"
    message = _("Confirm your phone number first.")


class InvalidCredentialsError(UnauthenticatedError):
    code = "invalid_credentials"
    message = _("The e-mail or password is incorrect.")


class AccountClosedError(ForbiddenError):
    code = "account_closed"
    message = _("This account has been closed. Contact your Cabas administrator.")


class WrongPasswordError(InvalidInputError):
    code = "wrong_password"
    field = "password"
    message = _("This is not your current password.")


class UnderAgeError(InvalidInputError):
    code = "under_age"
    field = "birth_date"
    message = _("You must be 18 or older to deliver with Cabas.")


class InvalidBirthDateError(InvalidInputError):
    field = "birth_date"
    message = _("Check your date of birth.")


class CarRequiredError(InvalidInputError):
    code = "car_required"
    field = "has_car"
    message = _("You need a car to deliver with Cabas.")


class EmailTakenError(InvalidInputError):
    code = "email_taken"
    field = "email"
    message = _("An account already uses this e-mail.")


class PhoneTakenError(InvalidInputError):
    code = "phone_taken"
    field = "phone"
    message = _("An account already uses this phone number.")


class UnknownReferralCodeError(InvalidInputError):
    code = "unknown_referral_code"
    field = "referral_code"
    message = _("We don’t know this referral code. Check it with your friend.")


class InvalidCodeError(InvalidInputError):
    code = "invalid_verification_code"
    field = "code"
    message = _("This code is incorrect. Check the SMS and try again.")


class ExpiredCodeError(InvalidInputError):
    code = "verification_code_expired"
    field = "code"
    message = _("This code no longer works. Ask for a new one.")


class InvalidResetCodeError(InvalidCodeError):
    """Covers an unknown account and an expired code too, so that it reveals no account."""

    message = _("This code is incorrect or no longer works.")
