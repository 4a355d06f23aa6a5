"""Fixtures for tests that reach Gunicorn and a worker through a `deployment` fixture."""

import pytest

from tests.deployed.service import render_crop_png

# The fault suite is slow and needs Redis, so it runs only when named: `npm run test:faults`.
collect_ignore = ["faults"]


@pytest.fixture
def client(deployment):
    with deployment.create_client() as client:
        yield client


@pytest.fixture
def upload_key(client):
    return client.create_upload(render_crop_png())
