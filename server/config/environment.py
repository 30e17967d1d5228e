import environ
from cryptography.fernet import Fernet
from django.core.exceptions import ImproperlyConfigured

env = environ.Env()


def read_required(name: str) -> str:
    """Return the variable `name`. An env file that was not filled in defines it as empty."""
    value: str = env.str(name, default="")
    if not value.strip():
        raise ImproperlyConfigured(f"The environment variable {name} is missing or empty.")
    return value


def read_fernet_keys(name: str) -> list[str]:
    keys = read_required(name).split(",")
    for index, key in enumerate(keys):
        try:
            Fernet(key)
        except ValueError:
            raise ImproperlyConfigured(
                f"The key at index {index} of {name} is not 32 bytes in URL-safe base64."
            ) from None
    return keys
