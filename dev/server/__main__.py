"""Runs the development server: `server/.venv/bin/python -m dev.server`."""

from gevent import monkey

# psycopg chooses its wait function at import time, so the patch precedes every other import.
monkey.patch_all()

from dev.server.serve import serve  # noqa: E402

serve()
