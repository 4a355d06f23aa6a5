"""The life cycle of a job: a request creates it, a worker fills it in, the request removes it."""

from collections.abc import Callable
from datetime import timedelta
from typing import Any
from uuid import UUID

import numpy as np
from celery import Task
from numpy.typing import NDArray
from pydantic import BaseModel
from sqlalchemy import delete, func, select, update

from typeloupe.database import db
from typeloupe.errors import UploadNotFoundError
from typeloupe.matches.models import Job
from typeloupe.task_queue import require_queue_capacity, run_task
from typeloupe.uploads.models import Upload
from typeloupe.uploads.services import lock_upload

# Longer than any request waits, so only a web process that died leaves such a job.
ABANDONED_JOB_AGE = timedelta(minutes=5)


def run_job(
    task: "Task[[int], Any]", device_id: UUID, upload_key: str, parameters: BaseModel
) -> bytes:
    """Run `task` on one of the device's uploads, and return the job's result."""
    require_queue_capacity()
    lock_upload(device_id, upload_key)
    job = Job(upload_key=upload_key, parameters=parameters.model_dump_json())
    db.session.add(job)
    db.session.commit()
    try:
        run_task(task, job.id)
    finally:
        result = db.session.scalar(delete(Job).where(Job.id == job.id).returning(Job.result))
        db.session.commit()
    if result is None:
        raise UploadNotFoundError
    return result


def process_job(job_id: int, compute_result: Callable[[NDArray[np.uint8], str], bytes]) -> None:
    """Store `compute_result(crop, parameters)` in the job, unless the job is deleted by then."""
    query = select(Upload.crop, Job.parameters).join_from(Job, Upload).where(Job.id == job_id)
    job_input = db.session.execute(query).one_or_none()
    if job_input is None:
        return
    result = compute_result(job_input.crop, job_input.parameters)
    db.session.execute(update(Job).where(Job.id == job_id).values(result=result))
    db.session.commit()


def delete_abandoned_jobs() -> None:
    db.session.execute(delete(Job).where(Job.created_at < func.now() - ABANDONED_JOB_AGE))
    db.session.commit()
