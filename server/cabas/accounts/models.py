from typing import Any, ClassVar

from django.conf import settings
from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.db import models
from django.db.models import Q
from django.db.models.functions import Lower
from django.utils import timezone
from django.utils.crypto import get_random_string

from cabas.core.models import UuidModel

REFERRAL_CODE_ALPHABET = "ABCDEFGHJKMNPQRSTUVWXYZ23456789"  # Without the look-alikes 0, O, 1, I, L.
REFERRAL_CODE_LENGTH = 8
DEFAULT_FUEL_COST_CENTS_PER_KM = 12
MAX_FUEL_COST_CENTS_PER_KM = 100


class Role(models.TextChoices):
    DELIVERER = "deliverer"
    RETAILER_STAFF = "retailer_staff"
    AGENT = "agent"
    OPERATOR = "operator"  # Uses the admin site only.


class UserStatus(models.TextChoices):
    PENDING_PHONE = "pending_phone"
    ACTIVE = "active"
    SUSPENDED = "suspended"
    DELETED = "deleted"


LIVE_STATUSES = (UserStatus.ACTIVE, UserStatus.SUSPENDED)


def generate_referral_code() -> str:
    return get_random_string(REFERRAL_CODE_LENGTH, REFERRAL_CODE_ALPHABET)


class UserManager(BaseUserManager["User"]):
    def get_by_natural_key(self, username: str | None) -> "User":
        return self.get(email=(username or "").lower())

    def create_superuser(self, *, email: str, first_name: str, password: str) -> "User":
        operator = User(
            email=email.lower(), first_name=first_name, role=Role.OPERATOR, status=UserStatus.ACTIVE
        )
        operator.set_password(password)
        operator.save()
        return operator


class User(UuidModel, AbstractBaseUser):
    role = models.CharField(max_length=20, choices=Role)
    status = models.CharField(max_length=20, choices=UserStatus)
    suspension_reason = models.CharField(max_length=500, blank=True)
    email = models.EmailField(unique=True)
    phone = models.CharField(max_length=16, blank=True)
    first_name = models.CharField(max_length=50)
    birth_date = models.DateField(null=True, blank=True)
    has_car = models.BooleanField(default=False)
    vehicle_description = models.CharField(max_length=60, blank=True)
    fuel_cost_cents_per_km = models.PositiveSmallIntegerField(
        default=DEFAULT_FUEL_COST_CENTS_PER_KM
    )
    language = models.CharField(max_length=2, choices=settings.LANGUAGES, default="fr")
    referral_code = models.CharField(
        max_length=REFERRAL_CODE_LENGTH, unique=True, default=generate_referral_code
    )
    referred_by = models.ForeignKey(
        "self", null=True, blank=True, on_delete=models.PROTECT, related_name="referred_users"
    )

    objects: ClassVar[UserManager] = UserManager()

    USERNAME_FIELD = "email"
    REQUIRED_FIELDS = ["first_name"]

    class Meta:
        constraints = [
            models.CheckConstraint(condition=Q(email=Lower("email")), name="user_email_lowercase"),
            models.UniqueConstraint(
                fields=["phone"],
                condition=Q(status__in=LIVE_STATUSES) & ~Q(phone=""),
                name="user_verified_phone_unique",
            ),
        ]
        indexes = [models.Index(fields=["role", "status"], name="user_by_role")]

    @property
    def is_staff(self) -> bool:
        """Whether the user can open the admin site."""
        return self.role == Role.OPERATOR and self.status == UserStatus.ACTIVE

    @property
    def is_closed(self) -> bool:
        """Whether the operator has suspended this account. A suspended deliverer keeps access."""
        return self.status == UserStatus.SUSPENDED and self.role != Role.DELIVERER

    def has_perm(self, perm: str, obj: Any = None) -> bool:
        return self.is_staff

    def has_module_perms(self, app_label: str) -> bool:
        return self.is_staff


class Agent(User):
    """Lists the support agents on their own page of the admin site."""

    class Meta:
        proxy = True
        verbose_name = "support agent"


class AuthToken(UuidModel):
    """The session of one device. Only the token's SHA-256 digest is stored."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="auth_tokens")
    digest = models.CharField(max_length=64, unique=True)
    last_used_at = models.DateTimeField(default=timezone.now)


class CodePurpose(models.TextChoices):
    VERIFY_PHONE = "verify_phone"
    RESET_PASSWORD = "reset_password"


class VerificationCode(UuidModel):
    """The latest code sent by SMS to `phone`. Only the code's keyed digest is stored."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="verification_codes")
    purpose = models.CharField(max_length=20, choices=CodePurpose)
    phone = models.CharField(max_length=16)
    code_digest = models.CharField(max_length=64)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    expires_at = models.DateTimeField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "purpose"], name="verification_code_unique")
        ]


class VerifiedPhone(models.Model):
    """The keyed hash of a phone that `user` has verified. Outlives a phone change and deletion."""

    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="verified_phones")
    phone_hash = models.CharField(max_length=64)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["phone_hash", "user"], name="verified_phone_unique")
        ]
