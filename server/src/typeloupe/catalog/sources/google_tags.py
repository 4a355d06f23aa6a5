"""Style tags of Google Fonts families."""

import csv
from collections import defaultdict
from pathlib import Path

from gfmetadata import FamilyProto

TAG_FILE = "tags/all/families.csv"

# Prefix of Google's tag, the score out of 100 that it needs, and the catalog's tag. Google scores
# some clear scripts and stencils low: Seaweed Script and Big Shoulders Stencil have 20.
TAG_RULES = (
    ("/Script/", 1, "script"),
    ("/Theme/Stencil", 1, "stencil"),
    ("/Theme/Blackletter", 50, "blackletter"),
    ("/Theme/Pixel", 50, "pixel"),
    ("/Slab/", 50, "slab"),
    ("/Monospace/", 50, "monospace"),
)
TAGS_BY_CATEGORY = {
    "SANS_SERIF": "sans-serif",
    "SERIF": "serif",
    "DISPLAY": "display",
    "HANDWRITING": "script",
    "MONOSPACE": "monospace",
}

TagScores = dict[str, float]


def read_tag_scores(checkout_directory: Path) -> defaultdict[str, TagScores]:
    """Return Google's scores by family name. A partial checkout without the tag file has none."""
    scores_by_family: defaultdict[str, TagScores] = defaultdict(dict)
    tag_path = checkout_directory / TAG_FILE
    if tag_path.exists():
        rows = csv.reader(tag_path.read_text(encoding="utf-8").splitlines())
        for family_name, _axis_location, tag, score in filter(None, rows):
            scores_by_family[family_name][tag] = float(score)
    return scores_by_family


def select_style_tags(metadata: FamilyProto, scores: TagScores) -> tuple[str, ...]:
    tags = {
        style_tag
        for prefix, min_score, style_tag in TAG_RULES
        if any(tag.startswith(prefix) and score >= min_score for tag, score in scores.items())
    }
    # Of several categories, the last applies.
    tags |= {TAGS_BY_CATEGORY[name] for name in metadata.category[-1:] if name in TAGS_BY_CATEGORY}
    if "Stencil" in metadata.name.split():
        tags.add("stencil")
    return tuple(sorted(tags))


def is_symbol_family(metadata: FamilyProto, scores: TagScores) -> bool:
    is_special_use = any(tag.startswith("/Special use/") for tag in scores)
    return is_special_use or "SYMBOLS" in metadata.classifications
