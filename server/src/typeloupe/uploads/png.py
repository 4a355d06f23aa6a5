"""Decodes untrusted PNG files into opaque RGB images."""

import io

import numpy as np
from PIL import Image
from PIL.PngImagePlugin import PngImageFile

from typeloupe.errors import ImageTooLargeError, InvalidImageError, UnsupportedImageFormatError

MAX_SIDE_PX = 1600
PNG_SIGNATURE = b"\x89PNG\r\n\x1a\n"
BIT_DEPTH_OFFSET = 24  # in the IHDR chunk, which follows the signature


def decode_png(data: bytes) -> Image.Image:
    """Decode a PNG file of any color type and bit depth, after checking its dimensions."""
    if not data.startswith(PNG_SIGNATURE):
        raise UnsupportedImageFormatError("image is not a PNG file; only PNG is supported")
    try:
        # Image.open would refuse a huge image itself, without reporting its dimensions.
        image = PngImageFile(io.BytesIO(data))
        _validate_header(image)
        image.load()
        converted_image = _convert_to_rgb_or_rgba(image, bit_depth=data[BIT_DEPTH_OFFSET])
    except (AssertionError, OSError, SyntaxError, TypeError, ValueError) as error:
        raise InvalidImageError("image is a truncated or corrupt PNG file") from error
    return _flatten_alpha(converted_image) if converted_image.mode == "RGBA" else converted_image


def _validate_header(image: PngImageFile) -> None:
    if max(image.size) > MAX_SIDE_PX:
        raise ImageTooLargeError(
            f"image is {image.width} x {image.height} px; the limit is {MAX_SIDE_PX} px a side"
        )
    if image.is_animated:
        raise UnsupportedImageFormatError(f"image has {image.n_frames} frames; the limit is 1")


def _convert_to_rgb_or_rgba(image: Image.Image, bit_depth: int) -> Image.Image:
    color_key = image.info.get("transparency")
    if image.mode == "I;16":
        # Pillow's conversion clips 16-bit gray at 255 instead of scaling it.
        image = Image.fromarray((np.asarray(image) >> 8).astype(np.uint8))
    if bit_depth == 16 and color_key is not None:
        # The pixels have 8 bits by now, but the transparent color of the tRNS chunk still has 16.
        image.info["transparency"] = (
            color_key >> 8 if image.mode == "L" else tuple(channel >> 8 for channel in color_key)
        )
    return image.convert("RGBA" if image.has_transparency_data else "RGB")


def _flatten_alpha(image: Image.Image) -> Image.Image:
    """Composite onto black or white, whichever contrasts with the visible pixels."""
    alpha = image.getchannel("A")
    if alpha.getextrema() == (255, 255):
        return image.convert("RGB")
    luminance_offsets = np.asarray(image.convert("L"), dtype=np.float32) - 127.5
    is_content_light = (luminance_offsets * np.asarray(alpha)).sum() > 0
    flattened_image = Image.new("RGB", image.size, "black" if is_content_light else "white")
    flattened_image.paste(image, mask=alpha)
    return flattened_image
