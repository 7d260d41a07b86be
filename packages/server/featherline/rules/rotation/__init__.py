"""Who plays next at a social session."""
