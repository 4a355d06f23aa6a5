"""The Celery tasks that run the recognizer."""

import logging
from functools import cache
from typing import TYPE_CHECKING

import numpy as np
from celery import shared_task
from numpy.typing import NDArray

from typeloupe.catalog.errors import StaleIndexError
from typeloupe.catalog.search_index import SearchIndex, get_search_index
from typeloupe.catalog.services import find_font, get_font_source
from typeloupe.database import DATABASE_OUTAGE_ERRORS, db
from typeloupe.errors import FontNotFoundError, TextNotFittedError
from typeloupe.matches.jobs import process_job
from typeloupe.matches.payloads import MatchParameters, OverlayParameters, RankedFont, Ranking
from typeloupe.recognition.indexer import get_model_version
from typeloupe.recognition.types import NoLatinGlyphsError
from typeloupe.rendering.preview import encode_coverage_png

if TYPE_CHECKING:
    from typeloupe.recognition.recognizer import FontRecognizer

logger = logging.getLogger(__name__)


@shared_task(throws=(NoLatinGlyphsError, StaleIndexError))
def run_match_job(job_id: int) -> None:
    process_job(job_id, _rank_fonts)


@shared_task(throws=(FontNotFoundError, TextNotFittedError))
def run_overlay_job(job_id: int) -> None:
    process_job(job_id, _render_overlay)


def preload_recognition() -> None:
    """Load the models and the search index, so that the first match is as quick as the rest."""
    get_recognizer()
    try:
        get_current_index()
    except (StaleIndexError, *DATABASE_OUTAGE_ERRORS) as error:
        logger.warning("The search index is left for the first match to load: %s", error)


@cache
def get_recognizer() -> "FontRecognizer":
    # Imported on first use, because a web process only enqueues tasks and needs no Numba.
    from typeloupe.recognition.recognizer import FontRecognizer

    return FontRecognizer()


def get_current_index() -> SearchIndex:
    return get_search_index(get_model_version())


def _rank_fonts(crop: NDArray[np.uint8], parameters_json: str) -> bytes:
    parameters = MatchParameters.model_validate_json(parameters_json)
    index = get_current_index()
    db.session.close()  # frees the connection for the duration of the recognition
    recognition = get_recognizer().recognize_crop(
        crop, index.font_index, index.eligible_rows[parameters.category], parameters.typed_text
    )
    ranking = Ranking(
        recognized_text=recognition.recognized_text,
        fonts=[
            RankedFont(
                font_id=index.font_ids[match.row_index],
                score=match.score,
                equivalent_font_ids=[index.font_ids[row] for row in match.equivalent_row_indices],
                fit_parameters=match.fit_parameters,
            )
            for match in recognition.matches
        ],
        stage_durations_ms=recognition.stage_durations_ms,
    )
    return ranking.model_dump_json().encode()


def _render_overlay(crop: NDArray[np.uint8], parameters_json: str) -> bytes:
    parameters = OverlayParameters.model_validate_json(parameters_json)
    font = find_font(parameters.font_id)
    if font is None:
        raise FontNotFoundError
    coverage = get_recognizer().render_overlay(crop, get_font_source(font), parameters.text)
    if coverage is None:
        raise TextNotFittedError("text cannot be aligned with the crop in this font")
    return encode_coverage_png(coverage)
