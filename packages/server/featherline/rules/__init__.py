"""Badminton rules as pure functions on immutable values. Imports neither Flask nor SQLAlchemy."""
