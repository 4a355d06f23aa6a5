from tests.deployed.faults.expectations import assert_recovery, assert_unavailable
from tests.deployed.service import render_crop_png, suspend_match


def test_restart_during_a_match_gives_503(postgres, database_url, client, upload_key):
    with suspend_match(database_url, client, upload_key) as future_response:
        postgres.stop_process()
    postgres.start_process()

    assert_unavailable(future_response.result())
    assert_recovery(client, upload_key)


def test_every_endpoint_gives_503_during_an_outage(postgres, client, upload_key):
    with postgres.cause_outage():
        assert_unavailable(client.upload_crop(render_crop_png()))
        assert_unavailable(client.match_fonts(upload_key))
        assert_unavailable(client.get_overlay(upload_key, "f_1", "Hello"))
        assert_unavailable(client.get_preview("f_1"))
        assert_unavailable(client.delete_upload(upload_key))
        assert_unavailable(client.delete("/uploads"))
        assert_unavailable(client.get("/catalog"))
        assert_unavailable(client.get("/health"))

    assert_recovery(client, upload_key)


def test_worker_that_starts_during_an_outage_recovers(postgres, deployment, client, upload_key):
    with postgres.cause_outage():
        deployment.worker.stop_process()
        deployment.worker.start_process()

    assert_recovery(client, upload_key)
