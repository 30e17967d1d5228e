from django.utils.crypto import salted_hmac


def compute_digest(purpose: str, value: str, *, secret: str | None = None) -> str:
    """Return the HMAC-SHA256 of `value`, keyed by `purpose` and `secret` (default: SECRET_KEY)."""
    return salted_hmac(purpose, value, secret=secret, algorithm="sha256").hexdigest()
