from typing import Any

from celery import Task
from django.db import transaction


def enqueue_on_commit(task: "Task[..., Any]", *row_ids: str) -> None:
    """Publishes `task` after the commit. A broker failure is logged and fails no request."""
    transaction.on_commit(lambda: task.delay(*row_ids), robust=True)
