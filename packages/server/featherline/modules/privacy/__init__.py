"""The public privacy page."""
