"""Other masks of a line, for when the first one fits no font."""

from collections.abc import Iterator

from typeloupe.recognition.color_isolation import isolate_text_color
from typeloupe.recognition.hollow_letters import fill_hollow_letters
from typeloupe.recognition.segmentation import LineSegmenter, TextLine


def list_line_variants(segmenter: LineSegmenter, line: TextLine) -> Iterator[TextLine]:
    """Yield the line as it is, then with its outlines filled, then in the letters' color alone."""
    yield line
    if filled_line := fill_hollow_letters(line):
        yield filled_line
    isolated_crop = isolate_text_color(line)
    if isolated_crop is not None and (isolated_line := segmenter.find_line(isolated_crop)):
        yield isolated_line
