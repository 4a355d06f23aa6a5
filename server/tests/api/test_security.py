import pytest

from typeloupe.settings import Settings

FORWARDED_HTTPS = {"X-Forwarded-Proto": "https"}
PREFLIGHT_HEADERS = {
    "Origin": "http://localhost:8081",
    "Access-Control-Request-Method": "POST",
    "Access-Control-Request-Headers": "x-device-id",
}


def test_development_allows_the_browser_preview(client):
    response = client.options("/uploads", headers=PREFLIGHT_HEADERS)

    assert response.headers["Access-Control-Allow-Origin"] == "http://localhost:8081"
    assert response.headers["Access-Control-Allow-Headers"] == "x-device-id"


class TestProduction:
    @pytest.fixture
    def trusted_proxy_count(self):
        return 0

    @pytest.fixture
    def settings(self, settings, trusted_proxy_count):
        # Skipping validation leaves the broker unset, so these tests need no Redis.
        return Settings.model_construct(
            **settings.model_dump() | {"trusted_proxy_count": trusted_proxy_count}
        )

    def test_plain_http_is_refused(self, client):
        response = client.get("/catalog")

        assert (response.status_code, response.json()["code"]) == (403, "https_required")

    def test_https_response_has_hsts(self, client):
        response = client.get("https://localhost/catalog")

        assert response.status_code == 200
        assert response.headers["Strict-Transport-Security"].startswith("max-age=63072000")

    @pytest.mark.parametrize(
        ("trusted_proxy_count", "expected_status"), [(0, 403), (1, 200), (2, 403)]
    )
    def test_forwarded_scheme_is_trusted_only_as_configured(self, client, expected_status):
        assert client.get("/catalog", headers=FORWARDED_HTTPS).status_code == expected_status

    def test_no_origin_is_allowed(self, client):
        response = client.options("https://localhost/uploads", headers=PREFLIGHT_HEADERS)

        assert "Access-Control-Allow-Origin" not in response.headers
