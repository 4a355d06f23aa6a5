"""Command that trains one network and exports it."""

import random
import time
from pathlib import Path
from statistics import mean

import click
import cv2
import torch

from training.corpus import load_corpus
from training.export import export_strip_network
from training.objectives import OBJECTIVES
from training.synthesis.samples import SampleGenerator

WARMUP_STEP_COUNT = 30
DECAY_SHARE = 0.7  # the learning rate falls linearly to zero over this last part of the time
CHECKPOINT_INTERVAL_S = 60


@click.command()
@click.argument("model_name", type=click.Choice(list(OBJECTIVES)))
@click.argument("corpus_directory", type=click.Path(exists=True, path_type=Path))
@click.option("--minutes", type=float, required=True, help="Length of the schedule.")
@click.option("--start-minute", default=0.0, help="Where to resume an interrupted schedule.")
@click.option("--threads", "thread_count", default=1)
def main(
    model_name: str, corpus_directory: Path, minutes: float, start_minute: float, thread_count: int
) -> None:
    """Train MODEL_NAME, from its checkpoint in CORPUS_DIRECTORY if there is one."""
    cv2.setNumThreads(0)
    torch.set_num_threads(thread_count)
    generator = SampleGenerator(load_corpus(corpus_directory), seed=random.getrandbits(64))
    objective = OBJECTIVES[model_name](generator).to(memory_format=torch.channels_last)
    checkpoint_path = corpus_directory / f"{model_name}.pt"
    if checkpoint_path.exists():
        objective.load_state_dict(torch.load(checkpoint_path))
    optimizers = objective.create_optimizers()

    started_at = saved_at = time.monotonic()
    step_count, minute, losses = 0, start_minute, []
    while minute < minutes:
        loss = objective.compute_loss()
        loss.backward()
        losses.append(loss.item())
        step_count += 1
        rate = min(1, (1 - minute / minutes) / DECAY_SHARE) * min(1, step_count / WARMUP_STEP_COUNT)
        for optimizer in optimizers:
            optimizer.param_groups[0]["lr"] = rate * optimizer.defaults["lr"]
            optimizer.step()
            optimizer.zero_grad()

        minute = start_minute + (time.monotonic() - started_at) / 60
        if time.monotonic() - saved_at > CHECKPOINT_INTERVAL_S or minute >= minutes:
            partial_path = checkpoint_path.with_suffix(".partial")
            torch.save(objective.state_dict(), partial_path)
            partial_path.replace(checkpoint_path)
            click.echo(f"minute {minute:.1f}, step {step_count}, loss {mean(losses):.4f}")
            saved_at, losses = time.monotonic(), []
    export_strip_network(objective.network, model_name)


if __name__ == "__main__":
    main()
