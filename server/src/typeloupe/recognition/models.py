"""Loads and runs the ONNX models."""

from pathlib import Path

import cv2
import numpy as np
import onnxruntime
from numpy.typing import NDArray

WEIGHTS_DIRECTORY = Path(__file__).parent / "weights"


def get_model_path(name: str) -> Path:
    return WEIGHTS_DIRECTORY / f"{name}.onnx"


def create_session(path: Path) -> onnxruntime.InferenceSession:
    """Load a model to run on one thread; the service scales by processes."""
    options = onnxruntime.SessionOptions()
    options.intra_op_num_threads = options.inter_op_num_threads = 1
    options.enable_mem_pattern = False  # each strip has another width
    return onnxruntime.InferenceSession(path, options, providers=["CPUExecutionProvider"])


class Model:
    """One of the project's own models. Each takes a single input."""

    def __init__(self, name: str) -> None:
        self._session = create_session(get_model_path(name))
        self._input_name = self._session.get_inputs()[0].name

    def run_on_image(self, image: NDArray[np.uint8]) -> list[NDArray[np.float32]]:
        """`image` is an RGB strip, (height, width, 3)."""
        return self._compute_outputs(image.transpose(2, 0, 1).astype(np.float32) / np.float32(255))

    def run_on_mask(self, mask: NDArray[np.float32]) -> list[NDArray[np.float32]]:
        """`mask` is a strip in 0-1, (height, width). The model sees it at half size."""
        halved = cv2.resize(mask, None, fx=0.5, fy=0.5, interpolation=cv2.INTER_AREA)
        return self._compute_outputs(np.asarray(halved[None], np.float32))

    def run_on_features(self, features: list[float]) -> NDArray[np.float32]:
        return self._compute_outputs(np.array(features, dtype=np.float32))[0]

    def _compute_outputs(self, values: NDArray[np.float32]) -> list[NDArray[np.float32]]:
        return [output[0] for output in self._session.run(None, {self._input_name: values[None]})]


def apply_sigmoid(logits: NDArray[np.float32]) -> NDArray[np.float32]:
    return np.asarray(0.5 + 0.5 * np.tanh(0.5 * logits), np.float32)


def apply_softmax(logits: NDArray[np.float32]) -> NDArray[np.float32]:
    exponentials = np.exp(logits - logits.max(axis=-1, keepdims=True))
    return np.asarray(exponentials / exponentials.sum(axis=-1, keepdims=True), np.float32)
