"""Stored crops."""

import secrets
from datetime import datetime
from typing import Any
from uuid import UUID

import cv2
import numpy as np
from numpy.typing import NDArray
from sqlalchemy import Dialect, LargeBinary, TypeDecorator, func
from sqlalchemy.orm import Mapped, mapped_column

from typeloupe.database import Base

KEY_ENTROPY_BYTES = 16


class RgbImage(TypeDecorator[NDArray[np.uint8]]):
    """An (H, W, 3) RGB array, stored as PNG. OpenCV encodes it twice as fast as Pillow."""

    impl = LargeBinary
    cache_ok = True

    def process_bind_param(self, value: Any, dialect: Dialect) -> bytes:
        _, png_data = cv2.imencode(".png", cv2.cvtColor(value, cv2.COLOR_RGB2BGR))
        return png_data.tobytes()

    def process_result_value(self, value: Any, dialect: Dialect) -> NDArray[np.uint8]:
        pixels = cv2.imdecode(np.frombuffer(value, np.uint8), cv2.IMREAD_COLOR_RGB)
        return np.asarray(pixels, np.uint8)


def _generate_upload_key() -> str:
    return f"img_{secrets.token_hex(KEY_ENTROPY_BYTES)}"


class Upload(Base):
    __tablename__ = "uploads"

    key: Mapped[str] = mapped_column(primary_key=True, default=_generate_upload_key)
    device_id: Mapped[UUID] = mapped_column(index=True)
    # The warped pixels only; the received file and its metadata are not kept.
    crop: Mapped[NDArray[np.uint8]] = mapped_column(RgbImage)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now(), index=True)
