import csv
from io import StringIO


def read_export(client, name, first_day, last_day=None):
    """Return the rows of a CSV export as dictionaries by heading."""
    query = {"from": first_day, "to": last_day or first_day}
    content = client.get(f"/exports/{name}", query_string=query).data.decode("utf-8-sig")
    return list(csv.DictReader(StringIO(content, newline="")))
