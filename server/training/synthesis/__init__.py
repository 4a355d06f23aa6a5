"""Generates labeled pictures of text. Needs no torch, so tests and benchmarks use it too."""
