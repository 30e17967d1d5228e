import hashlib
import secrets
from datetime import timedelta

from django.utils import timezone

from cabas.accounts.models import AuthToken, User
from cabas.core.live import Topic, get_user_group, publish_change

TOKEN_IDLE_LIFETIME = timedelta(days=90)
LAST_USE_RESOLUTION = timedelta(days=1)


def _hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def issue_token(*, user: User) -> str:
    token = secrets.token_urlsafe(32)
    AuthToken.objects.create(user=user, digest=_hash_token(token))
    return token


def authenticate_token(token: str) -> AuthToken | None:
    """Return the unexpired session of `token` with its user, and record the use."""
    now = timezone.now()
    try:
        auth_token = AuthToken.objects.select_related("user").get(digest=_hash_token(token))
    except AuthToken.DoesNotExist:
        return None
    if auth_token.last_used_at <= now - TOKEN_IDLE_LIFETIME or auth_token.user.is_closed:
        return None
    if auth_token.last_used_at < now - LAST_USE_RESOLUTION:
        AuthToken.objects.filter(id=auth_token.id).update(last_used_at=now)
    return auth_token


def revoke_token(*, auth_token: AuthToken) -> None:
    auth_token.delete()


def revoke_user_tokens(*, user: User, kept_token: AuthToken | None = None) -> None:
    auth_tokens = AuthToken.objects.filter(user=user)
    if kept_token:
        auth_tokens = auth_tokens.exclude(id=kept_token.id)
    auth_tokens.delete()
    # Makes the user's open apps refetch, and so discover the revocation.
    publish_change(get_user_group(user.id), Topic.ACCOUNT)
