from cabas.accounts.models import User, UserStatus, VerifiedPhone
from cabas.badges.models import BadgeCode
from cabas.badges.services import award_badge
from cabas.referrals.selectors import is_eligible_for_bonus
from cabas.wallet.credits import credit_referral_bonus


def grant_referral_bonus(*, referred_user: User, referrer: User) -> None:
    """Pay both bonuses on the first delivery of `referred_user`. Both users must be locked."""
    _lock_verified_phones(referred_user)
    if not is_eligible_for_bonus(referred_user=referred_user, referrer=referrer):
        return
    credit_referral_bonus(user=referred_user, referred_user=referred_user)
    if referrer.status != UserStatus.DELETED:
        credit_referral_bonus(user=referrer, referred_user=referred_user)
        award_badge(user=referrer, code=BadgeCode.FIRST_REFERRAL)


def _lock_verified_phones(user: User) -> None:
    """Serialize the bonuses of accounts that share a phone but have no user lock in common."""
    phones = VerifiedPhone.objects.filter(phone_hash__in=user.verified_phones.values("phone_hash"))
    list(phones.order_by("id").select_for_update())
