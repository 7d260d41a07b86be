"""Generates files in BWF's formats, with invented players, for the seed, the tests and the benchmark."""
