"""The text renderer that previews, the index, fitting and training share."""
