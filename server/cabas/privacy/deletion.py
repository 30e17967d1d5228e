from uuid import uuid4

from axes.models import AccessAttempt
from django.db import transaction

from cabas.accounts.locks import lock_user
from cabas.accounts.models import (
    DEFAULT_FUEL_COST_CENTS_PER_KM,
    Role,
    User,
    UserStatus,
    generate_referral_code,
)
from cabas.accounts.passwords import check_current_password, revoke_credentials
from cabas.deliveries.models import DeliveryEvent
from cabas.notifications.models import MutedCategory
from cabas.privacy.errors import ActiveDeliveriesError, BalanceNotEmptyError
from cabas.privacy.selectors import get_deletion_blockers
from cabas.sms.models import OutboxSms
from cabas.support.erasure import erase_support_data
from cabas.support.models import AgentAction
from cabas.wallet import adjustments
from cabas.wallet.bank_accounts import delete_bank_account


def delete_account(*, user: User, password: str, forfeit_balance: bool) -> None:
    """Erase the personal data of `user`. The ledger and the keyed phone hashes are kept."""
    check_current_password(user=user, password=password)
    with transaction.atomic():
        user = lock_user(user.id)
        if user.status == UserStatus.PENDING_PHONE:
            # No record refers to an unverified sign-up.
            user.delete()
            return
        blockers = get_deletion_blockers(user=user)
        if blockers.active_deliveries:
            raise ActiveDeliveriesError
        if blockers.balance_cents and not forfeit_balance:
            raise BalanceNotEmptyError(blockers.balance_cents)
        adjustments.forfeit_balance(user=user)
        _delete_owned_records(user)
        _erase_free_text(user)
        _anonymize_user(user)


def _delete_owned_records(user: User) -> None:
    phones = [user.phone, *user.verification_codes.values_list("phone", flat=True)]
    OutboxSms.objects.filter(to__in=phones).delete()
    revoke_credentials(user=user)
    AccessAttempt.objects.filter(username__iexact=user.email).delete()  # Failed admin logins.
    delete_bank_account(user=user)
    erase_support_data(user=user)
    user.routes.all().delete()
    user.badges.all().delete()
    user.late_cancellations.all().delete()
    user.notifications.all().delete()
    MutedCategory.objects.filter(user=user).delete()


def _erase_free_text(user: User) -> None:
    """Blank what raters and agents wrote about `user` on deliveries, which stay with the store."""
    user.ratings.exclude(comment="").update(comment="")
    DeliveryEvent.objects.filter(
        actor__role=Role.AGENT,
        delivery__in=AgentAction.objects.filter(user=user).values("delivery"),
    ).update(reason="")


def _anonymize_user(user: User) -> None:
    user.status = UserStatus.DELETED
    user.suspension_reason = ""
    user.email = f"{uuid4().hex}@deleted.invalid"
    user.phone = ""
    user.first_name = ""
    user.birth_date = None
    user.has_car = False
    user.vehicle_description = ""
    user.fuel_cost_cents_per_km = DEFAULT_FUEL_COST_CENTS_PER_KM
    # The user may have published the code under their name.
    user.referral_code = generate_referral_code()
    user.set_unusable_password()
    user.save()
