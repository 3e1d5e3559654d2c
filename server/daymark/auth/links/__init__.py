"""The single-use links that are mailed for an invitation or a password reset."""
