import time
from typing import Any

import redis

REDIS_TIMEOUT_SECONDS = 2
REDIS_TIMEOUT_OPTIONS = {"socket_timeout": REDIS_TIMEOUT_SECONDS, "socket_connect_timeout": REDIS_TIMEOUT_SECONDS}
MAX_CONNECTION_COUNT = 100
CIRCUIT_OPEN_SECONDS = 5


class CircuitBreakerRedis(redis.Redis):
    """After a timeout, commands fail at once for `CIRCUIT_OPEN_SECONDS`.

    Requests that each waited for an unresponsive Redis would hold every database connection.
    """

    circuit_closes_at = 0.0

    def execute_command(self, *arguments: object, **options: object) -> Any:  # noqa: ANN401
        if time.monotonic() < self.circuit_closes_at:
            raise redis.ConnectionError(f"a command timed out in the last {CIRCUIT_OPEN_SECONDS} s")
        try:
            return super().execute_command(*arguments, **options)  # type: ignore[no-untyped-call]
        except redis.TimeoutError:
            self.circuit_closes_at = time.monotonic() + CIRCUIT_OPEN_SECONDS
            raise


def create_redis_client(url: str) -> redis.Redis:
    # The default pool raises an error when a burst of requests needs more connections than its limit.
    pool = redis.BlockingConnectionPool.from_url(url, max_connections=MAX_CONNECTION_COUNT, **REDIS_TIMEOUT_OPTIONS)
    return CircuitBreakerRedis(connection_pool=pool)
