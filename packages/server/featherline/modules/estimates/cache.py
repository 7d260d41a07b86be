"""Estimates change with the clock and with every rally, so they are cached by time interval instead of by revision."""

from functools import lru_cache
from uuid import UUID

import structlog
from redis import RedisError

from featherline.core.clock import get_current_time
from featherline.core.database import get_or_404
from featherline.core.resources import get_redis
from featherline.modules.estimates.computation import compute_event_estimates
from featherline.modules.estimates.schemas import EventEstimatesResponse, StartEstimateResponse
from featherline.modules.events.models import Event

REFRESH_INTERVAL_SECONDS = 10
CACHE_TTL_SECONDS = 30

logger = structlog.get_logger()


def get_interval_index() -> int:
    return int(get_current_time().timestamp()) // REFRESH_INTERVAL_SECONDS


def get_event_estimates(event_id: UUID) -> EventEstimatesResponse:
    try:
        return read_or_refresh_estimates(event_id)
    except RedisError:
        logger.warning("estimate_cache_unavailable")
        return compute_fallback_estimates(event_id, get_interval_index())


@lru_cache(maxsize=32)
def compute_fallback_estimates(event_id: UUID, _interval_index: int) -> EventEstimatesResponse:
    """Without Redis, each process computes an event's estimates once per interval."""
    return compute_event_estimates(get_or_404(Event, event_id))


def get_estimates_by_match_id(event_id: UUID) -> dict[UUID, StartEstimateResponse]:
    return {estimate.match_id: estimate for estimate in get_event_estimates(event_id).estimates}


def read_or_refresh_estimates(event_id: UUID) -> EventEstimatesResponse:
    """The first request of an interval recomputes. Concurrent ones get the previous value, which avoids a stampede."""
    redis, key = get_redis(), f"estimates:{event_id}"
    is_first_request = redis.set(f"{key}:{get_interval_index()}", "", nx=True, ex=CACHE_TTL_SECONDS)
    cached_json = None if is_first_request else redis.get(key)
    if isinstance(cached_json, bytes):
        return EventEstimatesResponse.model_validate_json(cached_json)

    estimates = compute_event_estimates(get_or_404(Event, event_id))
    redis.set(key, estimates.model_dump_json(), ex=CACHE_TTL_SECONDS)
    return estimates
