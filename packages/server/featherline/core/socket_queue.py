"""Carries Socket.IO messages between processes, and reports when some may have been lost."""

import time
from collections.abc import Callable, Iterator

import structlog
from redis import Redis, RedisError
from socketio import PubSubManager

from featherline.core.log_redaction import describe_error

RETRY_DELAY_SECONDS = 1
# During a long outage, clients refetch about as often as they would poll without a socket.
FAILURES_PER_LOSS_REPORT = 30
LOSS_MESSAGE = {"method": "report_loss"}

Message = dict[str, str]

logger = structlog.get_logger()


class SocketQueueManager(PubSubManager):  # type: ignore[misc]
    """Unlike `socketio.RedisManager`, calls `on_message_loss` in each process that a message may not have reached.

    Without Redis, sockets stay connected and still receive the events of their own process.
    """

    def __init__(self, redis: Redis, channel: str, on_message_loss: Callable[[], None]) -> None:
        super().__init__(channel=channel)
        self.redis = redis
        self.on_message_loss = on_message_loss
        self.is_publishing_suspended = False

    def _publish(self, data: Message) -> None:
        if self.is_publishing_suspended:
            return
        try:
            self.redis.publish(self.channel, self.json.dumps(data))
        except RedisError as error:
            self.suspend_publishing(error)

    def suspend_publishing(self, error: RedisError) -> None:
        if not self.is_publishing_suspended:
            self.is_publishing_suspended = True
            logger.warning("socket_publishing_suspended", error=describe_error(error))
            self.server.start_background_task(self.resume_publishing)

    def resume_publishing(self) -> None:
        while self.is_publishing_suspended:
            try:
                self.redis.ping()
                self.is_publishing_suspended = False
            except RedisError:
                time.sleep(RETRY_DELAY_SECONDS)
        self._publish(LOSS_MESSAGE)

    def _listen(self) -> Iterator[Message]:
        for message in self.receive_messages():
            if message == LOSS_MESSAGE:
                self.server.start_background_task(self.on_message_loss)
            else:
                yield message

    def receive_messages(self) -> Iterator[Message]:
        """Yield the channel's messages, and `LOSS_MESSAGE` during and after an interruption."""
        failure_count = 0
        while True:
            try:
                with self.redis.pubsub() as subscription:
                    subscription.subscribe(self.channel)
                    for reply in subscription.listen():  # type: ignore[no-untyped-call]
                        if reply["type"] == "message":
                            yield self.json.loads(reply["data"])
                        elif failure_count:
                            failure_count = 0
                            yield LOSS_MESSAGE
            except RedisError as error:
                failure_count += 1
                if failure_count == 1:
                    logger.warning("socket_subscription_lost", error=describe_error(error))
                if failure_count % FAILURES_PER_LOSS_REPORT == 0:
                    yield LOSS_MESSAGE
                time.sleep(RETRY_DELAY_SECONDS)

    def _handle_close_room(self, message: Message) -> None:
        """Closing a room also disconnects its sockets."""
        for socket_id, _ in self.get_participants(message["namespace"], message["room"]):
            self.server.disconnect(socket_id, message["namespace"], ignore_queue=True)
