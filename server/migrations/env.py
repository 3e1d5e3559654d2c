"""Runs the migrations on the app's database."""

from alembic import context

from daymark.database import Base, db

with db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
