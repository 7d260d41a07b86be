"""Deletes an account across every module, and previews what that would change."""
