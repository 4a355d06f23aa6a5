from concurrent.futures import ThreadPoolExecutor

from benchmarks.processes import wait_until
from tests.deployed.faults.expectations import assert_recovery, assert_unavailable
from tests.deployed.service import fetch_column, suspend_match
from typeloupe.settings import Settings

MAX_QUEUED_TASKS = Settings.model_fields["max_queued_tasks"].default


def count_queued_tasks(client):
    return client.get("/health").json()["queuedTaskCount"]


def test_process_killed_during_a_match_is_replaced(deployment, database_url, client, upload_key):
    with suspend_match(database_url, client, upload_key) as future_response:
        deployment.worker.list_processes()[-1].kill()

    assert_unavailable(future_response.result())
    assert_recovery(client, upload_key)


def test_worker_killed_during_a_match_gives_503(deployment, database_url, client, upload_key):
    with suspend_match(database_url, client, upload_key) as future_response:
        deployment.worker.kill_process()
    deployment.worker.start_process()

    assert_unavailable(future_response.result())
    assert_recovery(client, upload_key)


def test_abandoned_matches_expire_instead_of_piling_up(
    deployment, database_url, client, upload_key
):
    with deployment.worker.cause_outage(), ThreadPoolExecutor(MAX_QUEUED_TASKS) as executor:
        futures = []
        for _ in range(MAX_QUEUED_TASKS):
            futures.append(executor.submit(client.match_fonts, upload_key))
            wait_until(lambda: count_queued_tasks(client) == len(futures))
        responses = [future.result() for future in futures]
        excess_response = client.match_fonts(upload_key)
        queued_task_count = count_queued_tasks(client)

    assert {response.json()["code"] for response in responses} == {"unavailable"}
    assert excess_response.json()["code"] == "overloaded"
    assert queued_task_count == MAX_QUEUED_TASKS
    assert upload_key not in fetch_column(database_url, "SELECT upload_key FROM jobs")
    assert_recovery(client, upload_key)
