from datetime import timedelta
from itertools import cycle

from django.utils import timezone

from cabas.deliveries.models import Delivery, DeliveryStatus
from cabas.ratings.models import Rating, RatingSource

# Stores have yet to rate their latest deliveries.
UNRATED_PERIOD = timedelta(days=2)
RETAILER_STARS = (5, 5, 5, 5, 5, 5, 4, 5, 5, 5, 5)
RECIPIENT_RATINGS = (
    (5, "Très aimable, merci !"),
    (5, ""),
    (5, "Pile à l’heure."),
    (4, ""),
    (5, "A monté les sacs au troisième étage."),
    (5, ""),
    (5, ""),
)


def load_demo_ratings() -> None:
    deliveries = Delivery.objects.filter(status=DeliveryStatus.DELIVERED).order_by("delivered_at")
    ratings = [
        _build_rating(delivery, RatingSource.RECIPIENT, stars, comment)
        for delivery, (stars, comment) in zip(deliveries, cycle(RECIPIENT_RATINGS))
    ]
    older_deliveries = deliveries.filter(delivered_at__lt=timezone.now() - UNRATED_PERIOD)
    ratings += [
        _build_rating(delivery, RatingSource.RETAILER, stars, "")
        for delivery, stars in zip(older_deliveries, cycle(RETAILER_STARS))
    ]
    Rating.objects.bulk_create(ratings)


def _build_rating(delivery: Delivery, source: RatingSource, stars: int, comment: str) -> Rating:
    assert delivery.deliverer_id is not None
    assert delivery.delivered_at is not None
    return Rating(
        delivery=delivery,
        deliverer_id=delivery.deliverer_id,
        source=source,
        stars=stars,
        comment=comment,
        created_at=delivery.delivered_at,
    )
