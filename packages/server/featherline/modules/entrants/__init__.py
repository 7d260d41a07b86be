"""Turns the names and player ids that an organiser supplies into an entry's members and invites."""
