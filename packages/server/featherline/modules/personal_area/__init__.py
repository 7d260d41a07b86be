"""The signed-in user's entries, invites, to-dos and matches."""
