"""The columns and schemas for a scoring format, shared by categories, sessions and matches."""
