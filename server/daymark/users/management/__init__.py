"""What admins do with accounts: invite, change, deactivate and delete."""
