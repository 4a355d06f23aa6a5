import numpy as np
import pytest
from hypothesis import given
from hypothesis import strategies as st
from PIL import Image

from tests.png_factory import (
    GRAY,
    GRAY_ALPHA,
    PALETTE,
    RGB,
    RGBA,
    assemble_png,
    create_blank_png,
    encode_image,
)
from typeloupe.errors import ImageTooLargeError, InvalidImageError, UnsupportedImageFormatError
from typeloupe.uploads.png import decode_png

BLACK = [0, 0, 0]
WHITE = [255, 255, 255]


def decode_two_pixels(bit_depth, color_type, row_hex, **chunks_hex):
    image = decode_png(assemble_png((2, 1), bit_depth, color_type, row_hex, **chunks_hex))
    return np.asarray(image)[0].tolist()


@pytest.mark.parametrize(
    ("bit_depth", "color_type", "row_hex", "expected_pixels"),
    [
        (1, GRAY, "40", [BLACK, WHITE]),
        (2, GRAY, "60", [[85] * 3, [170] * 3]),
        (4, GRAY, "1e", [[17] * 3, [238] * 3]),
        (8, GRAY, "10 e0", [[16] * 3, [224] * 3]),
        (16, GRAY, "1f40 e000", [[31] * 3, [224] * 3]),
        (8, RGB, "010203 040506", [[1, 2, 3], [4, 5, 6]]),
        (16, RGB, "010002000300 040005000600", [[1, 2, 3], [4, 5, 6]]),
        (8, RGBA, "010203ff 040506ff", [[1, 2, 3], [4, 5, 6]]),
    ],
)
def test_opaque_pixels_are_scaled_to_8_bits(bit_depth, color_type, row_hex, expected_pixels):
    assert decode_two_pixels(bit_depth, color_type, row_hex) == expected_pixels


def test_palette_indices_become_their_colors():
    assert decode_two_pixels(4, PALETTE, "10", PLTE="010203 040506") == [[4, 5, 6], [1, 2, 3]]


@pytest.mark.parametrize(
    ("bit_depth", "color_type", "row_hex", "expected_pixels"),
    [
        (8, RGBA, "000000ff 00000000", [BLACK, WHITE]),
        (8, RGBA, "ffffffff ffffff00", [WHITE, BLACK]),
        (8, RGBA, "ffffff80 00000000", [[128] * 3, BLACK]),
        (16, RGBA, "000000000000ffff 0000000000000000", [BLACK, WHITE]),
        (8, GRAY_ALPHA, "ffff ff00", [WHITE, BLACK]),
        (16, GRAY_ALPHA, "0000ffff 00000000", [BLACK, WHITE]),
    ],
)
def test_transparency_contrasts_with_visible_pixels(
    bit_depth, color_type, row_hex, expected_pixels
):
    assert decode_two_pixels(bit_depth, color_type, row_hex) == expected_pixels


def test_transparent_palette_entry_contrasts_with_visible_pixels():
    pixels = decode_two_pixels(8, PALETTE, "00 01", PLTE="ffffff ffffff", tRNS="ff 00")

    assert pixels == [WHITE, BLACK]


@pytest.mark.parametrize(
    ("bit_depth", "color_type", "row_hex", "color_key_hex"),
    [
        (1, GRAY, "40", "0001"),
        (2, GRAY, "10", "0001"),
        (4, GRAY, "02", "0002"),
        (8, GRAY, "00 20", "0020"),
        (16, GRAY, "0000 2000", "2000"),
        (8, RGB, "000000 002000", "000000200000"),
        (16, RGB, "000000000000 000020000000", "000020000000"),
    ],
)
def test_color_key_is_transparent(bit_depth, color_type, row_hex, color_key_hex):
    assert decode_two_pixels(bit_depth, color_type, row_hex, tRNS=color_key_hex) == [BLACK, WHITE]


def test_dimensions_are_refused_before_decoding():
    header_only_png = assemble_png((100_000, 100_000), 8, RGB, "")

    with pytest.raises(ImageTooLargeError, match="100000 x 100000 px; the limit is 1600"):
        decode_png(header_only_png)


def test_animation_is_refused():
    frames = [Image.new("RGB", (8, 8), color) for color in ("black", "white")]
    animated_png = encode_image(frames[0], save_all=True, append_images=frames[1:])

    with pytest.raises(UnsupportedImageFormatError, match="2 frames; the limit is 1"):
        decode_png(animated_png)


@pytest.mark.parametrize(
    ("color_type", "chunks_hex"),
    [
        pytest.param(PALETTE, {}, id="no palette"),
        pytest.param(RGB, {"tEXt": b"transparency\0x".hex()}, id="text in place of a color key"),
    ],
)
def test_inconsistent_chunks_are_refused(color_type, chunks_hex):
    with pytest.raises(InvalidImageError):
        decode_two_pixels(8, color_type, "000000 000000", **chunks_hex)


@given(st.integers(8, 60))
def test_truncated_file_is_refused(byte_count):
    with pytest.raises(InvalidImageError):
        decode_png(create_blank_png()[:byte_count])
