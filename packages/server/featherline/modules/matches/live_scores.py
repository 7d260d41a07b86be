"""Brings a cached body up to date after rallies, at a fraction of the cost of rendering it again."""

import json
from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import bindparam, select

from featherline.core.database import db
from featherline.core.response_cache import CachedBody
from featherline.modules.events.models import Event
from featherline.modules.matches.models import Match
from featherline.rules.scoring import MatchStatus

# One statement reads the scores and checks the revisions, so that no other write can come between the two.
SELECT_LIVE_SCORES = (
    select(Match.id, Match.games, Match.version)
    .join(Match.event)
    .where(Event.id == bindparam("event_id"), Match.status == MatchStatus.LIVE)
    .where(Event.revision - Event.score_revision_count <= bindparam("body_revision"))
)


def update_live_scores(event_id: UUID, body: CachedBody) -> bytes | None:
    """Return `body` with the current score in each `MatchResponse`, or `None` if anything else has changed."""
    rows = db.session.execute(SELECT_LIVE_SCORES, {"event_id": event_id, "body_revision": body.revision})
    scores_by_match_id = {str(row.id): {"games": row.games, "version": row.version} for row in rows}
    if not scores_by_match_id:
        return None

    def update_score(value: dict[str, Any]) -> dict[str, Any]:
        return (
            value | scores_by_match_id[value["id"]] if "games" in value and value["id"] in scores_by_match_id else value
        )

    return to_json(json.loads(body.decompress_data(), object_hook=update_score))
