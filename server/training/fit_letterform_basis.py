"""Command that finds the directions in which each character's shape varies most among fonts."""

from pathlib import Path

import click
import numpy as np
from numpy.typing import NDArray
from tqdm import tqdm

from training.corpus import load_corpus
from typeloupe.recognition.letterforms.encoding import BASIS_PATH, SHAPE_SIZE
from typeloupe.recognition.letterforms.extraction import measure_font

FONT_STRIDE = 3
# Between 0 (plain principal components) and 0.5 (whitening): fine details count for more, but
# not for so much that their noise dominates.
WHITENING_POWER = 0.2
REFERENCE_COMPONENT = 4


@click.command()
@click.argument("corpus_directory", type=click.Path(exists=True, path_type=Path))
def main(corpus_directory: Path) -> None:
    """Write the letterform basis into the recognition package."""
    fonts = [font for font in load_corpus(corpus_directory).fonts if not font.is_held_out]
    grids = np.stack(
        [measure_font(font.source)[0].grids for font in tqdm(fonts[::FONT_STRIDE])], axis=1
    )
    components = np.array([find_components(character_grids) for character_grids in grids])
    np.savez(BASIS_PATH, means=grids.mean(axis=1), components=components.astype(np.float16))


def find_components(grids: NDArray[np.float32]) -> NDArray[np.float64]:
    """Return (grid_size, SHAPE_SIZE) components for (font_count, grid_size) grids."""
    variances, directions = (
        values[..., ::-1][..., :SHAPE_SIZE] for values in np.linalg.eigh(np.cov(grids.T))
    )
    return np.asarray(directions * (variances / variances[REFERENCE_COMPONENT]) ** -WHITENING_POWER)


if __name__ == "__main__":
    main()
