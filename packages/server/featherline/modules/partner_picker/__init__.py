"""The players that a user can invite to a category."""
