"""Writes trained networks as the ONNX files that the server loads."""

import io

import numpy as np
import onnx
import torch
from onnx import numpy_helper
from torch import nn

from training.synthesis.framing import STRIP_SHAPE
from typeloupe.recognition.models import get_model_path


def export_strip_network(network: nn.Module, model_name: str) -> None:
    input_channels = next(network.parameters()).shape[1]
    exported = io.BytesIO()
    torch.onnx.export(
        network.eval(),
        (torch.rand(1, input_channels, *STRIP_SHAPE),),
        exported,
        input_names=["strip"],
        dynamic_axes={"strip": {2: "height", 3: "width"}},
        dynamo=False,
    )
    onnx.save(halve_weights(onnx.load_from_string(exported.getvalue())), get_model_path(model_name))


def export_feature_network(network: nn.Module, model_name: str, feature_count: int) -> None:
    example = (torch.zeros(1, feature_count),)
    torch.onnx.export(network.eval(), example, get_model_path(model_name), dynamo=False)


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
