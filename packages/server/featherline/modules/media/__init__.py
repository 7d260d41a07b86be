"""Uploaded photos. Other modules store an upload's URL, and count the reference with `references.py`."""
