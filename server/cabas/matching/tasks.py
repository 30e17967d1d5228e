from celery import shared_task

from cabas.matching.alerts import alert_route_owners


@shared_task
def send_route_alerts() -> None:
    alert_route_owners()
