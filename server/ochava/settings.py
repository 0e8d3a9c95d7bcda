"""Server settings, read from OCHAVA_* environment variables."""

from pathlib import Path

from pydantic import Field
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="OCHAVA_")

    data_dir: Path = Path("ochava-data")
    bcrypt_rounds: int = Field(default=12, ge=4, le=20)
    hourly_registration_limit: int = Field(default=120, ge=1)

    @property
    def database_path(self) -> Path:
        return self.data_dir / "ochava.sqlite3"

    @property
    def photo_directory(self) -> Path:
        return self.data_dir / "photos"

    @property
    def signing_key_path(self) -> Path:
        return self.data_dir / "signing.key"
