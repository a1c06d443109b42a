"""Podcast search over a directory index that is stored in PostgreSQL."""
