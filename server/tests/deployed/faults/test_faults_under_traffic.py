from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Event

import pytest

from benchmarks.processes import wait_until
from tests.deployed.service import fetch_column, render_crop_png

CLIENT_COUNT = 6
REQUEST_INTERVAL_SECONDS = 0.05


@contextmanager
def send_traffic(client):
    """Upload and match from several threads, and yield the growing list of responses."""
    crop_png = render_crop_png()
    responses = []
    stop_event = Event()

    def identify_repeatedly():
        while not stop_event.wait(REQUEST_INTERVAL_SECONDS):
            upload_response = client.upload_crop(crop_png)
            responses.append(upload_response)
            if upload_response.is_success:
                responses.append(client.match_fonts(upload_response.json()["remoteImageKey"]))

    with ThreadPoolExecutor(CLIENT_COUNT) as executor:
        futures = [executor.submit(identify_repeatedly) for _ in range(CLIENT_COUNT)]
        try:
            yield responses
        finally:
            stop_event.set()
    for future in futures:
        future.result()


def wait_for_steady_success(responses):
    """Wait for a run of new successes that is long enough to involve every thread."""
    run_length = 4 * CLIENT_COUNT
    minimum_count = len(responses) + run_length
    wait_until(
        lambda: (
            len(responses) >= minimum_count
            and all(response.is_success for response in responses[-run_length:])
        )
    )


@pytest.mark.parametrize("component", ["postgres", "redis", "worker"])
def test_outage_loses_nothing_acknowledged(
    postgres, redis, deployment, database_url, client, component
):
    process = {"postgres": postgres, "redis": redis, "worker": deployment.worker}[component]

    with send_traffic(client) as responses:
        wait_for_steady_success(responses)
        with process.cause_outage():
            wait_until(lambda: any(response.is_error for response in responses))
        wait_for_steady_success(responses)

    assert {response.status_code for response in responses} == {200, 201, 503}
    acknowledged_keys = {
        response.json()["remoteImageKey"] for response in responses if response.status_code == 201
    }
    assert acknowledged_keys <= set(fetch_column(database_url, "SELECT key FROM uploads"))
