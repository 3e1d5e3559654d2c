"""The Daymark API."""
