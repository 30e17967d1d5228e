from django.db import models
from django.db.models import Case, Exists, OuterRef, Q, QuerySet, Subquery, Value, When

from cabas.accounts.models import User, UserStatus, VerifiedPhone
from cabas.wallet.models import WalletTransaction


class ReferralStatus(models.TextChoices):
    PENDING = "pending"
    REWARDED = "rewarded"
    NOT_ELIGIBLE = "not_eligible"
    ACCOUNT_DELETED = "account_deleted"


def list_referrals(*, referrer: User) -> QuerySet[User]:
    """Return the verified users whom `referrer` referred, with the status of each bonus."""
    bonus = referrer.wallet_transactions.filter(referred_user=OuterRef("pk"))
    return (
        referrer.referred_users.exclude(status=UserStatus.PENDING_PHONE)
        .annotate(
            bonus_cents=Subquery(bonus.values("amount_cents")),
            rewarded_at=Subquery(bonus.values("created_at")),
        )
        .annotate(
            referral_status=Case(
                When(rewarded_at__isnull=False, then=Value(ReferralStatus.REWARDED)),
                When(status=UserStatus.DELETED, then=Value(ReferralStatus.ACCOUNT_DELETED)),
                When(
                    Exists(_list_ineligible_phones(referrer).filter(user=OuterRef("pk"))),
                    then=Value(ReferralStatus.NOT_ELIGIBLE),
                ),
                default=Value(ReferralStatus.PENDING),
            )
        )
    )


def is_eligible_for_bonus(*, referred_user: User, referrer: User) -> bool:
    return not _list_ineligible_phones(referrer).filter(user=referred_user).exists()


def _list_ineligible_phones(referrer: User) -> QuerySet[VerifiedPhone]:
    """Return the phones also verified by `referrer` or by a referred user who got a bonus."""
    has_earned_bonus = Exists(WalletTransaction.objects.filter(referred_user=OuterRef("user")))
    disqualifying_phones = VerifiedPhone.objects.filter(
        Q(user=referrer) | has_earned_bonus, phone_hash=OuterRef("phone_hash")
    )
    return VerifiedPhone.objects.filter(Exists(disqualifying_phones))
