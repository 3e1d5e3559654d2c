from pathlib import Path

from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from daymark.database import Base, db
from daymark.openapi import render_document

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"


def test_openapi_file_matches_the_routes():
    assert OPENAPI_PATH.read_text() == render_document(), "Run npm run generate:api"


def test_migrations_match_the_models():
    context = MigrationContext.configure(db.session.connection())

    assert compare_metadata(context, Base.metadata) == []
