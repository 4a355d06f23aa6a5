import subprocess

import pytest

from tests.catalog.font_files import write_google_family
from typeloupe.catalog.errors import InvalidSourceError
from typeloupe.catalog.services import get_font_source
from typeloupe.catalog.sources.git import open_checkout


@pytest.fixture
def repository_url(source_directory):
    write_google_family(source_directory, "Example")
    git = ["git", "-c", "user.name=Test", "-c", "user.email=test@example.com"]
    for arguments in (["init"], ["add", "."], ["commit", "--no-gpg-sign", "--message=Add fonts"]):
        subprocess.run([*git, *arguments], cwd=source_directory, check=True)
    return source_directory.as_uri()


def test_fonts_from_a_git_url_outlive_the_clone(run_command, repository_url, list_fonts):
    run_command("import-google", repository_url)

    [font] = list_fonts()
    assert font.family_name == "Example"
    assert get_font_source(font).path.exists()


def test_clone_is_shallow_and_temporary(repository_url):
    with open_checkout(repository_url) as checkout_directory:
        assert (checkout_directory / ".git/shallow").exists()

    assert not checkout_directory.exists()


@pytest.mark.parametrize("path_or_url", ["absent-directory", "--help"])
def test_failed_clone_names_its_source(path_or_url):
    with pytest.raises(InvalidSourceError, match=path_or_url), open_checkout(path_or_url):
        pass
