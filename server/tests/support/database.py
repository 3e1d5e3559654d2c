from sqlalchemy import inspect, text

from daymark.database import db


def find_tables_containing(value):
    """Return the tables in which any column of any row contains the text `value`."""
    query = "SELECT EXISTS (SELECT FROM {} AS record WHERE strpos(record::text, :value) > 0)"
    return {
        table_name
        for table_name in inspect(db.engine).get_table_names()
        if db.session.scalar(text(query.format(table_name)), {"value": value})
    }
