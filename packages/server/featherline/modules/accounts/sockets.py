"""The socket handshake, and the `subscribe` and `unsubscribe` events."""

from uuid import UUID

from flask import request, session
from flask_jwt_extended import decode_token
from flask_socketio import join_room, leave_room, rooms
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError

from featherline.core.realtime import can_join_room, register_room_guard, socketio
from featherline.modules.accounts.authentication import TOKEN_ERRORS
from featherline.modules.accounts.tokens import find_token_user, register_socket, unregister_socket

MAX_ROOM_COUNT = 100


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
    user = find_token_user(token_id)
    if user is None:
        raise SocketRefusedError("unauthorized")

    session.update(user_id=user.id, token_id=token_id)
    register_socket(token_id, get_socket_id())


@socketio.on("disconnect")
def release_socket(_reason: object = None) -> None:
    if token_id := session.get("token_id"):
        unregister_socket(token_id, get_socket_id())


@socketio.on("subscribe")
def subscribe_to_room(message: object = None) -> dict[str, bool]:
    room = get_text_field(message, "room")
    is_admitted = len(rooms()) <= MAX_ROOM_COUNT and can_join_room(room, session.get("user_id"))
    if is_admitted:
        join_room(room)
    return {"ok": is_admitted}


@socketio.on("unsubscribe")
def unsubscribe_from_room(message: object = None) -> dict[str, bool]:
    leave_room(get_text_field(message, "room"))
    return {"ok": True}


@register_room_guard("user")
def can_join_user_room(subject_id: UUID, user_id: UUID | None) -> bool:
    return subject_id == user_id


def get_socket_id() -> str:
    socket_id: str = request.sid  # type: ignore[attr-defined]
    return socket_id


def get_text_field(message: object, name: str) -> str:
    value = message.get(name) if isinstance(message, dict) else None
    return value if isinstance(value, str) else ""
