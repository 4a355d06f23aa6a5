"""Loads and runs the ONNX models."""

from pathlib import Path

import numpy as np
import onnxruntime
from numpy.typing import NDArray

WEIGHTS_DIRECTORY = Path(__file__).parent / "weights"


def get_model_path(name: str) -> Path:
    return WEIGHTS_DIRECTORY / f"{name}.onnx"


def create_session(name: str) -> onnxruntime.InferenceSession:
    """Load a model to run on one thread; the service scales by processes."""
    options = onnxruntime.SessionOptions()
    options.intra_op_num_threads = options.inter_op_num_threads = 1
    options.enable_mem_pattern = False  # each strip has another width
    return onnxruntime.InferenceSession(
        get_model_path(name), options, providers=["CPUExecutionProvider"]
    )


class StripModel:
    def __init__(self, name: str) -> None:
        self._session = create_session(name)

    def compute_outputs(
        self, image: NDArray[np.uint8], mask: NDArray[np.float32] | None = None
    ) -> list[NDArray[np.float32]]:
        """Run on an RGB `image` (height, width, 3) and a `mask` (height, width) in 0-1."""
        inputs = {"image": image.transpose(2, 0, 1)[None] / np.float32(255)}
        if mask is not None:
            inputs["mask"] = mask[None, None]
        return [output[0] for output in self._session.run(None, inputs)]


def apply_sigmoid(logits: NDArray[np.float32]) -> NDArray[np.float32]:
    return np.asarray(0.5 + 0.5 * np.tanh(0.5 * logits), np.float32)


def apply_softmax(logits: NDArray[np.float32]) -> NDArray[np.float32]:
    exponentials = np.exp(logits - logits.max(axis=-1, keepdims=True))
    return np.asarray(exponentials / exponentials.sum(axis=-1, keepdims=True), np.float32)
