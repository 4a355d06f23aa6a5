"""Stores, finds and deletes crops. Deleting an upload cascades to its jobs."""

from datetime import timedelta
from uuid import UUID

import numpy as np
from sqlalchemy import ColumnElement, delete, func

from typeloupe.database import db
from typeloupe.uploads.models import Upload
from typeloupe.uploads.png import decode_png
from typeloupe.uploads.warp import Warp, warp_image

RETENTION_PERIOD = timedelta(hours=24)


def create_upload(device_id: UUID, png_data: bytes, warp: Warp | None) -> str:
    """Store the corrected crop and return its key."""
    image = decode_png(png_data)
    crop = warp_image(image, warp) if warp else image
    upload = Upload(device_id=device_id, crop=np.asarray(crop))
    db.session.add(upload)
    db.session.commit()
    return upload.key


def delete_upload(device_id: UUID, upload_key: str) -> None:
    _delete_uploads(Upload.key == upload_key, Upload.device_id == device_id)


def delete_device_uploads(device_id: UUID) -> None:
    _delete_uploads(Upload.device_id == device_id)


def delete_expired_uploads() -> None:
    _delete_uploads(Upload.created_at < func.now() - RETENTION_PERIOD)


def _delete_uploads(*conditions: ColumnElement[bool]) -> None:
    db.session.execute(delete(Upload).where(*conditions))
    db.session.commit()
