from typing import Any
from zoneinfo import available_timezones

from django import forms
from django.contrib import admin
from django.http import HttpRequest

from cabas.accounts.admin import InvitedUserAdmin, InvitedUserForm
from cabas.accounts.models import Role, User
from cabas.core.errors import InvalidInputError
from cabas.geography.locations import resolve_location
from cabas.stores.models import StaffAccount, StaffMember, Store

LOCATION_FIELDS = ("postal_code", "town", "lat", "lon")


def list_time_zone_choices() -> list[tuple[str, str]]:
    """Return the Area/City zones, which the app can format on every phone."""
    return [(name, name) for name in sorted(available_timezones()) if "/" in name]


class StoreForm(forms.ModelForm[Store]):
    town = forms.CharField(
        max_length=100, required=False, help_text="Optional when the postal code has one town."
    )
    lat = forms.FloatField(
        label="Latitude",
        required=False,
        help_text="Leave both coordinates empty to use the town's centre. In a large town, enter "
        "the real ones: every distance and detour starts here.",
    )
    lon = forms.FloatField(label="Longitude", required=False)
    time_zone = forms.ChoiceField(
        choices=list_time_zone_choices, initial=Store._meta.get_field("time_zone").default
    )

    def clean(self) -> dict[str, Any]:
        super().clean()
        if any(self.has_error(field) for field in LOCATION_FIELDS):
            return self.cleaned_data
        try:
            location = resolve_location(
                **{field: self.cleaned_data[field] for field in LOCATION_FIELDS}
            )
        except InvalidInputError as error:
            raise forms.ValidationError({str(error.field): str(error.message)}) from error
        return {
            **self.cleaned_data,
            "postal_code": location.postal_code,
            "town": location.town,
            "lat": location.position.lat,
            "lon": location.position.lon,
        }


@admin.register(Store)
class StoreAdmin(admin.ModelAdmin[Store]):
    form = StoreForm
    fieldsets = (
        (None, {"fields": ("name", "category", "language")}),
        ("Location", {"fields": ("address", *LOCATION_FIELDS, "time_zone")}),
    )
    list_display = ("name", "category", "postal_code", "town")
    list_filter = ("category",)
    search_fields = ("name", "postal_code", "town")
    ordering = ("name",)


class StaffAccountForm(InvitedUserForm):
    store = forms.ModelChoiceField(Store.objects.order_by("name"))

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        if staff_member := StaffMember.objects.filter(user=self.instance.id).first():
            self.initial["store"] = staff_member.store_id


@admin.register(StaffAccount)
class StaffAccountAdmin(InvitedUserAdmin):
    role = Role.RETAILER_STAFF
    form = StaffAccountForm
    fields = ("store", *InvitedUserAdmin.fields)
    list_display = (*InvitedUserAdmin.list_display, "staff_member__store")
    list_select_related = ("staff_member__store",)
    search_fields = (*InvitedUserAdmin.search_fields, "staff_member__store__name")

    def save_model(self, request: HttpRequest, obj: User, form: Any, change: bool) -> None:
        super().save_model(request, obj, form, change)
        StaffMember.objects.update_or_create(
            user=obj, defaults={"store": form.cleaned_data["store"]}
        )
