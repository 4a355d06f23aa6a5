"""The entry point of Gunicorn and of the development server."""

import logging

from typeloupe.app import create_app
from typeloupe.matches.tasks import preload_recognition
from typeloupe.retention import delete_expired_data

app = create_app()

if app.extensions["celery"].conf.task_always_eager:
    # Without a broker there is neither a worker nor beat, so this process does their start-up.
    with app.app_context():
        preload_recognition()
        delete_expired_data.delay()

logging.getLogger(__name__).info("The web process is ready")
