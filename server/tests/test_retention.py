from datetime import timedelta

import pytest
from sqlalchemy import func, update

from typeloupe.database import db
from typeloupe.matches.models import Job
from typeloupe.retention import delete_expired_data
from typeloupe.uploads.models import Upload


@pytest.mark.parametrize(("age_hours", "expected_count"), [(23.9, 1), (24.1, 0)])
@pytest.mark.usefixtures("upload_key")
def test_crops_expire_after_24_hours(app, fetch_rows, age_hours, expected_count):
    with app.app_context():
        created_at = func.now() - timedelta(hours=age_hours)
        db.session.execute(update(Upload).values(created_at=created_at))
        db.session.commit()

    delete_expired_data.delay()

    assert len(fetch_rows(Upload)) == expected_count


@pytest.mark.parametrize(("age_minutes", "expected_count"), [(0, 1), (6, 0)])
def test_abandoned_jobs_expire(app, upload_key, fetch_rows, age_minutes, expected_count):
    with app.app_context():
        created_at = func.now() - timedelta(minutes=age_minutes)
        db.session.add(Job(upload_key=upload_key, parameters="{}", created_at=created_at))
        db.session.commit()

    delete_expired_data.delay()

    assert len(fetch_rows(Job)) == expected_count


def test_beat_schedules_the_cleanup(app):
    schedule = app.extensions["celery"].conf.beat_schedule

    assert [entry["task"] for entry in schedule.values()] == [delete_expired_data.name]
