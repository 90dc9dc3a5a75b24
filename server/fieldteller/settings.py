"""Server settings, read from environment variables of the same name in upper case."""

from pathlib import Path
from typing import Literal

from pydantic import SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    data_directory: Path = Path("data")
    database_url: SecretStr | None = None
    public_url: str = ""

    secret_key: SecretStr = SecretStr("")
    enrolment_secret: SecretStr = SecretStr("")
    previous_enrolment_secrets: list[SecretStr] = []

    smtp_host: str = ""
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    smtp_ca_file: Path | None = None
    mail_from: str = ""

    def get_database_url(self) -> str:
        """Return `database_url`, or the SQLite file in `data_directory` when it is unset."""
        if self.database_url:
            return self.database_url.get_secret_value()
        return f"sqlite:///{self.data_directory / 'fieldteller.db'}"

    def get_upload_directory(self) -> Path:
        return self.data_directory / "uploads"
