"""Fits the small models that weigh the pipeline's measurements, on generated crops."""
