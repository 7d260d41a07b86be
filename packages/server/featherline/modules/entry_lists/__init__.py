"""Imports entry lists from CSV and XLSX files: read the sheets, map the columns, parse the rows, plan, then write."""
