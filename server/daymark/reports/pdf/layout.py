import logging
from dataclasses import replace

from flask import current_app
from fpdf.enums import Align

from daymark.reports.pdf.checklist import draw_checklist
from daymark.reports.pdf.content import Callout, VisitReport
from daymark.reports.pdf.document import (
    ACCENT_COLOR,
    BODY,
    CAPTION,
    DANGER,
    HEADING,
    MISSING_GLYPH,
    PAGE_MARGIN,
    SECONDARY,
    SECONDARY_COLOR,
    STRONG,
    SUCCESS,
    SURFACE_COLOR,
    TITLE,
    WARNING,
    Document,
)
from daymark.reports.pdf.images import draw_photos
from daymark.reports.wording import STATUS_LABELS

logger = logging.getLogger(__name__)

CARD_PADDING = 5
CARD_GAP = 4
DETAIL_COLUMN_COUNT = 3
STATUS_WIDTH = 32
STATUS_HEIGHT = 7.5


def draw_letterhead(document: Document, report: VisitReport) -> None:
    document.set_fill_color(ACCENT_COLOR)
    document.rect(0, 0, document.w, 3, "F")
    top = document.y
    document.draw_text("Visit report", replace(HEADING, color=ACCENT_COLOR), align=Align.R)
    document.set_y(top)
    document.draw_text(report.organization_name, HEADING, width=document.epw - STATUS_WIDTH)
    document.ln(CARD_GAP)
    document.draw_divider()
    document.ln(8)


def draw_title(document: Document, report: VisitReport) -> None:
    top = document.y
    status, tone = ("completed", SUCCESS) if report.is_completed else ("not_completed", DANGER)
    style = replace(STRONG, size=9, color=tone.text_color)
    x = PAGE_MARGIN + document.epw - STATUS_WIDTH
    document.set_y(top + (TITLE.line_height - STATUS_HEIGHT) / 2)
    document.draw_box(x, STATUS_WIDTH, STATUS_HEIGHT, tone.background_color)
    document.set_y(top + (TITLE.line_height - style.line_height) / 2)
    document.draw_text(STATUS_LABELS[status], style, x=x, align=Align.C)

    document.set_y(top)
    width = document.epw - STATUS_WIDTH - CARD_GAP
    document.draw_text(report.site_name, TITLE, width=width)
    if report.site_address:
        document.draw_text(report.site_address, SECONDARY, width=width)
    document.ln(6)


def draw_details(document: Document, details: dict[str, str]) -> None:
    column_width = (document.epw - 2 * CARD_PADDING) / DETAIL_COLUMN_COUNT
    text_width = column_width - CARD_GAP
    entries = list(details.items())
    rows = [entries[:DETAIL_COLUMN_COUNT], entries[DETAIL_COLUMN_COUNT:]]
    row_heights = [
        CAPTION.line_height
        + max(document.measure_height(value, STRONG, text_width) for _, value in row)
        for row in rows
    ]
    card_height = sum(row_heights) + CARD_GAP + 2 * CARD_PADDING
    document.reserve_height(card_height)
    document.draw_box(PAGE_MARGIN, document.epw, card_height, SURFACE_COLOR)
    top = document.y + CARD_PADDING
    for row, row_height in zip(rows, row_heights, strict=True):
        for index, (label, value) in enumerate(row):
            x = PAGE_MARGIN + CARD_PADDING + index * column_width
            document.set_y(top)
            document.draw_text(label, replace(CAPTION, color=SECONDARY_COLOR), x=x)
            document.draw_text(value, STRONG, x=x, width=text_width)
        top += row_height + CARD_GAP
    document.set_y(top + CARD_PADDING)


def draw_callout(document: Document, callout: Callout) -> None:
    x, width = PAGE_MARGIN + CARD_PADDING, document.epw - 2 * CARD_PADDING
    text_height = document.measure_height(callout.text, BODY, width) if callout.text else 0
    height = STRONG.line_height + text_height + 2 * CARD_GAP
    document.reserve_height(height)
    document.draw_box(PAGE_MARGIN, document.epw, height, callout.tone.background_color)
    document.ln(CARD_GAP)
    document.draw_text(callout.title, replace(STRONG, color=callout.tone.text_color), x=x)
    if callout.text:
        document.draw_text(callout.text, BODY, x=x, width=width)
    document.ln(2 * CARD_GAP)


def draw_missing_font_callout(document: Document) -> None:
    script_names = ", ".join(sorted(document.missing_scripts))
    logger.warning("FONT_DIRECTORY has no font for characters of these scripts: %s", script_names)
    text = (
        f"Each {MISSING_GLYPH} stands for a character that the server has no font for. "
        "The full text is in Daymark."
    )
    draw_callout(document, Callout(WARNING, "Some characters couldn’t be shown", text))


def render_visit_report(report: VisitReport) -> bytes:
    footer_text = f"{report.date_text} · {report.site_name}"
    document = Document(current_app.config["FONT_DIRECTORY"], footer_text)
    document.set_title(f"Visit report: {report.site_name}, {report.date_text}")
    document.set_author(report.organization_name)
    document.set_lang("en")
    document.add_page()

    draw_letterhead(document, report)
    draw_title(document, report)
    draw_details(document, report.details)
    for callout in report.callouts:
        draw_callout(document, callout)
    if report.incomplete_photo_keys:
        draw_photos(document, report.incomplete_photo_keys)
    if report.answers:
        document.ln(CARD_GAP)
        draw_checklist(document, report.checklist_name, report.answers)
    document.ln(CARD_GAP)
    if document.missing_scripts:
        draw_missing_font_callout(document)
    document.draw_text(f"Time zone: {report.time_zone} · Reference: {report.visit_id}", CAPTION)
    return bytes(document.output())
