import math
import time

from flask import Flask
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from limits import RateLimitItem

from featherline.config import Settings
from featherline.core.errors import RateLimitError

limiter = Limiter(get_remote_address, strategy="moving-window")


def init_rate_limits(app: Flask, settings: Settings) -> None:
    app.config["RATELIMIT_STORAGE_URI"] = str(settings.redis_url)
    app.config["RATELIMIT_STORAGE_OPTIONS"] = {"connection_pool": app.extensions["redis"].connection_pool}
    limiter.init_app(app)


def consume_rate_limit(limit: RateLimitItem, key: str, reason: str) -> None:
    """Count one use of `key` atomically, or raise a 429 whose message starts with `reason`."""
    if not limiter.limiter.hit(limit, key):
        raise build_rate_limit_error(limit, key, reason)


def build_rate_limit_error(limit: RateLimitItem, key: str, reason: str) -> RateLimitError:
    retry_after_seconds = max(1, math.ceil(limiter.limiter.get_window_stats(limit, key).reset_time - time.time()))
    minute_count = math.ceil(retry_after_seconds / 60)
    duration = "a minute" if minute_count == 1 else f"{minute_count} minutes"
    return RateLimitError(f"{reason}. Try again in {duration}.", retry_after_seconds)
