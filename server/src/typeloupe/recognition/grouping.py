"""Stage 6: makes one result of each family, and of families that draw the same letters."""

from dataclasses import dataclass

from typeloupe.recognition.equivalence import NormalizedLine, rank_as_leader
from typeloupe.recognition.evidence import Evidence
from typeloupe.recognition.types import FontIndex


@dataclass
class FontGroup:
    evidence: Evidence  # of the best member
    line: NormalizedLine
    row_indices: list[int]  # one per family, the original first


def group_fonts(ranking: list[Evidence], font_index: FontIndex) -> list[FontGroup]:
    """Group `ranking`, which is sorted best first. Each family appears once, in its best style."""
    groups: list[FontGroup] = []
    listed_families = set()
    for evidence in ranking:
        rows = []
        for row in evidence.candidate.row_indices:
            if (family := font_index.family_indices[row]) not in listed_families:
                listed_families.add(family)
                rows.append(row)
        line = NormalizedLine(evidence.fits[0].line)
        group = next((group for group in groups if group.line.has_same_letters(line)), None)
        if group:
            group.row_indices += rows
        elif rows:
            groups.append(FontGroup(evidence, line, rows))
    for group in groups:
        group.row_indices.sort(key=lambda row: rank_as_leader(font_index, row))
    return groups
