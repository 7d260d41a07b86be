"""An event's co-organisers and scorers."""
