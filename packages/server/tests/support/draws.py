from dataclasses import dataclass

from sqlalchemy import select

from featherline.core.database import db
from featherline.modules.accounts.models import User
from featherline.modules.draws.generation import generate_draws
from featherline.modules.draws.models import Draw
from featherline.modules.draws.publication import publish_draws
from featherline.modules.draws.schemas import GenerateDrawsRequest
from featherline.modules.entries.models import Entry
from featherline.modules.events.models import Category, EventStatus
from featherline.modules.matches.models import Match
from featherline.modules.results.service import save_result
from featherline.rules.scoring import GameScore, MatchStatus, Side
from featherline.rules.team_ties import MatchResult
from tests.support.factories import CategoryFactory, EntryFactory, create_staff_user


def build_win(winner=Side.A, losing_points=15):
    game = GameScore(21, losing_points) if winner is Side.A else GameScore(losing_points, 21)
    return MatchResult(MatchStatus.FINISHED, (game, game), winner)


@dataclass
class DrawnCategory:
    category: Category
    organiser: User
    entries: list[Entry]
    # The groups in order, then the knockout.
    draws: list[Draw]

    def list_matches(self, draw_index=-1):
        statement = select(Match).where(Match.draw_id == self.draws[draw_index].id)
        return db.session.scalars(statement.order_by(Match.round_number, Match.position)).all()

    def get_match(self, round_number, position, draw_index=-1):
        filters = {"draw_id": self.draws[draw_index].id, "round_number": round_number, "position": position}
        return db.session.scalars(select(Match).filter_by(**filters)).one()

    def save_result(self, match, result):
        return save_result(match, self.organiser, match.version, result)

    def finish_match(self, match, winner=Side.A):
        return self.save_result(match, build_win(winner))

    def start_match(self, match):
        return self.save_result(match, MatchResult(MatchStatus.LIVE, (GameScore(1, 0),)))


def create_draft_draw(entry_count=4, *, category=None, entries=None, options=None, **category_fields):
    """Draw `entries`, or `entry_count` new ones. `options` holds fields of `GenerateDrawsRequest`."""
    category_fields = {"event__status": EventStatus.IN_PROGRESS, "max_entries": 512} | category_fields
    category = category or (entries[0].category if entries else CategoryFactory(**category_fields))
    entries = entries or EntryFactory.create_batch(entry_count, category=category)
    organiser = create_staff_user(category.event)

    request = GenerateDrawsRequest(**{"random_seed": 1} | (options or {}))
    return DrawnCategory(category, organiser, entries, generate_draws(category, organiser, request))


def create_published_draw(entry_count=4, **arguments):
    """Takes the arguments of `create_draft_draw`. Registration of a given category's event must be closed."""
    drawn = create_draft_draw(entry_count, **arguments)
    publish_draws(drawn.category, drawn.organiser)
    return drawn
