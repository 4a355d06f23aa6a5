import pytest

from tests.font_factory import add_font
from tests.png_factory import decode_image
from typeloupe.catalog.licenses import License


def test_preview_is_black_on_transparent(client, font):
    image = decode_image(client.get_preview(font.id, text="Hello").content)

    assert image.convert("RGBA").getextrema() == ((0, 0), (0, 0), (0, 0), (0, 255))


@pytest.mark.parametrize("height_px", [16, 512])
def test_preview_has_the_requested_height(client, font, height_px):
    response = client.get_preview(font.id, text="Hello", heightPx=height_px)

    assert decode_image(response.content).height == height_px


def test_empty_text_previews_the_family_name(client, font):
    expected_png = client.get_preview(font.id, text=font.family_name).content

    assert client.get_preview(font.id, text="").content == expected_png


def test_matching_etag_gives_not_modified(client, font):
    first_response = client.get_preview(font.id, text="Hello")
    client.headers["If-None-Match"] = first_response.headers["ETag"]

    assert client.get_preview(font.id, text="Hello").status_code == 304
    assert client.get_preview(font.id, text="Hello 2024").status_code == 200


def test_only_the_device_may_cache_a_preview(client, font):
    assert client.get_preview(font.id).headers["Cache-Control"] == "private, max-age=86400"


@pytest.mark.parametrize(
    ("query", "expected_message"),
    [
        ({"heightPx": 513}, "heightPx: Input should be less than or equal to 512, not 513"),
        ({"heightPx": 15}, "heightPx: Input should be greater than or equal to 16, not 15"),
        ({"text": "a" * 201}, "text: String should have at most 200 characters, not 201"),
    ],
)
def test_preview_limits_are_enforced(client, font, query, expected_message):
    response = client.get_preview(font.id, **query)

    assert response.status_code == 422
    assert response.json() == {"code": "invalid_request", "message": expected_message}


def test_preview_of_an_unknown_font_is_not_found(client):
    response = client.get_preview("f_unknown")

    assert (response.status_code, response.json()["code"]) == (404, "font_not_found")


def test_fonts_are_counted_by_category(app, client):
    with app.app_context():
        for license in (License.FREE, License.FREEMIUM, License.GOOGLE):
            add_font(family_name=f"Example {license}", license=license)

    font_counts = client.get("/catalog").json()["fontCounts"]

    assert font_counts == {"all": 3, "freemium": 2, "commercial": 0, "google": 1}
