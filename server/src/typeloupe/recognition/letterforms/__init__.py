"""Compact descriptions of single letters, for comparing thousands of fonts without opening them."""
