"""Six-digit codes sent by SMS, for phone verification and password reset."""

import secrets
from datetime import timedelta

from django.db import transaction
from django.db.models import F
from django.utils import timezone, translation
from django.utils.translation import gettext_lazy as _

from cabas.accounts.errors import ExpiredCodeError, InvalidCodeError
from cabas.accounts.models import CodePurpose, User, VerificationCode
from cabas.accounts.rate_limits import CODES_PER_PHONE, DAILY_CODES_PER_USER
from cabas.core.hashing import compute_digest
from cabas.core.rate_limits import consume_rate_limit
from cabas.sms.services import enqueue_sms

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_CODE_ATTEMPT_COUNT = 5

SMS_BODY_BY_PURPOSE = {
    CodePurpose.VERIFY_PHONE: _("%(code)s is your Cabas code. It is valid for 10 minutes."),
    CodePurpose.RESET_PASSWORD: _(
        "%(code)s is your code to reset your Cabas password. Never share it."
    ),
}


def _hash_code(user: User, code: str) -> str:
    return compute_digest("verification-code", f"{user.id}:{code}")


@transaction.atomic
def send_code(*, user: User, purpose: CodePurpose, phone: str) -> None:
    """Send a new code to `phone`. It replaces the previous code of `user` for `purpose`."""
    consume_rate_limit(DAILY_CODES_PER_USER, str(user.id))
    consume_rate_limit(CODES_PER_PHONE, phone)
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    VerificationCode.objects.filter(user=user, purpose=purpose).delete()
    VerificationCode.objects.create(
        user=user,
        purpose=purpose,
        phone=phone,
        code_digest=_hash_code(user, code),
        expires_at=timezone.now() + CODE_LIFETIME,
    )
    with translation.override(user.language):
        enqueue_sms(to=phone, body=SMS_BODY_BY_PURPOSE[purpose] % {"code": code})


def check_code(*, user: User, purpose: CodePurpose, code: str) -> VerificationCode:
    """Count one attempt, and return the stored code if it equals `code`.

    Call it outside a transaction: the attempt must stay counted when the error is raised.
    """
    stored_codes = VerificationCode.objects.filter(user=user, purpose=purpose)
    is_counted = stored_codes.filter(
        expires_at__gt=timezone.now(), attempt_count__lt=MAX_CODE_ATTEMPT_COUNT
    ).update(attempt_count=F("attempt_count") + 1)
    if not is_counted:
        raise ExpiredCodeError
    stored_code = stored_codes.filter(code_digest=_hash_code(user, code)).first()
    if stored_code is None:
        raise InvalidCodeError
    return stored_code


def redeem_code(stored_code: VerificationCode) -> None:
    """Delete `stored_code`, or raise `ExpiredCodeError` if it was redeemed or replaced since."""
    deleted_count, _counts = stored_code.delete()
    if not deleted_count:
        raise ExpiredCodeError
