"""Command that turns checkpoints into the ONNX files that the server loads."""

import io
from pathlib import Path

import click
import numpy as np
import onnx
import torch
from onnx import numpy_helper

from training.checkpoints import load_weights
from training.networks.embedder import Embedder
from training.networks.reader import Reader
from training.networks.segmenter import Segmenter
from training.synthesis.framing import STRIP_SHAPE
from typeloupe.recognition.models import get_model_path

NETWORK_CLASSES = {"segmenter": Segmenter, "reader": Reader, "embedder": Embedder}
INPUT_CHANNELS = {"image": 3, "mask": 1}


@click.command()
@click.argument("checkpoint_directory", type=click.Path(exists=True, path_type=Path))
@click.argument("model_names", type=click.Choice(list(NETWORK_CLASSES)), nargs=-1, required=True)
def main(checkpoint_directory: Path, model_names: tuple[str, ...]) -> None:
    """Export MODEL_NAMES from CHECKPOINT_DIRECTORY into the recognition package."""
    for name in model_names:
        network = NETWORK_CLASSES[name]().eval()
        load_weights(network, checkpoint_directory / f"{name}.pt")
        input_names = ["image"] if name == "segmenter" else ["image", "mask"]
        exported = io.BytesIO()
        torch.onnx.export(
            network,
            tuple(torch.rand(1, INPUT_CHANNELS[key], *STRIP_SHAPE) for key in input_names),
            exported,
            input_names=input_names,
            dynamic_axes={key: {3: "width"} for key in input_names},
            dynamo=False,
        )
        onnx.save(halve_weights(onnx.load_from_string(exported.getvalue())), get_model_path(name))


def halve_weights(model: onnx.ModelProto) -> onnx.ModelProto:
    """Store weight matrices as float16. ONNX Runtime casts them back once, on loading."""
    for weights in model.graph.initializer:
        if weights.data_type == onnx.TensorProto.FLOAT and len(weights.dims) > 1:
            name, halved_name = weights.name, f"{weights.name}.half"
            values = numpy_helper.to_array(weights).astype(np.float16)
            weights.CopyFrom(numpy_helper.from_array(values, halved_name))
            cast = onnx.helper.make_node("Cast", [halved_name], [name], to=onnx.TensorProto.FLOAT)
            model.graph.node.insert(0, cast)
    return model


if __name__ == "__main__":
    main()
