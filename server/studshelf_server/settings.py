"""Settings, read from environment variables of the same names in upper case."""

from pathlib import Path
from typing import cast

from flask import current_app
from pydantic import Field, ValidationError, ValidationInfo, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MAX_UPLOAD_BYTES = 50 * 1024 * 1024


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str
    redis_url: str
    secret_key: str
    data_directory: Path = Path("instance")

    catalog_source_directory: Path | None = None
    rebrickable_base_url: str = "https://cdn.rebrickable.com/media/downloads"
    rebrickable_cache_hours: float = Field(default=24, ge=0)
    exchange_rates_url: str = "https://www.ecb.europa.eu/stats/eurofxref/eurofxref-daily.xml"
    set_details_url: str | None = None
    minifig_codes_url: str | None = None
    download_timeout_seconds: float = Field(default=30, gt=0)
    download_attempts: int = Field(default=4, ge=1)

    bundle_base_url: str = "/catalog/bundles"
    retained_bundle_count: int = Field(default=8, ge=2)
    celery_queue: str = "studshelf"
    trusted_proxy_count: int = Field(default=0, ge=0)
    session_cookie_secure: bool = True

    mail_server: str | None = None
    mail_port: int = 25
    mail_use_tls: bool = False
    mail_use_ssl: bool = False
    mail_username: str | None = None
    mail_password: str | None = None
    mail_default_sender: str | None = None
    alert_recipients: str = ""

    def list_alert_recipients(self) -> list[str]:
        return self.alert_recipients.replace(",", " ").split()

    @field_validator("alert_recipients")
    @classmethod
    def require_recipient(cls, recipients: str, info: ValidationInfo) -> str:
        if info.data.get("mail_server") and "@" not in recipients:
            raise ValueError("MAIL_SERVER needs at least one recipient")
        return recipients

    @field_validator("database_url")
    @classmethod
    def require_psycopg_url(cls, url: str) -> str:
        if not url.startswith("postgresql+psycopg://"):
            raise ValueError("expected the form postgresql+psycopg://user@host/database")
        return url


def load_settings() -> Settings:
    """Read the environment, or exit with one line that names each unusable variable."""
    try:
        return Settings()
    except ValidationError as error:
        causes = [
            f"{str(detail['loc'][0]).upper()} "
            + ("is not set" if detail["type"] == "missing" else f"is invalid ({detail['msg']})")
            for detail in error.errors()
        ]
        raise SystemExit(f"Error: {'; '.join(causes)}.") from None


def get_settings() -> Settings:
    return cast(Settings, current_app.extensions["settings"])
