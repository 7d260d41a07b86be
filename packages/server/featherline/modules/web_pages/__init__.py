"""The layout and headers of the small HTML pages that the server renders itself."""
