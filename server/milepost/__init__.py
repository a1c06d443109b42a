"""The Milepost server: accounts, sync and podcast search."""
