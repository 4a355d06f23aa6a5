"""What the models take and return. Training and serving both read it from here."""

# A strip is one straightened line, centered vertically, of any width.
STRIP_HEIGHT_PX = 64
TEXT_HEIGHT_PX = 50
WIDTH_MULTIPLE_PX = 16

# The embedder predicts one probability per tag.
STYLE_TAGS = ("script", "stencil")
