"""Public reads of events, with the counts that come from their entries and matches."""
