from django.db.models.signals import post_delete
from django.dispatch import receiver

from accounts.models import User
from api.task_queue import enqueue_on_commit
from exports.tasks import purge_exports


@receiver(post_delete, sender=User)
def purge_exports_of_deleted_user(**kwargs: object) -> None:
    enqueue_on_commit(purge_exports)
