from functools import partial
from uuid import UUID

from django.core.files.storage import default_storage
from django.db import transaction

from cabas.accounts.models import User
from cabas.core.deletion import delete_in_batches
from cabas.core.live import AGENTS_GROUP, Topic, publish_change
from cabas.notifications.kinds import NotificationKind
from cabas.notifications.services import delete_notifications
from cabas.support.models import AgentAction, Thread, build_photo_directory


@transaction.atomic
def erase_support_data(*, user: User) -> None:
    """Delete the thread and photos of `user`, and blank the agents' reasons about them."""
    for thread in Thread.objects.filter(user=user):
        delete_notifications(kind=NotificationKind.SUPPORT_REQUEST, subject_id=thread.id)
        delete_in_batches(thread.messages.all())
        thread.delete()
    AgentAction.objects.filter(user=user).update(reason="")
    transaction.on_commit(partial(_delete_photos, user.id))
    publish_change(AGENTS_GROUP, Topic.INBOX)


def _delete_photos(user_id: UUID) -> None:
    """List the directory, not the messages: a message that was rolled back leaves its file."""
    directory = build_photo_directory(user_id)
    if not default_storage.exists(directory):
        return
    _subdirectories, file_names = default_storage.listdir(directory)
    for file_name in file_names:
        default_storage.delete(f"{directory}/{file_name}")
    default_storage.delete(directory)
