"""The text of each kind of notification. `rendering.build_template_values` supplies the placeholders."""

from typing import NamedTuple

from featherline.modules.notifications.models import NotificationKind


class MessageTemplate(NamedTuple):
    title: str
    body: str


MESSAGE_TEMPLATES = {
    NotificationKind.INVITE_RECEIVED: MessageTemplate(
        "{actor} invited you to play", "{entry}. Accept or decline in My entries within 72 hours."
    ),
    NotificationKind.INVITE_ACCEPTED: MessageTemplate(
        "{actor} accepted the invite", "They have joined the entry for {entry}."
    ),
    NotificationKind.INVITE_DECLINED: MessageTemplate(
        "{actor} declined the invite", "Pick another player for {entry}."
    ),
    NotificationKind.INVITE_EXPIRED: MessageTemplate(
        "An invite has expired", "It wasn’t answered in time. Pick another player for {entry}."
    ),
    NotificationKind.ENTRY_APPROVED: MessageTemplate("Entry approved", "You’re in {entry}."),
    NotificationKind.ENTRY_REJECTED: MessageTemplate(
        "Entry rejected", "The organiser didn’t accept your entry for {entry}. {reason}"
    ),
    NotificationKind.ENTRY_WITHDRAWN: MessageTemplate(
        "Entry withdrawn", "Your entry for {entry} has been withdrawn. {reason}"
    ),
    NotificationKind.ENTRY_MOVED: MessageTemplate("Entry moved", "The organiser moved your entry to {entry}."),
    NotificationKind.ENTRY_MEMBER_LEFT: MessageTemplate(
        "{actor} left your entry", "Check whether you need another player for {entry}."
    ),
    NotificationKind.ENTRY_MEMBER_REPLACED: MessageTemplate(
        "Line-up changed", "The organiser replaced a player in your entry for {entry}."
    ),
    NotificationKind.STAFF_ADDED: MessageTemplate(
        "You’re helping to run {event}", "Open the organiser workspace to get started."
    ),
    NotificationKind.DRAW_PUBLISHED: MessageTemplate("The draw is out", "See who you play in {entry}."),
    NotificationKind.DRAW_CHANGED: MessageTemplate("The draw has changed", "Check who you now play in {entry}."),
    NotificationKind.SCHEDULE_PUBLISHED: MessageTemplate(
        "The schedule is out", "See your times and courts for {event}."
    ),
    NotificationKind.MATCH_RESCHEDULED: MessageTemplate("Your match has moved", "{entry}: {match_schedule}."),
    NotificationKind.MATCH_CALLED: MessageTemplate("Go to {court}", "Your match in {entry} has been called."),
    NotificationKind.SESSION_CANCELLED: MessageTemplate("Session cancelled", "{session} has been cancelled."),
    NotificationKind.SESSION_MOVED: MessageTemplate(
        "Session changed", "{session} has a new time or venue. Check that you can still make it."
    ),
    NotificationKind.SESSION_WAITLIST_PROMOTED: MessageTemplate(
        "You’re off the waitlist", "A place came free at {session}, and it’s yours."
    ),
    NotificationKind.SESSION_ATTENDEE_REMOVED: MessageTemplate(
        "Removed from a session", "The host removed you from {session}."
    ),
    NotificationKind.SESSION_MATCH_STARTED: MessageTemplate("Go to {court}", "Your match at {session} is starting."),
    NotificationKind.CLUB_APPLICATION_RECEIVED: MessageTemplate(
        "New club application", "{actor} would like to join {club}."
    ),
    NotificationKind.CLUB_APPLICATION_APPROVED: MessageTemplate("Welcome to {club}", "Your application was approved."),
    NotificationKind.CLUB_APPLICATION_REJECTED: MessageTemplate(
        "Application declined", "Your application to join {club} wasn’t accepted."
    ),
    NotificationKind.CLUB_ADMIN_APPOINTED: MessageTemplate(
        "You’re now a club admin", "You can review applications and manage the members of {club}."
    ),
    NotificationKind.CLUB_MEMBER_REMOVED: MessageTemplate("Club membership ended", "An admin removed you from {club}."),
    NotificationKind.CLUB_MEMBER_LEFT: MessageTemplate("A member has left", "{actor} left {club}."),
}
