"""An organiser's changes to who is in a draw, and where: swaps, withdrawals, reserves and replaced players."""
