"""Turns notification rows into text, for the inbox and for email."""
