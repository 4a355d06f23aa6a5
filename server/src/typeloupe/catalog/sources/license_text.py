"""Classifies the license that a font states in its name table."""

import re

from typeloupe.catalog.licenses import License


def _compile_phrases(*phrases: str) -> re.Pattern[str]:
    return re.compile(rf"\b({'|'.join(phrases)})\b", re.IGNORECASE)


_LIMITED_USE_PATTERN = _compile_phrases(
    r"free (only )?for (personal|private|non-?commercial) use",
    r"(personal|private|non-?commercial) use only",
    r"(demo|trial) (font|version|licen[cs]e)",
    "donationware",
    "shareware",
    "by-nc",
)
_OPEN_LICENSE_PATTERN = _compile_phrases(
    r"open ?font ?licen[cs]e",
    "OFL",
    r"apache(\.org/| )licen[cs]es?",
    r"(MIT|BSD|X11) licen[cs]e",
    r"(GUST|Ubuntu) font licen[cs]e",
    r"(general|LaTeX project) public licen[cs]e",
    r"[AL]?GPL(v\d)?",
    "LPPL",
    "CC0",
    "public ?domain",
    "permission is hereby granted, free of charge",
    "redistribution and use in source and binary forms",
)
_RESTRICTION_PATTERN = _compile_phrases(
    "EULA",
    r"end.user licen[cs]e agreement",
    "Microsoft supplied font",
    r"may not (copy|be copied)",
    r"is (a valuable asset|the property) of",
    r"not (in the )?(public domain|freeware|free software)",
)


def classify_license(license_text: str, license_url: str) -> License | None:
    """Return the license class that the text or URL states, or None if neither is conclusive."""
    statement = f"{license_text} {license_url}"
    if _LIMITED_USE_PATTERN.search(statement):
        return License.FREEMIUM
    if _OPEN_LICENSE_PATTERN.search(license_url):
        return License.FREE
    # Restrictions come first: Arial's text names the MIT license, but only for its Hebrew layout.
    if _RESTRICTION_PATTERN.search(statement):
        return License.COMMERCIAL
    if _OPEN_LICENSE_PATTERN.search(license_text):
        return License.FREE
    return None
