"""The parts of BWF's JSON that the importer reads. Other fields are ignored."""

from datetime import UTC, datetime
from typing import Annotated, Self, TypeVar

from pydantic import AfterValidator, AliasPath, BeforeValidator, ConfigDict, Field, StringConstraints, model_validator

from featherline.core.schemas import Schema, validate_year_range
from featherline.rules.disciplines import Discipline

ItemT = TypeVar("ItemT")

DISCIPLINES_BY_TYPE_NAME = {
    "Men's Singles": Discipline.MS,
    "Women's Singles": Discipline.WS,
    "Men's Doubles": Discipline.MD,
    "Women's Doubles": Discipline.WD,
    "Mixed Doubles": Discipline.XD,
}
DISCIPLINES_BY_TYPE_ID = dict(enumerate(DISCIPLINES_BY_TYPE_NAME.values(), start=1))


def convert_to_list(value: object) -> object:
    """BWF sends some lists as objects with numeric keys, and some empty lists as null."""
    if isinstance(value, dict):
        return list(value.values())
    return [] if value is None else value


def convert_whole_float(value: object) -> object:
    """Some tools save the id 12 as 12.0, which must not become a second id."""
    return int(value) if isinstance(value, float) and value.is_integer() else value


def parse_seed(value: object) -> object:
    """A seed is a number in a string. A shared seed such as "3/4" takes its first number."""
    return (value.partition("/")[0].strip() if isinstance(value, str) else value) or None


def assume_utc(value: datetime) -> datetime:
    return validate_year_range(value if value.tzinfo else value.replace(tzinfo=UTC))


BwfList = Annotated[list[ItemT], BeforeValidator(convert_to_list)]
# PostgreSQL cannot store U+0000.
Prose = Annotated[str, StringConstraints(max_length=50_000, pattern=r"^[^\x00]*$")]
Text = Annotated[Prose, StringConstraints(max_length=300)]
RequiredText = Annotated[Text, StringConstraints(min_length=1)]
ExternalId = Annotated[RequiredText, BeforeValidator(convert_whole_float)]
TournamentCode = Annotated[Text, StringConstraints(to_upper=True)]
Time = Annotated[datetime, AfterValidator(assume_utc)]
Count = Annotated[int, Field(ge=0, le=9999)]
Seed = Annotated[Count | None, BeforeValidator(parse_seed)]


class Record(Schema):
    model_config = ConfigDict(coerce_numbers_to_str=True, str_strip_whitespace=True)


class PlayerRecord(Record):
    id: ExternalId
    name_display: RequiredText
    name_short: Text | None = None
    country_code: Text | None = None


class SideRecord(Record):
    players: Annotated[BwfList[PlayerRecord], Field(max_length=2, default_factory=list)]
    team_name: Text | None = None
    country_code: Text | None = None

    @property
    def entry_key(self) -> str:
        """Identifies the team, pair or player within a category. Empty for a bye or a side that is not known yet."""
        return "+".join(sorted(player.id for player in self.players)) or self.team_name or ""


# A side that is not known yet can be null.
OptionalSide = Annotated[SideRecord, BeforeValidator(lambda value: value or {})]


class GameRecord(Record):
    home: Count | None = None
    away: Count | None = None


class MatchRecord(Record):
    id: ExternalId
    code: Text | None = None
    tournament_code: TournamentCode | None = None
    tournament_name: Text | None = None
    # BWF's word for a category.
    event_name: Text | None = None
    draw_code: Text | None = None
    draw_name: Text | None = None
    round_name: Text | None = None
    is_team_match: bool | None = None
    match_type_id: Count | None = None
    match_type_value: Text | None = None

    team_a: Annotated[OptionalSide, Field(alias="team1")]
    team_b: Annotated[OptionalSide, Field(alias="team2")]
    seed_a: Annotated[Seed, Field(alias="team1seed")] = None
    seed_b: Annotated[Seed, Field(alias="team2seed")] = None

    match_status: Text | None = None
    score_status: Count | None = None
    score_status_value: Text | None = None
    winner: Annotated[int, Field(ge=0, le=2)] | None = None
    score: Annotated[BwfList[GameRecord], Field(max_length=9, default_factory=list)]
    rubbers: Annotated[BwfList["MatchRecord"], Field(alias="matches", max_length=20, default_factory=list)]

    # In an unknown zone, so only its date is used.
    match_time: Time | None = None
    match_time_utc: Time | None = None
    duration: Count | None = None
    court_name: Text | None = None
    location_name: Text | None = None

    @model_validator(mode="after")
    def validate_match(self) -> Self:
        is_typed = self.match_type_id in DISCIPLINES_BY_TYPE_ID or self.match_type_value in DISCIPLINES_BY_TYPE_NAME
        if not (is_typed or self.is_team_match):
            raise ValueError(f"Match {self.id} has no known matchTypeId or matchTypeValue")

        players = self.team_a.players + self.team_b.players
        if len({player.id for player in players}) < len(players):
            raise ValueError(f"Match {self.id} lists one player twice")
        return self

    @property
    def discipline(self) -> Discipline:
        if self.is_team_match:
            return Discipline.TEAM
        discipline = DISCIPLINES_BY_TYPE_NAME.get(self.match_type_value or "")
        return discipline or DISCIPLINES_BY_TYPE_ID[self.match_type_id or 0]

    @property
    def sides(self) -> tuple[SideRecord, SideRecord]:
        return self.team_a, self.team_b

    @property
    def seeds(self) -> tuple[int | None, int | None]:
        return self.seed_a or None, self.seed_b or None

    @property
    def known_side_count(self) -> int:
        return sum(bool(side.players or side.team_name) for side in self.sides)

    @property
    def is_bye(self) -> bool:
        """BWF stores a bye as a won match with an empty side."""
        return bool(self.winner) and self.known_side_count < 2

    @property
    def approximate_time(self) -> datetime | None:
        return self.match_time_utc or self.match_time


class TournamentRecord(Record):
    """A calendar entry, or the tournament detail."""

    id: ExternalId
    code: Annotated[TournamentCode, StringConstraints(min_length=1)]
    name: RequiredText
    start_date: Annotated[Time, Field(alias="start_date")]
    end_date: Annotated[Time, Field(alias="end_date")]
    location: Text | None = None
    venue_name: Text | None = None
    category: Annotated[Text | None, Field(validation_alias=AliasPath("categoryModel", "name"))] = None
    status_code: Annotated[Text | None, Field(validation_alias=AliasPath("status", "code"))] = None

    @model_validator(mode="after")
    def validate_date_order(self) -> Self:
        if self.end_date.date() < self.start_date.date():
            raise ValueError(f"{self.name} ends before it starts")
        return self
