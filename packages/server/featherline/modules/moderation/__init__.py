"""Users' flags and blocks, and the platform admins' review of flagged content and ownerless events."""
