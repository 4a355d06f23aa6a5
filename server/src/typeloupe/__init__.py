"""Typeloupe's font search service."""

import os

# ONNX Runtime reports usage to Microsoft unless this is set before its first import.
os.environ["ORT_DISABLE_TELEMETRY"] = "1"
