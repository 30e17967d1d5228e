from datetime import timedelta
from uuid import uuid4

import pytest
from django.utils import timezone, translation

from cabas.notifications.kinds import TEMPLATES, NotificationKind
from cabas.notifications.models import Notification
from cabas.notifications.rendering import render_body
from cabas.notifications.services import delete_notifications
from tests.helpers import count_queries
from tests.notifications.factories import NotificationFactory


def test_list_returns_own_notifications_newest_first(deliverer, deliverer_client):
    older = NotificationFactory(user=deliverer, created_at=timezone.now() - timedelta(hours=1))
    newer = NotificationFactory(user=deliverer)
    NotificationFactory()

    results = deliverer_client.get("/notifications").json()["results"]

    assert [row["id"] for row in results] == [str(newer.id), str(older.id)]


def test_list_renders_text_in_request_language(deliverer, deliverer_client):
    NotificationFactory(user=deliverer)

    response = deliverer_client.get("/notifications", headers={"Accept-Language": "fr"})

    [row] = response.json()["results"]
    assert row["title"] == "Pourboire reçu"
    assert row["body"].startswith("7,50")


def test_list_returns_route_id_for_route_alert(deliverer, deliverer_client):
    route_id = str(uuid4())
    params = {"amount_cents": 600, "store_name": "A", "route_name": "B", "route_id": route_id}
    NotificationFactory(user=deliverer, kind=NotificationKind.ROUTE_ALERT, params=params)

    [row] = deliverer_client.get("/notifications").json()["results"]

    assert row["routeId"] == route_id


def test_list_query_count_is_equal_for_1_and_20_rows(deliverer, deliverer_client):
    NotificationFactory(user=deliverer)
    single_row_count = count_queries(lambda: deliverer_client.get("/notifications"))
    NotificationFactory.create_batch(19, user=deliverer)

    assert count_queries(lambda: deliverer_client.get("/notifications")) == single_row_count


@pytest.mark.parametrize("language", ["en", "fr"])
def test_every_kind_renders_with_the_known_params(language):
    params = {"amount_cents": 600, "store_name": "A", "route_name": "B", "order_ref": "1"}

    with translation.override(language):
        bodies = [render_body(Notification(kind=kind, params=params)) for kind in NotificationKind]

    assert len(bodies) == len(TEMPLATES)
    assert not any("%" in body for body in bodies)


def test_summary_counts_own_unread_notifications(deliverer, deliverer_client):
    NotificationFactory.create_batch(2, user=deliverer)
    NotificationFactory(user=deliverer, read_at=timezone.now())
    NotificationFactory()

    response = deliverer_client.get("/notifications/summary")

    assert response.json() == {"notificationCount": 2, "chatMessageCount": 0}


def test_read_marks_only_that_notification(deliverer, deliverer_client):
    notification, other_notification = NotificationFactory.create_batch(2, user=deliverer)

    deliverer_client.post(f"/notifications/{notification.id}/read")

    assert list(Notification.objects.filter(read_at=None)) == [other_notification]


def test_read_keeps_first_read_time_when_repeated(deliverer, deliverer_client):
    read_at = timezone.now() - timedelta(hours=1)
    notification = NotificationFactory(user=deliverer, read_at=read_at)

    response = deliverer_client.post(f"/notifications/{notification.id}/read")

    assert response.status_code == 200
    assert Notification.objects.get().read_at == read_at


def test_read_returns_404_for_another_users_notification(deliverer_client):
    notification = NotificationFactory()

    response = deliverer_client.post(f"/notifications/{notification.id}/read")

    assert response.status_code == 404
    assert Notification.objects.get().read_at is None


def test_read_all_leaves_other_users_notifications_unread(deliverer, deliverer_client):
    NotificationFactory.create_batch(2, user=deliverer)
    other_notification = NotificationFactory()

    deliverer_client.post("/notifications/read-all")

    assert list(Notification.objects.filter(read_at=None)) == [other_notification]


def test_delete_notifications_removes_only_matching_kind_and_subject(db):
    subject_id = uuid4()
    NotificationFactory.create_batch(2, kind=NotificationKind.SUPPORT_REPLY, subject_id=subject_id)
    other_kind = NotificationFactory(subject_id=subject_id)
    other_subject = NotificationFactory(kind=NotificationKind.SUPPORT_REPLY, subject_id=uuid4())

    delete_notifications(kind=NotificationKind.SUPPORT_REPLY, subject_id=subject_id)

    assert set(Notification.objects.all()) == {other_kind, other_subject}
