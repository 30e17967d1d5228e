from cabas.accounts.models import User
from cabas.support.models import Thread


def count_unread_messages(*, user: User) -> int:
    """Return how many messages from support `user` has not read."""
    counts = Thread.objects.filter(user=user).values_list("user_unread_count", flat=True)
    return counts.first() or 0
