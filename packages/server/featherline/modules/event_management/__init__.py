"""An organiser's events and their categories."""
