from django.db.models import Q

from cabas.accounts.models import User, UserStatus, VerifiedPhone
from cabas.badges.models import BadgeCode
from cabas.badges.services import award_badge
from cabas.wallet.credits import credit_referral_bonus
from cabas.wallet.models import WalletTransaction


def grant_referral_bonus(*, referred_user: User, referrer: User) -> None:
    """Pay both bonuses on the first delivery of `referred_user`. Both users must be locked."""
    if not is_eligible_for_bonus(referred_user=referred_user):
        return
    credit_referral_bonus(user=referred_user, referred_user=referred_user)
    if referrer.status != UserStatus.DELETED:
        credit_referral_bonus(user=referrer, referred_user=referred_user)
        award_badge(user=referrer, code=BadgeCode.FIRST_REFERRAL)


def is_eligible_for_bonus(*, referred_user: User) -> bool:
    """Whether no phone of `referred_user` was the referrer's or has already earned a bonus."""
    has_earned_bonus = Q(user__in=WalletTransaction.objects.values("referred_user"))
    return not VerifiedPhone.objects.filter(
        Q(user=referred_user.referred_by_id) | has_earned_bonus,
        phone_hash__in=referred_user.verified_phones.values("phone_hash"),
    ).exists()
