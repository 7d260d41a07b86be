from featherline.modules.events.models import EventStatus


def get_display(match_day):
    return match_day.client.get(f"/events/{match_day.event.id}/venue-display")


def get_first_court(match_day):
    return get_display(match_day).json["courts"][0]


def test_guest_sees_current_and_next_matches_with_estimates(match_day):
    match_day.schedule_matches()
    match_day.move_to_minute(5)
    match_day.call_match(match_day.match)

    court = get_first_court(match_day)

    next_matches = [(item["match"]["id"], item["estimate"]["delayMinutes"]) for item in court["nextMatches"]]
    assert (court["state"], court["match"]["id"]) == ("called", str(match_day.match.id))
    assert next_matches == [(str(match_day.other_match.id), 5), (str(match_day.final.id), 5)]


def test_rally_invalidates_cached_display(match_day, pad):
    match_day.schedule_matches()
    pad.save_log("A")
    get_display(match_day)

    pad.save_log("AB")

    assert get_first_court(match_day)["match"]["games"] == [{"a": 1, "b": 1}]


def test_unpublished_match_is_hidden(match_day):
    match_day.schedule_matches()
    match_day.match.is_published = match_day.other_match.is_published = False

    assert [item["match"]["round"] for item in get_first_court(match_day)["nextMatches"]] == ["Final"]


def test_draft_event_has_no_public_display(match_day):
    match_day.event.status = EventStatus.DRAFT

    assert get_display(match_day).status_code == 404
