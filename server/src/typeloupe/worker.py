"""The entry point of Celery's worker and beat."""

import logging

from celery.signals import worker_process_init

from typeloupe.app import create_app
from typeloupe.matches.tasks import preload_recognition

flask_app = create_app()
celery_app = flask_app.extensions["celery"]


@worker_process_init.connect
def prepare_worker_process(**_: object) -> None:
    # ONNX Runtime sessions do not survive a fork, so each child process loads its own.
    with flask_app.app_context():
        preload_recognition()
    logging.getLogger(__name__).info("The worker process is ready")
