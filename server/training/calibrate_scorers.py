"""Command that fits the scorers, and sets where "exact match" begins."""

from functools import partial
from itertools import islice
from multiprocessing import get_context
from pathlib import Path

import click
import torch
from tqdm import tqdm

from training.calibration.examples import (
    Example,
    create_font_index,
    generate_rankings,
    select_listed_fonts,
)
from training.calibration.scorers import fit_scorers, stack_rankings
from training.corpus import load_corpus
from training.export import export_feature_network

FALSE_EXACT_SHARE = 0.05  # of the crops whose font is not among the candidates


@click.command()
@click.argument("corpus_directory", type=click.Path(exists=True, path_type=Path))
@click.option("--crops", "crop_count", default=2000)
@click.option("--processes", "process_count", default=1, help="At most one per core.")
def main(corpus_directory: Path, crop_count: int, process_count: int) -> None:
    """Replace both scorers in the recognition package. The present ones pick the finalists."""
    collect = partial(collect_rankings, corpus_directory, crop_count // process_count)
    with get_context("spawn").Pool(process_count) as pool:
        batches = pool.map(collect, range(process_count))
    calibrate_scorers([ranking for batch in batches for ranking in batch])


def collect_rankings(corpus_directory: Path, crop_count: int, seed: int) -> list[list[Example]]:
    corpus = load_corpus(corpus_directory)
    fonts = select_listed_fonts(corpus)
    font_index = create_font_index([font.source for font in fonts], [font.family for font in fonts])
    rankings = islice(generate_rankings(corpus, fonts, font_index, seed), crop_count)
    return list(tqdm(rankings, total=crop_count, disable=None))


def calibrate_scorers(examples: list[list[Example]]) -> None:
    rankings = stack_rankings(examples)
    scorers = fit_scorers(rankings)
    with torch.no_grad():
        best_log_odds, best_indices = scorers(rankings)[1].max(dim=1)
    is_right = rankings.is_correct.gather(1, best_indices[:, None])[:, 0]
    is_found = rankings.is_correct.any(dim=1)
    threshold = best_log_odds[~is_found].quantile(1 - FALSE_EXACT_SHARE).item()
    is_exact = best_log_odds >= threshold
    click.echo(
        f"Of crops whose font is a candidate, {is_right[is_found].float().mean():.1%} are right "
        f"and {is_exact[is_found].float().mean():.1%} exact. "
        f"Of exact matches, {is_right[is_exact].float().mean():.1%} are right."
    )
    for name, scorer in (("coarse_scorer", scorers.coarse), ("final_scorer", scorers.final)):
        scorer.shift_output(-threshold)
        export_feature_network(scorer, name, scorer.feature_count)


if __name__ == "__main__":
    main()
