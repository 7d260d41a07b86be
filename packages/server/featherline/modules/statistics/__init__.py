"""Career statistics and head-to-head records, computed from the matches at each read."""
