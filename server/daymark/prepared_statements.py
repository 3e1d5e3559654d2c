"""Prepares only the statements that ask for it.

psycopg would prepare every repeated statement, but the generic plan of a prepared statement ignores
date ranges and partial indexes. It suits lookups by key, where planning takes most of the time.
"""

from typing import Any

from sqlalchemy import Engine, event

# Execution options for a statement whose best plan does not depend on its parameters.
PREPARED = {"is_prepared": True}


@event.listens_for(Engine, "do_execute")
def execute_statement(cursor: Any, statement: str, parameters: Any, context: Any) -> bool:
    if hasattr(cursor, "name"):
        # A server-side cursor is never prepared, and has no `prepare` argument.
        return False
    is_prepared = context.execution_options.get("is_prepared", False)
    cursor.execute(statement, parameters, prepare=is_prepared)
    return True
