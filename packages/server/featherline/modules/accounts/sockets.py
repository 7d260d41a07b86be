"""The socket handshake, and the `subscribe` and `unsubscribe` events."""

from uuid import UUID

from flask import request, session
from flask_jwt_extended import decode_token
from flask_socketio import join_room, leave_room, rooms
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError

from featherline.core.realtime import can_join_room, message_loss_handlers, register_room_guard, socketio
from featherline.modules.accounts.authentication import TOKEN_ERRORS
from featherline.modules.accounts.tokens import (
    TOKEN_ROOM_PREFIX,
    build_token_room,
    disconnect_revoked_sockets,
    find_token_user,
)

MAX_ROOM_COUNT = 100

message_loss_handlers.append(disconnect_revoked_sockets)


@socketio.on("connect")
def authenticate_socket(auth: object = None) -> None:
    """Admit guests and valid tokens. Browsers cannot set the header, so `auth.token` is accepted too."""
    token = get_text_field(auth, "token") or (request.authorization.token if request.authorization else None)
    if not token:
        return

    try:
        token_id = UUID(decode_token(token)["jti"])
    except TOKEN_ERRORS:
        raise SocketRefusedError("unauthorized") from None

    # Joining first means that a revocation just after the check still closes the socket.
    join_room(build_token_room(token_id))
    user = find_token_user(token_id)
    if user is None:
        raise SocketRefusedError("unauthorized")

    session["user_id"] = user.id


@socketio.on("subscribe")
def subscribe_to_room(message: object = None) -> dict[str, bool]:
    room = get_text_field(message, "room")
    is_admitted = len(list_subscribed_rooms()) < MAX_ROOM_COUNT and can_join_room(room, session.get("user_id"))
    if is_admitted:
        join_room(room)
    return {"ok": is_admitted}


@socketio.on("unsubscribe")
def unsubscribe_from_room(message: object = None) -> dict[str, bool]:
    room = get_text_field(message, "room")
    if room in list_subscribed_rooms():
        leave_room(room)
    return {"ok": True}


@register_room_guard("user")
def can_join_user_room(subject_id: UUID, user_id: UUID | None) -> bool:
    return subject_id == user_id


def list_subscribed_rooms() -> list[str]:
    socket_id = request.sid  # type: ignore[attr-defined]
    return [room for room in rooms() if room != socket_id and not room.startswith(TOKEN_ROOM_PREFIX)]


def get_text_field(message: object, name: str) -> str:
    value = message.get(name) if isinstance(message, dict) else None
    return value if isinstance(value, str) else ""
