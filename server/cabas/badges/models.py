from django.db import models
from django.utils import timezone

from cabas.accounts.models import User


class BadgeCode(models.TextChoices):
    FIRST_DELIVERY = "first_delivery"
    FIRST_ROUTE = "first_route"
    FIRST_REFERRAL = "first_referral"
    TEN_ON_ROUTE = "ten_on_route"
    FIFTY_DELIVERIES = "50_deliveries"


class UserBadge(models.Model):
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="badges", db_index=False)
    code = models.CharField(max_length=20, choices=BadgeCode)
    earned_at = models.DateTimeField(default=timezone.now)
    # Set once one of the user's devices has shown the celebration.
    celebrated_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["user", "code"], name="user_badge_unique")]
