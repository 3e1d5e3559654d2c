"""Draws photos and signatures."""

import logging
import re
from io import BytesIO
from uuid import UUID

from fpdf.enums import Align, StrokeCapStyle, StrokeJoinStyle
from PIL import Image

from daymark.photos.images import JPEG_QUALITY, calculate_reduced_size, reduce_image
from daymark.photos.storage import get_photo_path
from daymark.reports.pdf.document import CAPTION, PAGE_MARGIN, SURFACE_COLOR, TEXT_COLOR, Document

logger = logging.getLogger(__name__)

# A row holds three landscape or five portrait photos.
PHOTO_HEIGHT = 41.5
PHOTO_GAP = 3
# Over 300 dpi in print, at a quarter of the stored photo's size.
PHOTO_LONG_EDGE_PX = 800
SIGNATURE_HEIGHT = 28
SIGNATURE_BOX = (600, 240)
COORDINATE = re.compile(r"-?(?:\d+(?:\.\d+)?|\.\d+)")


def load_photo(photo_key: str) -> Image.Image | None:
    try:
        with Image.open(get_photo_path(UUID(photo_key), "full")) as image:
            # Decodes at half size, provided that both edges stay at least as long as requested.
            image.draft(None, calculate_reduced_size(image, PHOTO_LONG_EDGE_PX))
            return reduce_image(image, PHOTO_LONG_EDGE_PX)
    except OSError as error:
        logger.warning("Cannot read photo %s: %s", photo_key, type(error).__name__)
        return None


def draw_photo(document: Document, photo: Image.Image | None, x: float, width: float) -> None:
    top = document.y
    if photo is None:
        document.draw_box(x, width, PHOTO_HEIGHT, SURFACE_COLOR)
        document.set_y(top + (PHOTO_HEIGHT - CAPTION.line_height) / 2)
        document.draw_text("Photo unavailable", CAPTION, x=x, width=width, align=Align.C)
        document.set_y(top)
        return
    # fpdf2 embeds a JPEG as it is, but compresses other images losslessly.
    content = BytesIO()
    photo.save(content, "JPEG", quality=JPEG_QUALITY)
    document.image(content, x, top, width, PHOTO_HEIGHT, keep_aspect_ratio=True)


def draw_photos(document: Document, photo_keys: list[str]) -> None:
    """Draw uncropped photos in rows of one height."""
    x: float = PAGE_MARGIN
    for photo in map(load_photo, photo_keys):
        aspect_ratio = photo.width / photo.height if photo else 1
        width = min(PHOTO_HEIGHT * aspect_ratio, document.epw)
        if x + width > PAGE_MARGIN + document.epw:
            x = PAGE_MARGIN
            document.ln(PHOTO_HEIGHT + PHOTO_GAP)
        document.reserve_height(PHOTO_HEIGHT)
        draw_photo(document, photo, x, width)
        x += width + PHOTO_GAP
    document.ln(PHOTO_HEIGHT)


def parse_strokes(path: str) -> list[list[tuple[float, float]]]:
    """Return the points of each stroke of an SVG path of M and L commands, inside the box."""
    max_x, max_y = SIGNATURE_BOX
    strokes = []
    for stroke in path.split("M"):
        values = [max(float(text), 0) for text in COORDINATE.findall(stroke)]
        pairs = zip(values[::2], values[1::2], strict=False)
        strokes.append([(min(x, max_x), min(y, max_y)) for x, y in pairs])
    return [points for points in strokes if len(points) > 1]


def draw_signature(document: Document, path: str) -> None:
    scale = SIGNATURE_HEIGHT / SIGNATURE_BOX[1]
    document.draw_box(PAGE_MARGIN, SIGNATURE_BOX[0] * scale, SIGNATURE_HEIGHT, SURFACE_COLOR)
    with document.local_context(
        draw_color=TEXT_COLOR,
        line_width=0.45,
        stroke_cap_style=StrokeCapStyle.ROUND,
        stroke_join_style=StrokeJoinStyle.ROUND,
    ):
        for points in parse_strokes(path):
            document.polyline(
                [(PAGE_MARGIN + x * scale, document.y + y * scale) for x, y in points]
            )
    document.ln(SIGNATURE_HEIGHT)
