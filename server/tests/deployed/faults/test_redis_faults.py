from tests.deployed.faults.expectations import assert_recovery, assert_unavailable
from tests.deployed.service import render_crop_png, suspend_match


def test_stop_during_a_match_gives_503(redis, database_url, client, upload_key):
    with suspend_match(database_url, client, upload_key) as future_response:
        redis.stop_process()
    redis.start_process()

    assert_unavailable(future_response.result())
    assert_recovery(client, upload_key)


def test_matches_and_health_give_503_during_an_outage(redis, client, upload_key):
    with redis.cause_outage():
        assert_unavailable(client.match_fonts(upload_key))
        assert_unavailable(client.get("/health"))

    assert_recovery(client, upload_key)


def test_uploads_and_deletions_work_during_an_outage(redis, client, upload_key):
    with redis.cause_outage():
        new_upload_key = client.create_upload(render_crop_png())
        client.delete_upload(upload_key)

    assert_recovery(client, new_upload_key)
    assert client.match_fonts(upload_key).status_code == 404


def test_unresponsive_redis_gives_503(redis, client, upload_key):
    [process] = redis.list_processes()

    process.suspend()
    response = client.match_fonts(upload_key)
    process.resume()

    assert_unavailable(response)
    assert_recovery(client, upload_key)
