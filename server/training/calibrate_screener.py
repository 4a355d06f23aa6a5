"""Command that fits the model that tells Latin text, other scripts and no text apart."""

from pathlib import Path

import click
import numpy as np
import torch
from numpy.typing import NDArray
from torch import Tensor, nn
from torch.nn import functional
from tqdm import trange

from training.calibration.layers import Standardizer, minimize_loss
from training.corpus import load_corpus
from training.export import export_feature_network
from training.synthesis.crops import generate_crop
from training.synthesis.samples import SampleGenerator
from training.synthesis.scenes import paint_empty_scene
from typeloupe.recognition.models import Model
from typeloupe.recognition.reading import TextReader
from typeloupe.recognition.screening import Content, describe_content
from typeloupe.recognition.segmentation import LineSegmenter

EMPTY_SHARE = 0.25
MULTISCRIPT_SHARE = 0.45
WEIGHT_PENALTY = 1e-3


@click.command()
@click.argument("corpus_directory", type=click.Path(exists=True, path_type=Path))
@click.option("--crops", "crop_count", default=1500)
def main(corpus_directory: Path, crop_count: int) -> None:
    """Write the screener into the recognition package."""
    generator = SampleGenerator(load_corpus(corpus_directory), seed=1)
    segmenter, reader, script_classifier = LineSegmenter(), TextReader(), Model("script_classifier")
    examples, contents = [], []
    for _ in trange(crop_count):
        crop, content = generate_labeled_crop(generator)
        if crop is not None and (line := segmenter.find_line(crop)):
            examples.append(
                describe_content(script_classifier, line, reader.read_strip(line.image))
            )
            contents.append(content)

    features, labels = torch.tensor(examples), torch.tensor(contents)
    linear = nn.Linear(features.shape[1], len(Content))
    network = nn.Sequential(Standardizer(features), linear)

    def compute_loss() -> Tensor:
        return (
            functional.cross_entropy(network(features), labels)
            + WEIGHT_PENALTY * linear.weight.square().sum()
        )

    minimize_loss(network, compute_loss)
    click.echo(f"accuracy {(network(features).argmax(dim=1) == labels).float().mean():.3f}")
    export_feature_network(network, "screener", features.shape[1])


def generate_labeled_crop(generator: SampleGenerator) -> tuple[NDArray[np.uint8] | None, Content]:
    randomness, corpus = generator.randomness, generator.corpus
    if randomness.flip_coin(EMPTY_SHARE):
        shape = (randomness.randint(50, 200), randomness.randint(400, 700))
        return paint_empty_scene(randomness, corpus, shape), Content.NO_TEXT
    lettering = generator.choose_lettering(MULTISCRIPT_SHARE)
    crop = generate_crop(randomness, corpus, lettering.source, lettering.text)
    return crop, Content.LATIN if lettering.is_latin else Content.OTHER_SCRIPT


if __name__ == "__main__":
    main()
