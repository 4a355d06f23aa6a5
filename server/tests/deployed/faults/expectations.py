"""What every fault test expects. The client itself fails any request that takes over 20 s."""

from benchmarks.processes import wait_until
from tests.deployed.service import CROP_FAMILY


def assert_unavailable(response):
    assert (response.status_code, response.json()["code"]) == (503, "unavailable"), response.text
    assert "Retry-After" in response.headers


def assert_recovery(client, upload_key):
    """Assert that an upload from before the fault is matched, after nothing worse than a 503."""
    wait_until(lambda: client.match_fonts(upload_key).status_code != 503)
    assert client.match_fonts(upload_key).json()["results"][0]["name"] == CROP_FAMILY
