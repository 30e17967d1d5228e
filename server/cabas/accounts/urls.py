from django.urls import path
from django.views.generic import TemplateView

from cabas.accounts.views import SetPasswordView

urlpatterns = [
    path("set-password/<uidb64>/<token>", SetPasswordView.as_view(), name="set-password"),
    path(
        "set-password/done",
        TemplateView.as_view(template_name="accounts/set_password_done.html"),
        name="set-password-done",
    ),
]
