"""The matches of a social session, the suggestion of the next one, and the session's summary."""
