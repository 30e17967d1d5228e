from django.db import models
from django.db.models import Q

from cabas.accounts.models import User
from cabas.core.models import UuidModel
from cabas.deliveries.models import Delivery

MIN_STARS = 1
MAX_STARS = 5
MAX_COMMENT_LENGTH = 500


class RatingSource(models.TextChoices):
    RETAILER = "retailer"
    RECIPIENT = "recipient"


class Rating(UuidModel):
    delivery = models.ForeignKey(
        Delivery, on_delete=models.CASCADE, related_name="ratings", db_index=False
    )
    # Copied from the delivery, so that an average reads one index and joins no table.
    deliverer = models.ForeignKey(
        User, on_delete=models.PROTECT, related_name="ratings", db_index=False
    )
    source = models.CharField(max_length=10, choices=RatingSource)
    stars = models.PositiveSmallIntegerField()
    comment = models.CharField(max_length=MAX_COMMENT_LENGTH, blank=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["delivery", "source"], name="rating_once_per_source"),
            models.CheckConstraint(
                condition=Q(stars__range=(MIN_STARS, MAX_STARS)), name="rating_stars_range"
            ),
        ]
        indexes = [
            models.Index(fields=["deliverer"], include=["stars"], name="rating_by_deliverer")
        ]
