from typing import TypedDict, Unpack
from uuid import UUID

from pydantic import JsonValue

from featherline.core.database import db
from featherline.modules.accounts.models import User
from featherline.modules.audit.models import AuditAction, AuditRecord


class AuditSubject(TypedDict, total=False):
    category_id: UUID | None
    entry_id: UUID | None
    match_id: UUID | None
    details: dict[str, JsonValue]


def record_audit(event_id: UUID, actor: User, action: AuditAction, **subject: Unpack[AuditSubject]) -> None:
    db.session.add(AuditRecord(event_id=event_id, actor_user_id=actor.id, action=action, **subject))
