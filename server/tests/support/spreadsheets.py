import csv
import io

from openpyxl import Workbook


def create_csv(rows, *, delimiter=",", encoding="utf-8"):
    output = io.StringIO()
    csv.writer(output, delimiter=delimiter).writerows(rows)
    return output.getvalue().encode(encoding)


def create_workbook(*sheets):
    workbook = Workbook(write_only=True)
    for rows in sheets:
        worksheet = workbook.create_sheet()
        for row in rows:
            worksheet.append(row)
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def upload_file(client, content, *, is_preview=False, **options):
    """Send `content`, which is bytes or the rows of a CSV file, to the import or its preview."""
    file = io.BytesIO(content if isinstance(content, bytes) else create_csv(content))
    path = "/site-imports/preview" if is_preview else "/site-imports"
    return client.post(path, data={"file": (file, "sites.csv"), **options})
