"""Serializer fields shared by the API and the CSV import."""

import math
from datetime import UTC, datetime
from typing import Any

from rest_framework import serializers
from rest_framework.fields import empty

from cabas.core.phones import parse_mobile_phone


class MobilePhoneField(serializers.CharField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=40, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        return parse_mobile_phone(super().to_internal_value(data))


class OptionalTextField(serializers.CharField):
    """Reads a missing or null value as an empty string."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(allow_blank=True, allow_null=True, default="", **kwargs)

    def run_validation(self, data: Any = empty) -> str:
        return super().run_validation(data) or ""


class UtcDateTimeField(serializers.DateTimeField):
    """Returns the time in UTC, and refuses one that overflows in the conversion."""

    def to_internal_value(self, value: Any) -> datetime:
        try:
            return super().to_internal_value(value).astimezone(UTC)
        except OverflowError:
            self.fail("overflow")


class FiniteFloatField(serializers.FloatField):
    """Refuses NaN, which passes every `min_value` and `max_value` comparison."""

    def to_internal_value(self, data: Any) -> float:
        value = super().to_internal_value(data)
        if not math.isfinite(value):
            self.fail("invalid")
        return value


class LatitudeField(FiniteFloatField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=-90, max_value=90, **kwargs)


class LongitudeField(FiniteFloatField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=-180, max_value=180, **kwargs)
