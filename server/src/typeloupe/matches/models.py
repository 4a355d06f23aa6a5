"""Jobs, through which a request and a worker exchange a task's input and result.

Redis carries only a job's id. Everything derived from a crop stays in these rows, which are
deleted with the upload in one transaction.
"""

from datetime import datetime

from sqlalchemy import BigInteger, ForeignKey, Identity, func
from sqlalchemy.orm import Mapped, mapped_column

from typeloupe.database import Base
from typeloupe.uploads.models import Upload


class Job(Base):
    __tablename__ = "jobs"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    upload_key: Mapped[str] = mapped_column(ForeignKey(Upload.key, ondelete="CASCADE"), index=True)
    parameters: Mapped[str]  # JSON, as defined in `matches.payloads`
    result: Mapped[bytes | None]  # JSON for a match, PNG for an overlay
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
