"""Development tools. Production loads none of this package."""
