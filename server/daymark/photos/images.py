"""Converts an upload to the JPEG files that the server stores."""

import struct
from io import BytesIO

from PIL import ExifTags, Image

from daymark.errors import ApiError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_MEGAPIXELS = 50
LONG_EDGES = {"full": 1600, "thumbnail": 320}
JPEG_QUALITY = 85
# By EXIF orientation. `ImageOps.exif_transpose` rewrites the EXIF and fails on a malformed tag.
TRANSPOSITIONS = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


def create_renditions(content: bytes) -> dict[str, bytes]:
    """Return an upright JPEG without metadata for each size in `LONG_EDGES`."""
    image = decode_image(content)
    renditions = {}
    for size, long_edge in LONG_EDGES.items():
        image = reduce_image(image, long_edge)
        output = BytesIO()
        image.save(output, "JPEG", quality=JPEG_QUALITY)
        renditions[size] = output.getvalue()
    return renditions


def decode_image(content: bytes) -> Image.Image:
    try:
        image = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
        if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
            raise Image.DecompressionBombError(f"{image.size} exceeds MAX_MEGAPIXELS")
        # A large JPEG is decoded at a fraction of its size, which saves time and memory.
        image.draft(None, calculate_reduced_size(image, LONG_EDGES["full"]))
        pixels = reduce_image(image, LONG_EDGES["full"]).convert("RGBA")
        orientation = read_orientation(image)
    except Image.DecompressionBombError:
        message = f"This photo is too large. The limit is {MAX_MEGAPIXELS} megapixels."
        raise ApiError(413, "too_large", message) from None
    except (OSError, SyntaxError, ValueError):
        message = "This file is not a JPEG, PNG or WebP image that can be read."
        raise ApiError(422, "invalid_image", message, {"file": message}) from None
    # A new image carries no EXIF, XMP or comment, and shows transparent areas as white.
    result = Image.new("RGB", pixels.size, "white")
    result.paste(pixels, mask=pixels)
    if orientation in TRANSPOSITIONS:
        return result.transpose(TRANSPOSITIONS[orientation])
    return result


def read_orientation(image: Image.Image) -> int | None:
    try:
        return image.getexif().get(ExifTags.Base.Orientation)
    except (IndexError, SyntaxError, struct.error):
        # Malformed EXIF is no reason to refuse readable pixels.
        return None


def calculate_reduced_size(image: Image.Image, long_edge: int) -> tuple[int, int]:
    """Unlike `Image.thumbnail`, never round the short edge of a narrow image to 0 px."""
    scale = min(1, long_edge / max(image.size))
    width, height = (max(1, round(edge * scale)) for edge in image.size)
    return width, height


def reduce_image(image: Image.Image, long_edge: int) -> Image.Image:
    return image.resize(calculate_reduced_size(image, long_edge), Image.Resampling.LANCZOS)
