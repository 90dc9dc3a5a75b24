"""Server settings, read from environment variables of the same name in upper case."""

from pathlib import Path
from typing import Annotated, Literal

from pydantic import BeforeValidator, Field, IPvAnyNetwork, SecretStr, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

SQLITE_FILE_NAME = "fieldteller.db"
UPLOAD_DIRECTORY_NAME = "uploads"


def _split_on_commas(value: object) -> object:
    return [item.strip() for item in value.split(",") if item.strip()] if isinstance(value, str) else value


class Settings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    data_directory: Path = Path("data")
    database_url: SecretStr | None = None
    public_url: str = ""

    secret_key: SecretStr = SecretStr("")
    enrolment_secret: SecretStr = SecretStr("")
    previous_enrolment_secrets: Annotated[list[SecretStr], NoDecode, BeforeValidator(_split_on_commas)] = []

    tls_certificate_file: Path | None = None
    tls_key_file: Path | None = None
    trusted_proxies: Annotated[list[IPvAnyNetwork], NoDecode, BeforeValidator(_split_on_commas)] = []

    smtp_host: str = ""
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_security: Literal["starttls", "tls"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    smtp_ca_file: Path | None = None
    mail_from: str = ""

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, database_url: SecretStr | None) -> SecretStr | None:
        if database_url and not _is_supported_database_url(database_url.get_secret_value()):
            raise ValueError("expected postgresql://USER:PASSWORD@HOST/NAME or sqlite:///PATH")
        return database_url

    def get_database_url(self) -> str:
        """Return `database_url`, or the SQLite file in `data_directory` when it is unset."""
        if self.database_url:
            return self.database_url.get_secret_value()
        return f"sqlite:///{self.data_directory / SQLITE_FILE_NAME}"

    def get_sqlite_path(self) -> Path | None:
        """Return None on PostgreSQL."""
        url = make_url(self.get_database_url())
        return Path(url.database or "").absolute() if url.get_backend_name() == "sqlite" else None

    def get_upload_directory(self) -> Path:
        return self.data_directory / UPLOAD_DIRECTORY_NAME


def _is_supported_database_url(text: str) -> bool:
    try:
        url = make_url(text)
    except (ArgumentError, ValueError):
        return False
    if url.get_backend_name() == "sqlite":
        return url.database not in (None, "", ":memory:")
    return url.get_backend_name() in ("postgresql", "postgres")
