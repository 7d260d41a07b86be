"""Per-application objects that code reaches through the application context."""

from flask import Flask, current_app
from redis import Redis

from featherline.config import Settings
from featherline.core.redis_client import create_redis_client


def init_resources(app: Flask, settings: Settings) -> None:
    app.secret_key = settings.secret_key.get_secret_value()
    app.extensions["settings"] = settings
    app.extensions["redis"] = create_redis_client(str(settings.redis_url))


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings


def get_redis() -> Redis:
    redis: Redis = current_app.extensions["redis"]
    return redis
