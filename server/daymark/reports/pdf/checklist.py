"""Draws the answers. A question always shares a page with the start of its answer."""

from dataclasses import replace

from fpdf.enums import Align

from daymark.checklists.models import ChecklistItem
from daymark.reports.pdf import images
from daymark.reports.pdf.document import (
    BODY,
    CAPTION,
    CAPTION_COLOR,
    HEADING,
    PAGE_MARGIN,
    SECONDARY,
    STRONG,
    SUCCESS,
    WARNING,
    Document,
    TextStyle,
    get_natural_alignment,
)
from daymark.reports.wording import format_answer_value, format_number
from daymark.visits.steps.models import Answer

ROW_PADDING = 2.8
VALUE_WIDTH = 52
COLUMN_GAP = 6
IMAGE_GAP = 1.5
# Enough for the heading and a first row with photos.
MIN_SECTION_HEIGHT = 70


def describe_expectation(item: ChecklistItem) -> str:
    minimum, maximum = item["min"], item["max"]
    if item["type"] != "number":
        return format_answer_value(item, item["expected_answer"])
    if minimum is None:
        return f"at most {format_answer_value(item, maximum)}"
    if maximum is None:
        return f"at least {format_answer_value(item, minimum)}"
    return f"{format_number(minimum)} to {format_answer_value(item, maximum)}"


def describe_short_answer(item: ChecklistItem, answer: Answer | None) -> tuple[str, TextStyle]:
    if answer is None or "value" not in answer:
        return "Not answered", replace(BODY, color=CAPTION_COLOR)
    text = format_answer_value(item, answer["value"])
    if answer["is_unexpected"]:
        return text, replace(STRONG, color=WARNING.text_color)
    if answer["value"] == item["expected_answer"]:
        return f"✓ {text}", replace(STRONG, color=SUCCESS.text_color)
    return text, STRONG


def draw_label(document: Document, label: str, answer_height: float) -> None:
    label_height = document.measure_height(label, BODY, document.epw)
    document.reserve_height(label_height + IMAGE_GAP + answer_height)
    document.draw_text(label, BODY, align=get_natural_alignment(label))
    document.ln(IMAGE_GAP)


def draw_short_answer(document: Document, item: ChecklistItem, answer: Answer | None) -> None:
    text, style = describe_short_answer(item, answer)
    label_width = document.epw - VALUE_WIDTH - COLUMN_GAP
    height = max(
        document.measure_height(item["label"], BODY, label_width),
        document.measure_height(text, style, VALUE_WIDTH),
    )
    is_unexpected = answer is not None and answer["is_unexpected"]
    document.reserve_height(height + (2 * BODY.line_height if is_unexpected else 0))
    top = document.y
    document.draw_text(item["label"], BODY, width=label_width)
    document.set_y(top)
    document.draw_text(text, style, x=PAGE_MARGIN + label_width + COLUMN_GAP, align=Align.R)
    document.set_y(top + height)
    if is_unexpected:
        warning_style = replace(CAPTION, color=WARNING.text_color)
        document.draw_text(f"Failed check: expected {describe_expectation(item)}", warning_style)


def draw_answer(document: Document, item: ChecklistItem, answer: Answer | None) -> None:
    if answer and "photo_keys" in answer:
        draw_label(document, item["label"], images.PHOTO_HEIGHT)
        images.draw_photos(document, answer["photo_keys"])
    elif answer and "value" in answer and item["type"] == "signature":
        draw_label(document, item["label"], images.SIGNATURE_HEIGHT)
        images.draw_signature(document, str(answer["value"]))
    elif answer and "value" in answer and item["type"] == "text":
        text = str(answer["value"])
        draw_label(document, item["label"], 2 * SECONDARY.line_height)
        document.draw_text(text, SECONDARY, align=get_natural_alignment(text))
    else:
        draw_short_answer(document, item, answer)
    if answer and "note" in answer:
        document.draw_text(answer["note"], SECONDARY, align=get_natural_alignment(answer["note"]))


def draw_checklist(
    document: Document, name: str, answers: list[tuple[ChecklistItem, Answer | None]]
) -> None:
    document.reserve_height(MIN_SECTION_HEIGHT)
    document.draw_text(name, HEADING)
    failed_count = sum(1 for _, answer in answers if answer and answer["is_unexpected"])
    if failed_count:
        summary = "1 failed check" if failed_count == 1 else f"{failed_count} failed checks"
        document.draw_text(summary, replace(BODY, color=WARNING.text_color))
    document.ln(ROW_PADDING)
    for item, answer in answers:
        document.draw_divider()
        document.ln(ROW_PADDING)
        draw_answer(document, item, answer)
        document.ln(ROW_PADDING)
    document.draw_divider()
