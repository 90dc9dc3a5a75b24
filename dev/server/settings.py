"""Settings for the dev server. Its secrets are public, so it must never hold real data."""

from pathlib import Path

from pydantic import SecretStr

from fieldteller.settings import Settings


def create_dev_settings(data_directory: Path, public_url: str, database_url: str | None) -> Settings:
    return Settings(
        data_directory=data_directory,
        database_url=SecretStr(database_url) if database_url else None,
        public_url=public_url,
        secret_key=SecretStr("development-secret-key-development-secret-key"),
        enrolment_secret=SecretStr("development-enrolment-secret-development"),
    )
