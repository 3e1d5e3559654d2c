import pytest
from sqlalchemy import text

from daymark.database import db
from daymark.prepared_statements import PREPARED

# psycopg would prepare a statement on its sixth execution.
EXECUTION_COUNT = 10


@pytest.mark.parametrize(("options", "is_prepared"), [(PREPARED, True), ({}, False)])
def test_a_repeated_statement_is_prepared_only_on_request(options, is_prepared):
    statement = f"SELECT 'prepared: {is_prepared}'"

    for _ in range(EXECUTION_COUNT):
        db.session.execute(text(statement), execution_options=options)

    prepared_statements = db.session.scalars(text("SELECT statement FROM pg_prepared_statements"))
    assert (statement in prepared_statements.all()) == is_prepared
