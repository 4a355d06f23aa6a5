"""Chooses the styles under which a face enters the catalog.

A static face has one. A variable face has one for every 100 of weight, repeated for each other
width, slant and optical size. Those three axes vary one at a time, which bounds the count.
"""

from dataclasses import dataclass, replace

from typeloupe.catalog.entries import Style
from typeloupe.catalog.errors import UnusableFontError
from typeloupe.catalog.faces import Axis, Face, create_named_style
from typeloupe.catalog.names import (
    NORMAL_WIDTH_PERCENT,
    WEIGHT_NAMES,
    WIDTH_NAMES,
    compose_style_name,
    extract_qualifier,
    is_italic_name,
)
from typeloupe.rendering.fonts import NORMAL_AXIS_VALUES

COMMON_WIDTHS_PERCENT = (75.0, 125.0)
DISPLAY_SIZES_PT = (144.0, 36.0)
MIN_OPTICAL_SIZE_RATIO = 1.7

REGISTERED_AXIS_TAGS = {"wght", *NORMAL_AXIS_VALUES}


@dataclass(frozen=True)
class _Variant:
    """A departure from the normal axis values, which is repeated for every weight."""

    axis_values: dict[str, float]
    qualifier: str = ""  # starts the style's name, from which the app derives its CSS
    is_italic: bool = False


def _list_width_variants(axis: Axis) -> list[_Variant]:
    widths_by_name = {}
    for width in map(axis.clamp_value, (axis.minimum, *COMMON_WIDTHS_PERCENT, axis.maximum)):
        named_width = min(WIDTH_NAMES, key=lambda candidate: abs(candidate - width))
        widths_by_name[WIDTH_NAMES[named_width]] = width
    return [
        _Variant({"wdth": width}, name)
        for name, width in widths_by_name.items()
        if name and width != axis.clamp_value(NORMAL_WIDTH_PERCENT)
    ]


def _list_optical_size_variants(axis: Axis) -> list[_Variant]:
    sizes = [axis.clamp_value(NORMAL_AXIS_VALUES["opsz"])]
    for size in map(axis.clamp_value, (axis.default, *DISPLAY_SIZES_PT)):
        if all(max(size, other) > MIN_OPTICAL_SIZE_RATIO * min(size, other) for other in sizes):
            sizes.append(size)
    return [_Variant({"opsz": size}, f"{size:g}pt") for size in sizes[1:]]


def _list_variants(axes: dict[str, Axis]) -> list[_Variant]:
    variants = []
    if "ital" in axes and axes["ital"].minimum < axes["ital"].maximum:
        variants.append(_Variant({"ital": axes["ital"].maximum}, is_italic=True))
    elif "slnt" in axes and axes["slnt"].minimum < 0 <= axes["slnt"].maximum:
        # A negative `slnt` leans to the right.
        slant_deg = axes["slnt"].minimum
        variants.append(_Variant({"slnt": slant_deg}, f"Slanted {-slant_deg:g}°"))
    if "wdth" in axes:
        variants += _list_width_variants(axes["wdth"])
    if "opsz" in axes:
        variants += _list_optical_size_variants(axes["opsz"])
    return variants


def _list_weight_styles(face: Face, variant: _Variant) -> list[Style]:
    axis_values = {
        tag: face.axes[tag].clamp_value(value)
        for tag, value in NORMAL_AXIS_VALUES.items()
        if tag in face.axes
    } | variant.axis_values
    axis_values_by_weight = {
        weight: axis_values | {"wght": float(weight)}
        for weight in WEIGHT_NAMES
        if "wght" in face.axes and face.axes["wght"].clamp_value(weight) == weight
    } or {face.default_style.weight: axis_values}
    is_italic = face.default_style.is_italic or variant.is_italic
    return [
        Style(
            name=compose_style_name(weight, is_italic, variant.qualifier),
            weight=weight,
            is_italic=is_italic or is_italic_name(variant.qualifier),
            axis_values=tuple(sorted(values.items())),
        )
        for weight, values in axis_values_by_weight.items()
    ]


def _list_custom_axis_styles(face: Face) -> list[Style]:
    """Return the named instances that move an axis of the designer's own, such as "Casual"."""
    custom_tags = face.axes.keys() - REGISTERED_AXIS_TAGS
    styles = []
    for name, values in face.named_instances.items():
        if any(values[tag] != face.axes[tag].default for tag in custom_tags):
            weight = values.get("wght", face.default_style.weight)
            style = create_named_style(name, weight, face.default_style.is_italic)
            styles.append(replace(style, axis_values=tuple(sorted(values.items()))))
    return styles


def list_styles(face: Face, *, vary_weight_only: bool = False) -> list[Style]:
    """Return the styles of `face`, or raise `UnusableFontError` if it cannot set Latin text."""
    if not face.has_latin_alphabet:
        raise UnusableFontError("symbol or non-Latin font: its character map lacks A-Z and a-z")
    if not face.has_outlines:
        raise UnusableFontError("bitmap font: it has no outlines")
    if not face.axes:
        return [face.default_style]
    if face.axes.keys() == {"wght"}:
        # Some families ship one such file per width, and name the width only in the style.
        return _list_weight_styles(face, _Variant({}, extract_qualifier(face.default_style.name)))

    styles = _list_weight_styles(face, _Variant({}))
    if vary_weight_only:
        return styles
    for variant in _list_variants(face.axes):
        styles += _list_weight_styles(face, variant)
    style_names = {style.name for style in styles}
    return styles + [s for s in _list_custom_axis_styles(face) if s.name not in style_names]
