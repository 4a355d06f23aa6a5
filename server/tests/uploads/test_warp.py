import cv2
import numpy as np
import pytest
from hypothesis import given
from hypothesis import strategies as st
from hypothesis.extra.numpy import arrays
from PIL import Image, ImageDraw

from typeloupe.errors import InvalidCornersError
from typeloupe.uploads.warp import Warp, compute_perspective_coefficients, warp_image

NOISE_IMAGE = Image.fromarray(np.random.default_rng(0).integers(0, 256, (200, 200, 3), np.uint8))


def get_box_corners(left, top, width, height):
    right, bottom = left + width, top + height
    return np.array([(left, top), (right, top), (right, bottom), (left, bottom)], dtype=float)


@st.composite
def generate_quadrilaterals(draw):
    """Convex, clockwise corners at any rotation, inside a 200 x 200 px image."""
    offsets = draw(arrays(float, (4, 2), elements=st.floats(-15, 15)))
    angle = draw(st.floats(-np.pi, np.pi))
    rotation = np.array([[np.cos(angle), np.sin(angle)], [-np.sin(angle), np.cos(angle)]])
    return (get_box_corners(-50, -40, 100, 80) + offsets) @ rotation + 100


lengths = st.integers(1, 100)


@given(generate_quadrilaterals(), st.tuples(st.integers(1, 1600), st.integers(1, 1600)))
def test_output_corners_map_to_source_corners(corners, output_size):
    coefficients = compute_perspective_coefficients(corners, output_size)

    homography = np.reshape([*coefficients, 1], (3, 3))
    mapped_corners = cv2.perspectiveTransform(get_box_corners(0, 0, *output_size)[None], homography)
    assert mapped_corners[0] == pytest.approx(corners, abs=0.01)


@given(lengths, lengths, lengths, lengths)
def test_upright_rectangle_is_cropped_without_blur(left, top, width, height):
    warp = Warp(get_box_corners(left, top, width, height), (width, height))

    expected_image = NOISE_IMAGE.crop((left, top, left + width, top + height))
    assert np.allclose(warp_image(NOISE_IMAGE, warp), expected_image, atol=1)


@pytest.mark.parametrize("quarter_turn_count", [1, 2, 3])
def test_first_corner_becomes_the_top_left(quarter_turn_count):
    corners = np.roll(get_box_corners(0, 0, 200, 200), -quarter_turn_count, axis=0)

    warped_image = warp_image(NOISE_IMAGE, Warp(corners, (200, 200)))

    assert np.allclose(warped_image, np.rot90(NOISE_IMAGE, quarter_turn_count), atol=1)


@given(generate_quadrilaterals())
def test_quadrilateral_fills_the_output(corners):
    image = Image.new("RGB", (200, 200), "white")
    ImageDraw.Draw(image).polygon([tuple(corner) for corner in corners], fill="black")

    pixels = np.asarray(warp_image(image, Warp(corners, (60, 40))))

    assert pixels[3:-3, 3:-3].max() < 16


@given(generate_quadrilaterals(), st.sampled_from([(3, 2, 1, 0), (0, 1, 3, 2), (0, 0, 2, 3)]))
def test_mirrored_crossed_or_repeated_corners_are_refused(corners, order):
    with pytest.raises(InvalidCornersError, match="convex and clockwise"):
        warp_image(NOISE_IMAGE, Warp(corners[list(order)], (60, 40)))


def test_concave_corners_are_refused():
    corners = np.array([(0, 0), (100, 0), (20, 20), (0, 100)], dtype=float)

    with pytest.raises(InvalidCornersError, match=r"corners\[2\]"):
        warp_image(NOISE_IMAGE, Warp(corners, (60, 40)))


def test_distant_corners_are_refused():
    with pytest.raises(InvalidCornersError, match=r"1800 px outside .* the limit is 1600 px"):
        warp_image(NOISE_IMAGE, Warp(get_box_corners(0, 0, 2000, 100), (60, 40)))


def test_reduction_does_not_alias():
    stripes = np.tile(np.array([0, 255], np.uint8), (200, 100))
    image = Image.fromarray(stripes).convert("RGB")

    pixels = np.asarray(warp_image(image, Warp(get_box_corners(0, 0, 200, 200), (47, 47))))

    assert np.ptp(pixels[:, 3:-3]) < 8


def test_area_outside_the_image_takes_the_border_color():
    image = Image.new("RGB", (100, 50), (200, 30, 30))

    warped_image = warp_image(image, Warp(get_box_corners(-20, -20, 100, 50), (100, 50)))

    assert warped_image.getpixel((0, 0)) == (200, 30, 30)
