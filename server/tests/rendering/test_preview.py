import io

import numpy as np
import pytest
from fontTools.ttLib import TTFont
from PIL import Image

from tests.starter_fonts import get_starter_font_path, get_starter_font_source
from typeloupe.rendering.fonts import FontSource
from typeloupe.rendering.preview import MAX_WIDTH_PX, encode_coverage_png, render_preview


def render_package(package, text, height_px=96):
    return render_preview(get_starter_font_source(package), text, height_px)


@pytest.mark.parametrize("package", ["great-vibes", "pacifico", "anton"])
def test_swashes_and_accents_are_not_clipped(package):
    coverage = render_package(package, "Åfjgy Quay")

    assert max(coverage[[0, -1]].max(), coverage[:, [0, -1]].max()) < 160


def test_fonts_with_different_em_sizes_get_equal_optical_size():
    heights = [
        render_package(package, "Hnx").any(axis=1).sum() for package in ("eb-garamond", "anton")
    ]

    assert heights[0] == pytest.approx(heights[1], rel=0.25)


def test_text_is_kerned():
    assert (
        render_package("montserrat", "AVAVAV").shape[1]
        < render_package("montserrat", "AAAVVV").shape[1]
    )


def test_a_missing_glyph_is_an_empty_box():
    coverage = render_package("lobster", "中")

    rows, columns = np.nonzero(coverage)
    assert coverage[rows.min() : rows.max(), columns.min() + 2].all()
    assert coverage[round(rows.mean()), round(columns.mean())] == 0


def test_blank_text_is_transparent():
    assert not render_package("lato", "  ").any()


def test_long_text_is_scaled_to_the_width_limit():
    assert render_package("montserrat", "W" * 200, height_px=512).shape[1] <= MAX_WIDTH_PX


def test_png_is_black_with_the_coverage_as_alpha():
    png = encode_coverage_png(np.array([[0, 128, 255]], np.uint8))

    pixels = np.array(Image.open(io.BytesIO(png)).convert("RGBA"))
    assert pixels.tolist() == [[[0, 0, 0, 0], [0, 0, 0, 128], [0, 0, 0, 255]]]


def test_a_font_without_a_space_glyph_leaves_a_gap(tmp_path):
    font = TTFont(get_starter_font_path("lato"))
    for table in font["cmap"].tables:
        table.cmap.pop(ord(" "), None)
    font.save(tmp_path / "spaceless.ttf")

    assert not render_preview(FontSource(tmp_path / "spaceless.ttf"), " ", 96).any()
