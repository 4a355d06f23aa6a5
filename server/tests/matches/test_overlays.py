import pytest

from tests.png_factory import create_blank_png, decode_image

pytestmark = pytest.mark.usefixtures("fake_recognizer")


def test_overlay_has_the_size_of_the_crop(client, font):
    upload_key = client.create_upload(create_blank_png((300, 70)))

    response = client.get_overlay(upload_key, font.id, "Hello")

    assert response.headers["Content-Type"] == "image/png"
    assert decode_image(response.content).size == (300, 70)


def test_overlay_is_not_cached(client, upload_key, font):
    assert client.get_overlay(upload_key, font.id, "Hello").headers["Cache-Control"] == "no-store"


def test_another_device_gets_no_overlay(other_client, upload_key, font):
    response = other_client.get_overlay(upload_key, font.id, "Hello")

    assert (response.status_code, response.json()["code"]) == (404, "upload_not_found")


def test_unknown_font_is_not_found(client, upload_key):
    response = client.get_overlay(upload_key, "f_unknown", "Hello")

    assert (response.status_code, response.json()["code"]) == (404, "font_not_found")


def test_text_that_cannot_be_fitted_is_refused(client, upload_key, font, fake_recognizer):
    fake_recognizer.can_fit_text = False

    response = client.get_overlay(upload_key, font.id, "Hello")

    assert (response.status_code, response.json()["code"]) == (422, "text_not_fitted")
