"""The state of each court, the queue of ready matches, and calls to court."""
