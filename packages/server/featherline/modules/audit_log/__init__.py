"""Reads an event's audit records. Names are resolved on each read, so a deleted account's name appears nowhere."""
