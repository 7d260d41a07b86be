"""Celery's connection to Redis, adjusted so that requests fail fast and workers outlive an outage."""

import ssl

from kombu.transport import redis, virtual

from featherline.config import Settings
from featherline.core.redis_client import REDIS_TIMEOUT_OPTIONS

# The time after which an unacknowledged message is delivered again. A retry's delay must be shorter.
VISIBILITY_TIMEOUT_SECONDS = 60


class BrokerQoS(redis.QoS):
    def ack(self, delivery_tag: str) -> None:
        """Free the prefetch slot even if Redis times out. Kombu does not, and a worker without slots stops for good."""
        try:
            super().ack(delivery_tag)
        finally:
            virtual.QoS.ack(self, delivery_tag)


class BrokerChannel(redis.Channel):
    QoS = BrokerQoS


class BrokerTransport(redis.Transport):
    Channel = BrokerChannel
    # Kombu 5.7 raises `AttributeError` when it acknowledges or restores a message of a lost connection. After a
    # connection error the worker reconnects; after any other error it exits.
    connection_errors = (*redis.Transport.connection_errors, AttributeError)


def build_broker_settings(settings: Settings) -> dict[str, object]:
    return {
        "broker_url": str(settings.redis_url),
        "broker_transport": f"{__name__}:{BrokerTransport.__name__}",
        "broker_use_ssl": {"ssl_cert_reqs": ssl.CERT_REQUIRED} if settings.redis_url.scheme == "rediss" else False,
        "broker_connection_retry_on_startup": True,
        "broker_connection_max_retries": None,
        "broker_transport_options": {
            **REDIS_TIMEOUT_OPTIONS,
            "visibility_timeout": VISIBILITY_TIMEOUT_SECONDS,
            # Look for unacknowledged messages every 10 s, not every 100 s.
            "unacked_restore_throttle": 1,
            # By default, each publish retries a refused connection for 6 s.
            "max_retries": 0,
        },
    }
