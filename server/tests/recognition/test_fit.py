import math

import numpy as np
import pytest

from benchmarks.fit_recovery import compute_overlap
from tests.recognition.pictures import TEXT, render_crop, set_line
from tests.starter_fonts import get_starter_font_source
from training.synthesis.typesetting import Distortion
from typeloupe.recognition.types import FitParameters

TILT = Distortion(tilt_rad=0.1)


def test_unmodified_text_has_neutral_parameters(catalog):
    match = catalog.recognize_crop(render_crop("montserrat")).matches[0]

    assert match.fit_parameters == FitParameters(letter_spacing_em=0, width_scale=1, slant_deg=0)


def test_recovers_spacing_width_and_slant(catalog):
    crop = render_crop(
        "arvo", letter_spacing_em=0.15, width_scale=0.8, shear=math.tan(math.radians(10))
    )

    parameters = catalog.recognize_crop(crop).matches[0].fit_parameters

    assert parameters.letter_spacing_em == pytest.approx(0.15, abs=0.015)
    assert parameters.width_scale == pytest.approx(0.8, abs=0.03)
    assert parameters.slant_deg == pytest.approx(10, abs=1.5)


def measure_overlay(recognizer, shown_package, overlaid_package):
    crop = render_crop(shown_package, distortion=TILT)
    overlay = recognizer.render_overlay(crop, get_starter_font_source(overlaid_package), TEXT)
    return compute_overlap(overlay, set_line(shown_package, distortion=TILT)[1])


def test_the_right_fonts_overlay_covers_tilted_text(recognizer):
    assert measure_overlay(recognizer, "lobster", "lobster") >= 0.85


def test_a_wrong_fonts_overlay_keeps_its_own_shapes(recognizer):
    assert measure_overlay(recognizer, "lobster", "oleo-script") < 0.75


def test_blank_text_has_no_overlay(recognizer):
    assert (
        recognizer.render_overlay(render_crop("lato"), get_starter_font_source("lato"), " ") is None
    )


def test_a_blank_crop_has_no_overlay(recognizer):
    crop = np.zeros((60, 300, 3), np.uint8)

    assert recognizer.render_overlay(crop, get_starter_font_source("lato"), TEXT) is None


@pytest.mark.parametrize("text", [".", "-", "W" * 200, "a\u0301\u0301 中"])
def test_unrelated_text_still_gives_an_overlay_of_the_crops_size(recognizer, text):
    crop = render_crop("lato")

    assert (
        recognizer.render_overlay(crop, get_starter_font_source("lato"), text).shape
        == crop.shape[:2]
    )
