import os

from celery import Celery

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

app = Celery("cabas")
app.config_from_object("django.conf:settings", namespace="CELERY")
app.autodiscover_tasks()

TASK_INTERVAL_SECONDS = {
    "cabas.sms.tasks.send_due_sms": 30,
    "cabas.notifications.tasks.send_due_pushes": 30,
    "cabas.matching.tasks.send_route_alerts": 20,
    "cabas.fulfillment.tasks.expire_open_deliveries": 60,
    "cabas.fulfillment.tasks.expire_uncollected_deliveries": 60,
    "cabas.fulfillment.tasks.report_overdue_deliveries": 60,
    "cabas.fulfillment.tasks.warn_unbooked_deliveries": 60,
    "cabas.fulfillment.tasks.send_pickup_reminders": 60,
    "cabas.accounts.tasks.delete_expired_credentials": 600,
    "cabas.core.tasks.delete_expired_records": 3600,
    "cabas.privacy.tasks.apply_retention": 3600,
}

app.conf.beat_schedule = {
    task_name: {"task": task_name, "schedule": seconds, "options": {"expires": seconds}}
    for task_name, seconds in TASK_INTERVAL_SECONDS.items()
}
