import json
import re

import numpy as np
import pytest
from PIL import Image
from PIL.PngImagePlugin import PngInfo
from sqlalchemy import text

from tests.png_factory import create_blank_png, encode_image
from typeloupe.database import db
from typeloupe.uploads.models import Upload


def encode_corners(*positions):
    return json.dumps([{"x": x, "y": y} for x, y in positions])


WARP_FIELDS = {
    "corners": encode_corners((10, 5), (110, 8), (108, 36), (12, 30)),
    "outputWidthPx": 90,
    "outputHeightPx": 30,
}


def test_upload_returns_a_random_key_of_128_bits(client):
    response = client.upload_crop(create_blank_png())

    assert response.status_code == 201
    assert re.fullmatch("img_[0-9a-f]{32}", response.json()["remoteImageKey"])


def test_key_does_not_depend_on_the_content(client):
    assert client.create_upload(create_blank_png()) != client.create_upload(create_blank_png())


def test_crop_is_stored_without_loss(client, fetch_rows):
    pixels = np.random.default_rng(0).integers(0, 256, (15, 1600, 3), np.uint8)

    client.create_upload(encode_image(Image.fromarray(pixels)))

    assert np.array_equal(fetch_rows(Upload)[0].crop, pixels)


def test_only_the_warped_crop_is_stored(client, fetch_rows):
    client.create_upload(create_blank_png(), **WARP_FIELDS)

    assert [upload.crop.shape for upload in fetch_rows(Upload)] == [(30, 90, 3)]


def test_metadata_is_not_stored(app, client):
    metadata = PngInfo()
    metadata.add_text("Location", "Baker Street")

    client.create_upload(encode_image(Image.new("RGB", (8, 8)), pnginfo=metadata))

    with app.app_context():
        assert b"Baker Street" not in bytes(db.session.scalar(text("SELECT crop FROM uploads")))


@pytest.mark.parametrize("image_format", ["JPEG", "WEBP", "GIF", "TIFF"])
def test_other_formats_are_refused(client, image_format):
    response = client.upload_crop(encode_image(Image.new("RGB", (8, 8)), image_format))

    assert response.status_code == 415
    assert response.json() == {
        "code": "unsupported_image_format",
        "message": "image is not a PNG file; only PNG is supported",
    }


def test_corrupt_png_is_refused(client):
    response = client.upload_crop(create_blank_png()[:50])

    assert (response.status_code, response.json()["code"]) == (422, "invalid_image")


def test_oversized_image_is_refused(client):
    response = client.upload_crop(create_blank_png((1601, 20)))

    assert response.status_code == 422
    assert response.json() == {
        "code": "image_too_large",
        "message": "image is 1601 x 20 px; the limit is 1600 px a side",
    }


def test_oversized_body_is_refused(client):
    response = client.upload_crop(bytes(13_000_000))

    assert (response.status_code, response.json()["code"]) == (413, "request_too_large")
    assert re.search(r"has 13000\d{3} bytes.* 12582912 bytes", response.json()["message"])


def test_text_field_is_not_taken_for_the_image(client):
    response = client.post("/uploads", files={"image": (None, "crop.png")})

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")


def test_crossed_corners_are_refused(client):
    corners = encode_corners((0, 0), (100, 0), (0, 30), (100, 30))

    response = client.upload_crop(create_blank_png(), **WARP_FIELDS | {"corners": corners})

    assert (response.status_code, response.json()["code"]) == (422, "invalid_corners")


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"corners": WARP_FIELDS["corners"]}, "must be sent together"),
        (WARP_FIELDS | {"outputWidthPx": 1601}, "less than or equal to 1600, not 1601"),
        (WARP_FIELDS | {"outputHeightPx": 0}, "greater than or equal to 1, not 0"),
        (WARP_FIELDS | {"outputHeightPx": "9" * 5000}, "outputHeightPx"),
        (WARP_FIELDS | {"corners": "top left"}, "corners"),
        (WARP_FIELDS | {"corners": "[" * 5000}, "corners"),
        (WARP_FIELDS | {"corners": encode_corners((0, 0))}, "at least 4 items"),
        (WARP_FIELDS | {"corners": encode_corners(*[(np.nan, 0)] * 4)}, "finite number"),
    ],
)
def test_malformed_warp_fields_are_refused(client, fields, expected_message):
    response = client.upload_crop(create_blank_png(), **fields)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")
    assert expected_message in response.json()["message"]


def test_deletion_removes_only_the_named_upload(client, upload_key, fetch_rows):
    response = client.delete_upload(client.create_upload(create_blank_png()))

    assert response.status_code == 204
    assert [upload.key for upload in fetch_rows(Upload)] == [upload_key]


def test_repeated_deletion_succeeds(client, upload_key):
    client.delete_upload(upload_key)

    assert client.delete_upload(upload_key).status_code == 204


def test_another_device_cannot_delete_the_upload(other_client, upload_key, fetch_rows):
    response = other_client.delete_upload(upload_key)

    assert response.status_code == 204
    assert [upload.key for upload in fetch_rows(Upload)] == [upload_key]


def test_deleting_all_uploads_spares_other_devices(other_client, upload_key, fetch_rows):
    other_client.create_upload(create_blank_png())
    other_client.create_upload(create_blank_png())

    response = other_client.delete("/uploads")

    assert response.status_code == 204
    assert [upload.key for upload in fetch_rows(Upload)] == [upload_key]
