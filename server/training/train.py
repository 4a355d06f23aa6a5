"""Command that trains the networks."""

import time
from pathlib import Path

import click
import torch
from torch import nn

from training.batches import BatchSource
from training.checkpoints import load_weights, save_weights
from training.corpus import load_corpus
from training.losses import compute_losses, run_networks
from training.networks.embedder import Embedder, FontClassifier
from training.networks.reader import Reader
from training.networks.segmenter import Segmenter
from training.optimizer import create_optimizers

MODEL_NAMES = ("segmenter", "reader", "embedder")
WARMUP_STEP_COUNT = 150
DECAY_SHARE = 0.7  # the learning rate falls linearly to zero over this last part of the time
CHECKPOINT_INTERVAL_S = 15
BATCH_SIZES = {"cuda": 512, "cpu": 32}
CHUNK_CAPACITIES = {"cuda": 2400, "cpu": 32}


@click.command()
@click.argument("corpus_directory", type=click.Path(exists=True, path_type=Path))
@click.argument("checkpoint_directory", type=click.Path(path_type=Path))
@click.argument("model_names", type=click.Choice(MODEL_NAMES), nargs=-1, required=True)
@click.option("--minutes", type=float, required=True, help="Length of the schedule.")
@click.option("--start-minute", default=0.0, help="Where to resume an interrupted schedule.")
@click.option("--workers", "worker_count", default=2, help="Processes that generate samples.")
def main(
    corpus_directory: Path,
    checkpoint_directory: Path,
    model_names: tuple[str, ...],
    minutes: float,
    start_minute: float,
    worker_count: int,
) -> None:
    """Train MODEL_NAMES, starting from any weights in CHECKPOINT_DIRECTORY.

    The reader and the embedder take the segmenter's mask, so train it first or with them.
    """
    checkpoint_directory.mkdir(parents=True, exist_ok=True)
    device = torch.device("cuda" if torch.cuda.is_available() else "cpu")
    torch.backends.cudnn.benchmark = True
    corpus = load_corpus(corpus_directory)
    source = BatchSource(corpus, worker_count, CHUNK_CAPACITIES[device.type], device)
    networks = create_networks(len(corpus.fonts), checkpoint_directory, model_names)
    networks.to(device, memory_format=torch.channels_last)
    optimizers = create_optimizers(networks)
    run = torch.compile(run_networks, dynamic=False, disable=device.type == "cpu")
    batch_size = BATCH_SIZES[device.type]

    step_count, minute, saved_at = 0, start_minute, time.monotonic()
    while minute < minutes:
        started_at = time.monotonic()
        batch = source.sample_batch(batch_size)
        losses = compute_losses(networks, run(networks, batch["planes"], batch_size), batch)
        torch.stack(list(losses.values())).sum().backward()
        rate = min(1, step_count / WARMUP_STEP_COUNT, (1 - minute / minutes) / DECAY_SHARE)
        for optimizer in optimizers:
            optimizer.param_groups[0]["lr"] = rate * optimizer.defaults["lr"]
            optimizer.step()
            optimizer.zero_grad()
        if step_count > 0:  # the first step is mostly compilation
            minute += (time.monotonic() - started_at) / 60
        step_count += 1

        if time.monotonic() - saved_at > CHECKPOINT_INTERVAL_S or minute >= minutes:
            save_weights(networks, checkpoint_directory)
            saved_at = time.monotonic()
            summary = " ".join(f"{name} {loss:.4f}" for name, loss in losses.items())
            sample_count = source.straightened.added_count
            click.echo(f"minute {minute:.2f} step {step_count} samples {sample_count} {summary}")


def create_networks(
    font_count: int, checkpoint_directory: Path, trained_names: tuple[str, ...]
) -> nn.ModuleDict:
    networks = nn.ModuleDict(
        {
            "segmenter": Segmenter(),
            "reader": Reader(),
            "embedder": Embedder(),
            "classifier": FontClassifier(font_count),
        }
    )
    for name, network in networks.items():
        if (path := checkpoint_directory / f"{name}.pt").exists():
            load_weights(network, path)
        is_trained = ("embedder" if name == "classifier" else name) in trained_names
        network.train(is_trained).requires_grad_(is_trained)
    return networks


if __name__ == "__main__":
    main()
