"""Image files for tests."""

import io
import struct
import zlib

from PIL import Image

from typeloupe.uploads.png import PNG_SIGNATURE

GRAY, RGB, PALETTE, GRAY_ALPHA, RGBA = 0, 2, 3, 4, 6  # PNG color types


def encode_image(image, image_format="PNG", **options):
    output = io.BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def decode_image(data):
    return Image.open(io.BytesIO(data))


def create_blank_png(size=(120, 40)):
    return encode_image(Image.new("RGB", size, "white"))


def assemble_png(size, bit_depth, color_type, row_hex, **chunks_hex):
    """Build a PNG file with one row of pixel data, also of kinds that Pillow cannot write."""
    chunks = {
        "IHDR": struct.pack(">IIBBBBB", *size, bit_depth, color_type, 0, 0, 0),
        **{name: bytes.fromhex(data) for name, data in chunks_hex.items()},
        "IDAT": zlib.compress(b"\0" + bytes.fromhex(row_hex)),
        "IEND": b"",
    }
    return PNG_SIGNATURE + b"".join(_encode_chunk(name, data) for name, data in chunks.items())


def _encode_chunk(name, data):
    body = name.encode() + data
    return struct.pack(">I", len(data)) + body + struct.pack(">I", zlib.crc32(body))
