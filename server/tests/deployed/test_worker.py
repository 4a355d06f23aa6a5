"""The production configuration, with Gunicorn and a worker on the broker at TEST_BROKER_URL."""

from itertools import takewhile

import pytest
from redis import Redis

from tests.deployed.service import (
    CROP_FAMILY,
    CROP_TEXT,
    deploy_small_catalog,
    fetch_column,
    render_crop_png,
    suspend_match,
)
from tests.png_factory import decode_image
from typeloupe.database_admin import create_temporary_database
from typeloupe.settings import EnvironmentSettings


class BrokerSettings(EnvironmentSettings):
    test_broker_url: str = ""


BROKER_URL = BrokerSettings().test_broker_url

pytestmark = pytest.mark.skipif(not BROKER_URL, reason="TEST_BROKER_URL is not set")


@pytest.fixture(scope="module")
def database_url(database_url):
    """A second database, because the worker's catalog must outlast each test."""
    with create_temporary_database(database_url) as url:
        yield url


@pytest.fixture(scope="module")
def deployment(database_url, tmp_path_factory):
    directory = tmp_path_factory.mktemp("deployment")
    with deploy_small_catalog(directory, database_url, BROKER_URL) as deployment:
        yield deployment


@pytest.fixture
def top_result(client, upload_key):
    return client.match_fonts(upload_key, typed_text=CROP_TEXT).json()["results"][0]


def test_worker_identifies_the_font(top_result):
    assert top_result["name"] == CROP_FAMILY


def test_worker_renders_the_overlay(client, upload_key, top_result):
    response = client.get_overlay(upload_key, top_result["fontId"], CROP_TEXT)

    assert decode_image(response.content).size == decode_image(render_crop_png()).size


def test_refusal_by_the_worker_reaches_the_client(client, upload_key):
    response = client.get_overlay(upload_key, "f_unknown", CROP_TEXT)

    assert (response.status_code, response.json()["code"]) == (404, "font_not_found")


def test_deletion_during_a_match_leaves_no_rows(database_url, client, upload_key):
    with suspend_match(database_url, client, upload_key) as future_response:
        client.delete_upload(upload_key)

    assert future_response.result().json()["code"] == "upload_not_found"
    assert upload_key not in fetch_column(database_url, "SELECT key FROM uploads")
    assert fetch_column(database_url, "SELECT id FROM jobs") == []


def test_nothing_about_the_crop_passes_through_redis(client, upload_key):
    redis = Redis.from_url(BROKER_URL, socket_timeout=60)
    with redis.monitor() as monitor:
        result = client.match_fonts(upload_key, typed_text=CROP_TEXT).json()["results"][0]
        redis.echo("end of match")
        commands = (event["command"] for event in monitor.listen())
        traffic = "\n".join(takewhile(lambda command: command != "ECHO end of match", commands))

    assert "run_match_job" in traffic
    for value in (CROP_TEXT, client.device_id, upload_key, result["fontId"]):
        assert value not in traffic


def test_logs_hold_no_text_or_device_id(deployment, client, upload_key, top_result):
    client.get_preview(top_result["fontId"], text=CROP_TEXT)
    client.get_overlay(upload_key, top_result["fontId"], CROP_TEXT)

    logs = deployment.web.read_log() + deployment.worker.read_log()

    assert "GET /fonts/<fontId>/preview 200" in logs
    for value in (*CROP_TEXT.split(), client.device_id):
        assert value not in logs
