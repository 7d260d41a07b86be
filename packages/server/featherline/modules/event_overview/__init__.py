"""The workspace's first page: an event's next step, its counts and what needs attention."""
