"""Other readings of a line, for when the first one fits no font."""

from collections.abc import Iterator

import cv2
import numpy as np

from typeloupe.recognition.reading import Reading, TextReader
from typeloupe.recognition.segmentation import TextLine
from typeloupe.recognition.spelling import splice_typed_text

CERTAIN_CONFIDENCE = 0.95
STENCIL_GAP_KERNEL = cv2.getStructuringElement(cv2.MORPH_ELLIPSE, (7, 7))
# The reader does best at about this many strip pixels per character.
IDEAL_CHARACTER_WIDTH_PX = 30
WIDTH_SCALE_RANGE = (0.5, 1.7)


def list_readings(
    reader: TextReader, line: TextLine, first_reading: Reading, typed_text: str
) -> Iterator[Reading]:
    yield first_reading
    if typed_text:
        typed_line = splice_typed_text(first_reading.text, typed_text)
        yield Reading([{character: 1} for character in typed_line], other_script_share=0)
    if min(first_reading.confidences) >= CERTAIN_CONFIDENCE:
        return

    # Stretching separates a tight script's letters, and squeezing joins a wide stencil's pieces.
    ideal_width = IDEAL_CHARACTER_WIDTH_PX * (len(first_reading.text) + 1)
    width_scale = float(np.clip(ideal_width / line.mask.shape[1], *WIDTH_SCALE_RANGE))
    yield reader.read_strip(line.image, width_scale)
    closed_mask = cv2.morphologyEx(line.mask, cv2.MORPH_CLOSE, STENCIL_GAP_KERNEL)
    yield reader.read_mask(
        np.asarray(closed_mask if width_scale < 1 else line.mask, np.float32), width_scale
    )
