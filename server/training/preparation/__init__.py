"""Collects the corpus from font files, word lists and photographs."""
