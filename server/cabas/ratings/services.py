from django.db import transaction

from cabas.accounts.locks import lock_user
from cabas.accounts.models import UserStatus
from cabas.core.live import Topic, get_store_group, get_user_group, publish_change
from cabas.deliveries.models import Delivery, DeliveryStatus
from cabas.ratings.errors import AlreadyRatedError, NotDeliveredError
from cabas.ratings.models import Rating, RatingSource


@transaction.atomic
def rate_deliverer(
    *, delivery: Delivery, source: RatingSource, stars: int, comment: str = ""
) -> Rating:
    """Store the one rating of `delivery` by `source`."""
    if delivery.status != DeliveryStatus.DELIVERED or delivery.deliverer_id is None:
        raise NotDeliveredError
    if lock_user(delivery.deliverer_id).status == UserStatus.DELETED:
        comment = ""  # It may name the deliverer, whose personal data is erased.
    rating, is_new = Rating.objects.get_or_create(
        delivery=delivery,
        source=source,
        defaults={"deliverer_id": delivery.deliverer_id, "stars": stars, "comment": comment},
    )
    if not is_new:
        raise AlreadyRatedError
    publish_change(get_user_group(rating.deliverer_id), Topic.REWARDS)
    publish_change(get_store_group(delivery.store_id), Topic.ORDERS)
    return rating
