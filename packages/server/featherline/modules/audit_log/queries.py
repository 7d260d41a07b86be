from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import selectinload

from featherline.core.database import db
from featherline.core.pagination import PageQuery, paginate_rows
from featherline.modules.audit.models import AuditRecord
from featherline.modules.audit_log.schemas import AuditLogPage, AuditLogQuery, AuditRecordResponse
from featherline.modules.entries.models import Entry
from featherline.modules.events.models import Category
from featherline.modules.matches.queries import load_matches
from featherline.modules.players.models import Player

SELECT_AUDIT_RECORDS = (
    select(AuditRecord, Player.name.label("actor_name"), Category.name.label("category_name"))
    .join(Player, Player.user_id == AuditRecord.actor_user_id)
    .outerjoin(Category, Category.id == AuditRecord.category_id)
    .order_by(AuditRecord.created_at.desc(), AuditRecord.id.desc())
)


def list_audit_records(event_id: UUID, query: AuditLogQuery) -> AuditLogPage:
    filters = query.model_dump(by_alias=False, exclude=set(PageQuery.model_fields), exclude_none=True)
    conditions = [getattr(AuditRecord, name) == value for name, value in filters.items()]
    rows, next_cursor = paginate_rows(SELECT_AUDIT_RECORDS.where(AuditRecord.event_id == event_id, *conditions), query)

    records = [row[0] for row in rows]
    entry_names = load_entry_names([record.entry_id for record in records if record.entry_id])
    matches = {match.id: match for match in load_matches([record.match_id for record in records if record.match_id])}
    items = [
        AuditRecordResponse(
            id=record.id,
            created_at=record.created_at,
            action=record.action,
            actor_name=actor_name,
            category_id=record.category_id,
            category_name=category_name,
            entry_id=record.entry_id,
            entry_name=entry_names.get(record.entry_id) or None,
            match=matches.get(record.match_id),
            details=record.details,
        )
        for record, actor_name, category_name in rows
    ]
    return AuditLogPage(items=items, next_cursor=next_cursor)


def load_entry_names(entry_ids: list[UUID]) -> dict[UUID, str]:
    entries = db.session.scalars(select(Entry).where(Entry.id.in_(entry_ids)).options(selectinload(Entry.members)))
    return {
        entry.id: entry.team_name or " / ".join(member.player.name for member in entry.members) for entry in entries
    }
