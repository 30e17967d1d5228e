from django.utils import timezone
from rest_framework.request import Request

from cabas.core.models import RateLimitCounter
from cabas.core.pagination import CursorPagination


def test_pages_list_each_row_once_when_2000_rows_have_the_same_sort_key(db, rf):
    expires_at = timezone.now()
    expected_rows = RateLimitCounter.objects.bulk_create(
        RateLimitCounter(key_digest=f"{index:04d}", expires_at=expires_at) for index in range(2000)
    )
    paginator = CursorPagination()
    paginator.ordering = ("expires_at", "key_digest")
    paginator.page_size = 400

    rows, url = [], "/"
    while url and len(rows) <= len(expected_rows):
        rows += paginator.paginate_queryset(RateLimitCounter.objects.all(), Request(rf.get(url)))
        url = paginator.get_next_link()

    assert rows == expected_rows
