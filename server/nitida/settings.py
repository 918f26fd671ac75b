"""Settings, read from environment variables of the same name in upper case."""

import re
import sys
from email.utils import getaddresses
from pathlib import Path
from typing import Annotated, Literal, NoReturn, Self, TypeVar

from pydantic import (
    AfterValidator,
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

ADDRESS_PATTERN = re.compile(r"[!-~]+@[\w-]+(\.[\w-]+)*", re.ASCII)
# A host name, an IPv4 address or an IPv6 address.
HOST_PATTERN = re.compile(r"[\w-]+(\.[\w-]+)*\.?|[0-9a-fA-F]*:[0-9a-fA-F]*:[0-9a-fA-F:.]*")
# With `--workers`, uvicorn stops at this exit code. After any other it restarts the worker.
STARTUP_FAILURE_EXIT_CODE = 3


def check_mailbox(value: str) -> str:
    if not all(ADDRESS_PATTERN.fullmatch(address) for _, address in getaddresses([value])):
        raise ValueError('expected name@host or "Display Name" <name@host>, with an ASCII address')
    return value


Mailbox = Annotated[
    str,
    StringConstraints(strip_whitespace=True, pattern=r"^[^\r\n]+$"),
    AfterValidator(check_mailbox),
]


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

    @field_validator("smtp_host")
    @classmethod
    def check_smtp_host(cls, value: str) -> str:
        if not HOST_PATTERN.fullmatch(value):
            raise ValueError("expected a host name or an IP address, without a scheme or port")
        return value

    @model_validator(mode="after")
    def check_smtp_credentials(self) -> Self:
        if (self.smtp_username is None) != (self.smtp_password is None):
            raise ValueError("SMTP_USERNAME and SMTP_PASSWORD must be set together")
        password = self.smtp_password.get_secret_value() if self.smtp_password else ""
        if not f"{self.smtp_username}{password}".isascii():
            raise ValueError("SMTP_USERNAME and SMTP_PASSWORD must be ASCII, as smtplib requires")
        return self


SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)


def exit_with_settings_errors(*lines: str) -> NoReturn:
    print("Invalid settings:", *lines, sep="\n", file=sys.stderr)
    raise SystemExit(STARTUP_FAILURE_EXIT_CODE)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with one line for each invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = [
            f"{''.join(map(str, issue['loc'])).upper() or 'environment'}: {issue['msg']}"
            for issue in error.errors()
        ]
        exit_with_settings_errors(*lines)
