from featherline.core.pagination import Page, PageQuery
from featherline.core.schemas import ResponseSchema, ShortText
from featherline.modules.players.schemas import PlayerSummary


class PartnerCandidatesQuery(PageQuery):
    query: ShortText | None = None


class PartnerCandidate(ResponseSchema):
    player: PlayerSummary
    # Matches on the same side as the user. It is 0 for anyone who is not a recent partner.
    match_count: int
    is_entered: bool


class PartnerCandidatePage(Page[PartnerCandidate]):
    pass
