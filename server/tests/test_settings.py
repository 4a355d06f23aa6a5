import re

import pytest

from typeloupe.settings import (
    REPOSITORY_DIRECTORY,
    Settings,
    load_settings,
)

SETTING_NAMES = {"TYPELOUPE_ENV", *(name.upper() for name in Settings.model_fields)}


@pytest.fixture
def env_file(monkeypatch, tmp_path):
    """An absent `.env` file, in an environment that has no setting."""
    for name in SETTING_NAMES:
        monkeypatch.delenv(name, raising=False)
    return tmp_path / ".env"


def test_production_is_the_default_and_names_its_missing_settings(env_file):
    with pytest.raises(SystemExit, match=r"DATABASE_URL: .*FONT_DIRECTORY: .*CELERY_BROKER_URL: "):
        load_settings(env_file)


def test_development_needs_no_other_setting(env_file):
    env_file.write_text("TYPELOUPE_ENV=development")

    settings = load_settings(env_file)

    assert (settings.database_url, settings.celery_broker_url) == ("postgresql:///typeloupe", "")


def test_environment_overrides_the_file(env_file, monkeypatch):
    env_file.write_text("TYPELOUPE_ENV=development\nDATABASE_URL=postgresql:///from_file")
    monkeypatch.setenv("DATABASE_URL", "postgresql:///from_environment")

    assert load_settings(env_file).database_url == "postgresql:///from_environment"


def test_relative_font_directory_starts_at_the_repository(env_file):
    env_file.write_text("TYPELOUPE_ENV=development\nFONT_DIRECTORY=fonts")

    assert load_settings(env_file).font_directory == REPOSITORY_DIRECTORY / "fonts"


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("TYPELOUPE_ENV", "staging"),
        ("DATABASE_URL", "mysql://user:secret@localhost/typeloupe"),
        ("MATCH_RATE_LIMIT", "plenty"),
        ("TRUSTED_PROXY_COUNT", "-1"),
    ],
)
def test_invalid_setting_is_named_without_its_value(env_file, monkeypatch, name, value):
    env_file.write_text("TYPELOUPE_ENV=development")
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=name) as exit_info:
        load_settings(env_file)

    assert "secret" not in str(exit_info.value)


def test_env_example_lists_every_setting():
    example = (REPOSITORY_DIRECTORY / ".env.example").read_text()

    assert set(re.findall(r"([A-Z_]+)=", example)) >= SETTING_NAMES
