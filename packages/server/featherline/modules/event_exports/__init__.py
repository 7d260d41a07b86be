"""An event's entries and results as CSV and XLSX files."""
