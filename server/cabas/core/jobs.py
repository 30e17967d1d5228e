from celery import Task
from django.db import transaction


def run_after_commit(task: "Task[[], None]") -> None:
    """Queue `task` after the current transaction commits.

    A broker failure is only logged, so `task` must also be in the beat schedule.
    """

    def queue_task() -> None:
        task.delay()

    transaction.on_commit(queue_task, robust=True)
