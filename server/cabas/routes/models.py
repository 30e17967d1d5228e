from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import Q

from cabas.accounts.models import User
from cabas.core.models import UuidModel
from cabas.geography.distance import Point


class Route(UuidModel):
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="routes")
    name = models.CharField(max_length=40)
    start_address = models.CharField(max_length=200, blank=True)
    start_postal_code = models.CharField(max_length=5)
    start_town = models.CharField(max_length=100)
    start_lat = models.FloatField()
    start_lon = models.FloatField()
    end_address = models.CharField(max_length=200, blank=True)
    end_postal_code = models.CharField(max_length=5)
    end_town = models.CharField(max_length=100)
    end_lat = models.FloatField()
    end_lon = models.FloatField()
    days = ArrayField(models.PositiveSmallIntegerField())  # Monday = 0
    depart_time = models.TimeField()  # Wall-clock time in Europe/Paris
    alerts_enabled = models.BooleanField(default=True)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=Q(days__contained_by=list(range(7)), days__len__gt=0),
                name="route_days_valid",
            )
        ]

    @property
    def start(self) -> Point:
        return Point(self.start_lat, self.start_lon)

    @property
    def end(self) -> Point:
        return Point(self.end_lat, self.end_lon)
