from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from milepost.extensions import db


def test_migrated_database_matches_models(app):
    with app.app_context(), db.engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), db.metadata) == []
