from typing import Any

from django.utils.translation import gettext as _
from rest_framework import serializers

from cabas.wallet.ibans import parse_iban
from cabas.wallet.sepa_text import MAX_NAME_LENGTH, format_sepa_name


class IbanField(serializers.CharField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=80, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        return parse_iban(super().to_internal_value(data))


class HolderNameField(serializers.CharField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=MAX_NAME_LENGTH, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        name = " ".join(super().to_internal_value(data).split())
        if not any(character.isalpha() for character in format_sepa_name(name)):
            raise serializers.ValidationError(_("Enter the name shown on the bank account."))
        return name
