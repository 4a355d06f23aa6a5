"""The endpoint that load balancers poll."""

from typing import Literal

from flask import Response
from sqlalchemy import select

from typeloupe.api.blueprints import create_blueprint
from typeloupe.api.schemas import ApiModel
from typeloupe.database import db
from typeloupe.task_queue import count_queued_tasks

blueprint = create_blueprint("health")


class HealthResponse(ApiModel):
    status: Literal["ok"]
    queued_task_count: int


@blueprint.get("/health", responses={200: HealthResponse})
def get_health() -> Response:
    """Succeed when the database and the task broker answer."""
    db.session.execute(select(1))
    return HealthResponse(status="ok", queued_task_count=count_queued_tasks()).create_response()
