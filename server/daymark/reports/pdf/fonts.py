"""Finds a font for each character: Inter, then the Noto fonts under `FONT_DIRECTORY`."""

from functools import cache
from pathlib import Path

import uharfbuzz
from fontTools import unicodedata

INTER_DIRECTORY = Path(__file__).parents[4] / "src" / "assets" / "fonts"
REGULAR_FONT_PATH = INTER_DIRECTORY / "Inter-Regular.ttf"
BOLD_FONT_PATH = INTER_DIRECTORY / "Inter-SemiBold.ttf"
# In the order of preference for a character whose script has no font of its own.
FALLBACK_PATTERNS = (
    "NotoSans-Regular.ttf",
    "NotoColorEmoji.ttf",
    "NotoSansCJK-Regular.ttc",
    "NotoSans*-Regular.ttf",
    "NotoSerif*-Regular.ttf",
)


@cache
def read_code_points(font_path: Path) -> uharfbuzz.Set:
    """Read only the character map, which takes far less time than loading the font."""
    return uharfbuzz.Face(uharfbuzz.Blob.from_file_path(font_path)).unicodes


def has_glyph(font_path: Path, character: str) -> bool:
    return ord(character) in read_code_points(font_path)


@cache
def list_fallback_fonts(font_directory: Path) -> tuple[Path, ...]:
    paths = (
        path for pattern in FALLBACK_PATTERNS for path in sorted(font_directory.rglob(pattern))
    )
    return tuple(dict.fromkeys(paths))


def get_script_name(character: str) -> str:
    return str(unicodedata.script_name(unicodedata.script(character)))


def find_fallback_font(font_directory: Path, character: str) -> Path | None:
    candidates = [
        path for path in list_fallback_fonts(font_directory) if has_glyph(path, character)
    ]
    # Other fonts may have the glyph without the script's shaping rules.
    script_font_name = f"NotoSans{get_script_name(character).replace(' ', '')}-Regular.ttf"
    script_fonts = [path for path in candidates if path.name == script_font_name]
    return next(iter(script_fonts + candidates), None)
