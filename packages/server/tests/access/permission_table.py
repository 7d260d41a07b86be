"""Who may call each route and join each room. A new route or room needs a row here.

A row is a valid request to the scenario and the roles that may send it. The privacy and bad-input tests of this
package send the same requests.
"""

from typing import NamedTuple

from tests.access.roles import ADMIN, CAPTAIN, CLUB_ADMIN, EVERYONE, HOST, MEMBER, ORGANISERS, OWNER, SIGNED_IN, STAFF
from tests.support.media import encode_image
from tests.support.results import A_WINS


class Row(NamedTuple):
    request_line: str
    allowed_roles: set[str]
    body: dict | None = None
    files: dict[str, bytes] | None = None

    def __str__(self):
        return self.request_line


EVENT = {"name": "Open", "venue": "Hall", "startDate": "2027-02-06", "endDate": "2027-02-07", "timeZone": "UTC"}
CATEGORY = {"name": "MS B", "discipline": "MS", "maxEntries": 8, "format": "knockout"}
ENTRY = {"players": [{"name": "Ada Lin"}]}
ENTRY_IDS = {"entryIds": ["$pending_entry"]}
ENTRY_LIST = {"file": b"Category,Name\nSingles,Ada Lin\n"}
SWAP = {"first": {"drawId": "$draw", "position": 1}, "second": {"drawId": "$draw", "position": 2}}
PROMOTION = {"slot": SWAP["first"]}
REPLACEMENT = {"playerId": "$drawn_player", "replacement": {"name": "Ada Lin"}}
VERSION = {"version": "$version"}
CALL = VERSION | {"court": "Court 2"}
RALLY_LOG = VERSION | {"deviceId": "pad", "sequenceNumber": 1, "games": [{"rallyWinners": ["A"]}]}
ASSIGNMENT = {"scheduledAt": "2027-01-09T12:00:00Z", "court": "Court 2"}
SCHEDULE_DAY = {"date": "2027-01-09", "startTime": "09:00", "endTime": "18:00"}
SCHEDULE_SETTINGS = {"courtNames": ["Court 1"], "restMinutes": 20, "days": [SCHEDULE_DAY]}
SESSION_TIMES = {"startAt": "2027-01-12T18:00:00Z", "endAt": "2027-01-12T20:00:00Z"}
SESSION = {"title": "Doubles", "venue": "Hall", "capacity": 8} | SESSION_TIMES
SESSION_MATCH = {"discipline": "MS", "sideA": ["$host_player"], "sideB": ["$member_player"], "games": A_WINS}
SESSION_MATCH_VERSION = {"version": "$session_match_version"}

ROOM_ROLES = {
    "live": EVERYONE,
    "event:$event": EVERYONE,
    "event:$draft_event": STAFF,
    "match:$match": EVERYONE,
    "match:$draft_match": STAFF,
    "match:$session_match": EVERYONE,
    "session:$session": EVERYONE,
    "user:$member_user": MEMBER,
}

ACCOUNT_ROWS = [
    Row("POST /auth/code", EVERYONE, {"email": "$new_email"}),
    Row("POST /auth/verify", EVERYONE, {"email": "$new_email", "code": "$sign_in_code"}),
    Row("POST /auth/handoff/redeem", EVERYONE, {"code": "$handoff_code"}),
    Row("POST /auth/handoff", SIGNED_IN),
    Row("POST /auth/sign-out", SIGNED_IN),
    Row("GET /me", SIGNED_IN),
    Row("PATCH /me", SIGNED_IN, {"displayName": "Mina Park"}),
    Row("DELETE /me", SIGNED_IN),
    Row("GET /me/deletion-preview", SIGNED_IN),
    Row("GET /me/entries", SIGNED_IN),
    Row("GET /me/invites", SIGNED_IN),
    Row("GET /me/todos", SIGNED_IN),
    Row("GET /me/matches", SIGNED_IN),
    Row("GET /me/next-match", SIGNED_IN),
    Row("GET /me/sessions", SIGNED_IN),
    Row("GET /me/follows", SIGNED_IN),
    Row("GET /me/follows/events", SIGNED_IN),
    Row("GET /me/follows/players", SIGNED_IN),
    Row("PUT /me/follows/player/$teammate_player", SIGNED_IN),
    Row("PUT /me/follows/event/$draft_event", STAFF),
    Row("DELETE /me/follows/event/$event", SIGNED_IN),
    Row("GET /me/blocks", SIGNED_IN),
    Row("PUT /me/blocks/$teammate_player", SIGNED_IN),
    Row("DELETE /me/blocks/$teammate_player", SIGNED_IN),
    Row("GET /me/notifications", SIGNED_IN),
    Row("GET /me/notifications/unread-count", SIGNED_IN),
    Row("POST /me/notifications/read", SIGNED_IN),
    Row("GET /me/notifications/$notification", MEMBER),
    Row("POST /me/notifications/$notification/read", MEMBER),
    Row("GET /feed", SIGNED_IN),
    Row("POST /media", SIGNED_IN, files={"file": encode_image()}),
    Row("POST /flags", SIGNED_IN, {"subjectType": "player", "subjectId": "$teammate_player", "reason": "spam"}),
]

PUBLIC_ROWS = [
    Row("GET /health", EVERYONE),
    Row("GET /health/ready", EVERYONE),
    Row("GET /privacy", EVERYONE),
    Row("GET /workspace/", EVERYONE),
    Row("GET /workspace/events", EVERYONE),
    Row("GET /workspace/assets/app.js", EVERYONE),
    Row("GET /media/$upload.jpg", EVERYONE),
    Row("GET /media/$upload.thumb.jpg", EVERYONE),
    Row("GET /share/events/$event", EVERYONE),
    Row("GET /share/matches/$match", EVERYONE),
    Row("GET /share/players/$member_player", EVERYONE),
    Row("GET /share/sessions/$session", EVERYONE),
    Row("GET /share/clubs/$club", EVERYONE),
    Row("GET /share/events/$draft_event", set()),
    Row("GET /share/matches/$draft_match", set()),
    Row("GET /events", EVERYONE),
    Row("GET /events/$event", EVERYONE),
    Row("GET /events/$draft_event", STAFF),
    Row("GET /events/$event/matches", EVERYONE),
    Row("GET /events/$event/team-ties", EVERYONE),
    Row("GET /events/$event/estimates", EVERYONE),
    Row("GET /events/$event/venue-display", EVERYONE),
    Row("GET /categories/$category/draws", EVERYONE),
    Row("GET /matches/live", EVERYONE),
    Row("GET /matches/recent", EVERYONE),
    Row("GET /matches/$match", EVERYONE),
    Row("GET /matches/$draft_match", STAFF),
    Row("GET /matches/$live_match/rally-log", EVERYONE),
    Row("GET /matches/$tie/rubbers", EVERYONE),
    Row("GET /players", EVERYONE),
    Row("GET /players/suggestions", EVERYONE),
    Row("GET /players/$member_player", EVERYONE),
    Row("GET /players/$member_player/matches", EVERYONE),
    Row("GET /players/$member_player/career-stats", EVERYONE),
    Row("GET /head-to-head?sideA=$member_player&sideB=$captain_player", EVERYONE),
]

REGISTRATION_ROWS = [
    Row("GET /categories/$open_category/partner-candidates?query=user", SIGNED_IN),
    Row("POST /categories/$open_category/entries", SIGNED_IN, {"formData": {"name": "Mina Park"}}),
    Row("GET /entries/$entry", CAPTAIN | MEMBER),
    Row("PATCH /entries/$entry", CAPTAIN | MEMBER, {"formData": {"club": "Riverside"}}),
    Row("POST /entries/$entry/leave", CAPTAIN | MEMBER),
    Row("POST /entries/$entry/withdraw", CAPTAIN),
    Row("POST /entries/$entry/invites", CAPTAIN, {"invitees": [{"playerId": "$stranger_player"}]}),
    Row("DELETE /entries/$entry/invites", CAPTAIN),
    Row("DELETE /entries/$entry/invites/$email_invite", CAPTAIN),
    Row("POST /invites/$member_invite/accept", MEMBER),
    Row("POST /invites/$member_invite/decline", MEMBER),
]

SESSION_ROWS = [
    Row("GET /sessions?lat=51.5&lng=0", EVERYONE),
    Row("GET /sessions/$session", EVERYONE),
    Row("GET /sessions/$session/matches", EVERYONE),
    Row("GET /sessions/$session/summary", EVERYONE),
    Row("GET /sessions/$session/reports", EVERYONE),
    Row("POST /sessions", SIGNED_IN, SESSION),
    Row("PUT /sessions/$session/attendance", SIGNED_IN),
    Row("DELETE /sessions/$session/attendance", SIGNED_IN),
    Row("PUT /sessions/$session/waitlist", SIGNED_IN),
    Row("PATCH /sessions/$session/attendees/$member_player", HOST | MEMBER, {"isSittingOut": True}),
    Row("DELETE /sessions/$session/attendees/$member_player", HOST),
    Row("PATCH /sessions/$session", HOST, {"title": "Singles"}),
    Row("POST /sessions/$session/cancel", HOST),
    Row("POST /sessions/$session/repeat", HOST),
    Row("POST /sessions/$session/guests", HOST, {"name": "Ada Lin"}),
    Row("GET /sessions/$session/next-match", HOST),
    Row("POST /sessions/$session/matches", HOST, SESSION_MATCH),
    Row("PUT /sessions/$session/matches/$session_match", HOST, SESSION_MATCH | SESSION_MATCH_VERSION),
    Row("POST /sessions/$session/matches/$session_match/finish-as-one-game", HOST, SESSION_MATCH_VERSION),
    Row("DELETE /sessions/$session/matches/$session_match", HOST),
    Row("POST /sessions/$session/reports", HOST, {"text": "Good games"}),
    Row("DELETE /session-reports/$report", HOST),
]

CLUB_ROWS = [
    Row("GET /clubs", EVERYONE),
    Row("GET /clubs/$club", EVERYONE),
    Row("GET /clubs/$club/members", EVERYONE),
    Row("GET /clubs/$club/ranking", EVERYONE),
    Row("POST /clubs", SIGNED_IN, {"name": "North Drive", "city": "Leeds"}),
    Row("POST /clubs/$club/applications", SIGNED_IN),
    Row("DELETE /clubs/$club/applications/mine", SIGNED_IN),
    Row("DELETE /clubs/$club/membership", SIGNED_IN),
    Row("PATCH /clubs/$club", CLUB_ADMIN, {"city": "Bath"}),
    Row("GET /clubs/$club/applications", CLUB_ADMIN),
    Row("POST /club-applications/$application/approve", CLUB_ADMIN),
    Row("POST /club-applications/$application/reject", CLUB_ADMIN),
    Row("PUT /clubs/$club/admins/$member_user", CLUB_ADMIN),
    Row("DELETE /clubs/$club/members/$member_user", CLUB_ADMIN),
]

EVENT_MANAGEMENT_ROWS = [
    Row("GET /organiser/events", SIGNED_IN),
    Row("POST /organiser/events", SIGNED_IN, EVENT),
    Row("GET /organiser/events/$event", STAFF),
    Row("PATCH /organiser/events/$event", ORGANISERS, {"name": "Open"}),
    Row("GET /organiser/events/$event/overview", ORGANISERS),
    Row("GET /organiser/events/$event/audit-log", ORGANISERS),
    Row("GET /organiser/events/$event/results/export", ORGANISERS),
    Row("POST /organiser/events/$event/duplicate", ORGANISERS, {"name": "Open", "startDate": "2028-01-08"}),
    Row("POST /organiser/events/$event/categories", ORGANISERS, CATEGORY),
    Row("PUT /organiser/events/$draft_event/category-order", ORGANISERS, {"categoryIds": ["$draft_event_category"]}),
    Row("PATCH /organiser/categories/$category", ORGANISERS, {"name": "MS B"}),
    Row("DELETE /organiser/categories/$open_category", ORGANISERS),
    Row("DELETE /organiser/events/$draft_event", OWNER),
    Row("GET /organiser/events/$event/staff", OWNER),
    Row("POST /organiser/events/$event/staff", OWNER, {"email": "$new_email", "role": "scorer"}),
    Row("DELETE /organiser/events/$event/staff/$scorer_user", OWNER | {"scorer"}),
]

ENTRY_MANAGEMENT_ROWS = [
    Row("GET /organiser/events/$open_event/entries", ORGANISERS),
    Row("GET /organiser/events/$open_event/entrants", ORGANISERS),
    Row("GET /organiser/events/$open_event/entries/export", ORGANISERS),
    Row("POST /organiser/events/$open_event/entries/approve", ORGANISERS, ENTRY_IDS),
    Row("POST /organiser/events/$open_event/entries/reject", ORGANISERS, ENTRY_IDS),
    Row("POST /organiser/events/$open_event/entries/paid", ORGANISERS, ENTRY_IDS | {"isPaid": True}),
    Row("POST /organiser/events/$open_event/entries/import", ORGANISERS, files=ENTRY_LIST),
    Row("POST /organiser/events/$open_event/entries/import/preview", ORGANISERS, files=ENTRY_LIST),
    Row("POST /organiser/categories/$open_category/entries", ORGANISERS, ENTRY),
    Row("PUT /organiser/categories/$draft_category/seeds", ORGANISERS, {"entryIds": []}),
    Row("GET /organiser/entries/$entry", ORGANISERS),
    Row("PATCH /organiser/entries/$pending_entry", ORGANISERS, {"isPaid": True}),
    Row("PATCH /organiser/entries/$entry/members/$member_player", ORGANISERS, {"club": "Riverside"}),
    Row("POST /organiser/entries/$pending_entry/approve", ORGANISERS),
    Row("POST /organiser/entries/$pending_entry/reject", ORGANISERS),
    Row("POST /organiser/entries/$pending_entry/move", ORGANISERS, {"categoryId": "$open_category"}),
]

DRAW_ROWS = [
    Row("GET /organiser/categories/$draft_category/draws", STAFF),
    Row("POST /organiser/categories/$draft_category/draws", ORGANISERS),
    Row("DELETE /organiser/categories/$draft_category/draws", ORGANISERS),
    Row("POST /organiser/categories/$draft_category/draws/publish", ORGANISERS),
    Row("POST /organiser/categories/$category/draws/unpublish", ORGANISERS),
    Row("POST /organiser/categories/$category/draws/swap", ORGANISERS, SWAP),
    Row("POST /organiser/categories/$category/draws/swap/preview", ORGANISERS, SWAP),
    Row("GET /organiser/categories/$category/reserves", ORGANISERS),
    Row("POST /organiser/categories/$category/reserves", ORGANISERS, ENTRY),
    Row("POST /organiser/entries/$reserve/promote", ORGANISERS, PROMOTION),
    Row("POST /organiser/entries/$reserve/promote/preview", ORGANISERS, PROMOTION),
    Row("POST /organiser/entries/$drawn_entry/replace-player", ORGANISERS, REPLACEMENT),
    Row("POST /organiser/entries/$drawn_entry/replace-player/preview", ORGANISERS, REPLACEMENT),
    Row("POST /organiser/entries/$drawn_entry/withdraw", ORGANISERS),
    Row("POST /organiser/entries/$drawn_entry/withdraw/preview", ORGANISERS),
]

SCHEDULE_ROWS = [
    Row("GET /organiser/events/$event/schedule/settings", STAFF),
    Row("PUT /organiser/events/$event/schedule/settings", ORGANISERS, SCHEDULE_SETTINGS),
    Row("GET /organiser/events/$event/schedule", ORGANISERS),
    Row("GET /organiser/events/$event/schedule/capacity", ORGANISERS),
    Row("PATCH /organiser/events/$event/schedule/draft", ORGANISERS, {"changes": [{"matchId": "$match"} | ASSIGNMENT]}),
    Row("DELETE /organiser/events/$event/schedule/draft", ORGANISERS),
    Row("POST /organiser/events/$event/schedule/publish", ORGANISERS),
    Row("POST /organiser/events/$event/schedule/jobs", ORGANISERS),
    Row("GET /organiser/schedule-jobs/$job", ORGANISERS),
    Row("GET /organiser/schedule-jobs/$job/preview", ORGANISERS),
    Row("POST /organiser/schedule-jobs/$job/apply", ORGANISERS),
    Row("PUT /organiser/matches/$match/schedule", ORGANISERS, ASSIGNMENT),
]

MATCH_DAY_ROWS = [
    Row("GET /organiser/events/$event/match-desk", STAFF),
    Row("POST /organiser/matches/$match/call", STAFF, CALL),
    Row("DELETE /organiser/matches/$called_match/call?version=$version", STAFF),
    Row("POST /organiser/matches/$match/start", STAFF, CALL),
    Row("GET /organiser/matches/$match/umpire-pad", STAFF),
    Row("PUT /organiser/matches/$match/rally-log", STAFF, RALLY_LOG),
    Row("PUT /organiser/matches/$match/result", STAFF, VERSION | {"status": "finished", "games": A_WINS}),
    Row("DELETE /organiser/matches/$finished_match/result?version=$finished_version", STAFF),
    Row("PUT /organiser/matches/$rubber/lineup", ORGANISERS, {"version": "$rubber_version", "sideA": []}),
]

ADMIN_ROWS = [
    Row("GET /admin/bwf-imports", ADMIN),
    Row("GET /admin/bwf-imports/$bwf_import", ADMIN),
    Row("POST /admin/bwf-imports", ADMIN, files={"files": b"{}"}),
    Row("GET /admin/flagged-subjects", ADMIN),
    Row("POST /admin/flagged-subjects/$report/dismiss", ADMIN),
    Row("POST /admin/flagged-subjects/$report/remove", ADMIN),
    Row("GET /admin/ownerless-events", ADMIN),
    Row("PUT /admin/events/$ownerless_event/owner", ADMIN, {"email": "$new_email"}),
]

ORGANISER_ROWS = EVENT_MANAGEMENT_ROWS + ENTRY_MANAGEMENT_ROWS + DRAW_ROWS + SCHEDULE_ROWS + MATCH_DAY_ROWS
ROWS = ACCOUNT_ROWS + PUBLIC_ROWS + REGISTRATION_ROWS + SESSION_ROWS + CLUB_ROWS + ORGANISER_ROWS + ADMIN_ROWS
