from collections.abc import Iterable
from decimal import ROUND_HALF_UP, Decimal
from uuid import UUID

from django.db.models import Count, Sum

from cabas.ratings.models import Rating


def get_average_rating(*, deliverer_id: UUID) -> float | None:
    return get_average_ratings(deliverer_ids=[deliverer_id]).get(deliverer_id)


def get_average_ratings(*, deliverer_ids: Iterable[UUID]) -> dict[UUID, float]:
    """Return each rated deliverer's mean stars, to one decimal with halves rounded up."""
    rows = (
        Rating.objects.filter(deliverer_id__in=deliverer_ids)
        .values_list("deliverer_id")
        .annotate(star_total=Sum("stars"), rating_count=Count("*"))
    )
    return {
        deliverer_id: _round_to_tenth(Decimal(star_total) / rating_count)
        for deliverer_id, star_total, rating_count in rows
    }


def _round_to_tenth(value: Decimal) -> float:
    return float(value.quantize(Decimal("0.1"), ROUND_HALF_UP))
