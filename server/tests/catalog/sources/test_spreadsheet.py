import pytest

from typeloupe.catalog.errors import InvalidSourceError
from typeloupe.catalog.sources.manifest import DEFAULT_ENCODING
from typeloupe.catalog.sources.spreadsheet import read_table


@pytest.fixture
def read_content(tmp_path):
    def read_rows(content, encoding=DEFAULT_ENCODING):
        (tmp_path / "table.csv").write_bytes(content)
        return read_table(tmp_path / "table.csv", encoding, ["source_url", "license"])

    return read_rows


@pytest.mark.parametrize(
    ("text", "expected_row_number"),
    [
        pytest.param("\ufeffsource_url,license\r\né,free\r\n", 2, id="BOM and CRLF"),
        pytest.param("source_url,license\ré,free", 2, id="CR"),
        pytest.param("source_url;license\né;free", 2, id="semicolons"),
        pytest.param("source_url\tlicense\né\tfree", 2, id="tabs"),
        pytest.param('Source URL , Licence\n "é", free ', 2, id="typed by hand"),
        pytest.param("license,source_url,,\nfree,é,,\n,,,", 2, id="reordered and padded"),
        pytest.param("Our fonts\n\nsource_url,license\n\né,free", 5, id="title and empty rows"),
    ],
)
def test_reads_table_as_spreadsheets_save_it(read_content, text, expected_row_number):
    [row] = read_content(text.encode())

    assert (row.number, row.cells) == (expected_row_number, {"source_url": "é", "license": "free"})


def test_reads_the_named_encoding(read_content):
    [row] = read_content("source_url,license\né,free".encode("cp1252"), "cp1252")

    assert row.cells["source_url"] == "é"


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (b"Title\nsource_url;price", "row 2: the header lacks the column license"),
        (b"", "lacks the column source_url, license"),
        (b"source_url,license,license", "row 1: the header repeats the column license"),
        (b"source_url,license\n\xe9,free", "--encoding"),
    ],
)
def test_names_the_fault_of_an_unusable_table(read_content, content, expected_message):
    with pytest.raises(InvalidSourceError, match=expected_message):
        read_content(content)
