from typing import Any

from django.apps import apps
from django.core.management import BaseCommand
from django.db import models, transaction

from cabas.core.encryption import EncryptedTextField


class Command(BaseCommand):
    help = "Encrypt every stored secret again with the first key of ENCRYPTION_KEYS."

    def handle(self, *args: Any, **options: Any) -> None:
        for model in apps.get_models():
            for field in model._meta.get_fields():
                if isinstance(field, EncryptedTextField):
                    row_count = reencrypt_column(model, field.name)
                    self.stdout.write(f"{model._meta.label}.{field.name}: {row_count} rows")


def reencrypt_column(model: type[models.Model], field_name: str) -> int:
    rows = model._base_manager.exclude(**{field_name: ""})
    primary_keys = list(rows.values_list("pk", flat=True))
    for primary_key in primary_keys:
        with transaction.atomic():
            row = rows.select_for_update(no_key=True).filter(pk=primary_key).first()
            if row:
                row.save(update_fields=[field_name])
    return len(primary_keys)
