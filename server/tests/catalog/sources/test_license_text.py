import pytest

from typeloupe.catalog.licenses import License
from typeloupe.catalog.sources.license_text import classify_license


@pytest.mark.parametrize(
    ("text", "expected_license"),
    [
        ("Licensed under the SIL Open Font License, Version 1.1.", License.FREE),
        ("Licensed under the Apache License, Version 2.0", License.FREE),
        ("Released under GPLv3 with the font exception", License.FREE),
        ("Free for personal use. Contact us for a commercial licence.", License.FREEMIUM),
        ("Demo version", License.FREEMIUM),
        ("Use is subject to the End User Licence Agreement.", License.COMMERCIAL),
        ("This font is not in the public domain.", License.COMMERCIAL),
        ("Microsoft supplied font. The MIT License covers its layout logic.", License.COMMERCIAL),
        ("Copyright 2020 Example Foundry. All rights reserved.", None),
        ("Feel free to contact us.", None),
        ("", None),
    ],
)
def test_classifies_license_text(text, expected_license):
    assert classify_license(text, "") is expected_license


@pytest.mark.parametrize(
    ("url", "expected_license"),
    [
        ("http://scripts.sil.org/OFL", License.FREE),
        ("https://openfontlicense.org", License.FREE),
        ("https://creativecommons.org/licenses/by-nc/4.0/", License.FREEMIUM),
        ("https://foundry.example/eula", License.COMMERCIAL),
        ("https://foundry.example/terms", None),
    ],
)
def test_classifies_license_url(url, expected_license):
    assert classify_license("", url) is expected_license
