"""The public page of current and next matches."""
