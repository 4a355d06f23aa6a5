"""The service on private PostgreSQL, Redis and worker processes. Run `npm run test:faults`.

Gunicorn starts once, so each test also shows that it needed no restart after the earlier faults.
"""

from pathlib import Path
from tempfile import TemporaryDirectory

import pytest

from benchmarks.deployment import RedisServer
from tests.deployed.faults.postgres_server import PostgresServer
from tests.deployed.service import deploy_small_catalog
from typeloupe.database_admin import create_temporary_database


@pytest.fixture(scope="session")
def postgres():
    # Another user cannot enter pytest's temporary directories.
    with TemporaryDirectory() as directory, PostgresServer(Path(directory)) as server:
        yield server


@pytest.fixture(scope="session")
def redis(tmp_path_factory):
    with RedisServer(tmp_path_factory.mktemp("redis")) as server:
        yield server


@pytest.fixture(scope="session")
def database_url(postgres):
    with create_temporary_database(postgres.url) as url:
        yield url


@pytest.fixture(scope="session")
def deployment(database_url, redis, tmp_path_factory):
    directory = tmp_path_factory.mktemp("deployment")
    with deploy_small_catalog(directory, database_url, redis.url) as deployment:
        yield deployment
