from pathlib import Path
from typing import Annotated

from pydantic import EmailStr, Field, HttpUrl, PostgresDsn, RedisDsn, SecretStr, ValidationError
from pydantic_settings import BaseSettings

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent


class Settings(BaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    database_url: PostgresDsn
    redis_url: RedisDsn
    secret_key: Annotated[SecretStr, Field(min_length=32)]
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
    cors_origins: str = ""
    trusted_proxy_count: Annotated[int, Field(ge=0)] = 0
    database_pool_size: Annotated[int, Field(ge=1)] = 10
    workspace_directory: Path = SERVER_DIRECTORY.parent / "workspace" / "dist"

    @property
    def public_origin(self) -> str:
        return str(self.public_url).removesuffix(self.public_url.path or "")

    @property
    def allowed_origins(self) -> list[str]:
        """The origin of `public_url`, followed by the comma-separated `cors_origins`."""
        return [self.public_origin, *(origin.strip() for origin in self.cors_origins.split(",") if origin.strip())]


def load_settings() -> Settings:
    """Read the settings, or exit with one line per invalid environment variable."""
    try:
        return Settings()
    except ValidationError as error:
        lines = [f"Invalid setting {str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors()]
        raise SystemExit("\n".join(lines)) from None
