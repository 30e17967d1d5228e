"""The development settings plus the fixture endpoints. Only the Playwright harness uses them."""

from dev.settings import *  # noqa: F403

ROOT_URLCONF = "dev.e2e.urls"
