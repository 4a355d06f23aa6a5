"""The life cycle of a job: a request creates it, a worker fills it in, the request removes it.

Each step is one statement in its own transaction, so no connection is held during a wait.
"""

from collections.abc import Callable
from datetime import timedelta
from uuid import UUID

import numpy as np
from celery import Task
from numpy.typing import NDArray
from pydantic import BaseModel
from sqlalchemy import delete, func, insert, literal, select, update

from typeloupe.database import db
from typeloupe.errors import UploadNotFoundError
from typeloupe.matches.models import Job
from typeloupe.task_queue import run_task
from typeloupe.uploads.models import Upload

# Longer than any request waits, so only a crash or a database outage leaves such a job.
ABANDONED_JOB_AGE = timedelta(minutes=5)


def run_job(
    task: "Task[[int], None]", device_id: UUID, upload_key: str, parameters: BaseModel
) -> bytes:
    """Run `task` on one of the device's uploads, and return the job's result."""
    job_id = _create_job(device_id, upload_key, parameters)
    try:
        run_task(task, job_id)
    finally:
        result = _remove_job(job_id)
    if result is None:
        raise UploadNotFoundError
    return result


def process_job(job_id: int, compute_result: Callable[[NDArray[np.uint8], str], bytes]) -> None:
    """Store `compute_result(crop, parameters)` in the job, unless the job is deleted by then."""
    query = select(Upload.crop, Job.parameters).join_from(Job, Upload).where(Job.id == job_id)
    with db.engine.begin() as connection:
        job_input = connection.execute(query).one_or_none()
    if job_input is None:
        return
    result = compute_result(job_input.crop, job_input.parameters)
    with db.engine.begin() as connection:
        connection.execute(update(Job).where(Job.id == job_id).values(result=result))


def delete_abandoned_jobs() -> None:
    with db.engine.begin() as connection:
        connection.execute(delete(Job).where(Job.created_at < func.now() - ABANDONED_JOB_AGE))


def _create_job(device_id: UUID, upload_key: str, parameters: BaseModel) -> int:
    job_values = (
        select(Upload.key, literal(parameters.model_dump_json()))
        .where(Upload.key == upload_key, Upload.device_id == device_id)
        # With this lock, a concurrent deletion gives no row instead of a foreign key violation.
        .with_for_update(read=True, key_share=True)
    )
    statement = insert(Job).from_select(["upload_key", "parameters"], job_values).returning(Job.id)
    with db.engine.begin() as connection:
        job_id = connection.scalar(statement)
    if job_id is None:
        raise UploadNotFoundError
    return job_id


def _remove_job(job_id: int) -> bytes | None:
    """Delete the job and return its result, or None if it was deleted with its upload."""
    with db.engine.begin() as connection:
        return connection.scalar(delete(Job).where(Job.id == job_id).returning(Job.result))
