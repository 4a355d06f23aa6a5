"""Matches and overlays, as seen by a request."""

from uuid import UUID

from typeloupe.matches.jobs import run_job
from typeloupe.matches.payloads import MatchParameters, OverlayParameters, Ranking
from typeloupe.matches.tasks import run_match_job, run_overlay_job
from typeloupe.text import require_latin_text


def rank_fonts(device_id: UUID, upload_key: str, parameters: MatchParameters) -> Ranking:
    require_latin_text(parameters.typed_text or "")
    return Ranking.model_validate_json(run_job(run_match_job, device_id, upload_key, parameters))


def render_overlay_png(device_id: UUID, upload_key: str, parameters: OverlayParameters) -> bytes:
    return run_job(run_overlay_job, device_id, upload_key, parameters)
