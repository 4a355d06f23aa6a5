"""What the three models take and return. Training and serving both read it from here."""

import string
from enum import IntEnum

# Every model takes a strip: one straightened line, centered vertically, of any width.
STRIP_HEIGHT_PX = 64
TEXT_HEIGHT_PX = 50
WIDTH_MULTIPLE_PX = 32

# The reader predicts one class per frame. Class 0 is the CTC blank; class i is ALPHABET[i - 1].
FRAME_WIDTH_PX = 4
ACCENTED_LETTERS = "àáâãäåāăąæçćčďđèéêëēėęěğìíîïīłľñńňòóôõöøőœřśşšșťțùúûüūůűýźżž"
ALPHABET = (
    " "
    + string.ascii_letters
    + string.digits
    + "!\"#$%&'()*+,-./:;<=>?@[]_|"
    + "¡¿£€¥©®°·•–‘’“”«»"
    + ACCENTED_LETTERS
    + ACCENTED_LETTERS.upper()
    + "ßıİ"
)

# The embedder predicts one probability per tag.
STYLE_TAGS = ("script", "stencil")


class Content(IntEnum):
    """The reader's verdict on a whole strip."""

    LATIN = 0
    OTHER_SCRIPT = 1
    NO_TEXT = 2
