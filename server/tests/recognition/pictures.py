"""Renders the crops that the recognizer's tests identify."""

import numpy as np

from tests.starter_fonts import get_starter_font_source
from training.synthesis.camera import quantize_picture
from training.synthesis.crops import crop_line
from training.synthesis.painting import blend_pictures
from training.synthesis.typesetting import Distortion, Typography, place_text
from typeloupe.rendering.fonts import load_font

TEXT = "Harbor Bakery"
CREAM = np.float32([0.95, 0.92, 0.82]).reshape(3, 1, 1)
NAVY = np.float32([0.1, 0.15, 0.35]).reshape(3, 1, 1)
RED = np.float32([0.85, 0.25, 0.15]).reshape(3, 1, 1)


def set_line(package, text=TEXT, *, size_px=64, margin_px=16, distortion=None, **typography):
    """Return the placed line and its coverage in 0-255."""
    font = load_font(get_starter_font_source(package))
    placed = place_text(font, text, Typography(**typography), distortion or Distortion())
    return crop_line(placed, size_px, margin_px)


def render_coverage(package, text=TEXT, **options):
    return set_line(package, text, **options)[1] / np.float32(255)


def paint_coverage(coverage, background=CREAM, fill=NAVY):
    return quantize_picture(blend_pictures(background, fill, coverage))


def render_crop(package, text=TEXT, **options):
    return paint_coverage(render_coverage(package, text, **options))
