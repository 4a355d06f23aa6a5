import pytest
from sqlalchemy.exc import IntegrityError

from tests.font_factory import add_font
from typeloupe.catalog.entries import Origin
from typeloupe.catalog.models import Font


@pytest.mark.parametrize(
    ("origin", "declared_tags", "expected_tags"),
    [
        (Origin.DIRECTORY, [], ["script", "stencil"]),
        (Origin.MANIFEST, ["serif"], ["serif"]),
        (Origin.GOOGLE, ["display"], ["display", "stencil"]),
    ],
)
def test_letterform_tags_complete_missing_metadata(origin, declared_tags, expected_tags):
    font = Font(origin=origin, declared_tags=declared_tags, letterform_tags=["script", "stencil"])

    assert font.style_tags == expected_tags


def test_database_rejects_source_url_that_is_not_http(app_context):
    with pytest.raises(IntegrityError, match="source_url_scheme"):
        add_font(source_url="ftp://foundry.example/")
