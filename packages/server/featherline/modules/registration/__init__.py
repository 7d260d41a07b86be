"""What players do with entries and invites. The organiser's side is in its own module."""
