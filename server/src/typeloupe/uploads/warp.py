"""Four-corner perspective correction."""

import math
from dataclasses import dataclass

import cv2
import numpy as np
from numpy.typing import NDArray
from PIL import Image

from typeloupe.errors import InvalidCornersError
from typeloupe.uploads.png import MAX_SIDE_PX

# A selection near the edge of a rotated photo extends beyond the photo.
MAX_OVERHANG_PX = MAX_SIDE_PX
MIN_CORNER_TRIANGLE_AREA_PX2 = 0.25
# No straight line inside an image is longer than its diagonal.
MAX_SAMPLING_SIDE_PX = math.ceil(math.hypot(MAX_SIDE_PX, MAX_SIDE_PX))
# A smaller reduction does not alias visibly, and a second resampling would only blur it.
MIN_FILTERED_REDUCTION = 1.1


@dataclass(frozen=True)
class Warp:
    """Maps a quadrilateral of the source image onto the whole output image."""

    # (4, 2) x and y, clockwise from the text's top left; the image spans 0 to its width and height.
    corners: NDArray[np.float64]
    output_size: tuple[int, int]


def warp_image(image: Image.Image, warp: Warp) -> Image.Image:
    """Return the corrected RGB image. Areas outside `image` take the color of its border."""
    _validate_overhang(warp.corners, image.size)
    _validate_convexity(warp.corners)
    # Pillow's perspective transform has no low-pass filter, so any reduction is left to resize.
    sampling_size = _compute_sampling_size(warp)
    warped_image = image.transform(
        sampling_size,
        Image.Transform.PERSPECTIVE,
        compute_perspective_coefficients(warp.corners, sampling_size),
        Image.Resampling.BICUBIC,
        fillcolor=_compute_border_color(image),
    )
    return warped_image.resize(warp.output_size, Image.Resampling.LANCZOS)


def compute_perspective_coefficients(
    corners: NDArray[np.float64], output_size: tuple[int, int]
) -> list[float]:
    """Return the first eight entries of the homography from output to source coordinates."""
    width, height = output_size
    output_corners = np.array([(0, 0), (width, 0), (width, height), (0, height)], dtype=np.float32)
    homography = cv2.getPerspectiveTransform(output_corners, corners.astype(np.float32))
    return [float(entry) for entry in (homography / homography[2, 2]).flat[:8]]


def _validate_overhang(corners: NDArray[np.float64], image_size: tuple[int, int]) -> None:
    width, height = image_size
    for index, (x, y) in enumerate(corners):
        overhang_px = max(-x, -y, x - width, y - height)
        if overhang_px > MAX_OVERHANG_PX:
            raise InvalidCornersError(
                f"corners[{index}] is {overhang_px:g} px outside the {width} x {height} px image; "
                f"the limit is {MAX_OVERHANG_PX} px"
            )


def _validate_convexity(corners: NDArray[np.float64]) -> None:
    edges = _compute_edges(corners)
    for index, (outgoing_x, outgoing_y) in enumerate(edges):
        incoming_x, incoming_y = edges[index - 1]
        signed_area = (incoming_x * outgoing_y - incoming_y * outgoing_x) / 2
        if signed_area < MIN_CORNER_TRIANGLE_AREA_PX2:
            raise InvalidCornersError(
                f"corners must be convex and clockwise: corners[{index}] and its neighbors span "
                f"{signed_area:g} square px; the minimum is {MIN_CORNER_TRIANGLE_AREA_PX2}"
            )


def _compute_edges(corners: NDArray[np.float64]) -> NDArray[np.float64]:
    """Return (4, 2) vectors along the top, right, bottom and left edges."""
    return np.roll(corners, -1, axis=0) - corners


def _compute_sampling_size(warp: Warp) -> tuple[int, int]:
    top, right, bottom, left = np.linalg.norm(_compute_edges(warp.corners), axis=1)
    output_width, output_height = warp.output_size
    return (
        _compute_sampling_length(max(top, bottom), output_width),
        _compute_sampling_length(max(left, right), output_height),
    )


def _compute_sampling_length(source_length_px: float, output_length_px: int) -> int:
    if source_length_px < output_length_px * MIN_FILTERED_REDUCTION:
        return output_length_px
    return min(math.ceil(source_length_px), MAX_SAMPLING_SIDE_PX)


def _compute_border_color(image: Image.Image) -> tuple[int, ...]:
    pixels = np.asarray(image)
    border = np.concatenate([pixels[0], pixels[-1], pixels[:, 0], pixels[:, -1]])
    return tuple(int(channel) for channel in np.median(border, axis=0))
