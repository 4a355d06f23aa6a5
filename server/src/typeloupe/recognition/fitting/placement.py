"""Finds each glyph's approximate position, whatever the spacing, stretch or slant."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from typeloupe.recognition.fitting.chain_search import search_glyph_chain
from typeloupe.recognition.fitting.coverage_statistics import CoverageStatistics, measure_coverage
from typeloupe.recognition.fitting.refinement import GlyphFit
from typeloupe.recognition.fitting.target import FitTarget, smooth_coverage
from typeloupe.rendering.rasterizer import rasterize_line
from typeloupe.rendering.shaping import ShapedLine

CELL_PADDING_PX = 2
WIDTH_SCALE_RANGE = (0.6, 1.6)
# Refinement corrects errors up to these sizes, so closer guesses need no search of their own.
SIZE_TOLERANCE = 0.06
WIDTH_TOLERANCE = 0.12
SHEAR_TOLERANCE = 0.1


@dataclass(frozen=True)
class Pose:
    """A guess at how the whole line is set, in the target's pixels."""

    pixels_per_em: float
    baseline_y: float
    width_scale: float = 1
    shear: float = 0

    def is_close_to(self, other: "Pose") -> bool:
        return (
            abs(self.pixels_per_em / other.pixels_per_em - 1) < SIZE_TOLERANCE
            and abs(self.width_scale / other.width_scale - 1) < WIDTH_TOLERANCE
            and abs(self.shear - other.shear) < SHEAR_TOLERANCE
        )


@dataclass(frozen=True)
class GlyphAtlas:
    """The glyphs in one pose, each in a range of columns of its own."""

    coverage: NDArray[np.float32]
    cell_edges: NDArray[np.int64]  # (glyph_count + 1,)
    transforms: NDArray[np.float64]  # (glyph_count, 2, 3), from each cell's left edge


def place_glyphs(
    line: ShapedLine, target: FitTarget, statistics: CoverageStatistics
) -> NDArray[np.float64]:
    """Return (glyph_count, 2, 3) transforms from em to strip pixels."""
    _, top, _, bottom = line.get_bounds()
    pixels_per_em = (statistics.bottom - statistics.top) / max(bottom - top, 0.1)
    poses = [Pose(pixels_per_em, statistics.top - top * pixels_per_em)]
    atlases = [_draw_atlas(line, poses[0], len(target.coverage))]
    for pose in _correct_pose(line, poses[0], measure_coverage(atlases[0].coverage), statistics):
        if not any(pose.is_close_to(other) for other in poses):
            poses.append(pose)
            atlases.append(_draw_atlas(line, pose, len(target.coverage)))
    placements = [_search_positions(line, atlas, target, statistics) for atlas in atlases]
    return max(placements, key=lambda placement: placement[0])[1] / target.zoom


def copy_placement(line: ShapedLine, model: GlyphFit) -> NDArray[np.float64]:
    """Return transforms that lay `line` over another font's fit of the same characters."""
    boxes, model_boxes = line.boxes, model.line.boxes
    scales = (model_boxes[:, 2:] - model_boxes[:, :2]).sum(axis=0) / (
        boxes[:, 2:] - boxes[:, :2]
    ).sum(axis=0)
    center_shifts = (
        model_boxes[:, 0] + model_boxes[:, 2] - (boxes[:, 0] + boxes[:, 2]) * scales[0]
    ) / 2
    transforms = model.transforms.copy()
    transforms[:, :, 2] += transforms[:, :, 0] * center_shifts[:, None]
    transforms[:, :, :2] *= scales
    return transforms


def _correct_pose(
    line: ShapedLine, pose: Pose, drawn: CoverageStatistics, expected: CoverageStatistics
) -> list[Pose]:
    """Match the statistics, which a misread accent or a speck moves less than it moves a box.

    The width is explained by spacing alone, by stretch alone, and by the area of the strokes.
    """
    growth = min(max(expected.core_height / drawn.core_height, 0.6), 1.5)
    pixels_per_em = pose.pixels_per_em * growth
    baseline_y = expected.core_center_y + (pose.baseline_y - drawn.core_center_y) * growth
    shear = min(max(expected.shear - drawn.shear, -0.35), 0.35)
    left, _, right, _ = line.get_bounds()
    width_ratio = (expected.right - expected.left) / ((right - left) * pixels_per_em)
    area_ratio = min(expected.area / (drawn.area * growth**2), 1.08 * width_ratio)
    low, high = WIDTH_SCALE_RANGE
    return [
        Pose(pixels_per_em, baseline_y, min(max(width_scale, low), high), shear)
        for width_scale in (1, width_ratio, area_ratio)
    ]


def _draw_atlas(line: ShapedLine, pose: Pose, height: int) -> GlyphAtlas:
    left, top, right, bottom = line.boxes.T * pose.pixels_per_em
    lefts = left * pose.width_scale - np.maximum(top * pose.shear, bottom * pose.shear)
    widths = (right - left) * pose.width_scale + (bottom - top) * abs(pose.shear)
    cell_edges = np.cumulative_sum(
        widths.astype(np.int64) + 2 * CELL_PADDING_PX + 1, include_initial=True
    )

    transforms = np.empty((len(widths), 2, 3))
    transforms[:, :, :2] = np.array([[pose.width_scale, -pose.shear], [0, 1]]) * pose.pixels_per_em
    transforms[:, 0, 2] = cell_edges[:-1] + CELL_PADDING_PX - lefts
    transforms[:, 1, 2] = pose.baseline_y
    coverage = rasterize_line(line, transforms, (height, cell_edges[-1]))
    transforms[:, 0, 2] -= cell_edges[:-1]
    return GlyphAtlas(smooth_coverage(coverage * np.float32(1 / 255)), cell_edges, transforms)


def _search_positions(
    line: ShapedLine, atlas: GlyphAtlas, target: FitTarget, statistics: CoverageStatistics
) -> tuple[float, NDArray[np.float64]]:
    """Return the best placement's score and transforms, starting from even letter spacing."""
    left, _, right, _ = line.get_bounds()
    scale_x = atlas.transforms[0, 0, 0]
    spare_width = statistics.right - statistics.left - (right - left) * scale_x
    glyph_count = len(line.glyph_ids)
    spacing = np.arange(glyph_count) * (spare_width / max(1, glyph_count - 1))
    origins_x = statistics.left + (line.origins[:, 0] - left) * scale_x + spacing
    cell_lefts = np.rint(origins_x - atlas.transforms[:, 0, 2]).astype(np.int64)

    score, shifts = search_glyph_chain(
        atlas.coverage, atlas.cell_edges, cell_lefts, target.coverage
    )
    transforms = atlas.transforms.copy()
    transforms[:, 0, 2] += cell_lefts + shifts
    return score, transforms
