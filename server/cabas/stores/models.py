from django.conf import settings
from django.db import models

from cabas.accounts.models import User
from cabas.core.models import UuidModel
from cabas.geography.distance import Point


class StoreCategory(models.TextChoices):
    SUPERMARKET = "supermarket"
    SPECIALIST = "specialist"
    INDEPENDENT = "independent"


class Store(UuidModel):
    name = models.CharField(max_length=60)
    category = models.CharField(max_length=20, choices=StoreCategory)
    address = models.CharField(max_length=200)
    postal_code = models.CharField(max_length=5)
    town = models.CharField(max_length=100)
    lat = models.FloatField()
    lon = models.FloatField()
    time_zone = models.CharField(max_length=40, default=settings.TIME_ZONE)
    language = models.CharField(
        max_length=2,
        choices=settings.LANGUAGES,
        default="fr",
        help_text="Language of the SMS sent to this store's customers.",
    )

    class Meta:
        indexes = [models.Index(fields=["lat", "lon"], include=["id"], name="store_position")]

    def __str__(self) -> str:
        return self.name

    @property
    def position(self) -> Point:
        return Point(self.lat, self.lon)


class StaffAccount(User):
    """Lists the stores' staff on their own page of the admin site."""

    class Meta:
        proxy = True


class StaffMember(models.Model):
    user = models.OneToOneField(
        User, primary_key=True, on_delete=models.CASCADE, related_name="staff_member"
    )
    store = models.ForeignKey(Store, on_delete=models.PROTECT, related_name="staff_members")
