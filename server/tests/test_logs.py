import logging
from unittest.mock import Mock

import pytest

from typeloupe.catalog import views
from typeloupe.logs import RedactingFormatter

USER_TEXT = "Confidential"


@pytest.fixture(autouse=True)
def use_redacting_formatter(caplog, monkeypatch):
    monkeypatch.setattr(caplog.handler, "formatter", RedactingFormatter())


@pytest.mark.usefixtures("fake_recognizer")
def test_access_log_names_only_the_route(client, upload_key, font, caplog):
    client.get_overlay(upload_key, font.id, USER_TEXT)

    assert "GET /uploads/<remoteImageKey>/overlays/<fontId> 200" in caplog.text
    assert not any(value in caplog.text for value in (USER_TEXT, upload_key, client.device_id))


def test_task_exception_is_logged_without_its_message(client, upload_key, fake_recognizer, caplog):
    fake_recognizer.on_recognition = Mock(side_effect=KeyError(USER_TEXT))

    client.match_fonts(upload_key, typed_text=USER_TEXT)

    assert "in recognize_crop" in caplog.text
    assert "KeyError" in caplog.text
    assert USER_TEXT not in caplog.text


def test_view_exception_is_logged_without_its_message(client, font, monkeypatch, caplog):
    error = ValueError(USER_TEXT)
    error.__cause__ = KeyError(USER_TEXT)
    monkeypatch.setattr(views, "render_preview", Mock(side_effect=error))

    client.get_preview(font.id, text=USER_TEXT)

    assert "KeyError, which caused" in caplog.text
    assert USER_TEXT not in caplog.text


@pytest.mark.parametrize(
    ("prefix", "request_data"),
    [
        ("Error handling request GET /preview?", f"text=Top {USER_TEXT}"),
        ("Invalid request from ip=127.0.0.1: ", f"Invalid HTTP Version: '{USER_TEXT} HTTP/1.1'"),
    ],
)
def test_request_data_in_a_gunicorn_message_is_redacted(caplog, prefix, request_data):
    logging.getLogger("gunicorn.error").error("%s%s", prefix, request_data)

    assert caplog.text.endswith(f"{prefix}[redacted]\n")
