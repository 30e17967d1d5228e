from datetime import date

from django.db import transaction
from django.utils import timezone

from cabas.accounts.codes import send_code
from cabas.accounts.emails import save_user_with_email
from cabas.accounts.errors import (
    CarRequiredError,
    InvalidBirthDateError,
    UnderAgeError,
    UnknownReferralCodeError,
)
from cabas.accounts.models import LIVE_STATUSES, CodePurpose, Role, User, UserStatus
from cabas.accounts.phones import check_phone_available

MIN_AGE_YEARS = 18
MAX_AGE_YEARS = 120


def sign_up_deliverer(
    *,
    email: str,
    password: str,
    first_name: str,
    birth_date: date,
    phone: str,
    has_car: bool,
    language: str,
    referral_code: str | None = None,
) -> User:
    """Create an unverified deliverer, and send a verification code to `phone`."""
    _check_age(birth_date)
    if not has_car:
        raise CarRequiredError
    user = User(
        role=Role.DELIVERER,
        status=UserStatus.PENDING_PHONE,
        first_name=first_name,
        birth_date=birth_date,
        phone=phone,
        has_car=has_car,
        language=language,
        referred_by=_find_referrer(referral_code or ""),
    )
    user.set_password(password)
    with transaction.atomic():
        save_user_with_email(user=user, email=email)
        check_phone_available(phone)
        send_code(user=user, purpose=CodePurpose.VERIFY_PHONE, phone=phone)
    return user


def _check_age(birth_date: date) -> None:
    today = timezone.localdate()
    is_before_birthday = (today.month, today.day) < (birth_date.month, birth_date.day)
    age_years = today.year - birth_date.year - int(is_before_birthday)
    if age_years < MIN_AGE_YEARS:
        raise UnderAgeError
    if age_years > MAX_AGE_YEARS:
        raise InvalidBirthDateError


def _find_referrer(referral_code: str) -> User | None:
    normalized_code = "".join(referral_code.split()).upper()
    if not normalized_code:
        return None
    try:
        return User.objects.get(
            referral_code=normalized_code, role=Role.DELIVERER, status__in=LIVE_STATUSES
        )
    except User.DoesNotExist as error:
        raise UnknownReferralCodeError from error
