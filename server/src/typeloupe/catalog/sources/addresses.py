"""Validation of publishers' web addresses."""

import re

from pydantic import HttpUrl, ValidationError


def is_web_address(text: str) -> bool:
    """Return whether `text` is an absolute HTTP or HTTPS URL, without user name or whitespace."""
    try:
        has_user_name = HttpUrl(text).username is not None
    except ValidationError:
        return False
    # The URL parser repairs forms such as "https:example.com", but `text` is stored as it is.
    return not has_user_name and re.fullmatch(r"(?i)https?://\S+", text) is not None
