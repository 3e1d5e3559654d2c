"""Distances and travel times between sites."""
