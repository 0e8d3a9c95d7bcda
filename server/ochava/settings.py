"""Server settings, read from OCHAVA_* environment variables."""

from pathlib import Path
from typing import Literal, Self

from pydantic import Field, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

LOOPBACK_HOSTS = ("localhost", "127.0.0.1", "::1")


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="OCHAVA_", hide_input_in_errors=True)

    data_dir: Path = Path("ochava-data")
    bcrypt_rounds: int = Field(default=12, ge=4, le=20)
    hourly_registration_limit: int = Field(default=120, ge=1)
    backup_retention_count: int = Field(default=14, ge=1)

    smtp_host: str | None = None
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    mail_from: str = "ochava@localhost"
    daily_mail_limit: int = Field(default=200, ge=1)

    @model_validator(mode="after")
    def validate_smtp(self) -> Self:
        if self.smtp_host and "mail_from" not in self.model_fields_set:
            raise ValueError("OCHAVA_SMTP_HOST needs OCHAVA_MAIL_FROM.")
        if self.smtp_security == "none" and self.smtp_host not in LOOPBACK_HOSTS:
            raise ValueError("OCHAVA_SMTP_SECURITY=none needs a loopback OCHAVA_SMTP_HOST.")
        return self

    @property
    def database_path(self) -> Path:
        return self.data_dir / "ochava.sqlite3"

    @property
    def address_database_path(self) -> Path:
        return self.data_dir / "addresses.sqlite3"

    @property
    def photo_directory(self) -> Path:
        return self.data_dir / "photos"

    @property
    def backup_directory(self) -> Path:
        return self.data_dir / "backups"

    @property
    def signing_key_path(self) -> Path:
        return self.data_dir / "signing.key"
