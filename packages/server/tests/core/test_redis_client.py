import socket

import pytest
import redis

from featherline.core.redis_client import create_redis_client


def test_command_after_a_timeout_fails_without_waiting():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        client = create_redis_client(f"redis://127.0.0.1:{listener.getsockname()[1]}?socket_timeout=0.05")
        with pytest.raises(redis.TimeoutError):
            client.ping()

        with pytest.raises(redis.ConnectionError, match="a command timed out"):
            client.ping()
