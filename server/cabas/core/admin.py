from typing import TypeVar

from django.contrib import admin
from django.db.models import Model
from django.http import HttpRequest

RecordModel = TypeVar("RecordModel", bound=Model)


class ReadOnlyAdmin(admin.ModelAdmin[RecordModel]):
    """Shows records that only services can write."""

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_change_permission(self, request: HttpRequest, obj: RecordModel | None = None) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: RecordModel | None = None) -> bool:
        return False
