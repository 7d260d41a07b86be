from uuid import UUID

from featherline.core.database import get_or_404
from featherline.modules.entries.models import Entry
from featherline.modules.events.permissions import get_managed_event


def get_managed_entry(entry_id: UUID) -> Entry:
    entry = get_or_404(Entry, entry_id)
    get_managed_event(entry.event_id)
    return entry
