"""Public reads of players: search, suggestions, profile and match history."""
