from unittest.mock import Mock

import pytest
from sqlalchemy.exc import OperationalError


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("POST", "/uploads"),
        ("POST", "/matches"),
        ("GET", "/uploads/img_1/overlays/f_1?text=Hello"),
        ("DELETE", "/uploads/img_1"),
        ("DELETE", "/uploads"),
    ],
)
def test_device_id_is_required(client, method, path):
    del client.headers["X-Device-Id"]

    response = client.request(method, path)

    assert response.status_code == 422
    assert response.json() == {"code": "invalid_request", "message": "X-Device-Id: Field required"}


def test_device_id_must_be_a_uuid(client):
    response = client.delete("/uploads", headers={"X-Device-Id": "my-phone"})

    assert response.status_code == 422
    assert "valid UUID" in response.json()["message"]


@pytest.mark.parametrize(
    "body",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"{", id="truncated"),
        pytest.param(b"\xff\xfe\xfd", id="not UTF-8"),
        pytest.param(b"[" * 100_000, id="deeply nested"),
        pytest.param(b'{"remoteImageKey": "\\u0000", "category": "all"}', id="NUL"),
        pytest.param(b'{"remoteImageKey": "a", "category": "\\ud800"}', id="lone surrogate"),
    ],
)
def test_malformed_json_is_refused(client, body):
    response = client.post("/matches", content=body, headers={"Content-Type": "application/json"})

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")


def test_unknown_route_is_a_json_error(client):
    response = client.get("/fonts/f_1.ttf")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


def test_wrong_method_is_a_json_error_that_lists_the_allowed_ones(client):
    response = client.get("/matches")

    assert (response.status_code, response.json()["code"]) == (405, "method_not_allowed")
    assert "POST" in response.headers["Allow"]


def test_unexpected_exception_reveals_nothing(client, upload_key, fake_recognizer):
    fake_recognizer.on_recognition = Mock(side_effect=ValueError("internal detail"))

    response = client.match_fonts(upload_key)

    assert (response.status_code, response.json()["code"]) == (500, "internal_server_error")
    assert "internal detail" not in response.text


def test_database_outage_in_a_task_asks_for_a_retry(client, upload_key, fake_recognizer):
    fake_recognizer.on_recognition = Mock(side_effect=OperationalError("SELECT 1", None, OSError()))

    response = client.match_fonts(upload_key)

    assert (response.status_code, response.json()["code"]) == (503, "unavailable")
    assert response.headers["Retry-After"] == "2"
