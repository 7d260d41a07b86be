"""Estimated start times for an event's schedule, and each player's next match."""
