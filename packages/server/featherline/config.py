import re
from pathlib import Path
from typing import Annotated

from pydantic import AfterValidator, EmailStr, Field, HttpUrl, PostgresDsn, RedisDsn, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTER_COUNT = 8
PLACEHOLDER_PATTERN = re.compile(r"\b((change|replace) ?(me|this|with)|your ?secret|placeholder|do not deploy)\b")
ORIGIN_PATTERN = re.compile(r"https?://[\w.-]+(:\d+)?")


def validate_secret_key(secret_key: SecretStr) -> SecretStr:
    value = secret_key.get_secret_value()
    if len(value) < MIN_SECRET_LENGTH:
        reason = f"has fewer than {MIN_SECRET_LENGTH} characters"
    elif len(set(value)) < MIN_SECRET_DISTINCT_CHARACTER_COUNT:
        reason = f"has fewer than {MIN_SECRET_DISTINCT_CHARACTER_COUNT} distinct characters"
    elif PLACEHOLDER_PATTERN.search(re.sub("[^a-z]+", " ", value.lower())):
        reason = "is a placeholder"
    else:
        return secret_key
    raise ValueError(f"the value {reason}. Generate one with: openssl rand -hex 32")


def split_origins(origins: str) -> list[str]:
    return [origin.strip().removesuffix("/") for origin in origins.split(",") if origin.strip()]


def validate_origins(origins: str) -> str:
    """Flask-Cors would read a value such as `*` or `https://*.example.com` as a regular expression."""
    for origin in split_origins(origins):
        if not ORIGIN_PATTERN.fullmatch(origin):
            raise ValueError(f"expected exact origins such as https://example.com, got {origin!r}")
    return origins


class Settings(BaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: PostgresDsn
    redis_url: RedisDsn
    secret_key: Annotated[SecretStr, AfterValidator(validate_secret_key)]
    public_url: HttpUrl
    media_directory: Path
    mail_server: str
    mail_port: Annotated[int, Field(ge=1, le=65535)]
    mail_use_tls: bool
    mail_default_sender: str

    mail_username: str | None = None
    mail_password: SecretStr | None = None
    # Shown on the privacy page.
    contact_email: EmailStr | None = None
    cors_origins: Annotated[str, AfterValidator(validate_origins)] = ""
    trusted_proxy_count: Annotated[int, Field(ge=0)] = 0
    database_pool_size: Annotated[int, Field(ge=1)] = 10
    statement_timeout_seconds: Annotated[int, Field(ge=1, le=3600)] = 30
    workspace_directory: Path = SERVER_DIRECTORY.parent / "workspace" / "dist"

    @property
    def public_origin(self) -> str:
        return str(self.public_url).removesuffix(self.public_url.path or "")

    @property
    def allowed_origins(self) -> list[str]:
        """The origin of `public_url`, followed by the comma-separated `cors_origins`."""
        return [self.public_origin, *split_origins(self.cors_origins)]


def load_settings() -> Settings:
    """Read the settings, or exit with one line per invalid environment variable."""
    try:
        return Settings()
    except ValidationError as error:
        lines = [f"Invalid setting {str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors()]
        raise SystemExit("\n".join(lines)) from None
