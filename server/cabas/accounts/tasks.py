from celery import shared_task
from django.utils import timezone

from cabas.accounts.mail import send_set_password_mail
from cabas.accounts.models import AuthToken, User, VerificationCode
from cabas.accounts.tokens import TOKEN_IDLE_LIFETIME
from cabas.core.deletion import delete_in_batches


@shared_task(autoretry_for=(OSError,), retry_backoff=30, max_retries=5)
def send_password_reset_mail(user_id: str) -> None:
    send_set_password_mail(user=User.objects.get(id=user_id))


@shared_task
def delete_expired_credentials() -> None:
    now = timezone.now()
    VerificationCode.objects.filter(expires_at__lte=now).delete()
    delete_in_batches(AuthToken.objects.filter(last_used_at__lte=now - TOKEN_IDLE_LIFETIME))
