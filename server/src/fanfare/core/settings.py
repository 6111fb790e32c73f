"""Environment variables, grouped so that each command validates only those that it needs."""

from pathlib import Path
from typing import Literal, Self, TypeVar
from urllib.parse import urlsplit

from pydantic import Field, NameEmail, SecretStr, ValidationError, field_validator, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class SettingsError(Exception):
    """An environment variable is missing or invalid. The message names it."""


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, frozen=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)

    @field_validator("database_url")
    @classmethod
    def check_port(cls, database_url: str) -> str:
        try:
            for host in urlsplit(database_url).netloc.rpartition("@")[2].split(","):
                _ = urlsplit(f"//{host}").port
        except ValueError:
            # The original error can quote a part of the password.
            raise ValueError("invalid port, or a password that is not percent-encoded") from None
        return database_url


class ApiSettings(DatabaseSettings):
    jwt_secret: str = Field(min_length=32, repr=False)


class FeedSettings(EnvironmentSettings):
    feed_path: Path


class SmtpSettings(EnvironmentSettings):
    smtp_host: str
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from: NameEmail

    @model_validator(mode="after")
    def check_credentials_are_complete(self) -> Self:
        if (self.smtp_username is None) != (self.smtp_password is None):
            raise ValueError("SMTP_USERNAME and SMTP_PASSWORD must be set together")
        return self


SettingsT = TypeVar("SettingsT", bound=EnvironmentSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read `settings_class` from the environment. Errors name variables, never their values."""
    try:
        return settings_class()
    except ValidationError as error:
        problems = [
            ": ".join([*(str(name).upper() for name in detail["loc"]), detail["msg"]])
            for detail in error.errors()
        ]
        raise SettingsError("\n".join(problems)) from None
