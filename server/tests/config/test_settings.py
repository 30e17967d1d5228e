import os
import runpy
import secrets
import subprocess
import sys

import pytest
from django.core.exceptions import ImproperlyConfigured

from dev.environment import SERVER_DIRECTORY

SECRET_NAMES = [
    "SECRET_KEY",
    "ENCRYPTION_KEYS",
    "PHONE_HASH_KEY",
    "DATABASE_URL",
    "REDIS_URL",
    "KANNEL_PASSWORD",
    "EMAIL_URL",
]


def load_production_settings():
    return runpy.run_path(str(SERVER_DIRECTORY / "config" / "settings.py"))


def test_production_settings_pass_the_deployment_checks():
    command = ["manage.py", "check", "--deploy", "--fail-level=WARNING"]
    overrides = {"DJANGO_SETTINGS_MODULE": "config.settings", "SECRET_KEY": secrets.token_hex(40)}

    result = subprocess.run(
        [sys.executable, *command],
        cwd=SERVER_DIRECTORY,
        env=os.environ | overrides,
        capture_output=True,
        text=True,
    )

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize("name", SECRET_NAMES)
def test_settings_refuse_a_missing_secret(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ImproperlyConfigured, match=name):
        load_production_settings()


@pytest.mark.parametrize("name", SECRET_NAMES)
def test_settings_refuse_an_empty_secret(monkeypatch, name):
    monkeypatch.setenv(name, "")

    with pytest.raises(ImproperlyConfigured, match=name):
        load_production_settings()


def test_settings_refuse_a_malformed_encryption_key(monkeypatch):
    monkeypatch.setenv("ENCRYPTION_KEYS", os.environ["ENCRYPTION_KEYS"] + ",too-short")

    with pytest.raises(ImproperlyConfigured, match="index 1 of ENCRYPTION_KEYS"):
        load_production_settings()


def test_settings_refuse_gorush_without_an_ios_topic(monkeypatch):
    monkeypatch.setenv("GORUSH_URL", "http://gorush.example")

    with pytest.raises(ImproperlyConfigured, match="GORUSH_IOS_TOPIC"):
        load_production_settings()


def test_database_options_keep_those_of_the_url(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "postgres://database.example/cabas?sslmode=require")

    options = load_production_settings()["DATABASES"]["default"]["OPTIONS"]

    assert options["sslmode"] == "require"
