"""The page that the set-password mail links to."""

from typing import Any

from django.contrib.auth.views import PasswordResetConfirmView
from django.db import transaction
from django.http import HttpResponse
from django.urls import reverse_lazy

from cabas.accounts.passwords import revoke_credentials


class SetPasswordView(PasswordResetConfirmView):
    template_name = "accounts/set_password.html"
    success_url = reverse_lazy("set-password-done")
    reset_url_token = "form"

    @transaction.atomic
    def form_valid(self, form: Any) -> HttpResponse:
        revoke_credentials(user=form.user)
        return super().form_valid(form)
