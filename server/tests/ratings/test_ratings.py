from functools import partial

import pytest
from django.db import IntegrityError

from cabas.ratings.errors import AlreadyRatedError, NotDeliveredError
from cabas.ratings.models import Rating, RatingSource
from cabas.ratings.selectors import get_average_rating
from cabas.ratings.services import rate_deliverer
from tests.deliveries.factories import DeliveryFactory
from tests.helpers import build_client, run_concurrently
from tests.ratings.factories import RatingFactory

pytestmark = pytest.mark.django_db


def test_average_includes_the_ratings_of_both_parties():
    delivery = DeliveryFactory(delivered=True)

    rate_deliverer(delivery=delivery, source=RatingSource.RETAILER, stars=4)
    rate_deliverer(delivery=delivery, source=RatingSource.RECIPIENT, stars=5)

    assert get_average_rating(deliverer_id=delivery.deliverer_id) == 4.5


def test_average_rounds_a_half_up(deliverer):
    for stars in (4, 4, 4, 5):
        RatingFactory(delivery__deliverer=deliverer, stars=stars)

    assert get_average_rating(deliverer_id=deliverer.id) == 4.3


def test_average_is_none_without_a_rating(deliverer):
    assert get_average_rating(deliverer_id=deliverer.id) is None


def test_rating_is_refused_before_delivery():
    delivery = DeliveryFactory(collected=True)

    with pytest.raises(NotDeliveredError):
        rate_deliverer(delivery=delivery, source=RatingSource.RETAILER, stars=5)

    assert not Rating.objects.exists()


def test_second_rating_by_one_party_is_refused():
    rating = RatingFactory(stars=5)

    with pytest.raises(AlreadyRatedError):
        rate_deliverer(delivery=rating.delivery, source=rating.source, stars=1)

    assert Rating.objects.get().stars == 5


@pytest.mark.django_db(transaction=True)
def test_parallel_ratings_by_one_party_have_one_winner(staff, store):
    path = f"/store/deliveries/{DeliveryFactory(store=store, delivered=True).id}/rating"

    responses = run_concurrently(
        [partial(build_client(staff).post, path, {"stars": 5}) for _ in range(4)]
    )

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


def test_database_refuses_stars_out_of_range():
    with pytest.raises(IntegrityError):
        RatingFactory(stars=6)


def test_rating_keeps_no_comment_when_the_deliverer_is_deleted():
    delivery = DeliveryFactory(delivered=True, deliverer__status="deleted")

    rate_deliverer(delivery=delivery, source=RatingSource.RECIPIENT, stars=5, comment="Thanks Jo")

    assert Rating.objects.values_list("stars", "comment").get() == (5, "")
