"""Stage 4: lets the fit choose among the spellings that the reader and the user propose."""

import math
from collections.abc import Callable

from rapidfuzz import fuzz
from rapidfuzz.distance import Levenshtein

from typeloupe.recognition.reading import Reading

# Costs are negative log probabilities.
RESIDUAL_COST = 14.0  # per unit of log residual
TYPED_TEXT_BONUS = 1.0
MAX_SUBSTITUTION_COUNT = 5
MAX_TYPED_EDIT_COUNT = 6


def choose_spelling(
    reading: Reading, typed_text: str | None, measure_residual: Callable[[str], float]
) -> str:
    """Return the text that explains the line best. `measure_residual` fits one spelling."""

    def compute_cost(text: str) -> float:
        return RESIDUAL_COST * math.log(measure_residual(text))

    text = reading.text
    for cost, index, character in list_substitutions(reading)[:MAX_SUBSTITUTION_COUNT]:
        proposal = text[:index] + character + text[index + 1 :]
        if compute_cost(proposal) + cost < compute_cost(text):
            text = proposal
    if not typed_text or not typed_text.strip():
        return text

    # The typed text may have mistakes of its own, so each difference is also tried alone.
    typed_line = splice_typed_text(text, " ".join(typed_text.split()))
    for edit in Levenshtein.editops(text, typed_line).as_list()[:MAX_TYPED_EDIT_COUNT][::-1]:
        operation, index, typed_index = edit
        replacement = "" if operation == "delete" else typed_line[typed_index]
        proposal = text[:index] + replacement + text[index + (operation != "insert") :]
        if compute_cost(proposal) - TYPED_TEXT_BONUS < compute_cost(text):
            text = proposal
    return typed_line if compute_cost(typed_line) - TYPED_TEXT_BONUS < compute_cost(text) else text


def list_substitutions(reading: Reading) -> list[tuple[float, int, str]]:
    """Return the cost, index and character of the reader's other options, cheapest first."""
    return sorted(
        (max(0.5, math.log(max(options.values()) / probability)), index, character)
        for index, options in enumerate(reading.options)
        for character, probability in options.items()
        if character not in (reading.text[index], " ")
    )


def splice_typed_text(read_text: str, typed_text: str) -> str:
    """Return the whole line, with `typed_text` in place of the part that it resembles most."""
    if len(typed_text) >= len(read_text) - 1:
        return typed_text
    alignment = fuzz.partial_ratio_alignment(typed_text, read_text, processor=_fold_case)
    if alignment is None:
        return typed_text
    return read_text[: alignment.dest_start] + typed_text + read_text[alignment.dest_end :]


def _fold_case(text: str) -> str:
    """Lower the case without changing the length, which `str.lower` does for İ."""
    return "".join(character.lower()[0] for character in text)
