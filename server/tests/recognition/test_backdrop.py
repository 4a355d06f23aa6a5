import numpy as np
import pytest
from fontTools.pens.recordingPen import DecomposingRecordingPen
from fontTools.pens.ttGlyphPen import TTGlyphPen
from fontTools.ttLib import TTFont

from tests.recognition.pictures import render_crop
from tests.starter_fonts import get_starter_font_path, get_starter_font_source
from training.calibration.examples import create_font_index
from typeloupe.recognition.letterforms.extraction import measure_font
from typeloupe.rendering.fonts import FontSource

GUIDE_HEIGHTS_EM = (-0.5, 0, 1.1)
GUIDE_THICKNESS_EM = 0.008


@pytest.fixture(scope="module")
def guided_source(tmp_path_factory):
    """Lato, with guide lines across every glyph."""
    font = TTFont(get_starter_font_path("lato"))
    glyph_set = TTFont(get_starter_font_path("lato")).getGlyphSet()
    units_per_em = font["head"].unitsPerEm
    for name, glyph in glyph_set.items():
        outline, pen = DecomposingRecordingPen(glyph_set), TTGlyphPen(None)
        glyph.draw(outline)
        outline.replay(pen)
        for height_em in GUIDE_HEIGHTS_EM:
            bottom, top = height_em * units_per_em, (height_em + GUIDE_THICKNESS_EM) * units_per_em
            pen.moveTo((0, bottom))
            for point in ((0, top), (glyph.width, top), (glyph.width, bottom)):
                pen.lineTo(point)
            pen.closePath()
        font["glyf"][name] = pen.glyph()
        font["glyf"][name].recalcBounds(font["glyf"])
        font["hmtx"][name] = (glyph.width, font["glyf"][name].xMin)
    path = tmp_path_factory.mktemp("fonts") / "guided.ttf"
    font.save(path)
    return FontSource(path)


def test_guide_lines_do_not_change_the_shapes_of_the_letters(guided_source):
    plain, _ = measure_font(get_starter_font_source("lato"))

    guided, _ = measure_font(guided_source)

    assert np.median(np.vecdot(plain.grids, guided.grids)) > 0.98


def test_a_font_with_guide_lines_is_found_by_its_letters(recognizer, guided_source):
    others = [get_starter_font_source(package) for package in ("open-sans", "roboto", "nunito")]
    font_index = create_font_index([*others, guided_source], ["A", "B", "C", "Guided"])

    recognition = recognizer.recognize_crop(render_crop("lato"), font_index, np.ones(4, bool), None)

    assert recognition.matches[0].row_index == 3
