"""The text and photos that a host posts about a session."""
