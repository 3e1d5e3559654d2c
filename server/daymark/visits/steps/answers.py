"""Validates answers against the items of a template version."""

import re
import sys
from collections.abc import Mapping, Sequence
from typing import Any

from daymark.checklists.models import ChecklistItem
from daymark.errors import InvalidInputError
from daymark.schemas import clean_text
from daymark.visits.steps.models import Answer

MAX_TEXT_LENGTH = 5000
MAX_SIGNATURE_LENGTH = 20_000
# Only move and line commands, so that the path is safe to place in SVG and PDF.
SIGNATURE_PATTERN = re.compile(r"M[ML0-9., -]+")


class InvalidAnswerError(Exception):
    """The argument is the message for the user."""


def parse_answers(
    items: Sequence[ChecklistItem], inputs: Sequence[Mapping[str, Any]]
) -> list[Answer]:
    """Return the answers in the order of `items`. Errors are keyed by `answers.<item ID>`."""
    item_ids = {item["id"] for item in items}
    inputs_by_id: dict[str, Mapping[str, Any]] = {}
    errors = {}
    for answer_input in inputs:
        item_id = answer_input["item_id"]
        if item_id not in item_ids:
            errors[item_id] = "This question is not on the visit’s checklist."
        elif item_id in inputs_by_id:
            errors[item_id] = "This question was answered twice."
        inputs_by_id[item_id] = answer_input

    answers = []
    for item in items:
        try:
            answer = parse_answer(item, inputs_by_id.get(item["id"], {}))
        except InvalidAnswerError as error:
            errors[item["id"]] = str(error)
        else:
            if answer:
                answers.append(answer)
    if errors:
        fields = {f"answers.{item_id}": message for item_id, message in errors.items()}
        raise InvalidInputError("Some answers are missing or not valid.", fields)
    return answers


def parse_answer(item: ChecklistItem, answer_input: Mapping[str, Any]) -> Answer | None:
    """Return None for an optional item that has neither an answer nor a note."""
    value = answer_input.get("value")
    if isinstance(value, str):
        value = clean_text(value) or None
    photo_keys = list(dict.fromkeys(map(str, answer_input.get("photo_keys", []))))
    if photo_keys and item["type"] != "photo":
        raise InvalidAnswerError("This question takes no photos.")

    answer = Answer(item_id=item["id"], is_unexpected=False)
    if value is not None:
        answer["value"] = parse_value(item, value)
        answer["is_unexpected"] = is_unexpected(item, value)
    if photo_keys:
        answer["photo_keys"] = photo_keys
    if answer_input.get("note"):
        answer["note"] = answer_input["note"]

    is_answered = value is not None or bool(photo_keys)
    if item["required"] and not is_answered:
        raise InvalidAnswerError("Answer this to submit.")
    return answer if is_answered or "note" in answer else None


def parse_value(item: ChecklistItem, value: Any) -> bool | float | str:
    match item["type"]:
        case "bool":
            if isinstance(value, bool):
                return value
            raise InvalidAnswerError("Answer yes or no.")
        case "number":
            # The comparison also refuses NaN, infinity and integers too large for a float.
            if type(value) in (int, float) and abs(value) <= sys.float_info.max:
                return float(value)
            raise InvalidAnswerError("Enter a number.")
        case "text":
            if isinstance(value, str) and len(value) <= MAX_TEXT_LENGTH:
                return value
            raise InvalidAnswerError(f"Enter text of at most {MAX_TEXT_LENGTH:,} characters.")
        case "choice":
            if value in item["options"]:
                return str(value)
            raise InvalidAnswerError("Choose one of the options.")
        case "signature":
            is_short_text = isinstance(value, str) and len(value) <= MAX_SIGNATURE_LENGTH
            if is_short_text and SIGNATURE_PATTERN.fullmatch(value):
                return str(value)
            raise InvalidAnswerError("The signature could not be read. Sign again.")
        case "photo":
            raise InvalidAnswerError("Answer this with photos.")


def is_unexpected(item: ChecklistItem, value: Any) -> bool:
    if item["type"] == "number":
        is_below = item["min"] is not None and value < item["min"]
        is_above = item["max"] is not None and value > item["max"]
        return is_below or is_above
    return item["expected_answer"] is not None and value != item["expected_answer"]
