from functools import partial
from typing import Any, ClassVar

from django import forms
from django.contrib import admin, messages
from django.contrib.auth.models import Group
from django.db import transaction
from django.db.models import QuerySet
from django.http import HttpRequest

from cabas.accounts.emails import release_unverified_email
from cabas.accounts.mail import send_set_password_mail
from cabas.accounts.models import LIVE_STATUSES, Agent, Role, User, UserStatus
from cabas.accounts.tokens import revoke_user_tokens

# Access depends on the role only.
admin.site.unregister(Group)


class InvitedUserForm(forms.ModelForm[User]):
    status = forms.ChoiceField(
        choices=[(status.value, status.label) for status in LIVE_STATUSES],
        help_text="Suspend the account of someone who has left. This logs them out everywhere.",
    )

    def clean_email(self) -> str:
        email: str = self.cleaned_data["email"].lower()
        release_unverified_email(email)
        return email


class InvitedUserAdmin(admin.ModelAdmin[User]):
    """Manages the accounts of `role`. A new account gets a set-password link by mail."""

    role: Role
    form = InvitedUserForm
    fields: ClassVar[tuple[str, ...]] = ("email", "first_name", "language", "status")
    list_display: tuple[str, ...] = ("email", "first_name", "status", "has_password")
    list_filter = ("status",)
    search_fields: ClassVar[tuple[str, ...]] = ("email", "first_name")
    ordering = ("email",)
    actions = ("send_password_links",)

    def get_queryset(self, request: HttpRequest) -> QuerySet[User]:
        return super().get_queryset(request).filter(role=self.role)

    def has_delete_permission(self, request: HttpRequest, obj: User | None = None) -> bool:
        """Delivery events and the audit log refer to these accounts."""
        return False

    def save_model(self, request: HttpRequest, obj: User, form: Any, change: bool) -> None:
        if not change:
            obj.role = self.role
            obj.set_unusable_password()
            transaction.on_commit(partial(self._send_password_link, request, obj))
        obj.save()
        if obj.status == UserStatus.SUSPENDED:
            revoke_user_tokens(user=obj)

    @admin.display(boolean=True, description="Password set")
    def has_password(self, user: User) -> bool:
        return user.has_usable_password()

    @admin.action(description="Send a set-password link")
    def send_password_links(self, request: HttpRequest, users: QuerySet[User]) -> None:
        for user in users:
            self._send_password_link(request, user)

    def _send_password_link(self, request: HttpRequest, user: User) -> None:
        try:
            send_set_password_mail(user=user)
        except OSError:
            message = f"The mail to {user.email} failed. Send the link again from the list."
            self.message_user(request, message, messages.ERROR)
        else:
            self.message_user(request, f"A set-password link was sent to {user.email}.")


@admin.register(Agent)
class AgentAdmin(InvitedUserAdmin):
    role = Role.AGENT
