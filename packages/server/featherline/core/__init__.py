"""Infrastructure that every feature module uses. It imports no feature module."""
