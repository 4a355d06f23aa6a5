import numpy as np

from tests.starter_fonts import get_woff_path
from typeloupe.catalog import indexing
from typeloupe.catalog.entries import FaceFile
from typeloupe.catalog.errors import UnusableFontError
from typeloupe.catalog.indexing import IndexingJob, index_fonts
from typeloupe.recognition.types import FontDescriptor


def index_files(paths, font_directory, process_count):
    jobs = [IndexingJob(FaceFile(path, 0, path.stem), ()) for path in paths]
    with index_fonts(jobs, font_directory, process_count) as results:
        return list(results)


def test_parallel_results_equal_sequential_ones(tmp_path, monkeypatch):
    monkeypatch.setattr(indexing, "MIN_JOBS_PER_PROCESS", 1)
    monkeypatch.setattr(indexing, "JOB_CHUNK_SIZE", 1)
    paths = [get_woff_path(package) for package in ("lato", "lobster", "arvo")]

    parallel_results = index_files(paths, tmp_path, process_count=2)

    np.testing.assert_array_equal(
        [result.embeddings for result in parallel_results],
        [result.embeddings for result in index_files(paths, tmp_path, process_count=1)],
    )


def test_corrupt_file_does_not_stop_later_jobs(tmp_path):
    corrupt_path = tmp_path / "corrupt.woff"
    corrupt_path.write_bytes(get_woff_path("lato").read_bytes()[:2000])

    results = index_files([corrupt_path, get_woff_path("lato")], tmp_path, process_count=1)

    assert [type(result) for result in results] == [UnusableFontError, FontDescriptor]
