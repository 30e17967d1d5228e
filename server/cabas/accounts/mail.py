from django.conf import settings
from django.contrib.auth.tokens import default_token_generator
from django.core.mail import send_mail
from django.template.loader import render_to_string
from django.urls import reverse
from django.utils import translation
from django.utils.encoding import force_bytes
from django.utils.http import urlsafe_base64_encode
from django.utils.translation import gettext as _

from cabas.accounts.models import User


def send_set_password_mail(*, user: User) -> None:
    """Mail a single-use link to the set-password page. Raises `OSError` if SMTP fails."""
    page_path = reverse(
        "set-password",
        kwargs={
            "uidb64": urlsafe_base64_encode(force_bytes(user.pk)),
            "token": default_token_generator.make_token(user),
        },
    )
    context = {
        "user": user,
        "link": settings.PUBLIC_URL + page_path,
        "operator_name": settings.OPERATOR_NAME,
    }
    with translation.override(user.language):
        subject = _("Choose your Cabas password")
        body = render_to_string("accounts/set_password_mail.txt", context)
    send_mail(subject, body, from_email=None, recipient_list=[user.email])
