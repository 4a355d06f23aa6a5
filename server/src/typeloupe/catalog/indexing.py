"""Stores and describes fonts, in parallel processes."""

import multiprocessing
import os
import signal
from collections.abc import Iterator, Sequence
from concurrent.futures import ProcessPoolExecutor
from contextlib import contextmanager
from dataclasses import dataclass
from functools import cache, partial
from pathlib import Path
from threading import Thread

from tqdm import tqdm

from typeloupe.catalog.entries import FaceFile
from typeloupe.catalog.errors import UnusableFontError, convert_font_errors
from typeloupe.catalog.storage import store_face
from typeloupe.recognition.indexer import FontIndexer
from typeloupe.recognition.types import FontDescriptor
from typeloupe.rendering.fonts import FontSource

JOB_CHUNK_SIZE = 8
# Starting a process takes about as long as describing this many fonts.
MIN_JOBS_PER_PROCESS = 40

IndexingResult = FontDescriptor | UnusableFontError


@dataclass(frozen=True, slots=True)
class IndexingJob:
    file: FaceFile
    axis_values: tuple[tuple[str, float], ...]


@cache
def _get_indexer() -> FontIndexer:
    return FontIndexer()


def _run_job(font_directory: Path, job: IndexingJob) -> IndexingResult:
    indexer = _get_indexer()
    try:
        stored_path = store_face(font_directory, job.file)
        with convert_font_errors():
            return indexer.describe_font(FontSource(stored_path, job.axis_values))
    except UnusableFontError as error:
        return error


def _exit_with_parent() -> None:
    if parent_process := multiprocessing.parent_process():
        parent_process.join()
        os._exit(1)


def _initialize_process() -> None:
    # The parent handles Ctrl-C. If it is killed, pool processes would otherwise wait forever.
    signal.signal(signal.SIGINT, signal.SIG_IGN)
    Thread(target=_exit_with_parent, daemon=True).start()


@contextmanager
def index_fonts(
    jobs: Sequence[IndexingJob], font_directory: Path, max_process_count: int
) -> Iterator[Iterator[IndexingResult]]:
    """Yield an iterator over the results, in the order of `jobs`, and show its progress."""
    run_job = partial(_run_job, font_directory)
    show_progress = partial(
        tqdm, total=len(jobs), desc="Indexing", unit=" fonts", disable=not jobs, mininterval=1
    )
    process_count = min(max_process_count, len(jobs) // MIN_JOBS_PER_PROCESS)
    if process_count <= 1:
        yield iter(show_progress(map(run_job, jobs)))
        return
    # A forked process would inherit database connections and ONNX Runtime's threads.
    executor = ProcessPoolExecutor(
        process_count, multiprocessing.get_context("spawn"), _initialize_process
    )
    try:
        yield iter(show_progress(executor.map(run_job, jobs, chunksize=JOB_CHUNK_SIZE)))
    finally:
        executor.shutdown(cancel_futures=True)
