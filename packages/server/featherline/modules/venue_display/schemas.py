from featherline.core.schemas import ResponseSchema
from featherline.modules.estimates.schemas import UpcomingMatch
from featherline.modules.match_desk.schemas import CourtResponse
from featherline.modules.matches.schemas import MatchResponse


class VenueCourtResponse(CourtResponse):
    next_matches: list[UpcomingMatch]


class VenueDisplayResponse(ResponseSchema):
    event_name: str
    venue: str
    time_zone: str | None
    courts: list[VenueCourtResponse]
    other_active_matches: list[MatchResponse]
