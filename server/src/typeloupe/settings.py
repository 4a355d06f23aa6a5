"""Settings, read from the environment and then from `.env` in the repository root."""

from pathlib import Path
from typing import Annotated, ClassVar, Literal

import limits
from flask import current_app
from pydantic import AfterValidator, Field, NonNegativeInt, PositiveInt, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

SERVER_DIRECTORY = Path(__file__).resolve().parents[2]
REPOSITORY_DIRECTORY = SERVER_DIRECTORY.parent
INSTANCE_DIRECTORY = SERVER_DIRECTORY / "instance"
ENV_FILE = REPOSITORY_DIRECTORY / ".env"


def _validate_rate_limit(rate_limit: str) -> str:
    limits.parse_many(rate_limit)
    return rate_limit


RateLimit = Annotated[str, AfterValidator(_validate_rate_limit)]
DatabaseUrl = Annotated[str, Field(pattern=r"^postgres(ql)?(\+psycopg2)?://")]
# A relative path must name the same directory for every process, wherever it was started.
RepositoryPath = Annotated[Path, AfterValidator(lambda path: REPOSITORY_DIRECTORY / path)]


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_file=ENV_FILE, extra="ignore", frozen=True)


class _ConfigurationSelector(EnvironmentSettings):
    typeloupe_env: Literal["production", "development"] = "production"


class Settings(EnvironmentSettings):
    """The production configuration. `.env.example` describes each field."""

    is_development: ClassVar[bool] = False

    database_url: DatabaseUrl
    font_directory: RepositoryPath
    celery_broker_url: str = Field(pattern=r"^rediss?://")
    trusted_proxy_count: NonNegativeInt = 0
    task_timeout_seconds: PositiveInt = 15
    max_queued_tasks: PositiveInt = 12
    upload_rate_limit: RateLimit = "600/minute"
    match_rate_limit: RateLimit = "600/minute"
    default_rate_limit: RateLimit = "60000/minute"


class DevelopmentSettings(Settings):
    """Allows plain HTTP and CORS, and runs tasks in the web process unless a broker is set."""

    is_development: ClassVar[bool] = True

    database_url: DatabaseUrl = "postgresql:///typeloupe"
    font_directory: RepositoryPath = INSTANCE_DIRECTORY / "fonts"
    celery_broker_url: str = ""
    max_queued_tasks: PositiveInt = 64
    upload_rate_limit: RateLimit = "60000/minute"
    match_rate_limit: RateLimit = "60000/minute"


def load_settings(env_file: Path = ENV_FILE) -> Settings:
    """Read the settings, or exit with one line that names each missing or invalid one."""
    try:
        if _ConfigurationSelector(_env_file=env_file).typeloupe_env == "development":
            return DevelopmentSettings(_env_file=env_file)
        return Settings(_env_file=env_file)
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit(f"Invalid settings (see .env.example). {'; '.join(problems)}") from None


def get_settings() -> Settings:
    """Return the settings of the current Flask app."""
    settings: Settings = current_app.config["SETTINGS"]
    return settings
