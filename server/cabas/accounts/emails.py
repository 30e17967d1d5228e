from django.db import IntegrityError, transaction

from cabas.accounts.errors import EmailTakenError
from cabas.accounts.models import User, UserStatus


def release_unverified_email(email: str) -> None:
    """Delete the unverified sign-up that holds `email`, so that it cannot block the real owner."""
    # The lock rechecks the status of a sign-up that is being verified at this moment.
    sign_ups = User.objects.select_for_update().filter(email=email, status=UserStatus.PENDING_PHONE)
    for sign_up in sign_ups:
        sign_up.delete()


@transaction.atomic
def save_user_with_email(*, user: User, email: str) -> None:
    """Save `user` under `email`, or raise `EmailTakenError`. An existing `user` must be locked."""
    release_unverified_email(email)
    user.email = email
    try:
        user.save()
    except IntegrityError as error:
        raise EmailTakenError from error
