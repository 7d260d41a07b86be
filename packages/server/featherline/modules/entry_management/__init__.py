"""An organiser's work on entries: adding, reviewing, editing, seeding and listing them."""
