"""Celery's configuration, and running a task while a request waits for it."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager

from celery import Celery, Task
from celery.exceptions import TaskRevokedError, WorkerLostError
from celery.exceptions import TimeoutError as TaskTimeoutError
from flask import Flask, current_app
from kombu.exceptions import OperationalError as BrokerConnectionError
from redis import RedisError

from typeloupe.database import DATABASE_OUTAGE_ERRORS
from typeloupe.errors import TaskFailedError, TaskQueueFullError, TaskUnavailableError
from typeloupe.settings import Settings, get_settings

logger = logging.getLogger(__name__)

QUEUE_NAME = "typeloupe"
REDIS_TIMEOUT_SECONDS = 2
REDIS_SOCKET_OPTIONS = {
    "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
    "socket_timeout": REDIS_TIMEOUT_SECONDS,
}

_job_ids_being_enqueued: set[int] = set()


def init_celery(app: Flask, settings: Settings) -> Celery:
    class FlaskTask(Task):  # type: ignore[type-arg]  # Task is generic only in the stubs
        def __call__(self, *args: object, **kwargs: object) -> object:
            with app.app_context(), _redact_task_errors(self.throws):
                return self.run(*args, **kwargs)

    celery_app: Celery = Celery(app.name, task_cls=FlaskTask)
    celery_app.conf.update(_build_celery_config(settings))
    celery_app.set_default()
    app.extensions["celery"] = celery_app
    return celery_app


def _build_celery_config(settings: Settings) -> dict[str, object]:
    if not settings.celery_broker_url:
        return {"broker_url": "memory://localhost", "task_always_eager": True}
    return {
        "broker_url": settings.celery_broker_url,
        # Workers reconnect for as long as it takes, whereas a request fails at once.
        "broker_connection_max_retries": None,
        "broker_transport_options": dict(REDIS_SOCKET_OPTIONS),
        "task_publish_retry": False,
        "result_backend": settings.celery_broker_url,
        "result_backend_transport_options": {"retry_policy": {"max_retries": 0}},
        "redis_socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
        "redis_socket_timeout": REDIS_TIMEOUT_SECONDS,
        "result_expires": settings.task_timeout_seconds,
        "task_default_queue": QUEUE_NAME,
        "task_time_limit": 2 * settings.task_timeout_seconds,
        # Tasks wait in Redis, not in a busy worker, so the queue's length is the backlog.
        "task_acks_late": True,
        "worker_prefetch_multiplier": 1,
        "worker_hijack_root_logger": False,
        # A new process loads the models and the search index, and may compile Numba kernels.
        "worker_proc_alive_timeout": 300,
    }


@contextmanager
def _redact_task_errors(expected_errors: tuple[type[Exception], ...]) -> Iterator[None]:
    """Replace unexpected exceptions, because Celery writes their messages to Redis and its log."""
    try:
        yield
    except expected_errors:
        raise
    except DATABASE_OUTAGE_ERRORS:
        raise TaskUnavailableError("The worker cannot reach the database") from None
    except Exception as error:
        logger.exception("A task failed")
        raise TaskFailedError(type(error).__name__) from None


@contextmanager
def _translate_celery_errors() -> Iterator[None]:
    try:
        yield
    except (TaskRevokedError, TaskTimeoutError) as error:
        timeout_seconds = get_settings().task_timeout_seconds
        raise TaskUnavailableError(f"No worker finished within {timeout_seconds} s") from error
    except WorkerLostError as error:
        raise TaskUnavailableError("The worker stopped during the task") from error
    # Celery raises RuntimeError when it cannot reconnect while waiting for a result.
    except (BrokerConnectionError, RedisError, RuntimeError) as error:
        raise TaskUnavailableError("The task broker is unreachable") from error


def count_queued_tasks() -> int:
    """Return the number of tasks that no worker has taken yet."""
    celery_app = current_app.extensions["celery"]
    if celery_app.conf.task_always_eager:
        return 0
    with _translate_celery_errors():
        return int(celery_app.backend.client.llen(QUEUE_NAME))


@contextmanager
def _reserve_queue_slot(job_id: int) -> Iterator[None]:
    # Without counting each other, the requests of a burst would all see the same short queue.
    reserved_slot_count = len(_job_ids_being_enqueued)
    _job_ids_being_enqueued.add(job_id)
    try:
        task_count = reserved_slot_count + count_queued_tasks()
        max_queued_tasks = get_settings().max_queued_tasks
        if task_count >= max_queued_tasks:
            raise TaskQueueFullError(
                f"{task_count} tasks are waiting for a worker; the limit is {max_queued_tasks}"
            )
        yield
    finally:
        _job_ids_being_enqueued.remove(job_id)


def run_task(task: "Task[[int], None]", job_id: int) -> None:
    """Enqueue `task` and wait for it. A task that outlives the wait expires without running."""
    timeout_seconds = get_settings().task_timeout_seconds
    with _translate_celery_errors():
        with _reserve_queue_slot(job_id):
            result = task.apply_async((job_id,), expires=timeout_seconds)
        # Celery's guard against waiting inside a task is process-wide, so another thread's
        # eager task would trip it.
        result.get(timeout=timeout_seconds, disable_sync_subtasks=False)
