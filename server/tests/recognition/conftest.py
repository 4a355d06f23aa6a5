"""A recognizer and a small catalog, without a database."""

from dataclasses import dataclass

import numpy as np
import pytest

from tests.starter_fonts import get_starter_font_source
from training.calibration.examples import create_font_index
from typeloupe.recognition.recognizer import FontRecognizer
from typeloupe.recognition.types import FontIndex

PACKAGES = """
    roboto open-sans inter montserrat poppins lato raleway nunito work-sans dm-sans metropolis
    oswald anton playfair-display merriweather lora pt-serif libre-baskerville eb-garamond cinzel
    roboto-slab arvo roboto-mono lobster pacifico dancing-script great-vibes satisfy sacramento
    kaushan-script oleo-script yellowtail saira-stencil-one black-ops-one stardos-stencil
    allerta-stencil
"""
STYLES = [
    *((package, 400, "normal") for package in PACKAGES.split()),
    ("lora", 700, "normal"),
    ("lora", 400, "italic"),
]


@dataclass
class Catalog:
    recognizer: FontRecognizer
    styles: list  # package, weight and CSS style of each row
    font_index: FontIndex

    def recognize_crop(self, crop, typed_text=None, packages=None):
        eligible_rows = np.array([packages is None or name in packages for name, *_ in self.styles])
        return self.recognizer.recognize_crop(crop, self.font_index, eligible_rows, typed_text)

    def list_packages(self, recognition):
        return [self.styles[match.row_index][0] for match in recognition.matches]

    def identify_package(self, crop):
        return self.list_packages(self.recognize_crop(crop))[0]


@pytest.fixture(scope="session")
def recognizer():
    return FontRecognizer()


@pytest.fixture(scope="session")
def catalog(recognizer):
    sources = [get_starter_font_source(*style) for style in STYLES]
    return Catalog(recognizer, STYLES, create_font_index(sources, [name for name, *_ in STYLES]))
