"""Match times and courts. Times are whole minutes on any absolute axis, and matches are identified by index."""
