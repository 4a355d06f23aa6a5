"""Refines a placement by Gauss-Newton steps.

Each glyph may slide along the line. Size, slant and baseline may only change smoothly from one
end to the other, as under perspective, so a wrong font cannot be bent into the right one.
"""

from dataclasses import dataclass
from statistics import median

import numpy as np
from numpy.typing import NDArray

from typeloupe.recognition.fitting import moments as terms
from typeloupe.recognition.fitting.moments import accumulate_moments
from typeloupe.recognition.fitting.target import SMOOTHING_SIGMA_PX, FitTarget, smooth_coverage
from typeloupe.rendering.rasterizer import rasterize_line
from typeloupe.rendering.shaping import ShapedLine

# The degree of the polynomial by which each term may vary along the line.
TERM_DEGREES = {
    terms.RENDERING_TERM: 1,
    terms.BLUR_TERM: 0,
    terms.SPREAD_TERM: 1,
    terms.WIDTH_TERM: 2,
    terms.HEIGHT_TERM: 1,
    terms.SHEAR_TERM: 1,
    terms.SLOPE_TERM: 1,
    terms.SHIFT_Y_TERM: 3,
}
GLYPH_COUNTS_BY_DEGREE = (3, 8, 12)  # the fewest glyphs that support degrees 1, 2 and 3
DAMPING = 1e-3
MIN_GAIN = 0.3
MAX_STEP = np.array([[0.12, 0.12, 2.0], [0.05, 0.12, 2.0]])  # relative change, or pixels
SIGMA_RANGE_PX = (0.6, 4.0)


@dataclass(frozen=True)
class GlyphFit:
    line: ShapedLine
    transforms: NDArray[np.float64]  # (glyph_count, 2, 3), from em to strip pixels
    glyph_errors: NDArray[np.float64]  # (glyph_count,), the target's unexplained energy
    glyph_energies: NDArray[np.float64]  # (glyph_count,), the target's whole energy
    spread_px: float  # by how much the crop's strokes extend beyond the font's, in strip pixels
    blur_px: float  # in strip pixels
    gain: float  # the target's coverage inside a stroke

    @property
    def residual(self) -> float:
        """The share of the target's energy that the glyphs do not explain."""
        return float(self.glyph_errors.sum() / self.glyph_energies.sum())

    @property
    def typical_residual(self) -> float:
        """The median glyph's residual, which a misread or damaged glyph does not change."""
        energies = self.glyph_energies + 0.1 * self.glyph_energies.mean()
        return float(median((self.glyph_errors / energies).tolist()))

    @property
    def mismatch(self) -> float:
        """The residual, raised for a font that had to be faded and blurred to reach it."""
        return self.residual * self.blur_px * (1 + abs(self.spread_px) / 3) / min(1, self.gain)


def refine_glyphs(
    line: ShapedLine,
    transforms: NDArray[np.float64],
    target: FitTarget,
    shear: float,
    step_count: int,
) -> GlyphFit:
    """Improve `transforms`, in strip pixels. `shear` is the lean of the target's strokes."""
    transforms = transforms * target.zoom
    basis = _create_basis(transforms[:, 0, 2])
    flat_basis = basis.reshape(-1, basis.shape[2])
    boundaries = find_boundaries(line, transforms, shear, target.coverage.shape)
    sigma_px = SMOOTHING_SIGMA_PX
    for _ in range(step_count):
        coverage = rasterize_line(line, transforms, target.coverage.shape)
        rendering = smooth_coverage(coverage * np.float32(1 / 255), sigma_px)
        origins = transforms[:, :, 2].copy()
        moments = accumulate_moments(rendering, target.coverage, origins, boundaries).astype(
            np.float64
        )

        normal_matrix = flat_basis.T @ (moments @ basis).reshape(flat_basis.shape)
        np.fill_diagonal(normal_matrix, normal_matrix.diagonal() * (1 + DAMPING) + DAMPING)
        solution = np.linalg.solve(
            normal_matrix, moments[:, terms.TARGET_TERM].ravel() @ flat_basis
        )
        coefficients = basis @ solution  # (glyph_count, TERM_COUNT)

        gain = max(MIN_GAIN, solution[0])
        step = (coefficients[:, :6].reshape(-1, 2, 3) / gain).clip(-MAX_STEP, MAX_STEP)
        transforms[:, :, :2] += step[:, :, :2] @ transforms[:, :, :2]
        transforms[:, :, 2] += step[:, :, 2]
        variance = sigma_px**2 + coefficients[0, terms.BLUR_TERM] / gain
        sigma_px = min(max(variance, SIGMA_RANGE_PX[0] ** 2), SIGMA_RANGE_PX[1] ** 2) ** 0.5

    coefficients[:, terms.TARGET_TERM] = -1
    errors = np.einsum("gi,gij,gj->g", coefficients, moments, coefficients)
    return GlyphFit(
        line=line,
        transforms=transforms / target.zoom,
        glyph_errors=np.maximum(errors, 1e-6),
        glyph_energies=moments[:, terms.TARGET_TERM, terms.TARGET_TERM] + 1e-6,
        spread_px=coefficients[:, terms.SPREAD_TERM].mean() / gain / target.zoom,
        blur_px=sigma_px / target.zoom,
        gain=gain,
    )


def _create_basis(origins_x: NDArray[np.float64]) -> NDArray[np.float64]:
    """Return (glyph_count, TERM_COUNT, unknown_count): each term's coefficient by the unknowns.

    The first unknown is the mean gain; the last `glyph_count` are the glyphs' shifts.
    """
    glyph_count = len(origins_x)
    positions = (origins_x - origins_x.mean()) / (abs(origins_x[-1] - origins_x[0]) + 1)
    max_degree = int(np.searchsorted(GLYPH_COUNTS_BY_DEGREE, glyph_count, side="right"))
    term_indices, powers = np.array(
        [
            (term, power)
            for term, degree in TERM_DEGREES.items()
            for power in range(min(degree, max_degree) + 1)
        ]
    ).T
    basis = np.zeros((glyph_count, terms.TERM_COUNT, len(powers) + glyph_count))
    basis[:, term_indices, np.arange(len(powers))] = positions[:, None] ** powers
    basis[:, terms.SHIFT_X_TERM, len(powers) :] = np.eye(glyph_count)
    return basis


def find_boundaries(
    line: ShapedLine, transforms: NDArray[np.float64], shear: float, shape: tuple[int, ...]
) -> NDArray[np.int64]:
    """Return (height, glyph_count + 1) columns that divide each row among the glyphs."""
    height, width = shape
    origins_x, scales_x = transforms[:, 0, 2], transforms[:, 0, 0]
    origins_x = (
        origins_x + transforms[:, 0, 1] * (height / 2 - transforms[:, 1, 2]) / transforms[:, 1, 1]
    )
    previous_rights = (origins_x + scales_x * line.boxes[:, 2])[:-1]
    lefts = (origins_x + scales_x * line.boxes[:, 0])[1:]
    # Between overlapping boxes, as in a script, the pen position is the best divider.
    dividers = np.where(
        previous_rights < lefts, (previous_rights + lefts) / 2, np.maximum(lefts, origins_x[1:])
    )
    dividers = np.concatenate([[-np.inf], np.maximum.accumulate(dividers), [np.inf]])
    leaning = dividers + shear * (height / 2 - np.arange(height)[:, None])
    return np.asarray((leaning + 0.5).clip(1, width - 1), np.int64)
