"""Builds the training data, then trains, exports and calibrates the recognition models."""
