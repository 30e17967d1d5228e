from django.conf import settings
from django.db import IntegrityError, transaction

from cabas.accounts.codes import check_code, redeem_code, send_code
from cabas.accounts.errors import PhoneTakenError
from cabas.accounts.locks import lock_undeleted_user, lock_user
from cabas.accounts.models import LIVE_STATUSES, CodePurpose, User, UserStatus, VerifiedPhone
from cabas.accounts.passwords import check_current_password
from cabas.core.hashing import compute_digest
from cabas.core.live import Topic, get_user_group, publish_change


def hash_phone(phone: str) -> str:
    return compute_digest("verified-phone", phone, secret=settings.PHONE_HASH_KEY)


def check_phone_available(phone: str) -> None:
    if User.objects.filter(phone=phone, status__in=LIVE_STATUSES).exists():
        raise PhoneTakenError


@transaction.atomic
def send_sign_up_code(*, user: User, phone: str | None = None) -> User:
    """Send a new code to an unverified `user`. `phone` corrects the number given at sign-up."""
    user = lock_user(user.id)
    if user.status != UserStatus.PENDING_PHONE:
        return user
    user.phone = phone or user.phone
    check_phone_available(user.phone)
    user.save(update_fields=["phone"])
    send_code(user=user, purpose=CodePurpose.VERIFY_PHONE, phone=user.phone)
    return user


def request_phone_change(*, user: User, phone: str, password: str) -> None:
    """Send a code to `phone`. The current phone stays in use until `verify_phone` succeeds."""
    check_current_password(user=user, password=password)
    check_phone_available(phone)
    send_code(user=user, purpose=CodePurpose.VERIFY_PHONE, phone=phone)


def verify_phone(*, user: User, code: str) -> User:
    """Make the phone that received `code` the verified phone of `user`."""
    stored_code = check_code(user=user, purpose=CodePurpose.VERIFY_PHONE, code=code)
    with transaction.atomic():
        user = lock_undeleted_user(user.id)
        redeem_code(stored_code)
        # A reset code sent to the previous phone must stop working.
        user.verification_codes.all().delete()
        user.phone = stored_code.phone
        if user.status == UserStatus.PENDING_PHONE:
            user.status = UserStatus.ACTIVE
        try:
            user.save(update_fields=["phone", "status"])
        except IntegrityError as error:
            raise PhoneTakenError from error
        VerifiedPhone.objects.get_or_create(user=user, phone_hash=hash_phone(user.phone))
        publish_change(get_user_group(user.id), Topic.ACCOUNT)
    return user
