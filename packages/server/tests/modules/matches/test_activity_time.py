from datetime import UTC, datetime

import pytest

from featherline.core.database import commit_transaction
from featherline.rules.scoring import Side
from tests.support.factories import MatchFactory, PlayerFactory

SCHEDULED_AT = datetime(2030, 1, 1, 9, tzinfo=UTC)

pytestmark = pytest.mark.usefixtures("app")


def list_participant_times(match):
    return [participant.activity_at for participant in match.participants]


def test_rescheduling_updates_activity_time_of_participants():
    match = MatchFactory()

    match.scheduled_at = SCHEDULED_AT
    commit_transaction()

    assert list_participant_times(match) == [SCHEDULED_AT, SCHEDULED_AT]


def test_time_and_players_can_change_in_one_flush():
    match = MatchFactory()
    sides = match.get_player_ids(Side.A), [PlayerFactory().id]

    match.scheduled_at = SCHEDULED_AT
    match.set_player_ids(*sides)
    commit_transaction()

    assert list_participant_times(match) == [SCHEDULED_AT, SCHEDULED_AT]
