from datetime import timedelta
from functools import cached_property

from featherline.core.clock import get_current_time
from featherline.core.database import db
from featherline.modules.audit.models import AuditAction
from featherline.modules.audit.service import record_audit
from featherline.modules.bwf_import.models import BwfImport
from featherline.modules.clubs.models import ClubApplication
from featherline.modules.draws.models import Draw, DrawSlot, DrawType
from featherline.modules.draws.recomputation import recompute_draws
from featherline.modules.events.models import EventStaff, StaffRole
from featherline.modules.follows.models import FollowTargetType
from featherline.modules.follows.service import follow_target
from featherline.modules.session_matches.schemas import SessionMatchRequest
from featherline.modules.session_matches.service import create_match
from featherline.rules.disciplines import Discipline
from featherline.rules.scoring import MatchStatus
from tests.support.clubs import create_club, create_member
from tests.support.factories import (
    CategoryFactory,
    EntryFactory,
    MatchFactory,
    PlayerFactory,
    UserFactory,
    create_staff_user,
)
from tests.support.moderation import create_photo_report, flag_subject
from tests.support.notifications import NotificationFactory
from tests.support.play_sessions import block_user, create_attendee, create_session
from tests.support.registration import create_submitted_entry


class ListRows:
    """The subjects of the list routes. Each `add_` method adds one row, with related rows of its own, for `user`."""

    def __init__(self):
        self.category = CategoryFactory(discipline=Discipline.XD)
        self.event = self.category.event
        self.user = create_staff_user(self.event, StaffRole.OWNER)
        self.user.is_platform_admin = True
        self.disciplines = iter(Discipline)

    @cached_property
    def club(self):
        return create_club(self.user)

    @cached_property
    def session(self):
        return create_session(self.user, start_at=get_current_time() - timedelta(minutes=5))

    @cached_property
    def opponent(self):
        return PlayerFactory()

    @cached_property
    def tie(self):
        return self.create_tie()

    def create_tie(self):
        return MatchFactory(category=self.category, discipline=Discipline.TEAM, sides=([], []))

    def add_audit_record(self):
        subject = {"entry_id": self.add_entry().id, "match_id": self.add_result().id, "category_id": self.category.id}
        record_audit(self.event.id, UserFactory(), AuditAction.RESULT_CLEARED, **subject)

    def add_block(self):
        block_user(self.user, UserFactory())

    def add_bwf_import(self):
        db.session.add(BwfImport(created_by=UserFactory().id, file_count=1))

    def add_club(self):
        create_member(create_club())

    def add_club_application(self):
        db.session.add(ClubApplication(club_id=self.club.id, user_id=UserFactory().id))

    def add_club_member(self):
        MatchFactory(finished=True, sides=([create_member(self.club).player], [PlayerFactory()]))

    def add_entry(self):
        return create_submitted_entry(UserFactory(), UserFactory(), category=self.category)

    def add_event(self):
        event = CategoryFactory().event
        db.session.add(EventStaff(event_id=event.id, user_id=self.user.id, role=StaffRole.ORGANISER))
        follow_target(self.user, FollowTargetType.EVENT, event.id)

    def add_flagged_subject(self):
        flag_subject(create_session())

    def add_followed_player(self):
        player = UserFactory().player
        follow_target(self.user, FollowTargetType.PLAYER, player.id)
        MatchFactory(status=MatchStatus.LIVE, sides=([player], [PlayerFactory()]))

    def add_group(self):
        entries = EntryFactory.create_batch(2, category=self.category)
        slots = [DrawSlot(position=position, entry_id=entry.id) for position, entry in enumerate(entries, start=1)]
        group = Draw(event_id=self.event.id, category=self.category, name="A", draw_type=DrawType.GROUP, position=1)
        group.slots, group.published_at = slots, get_current_time()
        db.session.add(group)
        db.session.flush()
        recompute_draws([group])

    def add_invite(self):
        create_submitted_entry(UserFactory(), self.user)

    def add_notification(self):
        NotificationFactory(user=self.user)

    def add_own_entry(self):
        create_submitted_entry(self.user, UserFactory())

    def add_result(self):
        category = CategoryFactory(event=self.event, discipline=next(self.disciplines))
        return MatchFactory(category=category, finished=True, sides=([self.user.player], [self.opponent]))

    def add_rubber(self):
        MatchFactory(category=self.category, tie_id=self.tie.id)

    def add_session(self):
        create_attendee(create_session(self.user))

    def add_session_match(self):
        sides = {side: [create_attendee(self.session).player_id] for side in ("side_a", "side_b")}
        games = [{"a": 21, "b": 9}] * 2
        create_match(self.session.id, SessionMatchRequest(discipline=Discipline.MS, games=games, **sides))

    def add_session_report(self):
        create_photo_report(self.session)

    def add_staff(self):
        create_staff_user(self.event)

    def add_tie(self):
        MatchFactory(category=self.category, tie_id=self.create_tie().id)

    def add_todos(self):
        self.add_invite()
        self.add_own_entry()
