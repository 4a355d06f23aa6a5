from dataclasses import replace

import numpy as np

from tests.recognition.pictures import RED, paint_coverage, render_crop
from typeloupe.recognition.color_isolation import isolate_text_color
from typeloupe.recognition.segmentation import LineSegmenter

STRIPE_COLORS = np.float32([[0.95, 0.9, 0.2], [0.05, 0.1, 0.3], [0.2, 0.8, 0.7]])
STRIPE_WIDTH_PX = 9


def test_drops_the_stripes_that_the_mask_took_for_letters():
    line = LineSegmenter().find_line(render_crop("poppins"))
    stripe_indices = np.indices(line.mask.shape).sum(axis=0) // STRIPE_WIDTH_PX % len(STRIPE_COLORS)
    image = paint_coverage(line.mask, background=STRIPE_COLORS.T[:, stripe_indices], fill=RED)
    flawed_mask = np.maximum(line.mask, np.float32(0.5) * (stripe_indices == 0))

    isolated_crop = isolate_text_color(replace(line, crop=image, image=image, mask=flawed_mask))

    assert np.corrcoef(isolated_crop[..., 0].ravel(), line.mask.ravel())[0, 1] > 0.9


def test_skips_a_line_on_a_plain_background():
    assert isolate_text_color(LineSegmenter().find_line(render_crop("poppins"))) is None
