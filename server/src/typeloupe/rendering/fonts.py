"""Opens font files for shaping and rasterizing."""

from dataclasses import dataclass
from functools import lru_cache
from pathlib import Path

import uharfbuzz as hb

UNITS_PER_EM = 4096
FONT_CACHE_SIZE = 1024
# What a browser uses for body text. A font's own defaults are often an extreme.
NORMAL_AXIS_VALUES = {"wdth": 100.0, "slnt": 0.0, "ital": 0.0, "opsz": 16.0}


@dataclass(frozen=True, slots=True)
class FontSource:
    """One style: a single-face TTF or OTF file and, for a variable font, its coordinates."""

    path: Path
    axis_values: tuple[tuple[str, float], ...] = ()

    def replace_axis_value(self, tag: str, value: float) -> "FontSource":
        axis_values = dict(self.axis_values) | {tag: value}
        return FontSource(self.path, tuple(sorted(axis_values.items())))


@lru_cache(maxsize=FONT_CACHE_SIZE)
def load_face(path: Path) -> hb.Face:
    return hb.Face(hb.Blob.from_file_path(path))


@lru_cache(maxsize=FONT_CACHE_SIZE)
def load_font(source: FontSource) -> hb.Font:
    """Return the font scaled to `UNITS_PER_EM`. Threads share it, so it must not be modified."""
    font = hb.Font(load_face(source.path))
    font.scale = (UNITS_PER_EM, UNITS_PER_EM)
    font.set_variations(dict(source.axis_values))
    return font


def has_special_axes(font: hb.Font) -> bool:
    """Tell whether a variable font has an unusual width, optical size or custom axis value."""
    for axis, value in zip(font.face.axis_infos, font.get_var_coords_design(), strict=False):
        normal_value = NORMAL_AXIS_VALUES.get(axis.tag, axis.default_value)
        usual_values = (axis.default_value, min(max(normal_value, axis.min_value), axis.max_value))
        if axis.tag not in ("wght", "ital", "slnt") and value not in usual_values:
            return True
    return False
