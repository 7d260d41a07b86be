"""Socket.IO: payloads, rooms and their access checks. Redis carries events between processes."""

import logging
from collections.abc import Callable, Iterable
from functools import partial
from typing import ClassVar, Literal
from uuid import UUID
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from flask import Flask, request
from flask_socketio import SocketIO, disconnect
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError

from featherline.config import Settings
from featherline.core.database import run_after_commit
from featherline.core.error_handlers import log_unexpected_error
from featherline.core.schemas import ResponseSchema
from featherline.core.socket_queue import SocketQueueManager

LIVE_ROOM = "live"

RoomGuard = Callable[[UUID, UUID | None], bool]
"""Takes the id of the room's subject and the user's id (`None` for a guest), and returns whether to admit."""

socketio = SocketIO()
room_guards: dict[str, RoomGuard] = {}
message_loss_handlers: list[Callable[[], None]] = []


class SocketPayload(ResponseSchema):
    """Each direct subclass is one server-to-client event, and appears in the OpenAPI file."""

    event_name: ClassVar[str]


class SyncRequired(SocketPayload):
    """The socket may have missed events, so the client should refetch what it shows."""

    event_name = "sync:required"


def init_realtime(app: Flask, settings: Settings, async_mode: Literal["threading", "gevent"]) -> None:
    # Redis shares channels across database indexes, so the channel name includes the index.
    channel = f"socketio{settings.redis_url.path}"
    socketio.init_app(
        app,
        async_mode=async_mode,
        client_manager=SocketQueueManager(app.extensions["redis"], channel, partial(handle_message_loss, app)),
        # Given no logger, each library adds a handler that bypasses redaction.
        logger=logging.getLogger("socketio"),
        engineio_logger=logging.getLogger("engineio"),
        cors_allowed_origins=settings.allowed_origins,
        max_http_buffer_size=10_000,
    )
    app.wsgi_app = disable_websocket_compression(app.wsgi_app)  # type: ignore[method-assign, assignment]


def handle_message_loss(app: Flask) -> None:
    socketio.emit(SyncRequired.event_name, SyncRequired().model_dump(), ignore_queue=True)  # type: ignore[call-arg]
    with app.app_context():
        for handler in message_loss_handlers:
            handler()


@socketio.on_error_default
def close_socket_after_error(error: BaseException) -> None:
    """A disconnected client polls and connects again. One left connected would wait on a room that it never joined."""
    log_unexpected_error(error)
    if request.event["message"] == "connect":  # type: ignore[attr-defined]
        raise SocketRefusedError("unavailable")
    disconnect()


def list_local_rooms(prefix: str) -> list[str]:
    """Return the rooms that start with `prefix` and hold a socket of this process."""
    rooms = list(socketio.server.manager.rooms.get("/", {}))  # type: ignore[attr-defined]
    return [room for room in rooms if room and room.startswith(prefix)]


def disable_websocket_compression(wsgi_app: WSGIApplication) -> WSGIApplication:
    """Per-message deflate more than doubles the memory of a connection, and the payloads are small."""

    def handle_request(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        environ.pop("HTTP_SEC_WEBSOCKET_EXTENSIONS", None)
        return wsgi_app(environ, start_response)

    return handle_request


def register_room_guard(prefix: str) -> Callable[[RoomGuard], RoomGuard]:
    """Register the access check for the rooms named `<prefix>:<uuid>`."""

    def register(guard: RoomGuard) -> RoomGuard:
        room_guards[prefix] = guard
        return guard

    return register


def can_join_room(room: str, user_id: UUID | None) -> bool:
    if room == LIVE_ROOM:
        return True

    prefix, _, subject = room.partition(":")
    try:
        subject_id = UUID(subject)
    except ValueError:
        return False
    return prefix in room_guards and room_guards[prefix](subject_id, user_id)


def emit_after_commit(payload: SocketPayload, rooms: Iterable[str]) -> None:
    """Send `payload` once to every socket that is in any of `rooms`."""
    room_names = list(rooms)
    # Socket.IO treats an empty list of rooms as a broadcast.
    if room_names:
        data = payload.model_dump(mode="json")
        run_after_commit(lambda: socketio.emit(payload.event_name, data, to=room_names))  # type: ignore[arg-type]
