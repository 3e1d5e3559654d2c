"""One row for each submission, and one column for each item ID of each template."""

from collections.abc import Iterator, Sequence
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import select, tuple_

from daymark.checklists.models import ChecklistItem, ChecklistTemplateVersion
from daymark.database import db
from daymark.reports.date_range import DateRange
from daymark.reports.exports.visits import list_identifying_columns, select_visits
from daymark.reports.wording import format_answer_value
from daymark.users.models import User
from daymark.visits.models import Visit
from daymark.visits.steps.models import Answer, Submission


class AnswerColumn(NamedTuple):
    heading: str
    unit: str | None


# By template ID and item ID.
AnswerColumns = dict[tuple[UUID, str], AnswerColumn]


def list_used_versions(date_range: DateRange) -> Sequence[ChecklistTemplateVersion]:
    """Return the template versions of the range's visits, newest first within a template."""
    version_model = ChecklistTemplateVersion
    used_keys = (
        select(Visit.template_id, Visit.template_version)
        .join(Submission)
        .where(date_range.match_visits())
    )
    statement = (
        select(version_model)
        .where(tuple_(version_model.template_id, version_model.version).in_(used_keys))
        .order_by(version_model.template_id, version_model.version.desc())
    )
    return db.session.scalars(statement).all()


def create_columns(versions: Sequence[ChecklistTemplateVersion]) -> AnswerColumns:
    """Name each column after the newest version that has its item."""
    has_several_templates = len({version.template_id for version in versions}) > 1
    columns: AnswerColumns = {}
    for version in versions:
        prefix = f"{version.name}: " if has_several_templates else ""
        for item in version.items:
            suffix = f" ({item['unit']})" if item["unit"] else ""
            column = AnswerColumn(prefix + item["label"] + suffix, item["unit"])
            columns.setdefault((version.template_id, item["id"]), column)
    return columns


def get_cell_value(item: ChecklistItem, answer: Answer, column: AnswerColumn) -> Any:
    if "photo_keys" in answer:
        photo_count = len(answer["photo_keys"])
        return "1 photo" if photo_count == 1 else f"{photo_count} photos"
    if "value" not in answer:
        return None
    if item["type"] == "signature":
        return "Signed"
    # A number that was given in another unit than the heading's keeps its own.
    if item["unit"] != column.unit:
        return format_answer_value(item, answer["value"])
    return answer["value"]


def list_answer_cells(
    version: ChecklistTemplateVersion, answers: list[Answer], columns: AnswerColumns
) -> list[Any]:
    """Return one cell for each of `columns`, then one with the answers' notes."""
    items = {item["id"]: item for item in version.items}
    cells = dict.fromkeys(columns)
    notes = []
    for answer in answers:
        item = items[answer["item_id"]]
        key = (version.template_id, item["id"])
        cells[key] = get_cell_value(item, answer, columns[key])
        if "note" in answer:
            notes.append(f"{item['label']}: {answer['note']}")
    return [*cells.values(), "\n".join(notes)]


def generate_answer_rows(date_range: DateRange) -> Iterator[Sequence[Any]]:
    # Both queries must see the same submissions, or one could have no columns.
    db.session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    versions = list_used_versions(date_range)
    versions_by_key = {(version.template_id, version.version): version for version in versions}
    columns = create_columns(versions)
    visit_columns = list_identifying_columns() | {
        "Submitted": Submission.submitted_at,
        "Failed check": Submission.unexpected_answer,
    }
    source_columns = (Visit.template_id, Visit.template_version, Submission.answers)
    statement = (
        select_visits(date_range, [*visit_columns.values(), *source_columns, Visit.id])
        .join(Submission, Submission.visit_id == Visit.id)
        .join(User, User.id == Submission.user_id)
    )
    yield [*visit_columns, *(column.heading for column in columns.values()), "Notes", "Visit ID"]
    for row in db.session.execute(statement):
        *visit_cells, template_id, version, answers, visit_id = tuple(row)
        answer_cells = list_answer_cells(versions_by_key[template_id, version], answers, columns)
        yield [*visit_cells, *answer_cells, visit_id]
