from concurrent.futures import ThreadPoolExecutor
from threading import Barrier
from unittest.mock import Mock

import pytest
from sqlalchemy import delete

from tests.font_factory import add_font
from typeloupe.catalog.licenses import License
from typeloupe.catalog.models import Font
from typeloupe.database import db
from typeloupe.matches.models import Job
from typeloupe.recognition.types import FitParameters, FontMatch, NoLatinGlyphsError
from typeloupe.uploads.models import Upload

pytestmark = pytest.mark.usefixtures("fake_recognizer")


def test_result_describes_the_font_and_its_fit(app, client, upload_key, fake_recognizer):
    with app.app_context():
        add_font(family_name="Alpha", style_name="Bold", weight=700, declared_tags=["script"])
        add_font(family_name="Beta", license=License.COMMERCIAL)
    fake_recognizer.matches = [FontMatch(0, 0.9, (1,), FitParameters(0.05, 1.2, 8.0))]

    response = client.match_fonts(upload_key)

    assert response.json() == {
        "recognizedText": "Hello",
        "results": [
            {
                "fontId": "f_alpha",
                "score": 0.9,
                "name": "Alpha",
                "styleName": "Bold",
                "weight": 700,
                "isItalic": False,
                "publisher": "Example Foundry",
                "license": "free",
                "sourceUrl": "https://foundry.example/fonts",
                "previewImageUrl": "http://localhost/fonts/f_alpha/preview?text=Hello",
                "styleTags": ["script"],
                "equivalentFonts": [
                    {
                        "fontId": "f_beta",
                        "name": "Beta",
                        "license": "commercial",
                        "sourceUrl": "https://foundry.example/fonts",
                    }
                ],
                "fitParameters": {"letterSpacingEm": 0.05, "widthScale": 1.2, "slantDeg": 8.0},
            }
        ],
    }


@pytest.mark.parametrize(
    ("category", "expected_licenses"),
    [
        ("all", {"free", "freemium", "commercial", "google"}),
        ("freemium", {"free", "freemium"}),
        ("commercial", {"commercial"}),
        ("google", {"google"}),
    ],
)
def test_category_selects_licenses(app, client, upload_key, category, expected_licenses):
    with app.app_context():
        for license in License:
            add_font(family_name=f"Example {license}", license=license)

    results = client.match_fonts(upload_key, category).json()["results"]

    assert {result["license"] for result in results} == expected_licenses


@pytest.mark.usefixtures("font")
def test_preview_url_keeps_reserved_characters_as_text(client, upload_key):
    typed_text = "A&heightPx=1 #2 + 50%/?"

    result = client.match_fonts(upload_key, typed_text=typed_text).json()["results"][0]

    assert dict(client.get(result["previewImageUrl"]).url.params) == {"text": typed_text}


def test_stage_durations_are_reported(client, upload_key):
    assert client.match_fonts(upload_key).headers["Server-Timing"] == "read;dur=12.3, rank;dur=5.0"


@pytest.mark.parametrize(
    ("typed_text", "expected_text"),
    [
        ("“Café Łódź” – 50% €", "“Café Łódź” – 50% €"),
        ("Cafe\u0301", "Caf\u00e9"),
        (" two\nlines\0", "two lines"),
        ("  ", "Hello"),
    ],
)
def test_typed_text_is_normalized(client, upload_key, typed_text, expected_text):
    response = client.match_fonts(upload_key, typed_text=typed_text)

    assert response.json()["recognizedText"] == expected_text


@pytest.mark.parametrize("typed_text", ["Привет", "Hello κόσμε", "書体"])
def test_non_latin_typed_text_is_refused(client, upload_key, typed_text):
    response = client.match_fonts(upload_key, typed_text=typed_text)

    assert (response.status_code, response.json()["code"]) == (422, "non_latin_text")


def test_long_typed_text_is_refused(client, upload_key):
    response = client.match_fonts(upload_key, typed_text="a" * 201)

    assert response.status_code == 422
    assert "at most 200 characters, not 201" in response.json()["message"]


def test_crop_in_another_script_is_refused(client, upload_key, fake_recognizer):
    fake_recognizer.on_recognition = Mock(side_effect=NoLatinGlyphsError)

    response = client.match_fonts(upload_key)

    assert (response.status_code, response.json()["code"]) == (422, "no_latin_glyphs")


def test_stale_embeddings_are_not_searched(app, client, upload_key):
    with app.app_context():
        add_font(model_version="previous")

    response = client.match_fonts(upload_key)

    assert (response.status_code, response.json()["code"]) == (503, "stale_index")


def test_unknown_upload_is_not_found(client):
    response = client.match_fonts("img_unknown")

    assert (response.status_code, response.json()["code"]) == (404, "upload_not_found")


def test_upload_of_another_device_looks_unknown(other_client, upload_key):
    response = other_client.match_fonts(upload_key)

    assert response.json() == other_client.match_fonts("img_unknown").json()


@pytest.mark.parametrize("error", [None, NoLatinGlyphsError, ZeroDivisionError])
def test_job_ends_with_its_request(client, upload_key, fake_recognizer, fetch_rows, error):
    fake_recognizer.on_recognition = Mock(side_effect=error)

    client.match_fonts(upload_key)

    assert fake_recognizer.on_recognition.called
    assert fetch_rows(Job) == []


def test_deletion_during_a_match_leaves_no_rows(client, upload_key, fake_recognizer, fetch_rows):
    fake_recognizer.on_recognition = lambda: client.delete_upload(upload_key)

    response = client.match_fonts(upload_key)

    assert (response.status_code, response.json()["code"]) == (404, "upload_not_found")
    assert fetch_rows(Upload) == fetch_rows(Job) == []


@pytest.mark.usefixtures("font")
def test_font_removed_during_a_match_is_left_out(client, upload_key, fake_recognizer):
    def remove_fonts():
        db.session.execute(delete(Font))
        db.session.commit()

    fake_recognizer.on_recognition = remove_fonts

    assert client.match_fonts(upload_key).json()["results"] == []


def test_concurrent_matches_get_their_own_results(client, upload_key, fake_recognizer):
    texts = [f"Line {number}" for number in range(12)]
    fake_recognizer.on_recognition = Barrier(len(texts), timeout=60).wait

    with ThreadPoolExecutor(len(texts)) as executor:
        responses = executor.map(lambda text: client.match_fonts(upload_key, "all", text), texts)

    assert [response.json()["recognizedText"] for response in responses] == texts
