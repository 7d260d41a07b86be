from datetime import timedelta

import factory
from factory.alchemy import SQLAlchemyModelFactory

from featherline.core.clock import get_current_time
from featherline.core.database import db
from featherline.modules.accounts.models import User
from featherline.modules.entries.models import Entry, EntryStatus
from featherline.modules.events.models import Category, CategoryFormat, Event, EventStaff, EventStatus, StaffRole
from featherline.modules.matches.models import Match
from featherline.modules.players.models import Player
from featherline.rules.disciplines import Discipline
from featherline.rules.scoring import MatchStatus, Side


class ModelFactory(SQLAlchemyModelFactory):
    class Meta:
        abstract = True
        sqlalchemy_session = db.session
        sqlalchemy_session_persistence = "flush"


class PlayerFactory(ModelFactory):
    class Meta:
        model = Player

    name = factory.Sequence(lambda index: f"Player {index}")
    is_searchable = True


class UserFactory(ModelFactory):
    class Meta:
        model = User

    email = factory.Sequence(lambda index: f"user{index}@example.com")
    display_name = factory.Sequence(lambda index: f"User {index}")
    player = factory.LazyAttribute(lambda user: Player(name=user.display_name, is_searchable=True))


class EventFactory(ModelFactory):
    class Meta:
        model = Event

    name = factory.Sequence(lambda index: f"Open {index}")
    venue = "Riverside Sports Hall"
    start_date = factory.LazyFunction(lambda: get_current_time().date() + timedelta(days=14))
    end_date = factory.LazyAttribute(lambda event: event.start_date + timedelta(days=1))
    time_zone = "Europe/London"
    status = EventStatus.REGISTRATION_OPEN


class CategoryFactory(ModelFactory):
    class Meta:
        model = Category

    event = factory.SubFactory(EventFactory)
    position = factory.Sequence(int)
    name = factory.Sequence(lambda index: f"Category {index}")
    discipline = Discipline.MS
    max_entries = 32
    format = CategoryFormat.KNOCKOUT


class EntryFactory(ModelFactory):
    """Takes `players=[...]`; the default is as many new players as the discipline needs."""

    class Meta:
        model = Entry

    category = factory.SubFactory(CategoryFactory)
    category_id = factory.SelfAttribute("category.id")
    event_id = factory.SelfAttribute("category.event_id")
    status = EntryStatus.APPROVED

    @factory.post_generation
    def players(self, _create, players):
        for player in players or PlayerFactory.create_batch(self.category.discipline.min_player_count):
            self.add_member(player)


class MatchFactory(ModelFactory):
    """A match outside any draw. Takes `sides=([players], [players])`; with `finished=True`, side A has won."""

    class Meta:
        model = Match

    class Params:
        finished = factory.Trait(
            status=MatchStatus.FINISHED,
            winner=Side.A,
            games=factory.LazyFunction(lambda: [{"a": 21, "b": 15}, {"a": 21, "b": 18}]),
            finished_at=factory.LazyFunction(get_current_time),
        )

    category = factory.SubFactory(CategoryFactory)
    event = factory.SelfAttribute("category.event")
    discipline = factory.SelfAttribute("category.discipline")
    round = "Final"

    @factory.post_generation
    def sides(self, _create, sides):
        sides = sides or [PlayerFactory.create_batch(self.discipline.min_player_count) for _ in Side]
        self.set_player_ids(*([player.id for player in players] for players in sides))


def create_staff_user(event, role=StaffRole.ORGANISER):
    user = UserFactory()
    db.session.add(EventStaff(event_id=event.id, user_id=user.id, role=role))
    db.session.flush()
    return user
