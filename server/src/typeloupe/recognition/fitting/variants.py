"""Tries a font's other ways to draw the same text: ligatures, alternates and figure styles."""

from collections.abc import Mapping

from typeloupe.recognition.fitting.fitter import LineFitter
from typeloupe.recognition.fitting.refinement import GlyphFit
from typeloupe.rendering.fonts import FontSource, load_face
from typeloupe.rendering.shaping import NO_LIGATURES, shape_text

ALTERNATE_FEATURES = (
    "lnum",
    "onum",
    "tnum",
    "salt",
    "swsh",
    "dlig",
    "smcp",
    "c2sc",
    *(f"ss{index:02}" for index in range(1, 21)),
)
MAX_TRIAL_COUNT = 5
REQUIRED_RESIDUAL_RATIO = 0.8  # designers mostly keep the default glyphs


def find_best_variant(fitter: LineFitter, source: FontSource, text: str, fit: GlyphFit) -> GlyphFit:
    """Switch on each OpenType feature that replaces the worst glyph and clearly improves `fit`."""
    available = load_face(source.path).get_language_feature_tags("GSUB")
    options = [NO_LIGATURES, *({tag: 1} for tag in ALTERNATE_FEATURES if tag in available)]
    features: Mapping[str, int] = {}
    trial_count = 0
    for option in options:
        proposal = {**features, **option}
        worst_glyph_id = fit.line.glyph_ids[fit.glyph_errors.argmax()]
        if worst_glyph_id in shape_text(fit.line.font, text, proposal).glyph_ids:
            continue
        trial = fitter.fit_text(source, text, proposal)
        if trial and trial.residual < REQUIRED_RESIDUAL_RATIO * fit.residual:
            features, fit = proposal, trial
        trial_count += 1
        if trial_count == MAX_TRIAL_COUNT:
            break
    return fit
