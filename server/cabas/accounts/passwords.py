from contextlib import suppress

from django.contrib.auth.backends import ModelBackend
from django.db import transaction

from cabas.accounts.codes import check_code, redeem_code, send_code
from cabas.accounts.errors import (
    AccountClosedError,
    ExpiredCodeError,
    InvalidCodeError,
    InvalidCredentialsError,
    InvalidResetCodeError,
    WrongPasswordError,
)
from cabas.accounts.locks import lock_user
from cabas.accounts.models import LIVE_STATUSES, AuthToken, CodePurpose, Role, User, UserStatus
from cabas.accounts.rate_limits import LOGINS_PER_EMAIL, PASSWORD_CHECKS_PER_USER, RESETS_PER_EMAIL
from cabas.accounts.tasks import send_password_reset_mail
from cabas.accounts.tokens import revoke_user_tokens
from cabas.core.errors import RateLimitedError
from cabas.core.rate_limits import consume_rate_limit, reset_rate_limit


def authenticate_user(*, email: str, password: str) -> User:
    """Return the app user with these credentials. The refusal never reveals which one is wrong."""
    consume_rate_limit(LOGINS_PER_EMAIL, email)
    user = ModelBackend().authenticate(None, username=email, password=password)
    if user is None or user.role == Role.OPERATOR or user.status == UserStatus.DELETED:
        raise InvalidCredentialsError
    reset_rate_limit(LOGINS_PER_EMAIL, email)
    if user.is_closed:
        raise AccountClosedError
    return user


def check_current_password(*, user: User, password: str) -> None:
    """Raise `WrongPasswordError` unless `password` is that of `user`.

    Call it outside a transaction: the attempt must stay counted when the error is raised.
    """
    consume_rate_limit(PASSWORD_CHECKS_PER_USER, str(user.id))
    if not user.check_password(password):
        raise WrongPasswordError
    reset_rate_limit(PASSWORD_CHECKS_PER_USER, str(user.id))


def revoke_credentials(*, user: User, kept_token: AuthToken | None = None) -> None:
    """Revoke every code and every session but `kept_token`, and reset the login limit."""
    user.verification_codes.all().delete()
    revoke_user_tokens(user=user, kept_token=kept_token)
    reset_rate_limit(LOGINS_PER_EMAIL, user.email)


def change_password(*, auth_token: AuthToken, password: str, new_password: str) -> None:
    check_current_password(user=auth_token.user, password=password)
    _replace_password(auth_token.user, new_password, kept_token=auth_token)


def request_password_reset(*, email: str) -> None:
    """Send a code to a deliverer, or a link to staff or an agent. Silent for any other `email`."""
    consume_rate_limit(RESETS_PER_EMAIL, email)
    user = User.objects.filter(email=email, status__in=LIVE_STATUSES).first()
    if user is None or user.role == Role.OPERATOR or user.is_closed:
        return
    if user.role == Role.DELIVERER:
        # Reporting the phone's limit would reveal that the account exists.
        with suppress(RateLimitedError):
            send_code(user=user, purpose=CodePurpose.RESET_PASSWORD, phone=user.phone)
    else:
        transaction.on_commit(lambda: send_password_reset_mail.delay(str(user.id)), robust=True)


def reset_password(*, email: str, code: str, new_password: str) -> User:
    try:
        user = User.objects.get(email=email, status__in=LIVE_STATUSES)
        stored_code = check_code(user=user, purpose=CodePurpose.RESET_PASSWORD, code=code)
    except (User.DoesNotExist, ExpiredCodeError, InvalidCodeError) as error:
        raise InvalidResetCodeError from error
    with transaction.atomic():
        user = lock_user(user.id)
        redeem_code(stored_code)
        _replace_password(user, new_password)
    return user


@transaction.atomic
def _replace_password(user: User, new_password: str, kept_token: AuthToken | None = None) -> None:
    user.set_password(new_password)
    user.save(update_fields=["password"])
    revoke_credentials(user=user, kept_token=kept_token)
