import httpx
import pytest

from benchmarks.search_client import SearchClient
from tests.png_factory import create_blank_png


@pytest.fixture
def settings(settings):
    return settings.model_copy(
        update={
            "upload_rate_limit": "1/hour",
            "match_rate_limit": "2/hour",
            "default_rate_limit": "3/hour",
        }
    )


@pytest.mark.parametrize(
    ("method", "path", "expected_count"),
    [
        ("POST", "/uploads", 1),
        ("POST", "/matches", 2),
        ("GET", "/uploads/img_1/overlays/f_1", 2),
        ("GET", "/fonts/f_1/preview", 3),
        ("DELETE", "/uploads", 3),
    ],
)
def test_each_endpoint_has_its_configured_limit(client, method, path, expected_count):
    statuses = [client.request(method, path).status_code for _ in range(5)]

    assert statuses.index(429) == expected_count


@pytest.mark.usefixtures("upload_key")
class TestAfterTheLastAllowedUpload:
    def test_refusal_names_the_limit_and_when_to_retry(self, client):
        response = client.upload_crop(create_blank_png())

        assert response.json()["code"] == "rate_limited"
        assert "limit of 1 per 1 hour" in response.json()["message"]
        assert int(response.headers["Retry-After"]) == pytest.approx(3600, abs=300)

    def test_new_device_id_does_not_reset_the_limit(self, other_client):
        assert other_client.upload_crop(create_blank_png()).status_code == 429

    def test_untrusted_forwarding_header_does_not_reset_the_limit(self, client):
        client.headers["X-Forwarded-For"] = "127.0.0.2"

        assert client.upload_crop(create_blank_png()).status_code == 429

    def test_another_address_has_its_own_limit(self, app):
        transport = httpx.WSGITransport(app, remote_addr="127.0.0.2")
        client = SearchClient(transport=transport, base_url="http://localhost")

        assert client.upload_crop(create_blank_png()).status_code == 201
