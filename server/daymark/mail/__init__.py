"""Renders and sends mail."""
