"""Builds a sample tournament, from its entries to its results."""
