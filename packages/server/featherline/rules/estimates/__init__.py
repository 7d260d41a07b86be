"""Estimated start times that follow the progress on the courts."""
