"""Settings, read from environment variables of the same name in upper case."""

from pathlib import Path
from typing import Annotated, Literal, Self, TypeVar

from pydantic import (
    Field,
    HttpUrl,
    SecretStr,
    StringConstraints,
    ValidationError,
    field_validator,
    model_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

from nitida.enums import Locale

# `name@host` or `Display Name <name@host>`.
Mailbox = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\r\n]+@[^\r\n]+$")]


class DatabaseSettings(BaseSettings):
    """All that migrations need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: SecretStr
    database_pool_size: int = Field(default=10, ge=2)

    @field_validator("database_url")
    @classmethod
    def check_database_scheme(cls, value: SecretStr) -> SecretStr:
        if not value.get_secret_value().startswith(("postgresql://", "postgres://")):
            raise ValueError("expected a postgresql:// URL")
        return value


class Settings(DatabaseSettings):
    jwt_secret: SecretStr = Field(min_length=32)
    photo_directory: Path
    public_url: HttpUrl
    mail_from: Mailbox
    smtp_host: str
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    coordinator_email: Mailbox | None = None
    coordinator_locale: Locale = Locale.EN
    email_poll_seconds: float = Field(default=10, gt=0)
    heartbeat_seconds: float = Field(default=60, gt=0)

    @model_validator(mode="after")
    def check_smtp_credentials(self) -> Self:
        if (self.smtp_username is None) != (self.smtp_password is None):
            raise ValueError("SMTP_USERNAME and SMTP_PASSWORD must be set together")
        return self


SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with one line for each invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = [
            f"{''.join(map(str, issue['loc'])).upper() or 'environment'}: {issue['msg']}"
            for issue in error.errors()
        ]
        raise SystemExit("\n".join(["Invalid settings:", *lines])) from None
