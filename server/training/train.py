"""Command that trains one network on the CPU and exports it."""

import random
import time
from dataclasses import dataclass
from multiprocessing import get_context
from pathlib import Path
from statistics import mean

import click
import cv2
import torch

from training.batches import generate_batches
from training.corpus import Corpus, load_corpus
from training.export import export_strip_network
from training.objectives import OBJECTIVES, Objective
from training.synthesis.samples import SampleGenerator

WARMUP_STEP_COUNT = 30
DECAY_SHARE = 0.7  # the learning rate falls linearly to zero over this last part of the time
CHECKPOINT_INTERVAL_S = 60
REPORT_INTERVAL_STEPS = 500


@dataclass(frozen=True)
class Schedule:
    started_at: float  # in seconds of `time.monotonic`
    duration_s: float

    def get_remaining_share(self) -> float:
        return 1 - (time.monotonic() - self.started_at) / self.duration_s


@click.command()
@click.argument("model_name", type=click.Choice(list(OBJECTIVES)))
@click.argument("corpus_directory", type=click.Path(exists=True, path_type=Path))
@click.option("--minutes", type=float, required=True, help="Length of the schedule.")
@click.option("--start-minute", default=0.0, help="Where to resume an interrupted schedule.")
@click.option("--processes", "process_count", default=1, help="At most one per core.")
def main(
    model_name: str, corpus_directory: Path, minutes: float, start_minute: float, process_count: int
) -> None:
    """Train MODEL_NAME, from its checkpoint in CORPUS_DIRECTORY if there is one."""
    cv2.setNumThreads(0)
    torch.set_num_threads(1)
    corpus = load_corpus(corpus_directory)
    objective = OBJECTIVES[model_name](corpus).to(memory_format=torch.channels_last)
    checkpoint_path = corpus_directory / f"{model_name}.pt"
    if checkpoint_path.exists():
        objective.load_state_dict(torch.load(checkpoint_path))

    # Processes that update shared weights without locks are twice as fast as torch's threads.
    objective.share_memory()
    schedule = Schedule(time.monotonic() - 60 * start_minute, 60 * minutes)
    processes = [
        get_context("fork").Process(target=run_steps, args=(objective, corpus, schedule))
        for _ in range(process_count)
    ]
    for process in processes:
        process.start()
    for process in processes:
        while process.is_alive():
            process.join(CHECKPOINT_INTERVAL_S)
            save_checkpoint(objective, checkpoint_path)
    if any(process.exitcode for process in processes):
        raise click.ClickException("A training process failed; resume with --start-minute.")
    export_strip_network(objective.network, model_name)


def run_steps(objective: Objective, corpus: Corpus, schedule: Schedule) -> None:
    optimizers = objective.create_optimizers()
    generator = SampleGenerator(corpus, seed=random.getrandbits(64))
    losses = []
    for step_count, batch in enumerate(generate_batches(generator, objective.sampling), start=1):
        remaining_share = schedule.get_remaining_share()
        if remaining_share <= 0:
            return
        loss = objective.compute_loss(batch)
        loss.backward()
        rate = min(1, remaining_share / DECAY_SHARE) * min(1, step_count / WARMUP_STEP_COUNT)
        for optimizer in optimizers:
            optimizer.param_groups[0]["lr"] = rate * optimizer.defaults["lr"]
            optimizer.step()
            optimizer.zero_grad()

        losses.append(loss.item())
        if len(losses) == REPORT_INTERVAL_STEPS:
            click.echo(f"{1 - remaining_share:.0%}, step {step_count}, loss {mean(losses):.4f}")
            losses.clear()


def save_checkpoint(objective: Objective, path: Path) -> None:
    partial_path = path.with_suffix(".partial")
    torch.save(objective.state_dict(), partial_path)
    partial_path.replace(path)


if __name__ == "__main__":
    main()
