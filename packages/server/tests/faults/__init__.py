"""Tests on a private deployment, whose processes they kill, pause and restart."""
