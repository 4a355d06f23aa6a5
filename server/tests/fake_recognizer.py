"""A recognizer for tests whose subject is the service around it."""

import numpy as np

from typeloupe.recognition.types import FontMatch, Recognition


class FakeRecognizer:
    """Reads the typed text, or else "Hello", and ranks the eligible rows in their order."""

    def __init__(self):
        self.on_recognition = lambda: None
        self.matches = None
        self.can_fit_text = True

    def recognize_crop(self, image, font_index, eligible_rows, typed_text):
        self.on_recognition()
        matches = self.matches or [
            FontMatch(row_index, 1 / (2 + row_index), (), None)
            for row_index in np.flatnonzero(eligible_rows)
        ]
        return Recognition(typed_text or "Hello", matches, {"read": 12.34, "rank": 5.0})

    def render_overlay(self, image, source, text):
        return np.full(image.shape[:2], 255, np.uint8) if self.can_fit_text else None
