from pathlib import Path
from typing import Annotated, Literal

from pydantic import DirectoryPath, Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from kirkit.core.packages import Iban, Package


class DatabaseSettings(BaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    # Printed in QR codes, so it has no default that could end up on a label.
    public_url: str = Field(pattern=r"^https?://[^\s?#]+$")
    web_directory: DirectoryPath | None = None
    media_directory: Path = Path("var/media")
    s3_endpoint_url: str | None = None
    s3_region: str = "us-east-1"
    s3_bucket: str | None = None
    s3_access_key_id: str | None = None
    s3_secret_access_key: SecretStr | None = None
    backup_directory: Path | None = Path("var/backups")
    backup_retention_days: int = Field(default=30, ge=1)
    redis_url: SecretStr | None = None
    smtp_host: str | None = None
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_from: str | None = None
    kannel_url: str | None = Field(default=None, pattern=r"^https?://[^\s?#]+$")
    kannel_username: str | None = None
    kannel_password: SecretStr | None = None
    kannel_sender: str | None = None
    # A JSON list. Needed only for a web app that another origin serves.
    cors_origins: list[Annotated[str, Field(pattern=r"^https?://[^\s/*]+$")]] = []
    log_level: Literal["INFO", "WARNING", "ERROR"] = "INFO"
    bank_account_holder: str | None = None
    bank_iban: Iban | None = None
    packages: list[Package] = []
    database_pool_size: int = Field(default=10, ge=1)
    access_token_lifetime_seconds: int = Field(default=15 * 60, ge=1)
    refresh_token_lifetime_days: int = Field(default=90, ge=1)
    bcrypt_cost: int = Field(default=12, ge=4, le=31)

    def build_public_url(self, path: str) -> str:
        return self.public_url.rstrip("/") + path
