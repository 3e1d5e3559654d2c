"""Converts an upload to the JPEG files that the server stores."""

from io import BytesIO

from PIL import Image, ImageOps

from daymark.errors import ApiError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_MEGAPIXELS = 50
LONG_EDGES = {"full": 1600, "thumbnail": 320}
JPEG_QUALITY = 85


def create_renditions(content: bytes) -> dict[str, bytes]:
    """Return an upright JPEG without metadata for each size in `LONG_EDGES`."""
    image = decode_image(content)
    renditions = {}
    for size, long_edge in LONG_EDGES.items():
        image.thumbnail((long_edge, long_edge), Image.Resampling.LANCZOS)
        output = BytesIO()
        image.save(output, "JPEG", quality=JPEG_QUALITY)
        renditions[size] = output.getvalue()
    return renditions


def decode_image(content: bytes) -> Image.Image:
    try:
        image = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
        if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
            raise Image.DecompressionBombError(f"{image.size} exceeds MAX_MEGAPIXELS")
        image.thumbnail((LONG_EDGES["full"], LONG_EDGES["full"]), Image.Resampling.LANCZOS)
        pixels = ImageOps.exif_transpose(image).convert("RGBA")
    except Image.DecompressionBombError:
        message = f"This photo is too large. The limit is {MAX_MEGAPIXELS} megapixels."
        raise ApiError(413, "too_large", message) from None
    except (OSError, SyntaxError, ValueError):
        message = "This file is not a JPEG, PNG or WebP image that can be read."
        raise ApiError(422, "invalid_image", message, {"file": message}) from None
    # A new image carries no EXIF, XMP or comment, and shows transparent areas as white.
    result = Image.new("RGB", pixels.size, "white")
    result.paste(pixels, mask=pixels)
    return result
