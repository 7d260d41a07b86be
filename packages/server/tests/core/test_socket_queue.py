from unittest.mock import Mock

import redis

from featherline.core import socket_queue


def test_loss_is_reported_repeatedly_during_a_long_outage(monkeypatch):
    monkeypatch.setattr(socket_queue, "RETRY_DELAY_SECONDS", 0)
    client = Mock(**{"pubsub.side_effect": redis.ConnectionError})
    messages = socket_queue.SocketQueueManager(client, "channel", Mock()).receive_messages()

    assert [next(messages), next(messages)] == [socket_queue.LOSS_MESSAGE] * 2
    assert client.pubsub.call_count == 2 * socket_queue.FAILURES_PER_LOSS_REPORT
