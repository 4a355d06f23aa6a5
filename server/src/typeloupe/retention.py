"""The periodic task that enforces the retention period."""

from celery import Celery, shared_task

from typeloupe.matches.jobs import delete_abandoned_jobs
from typeloupe.uploads.services import delete_expired_uploads

CLEANUP_INTERVAL_SECONDS = 60


@shared_task(ignore_result=True)
def delete_expired_data() -> None:
    delete_expired_uploads()
    delete_abandoned_jobs()


def schedule_cleanup(celery_app: Celery) -> None:
    celery_app.conf.beat_schedule = {
        "delete-expired-data": {
            "task": delete_expired_data.name,
            "schedule": CLEANUP_INTERVAL_SECONDS,
            "options": {"expires": CLEANUP_INTERVAL_SECONDS},
        }
    }
