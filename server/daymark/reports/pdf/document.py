"""An A4 document with the app's type and colours, which draws text of any script."""

import unicodedata
from dataclasses import dataclass
from functools import cache, partial
from pathlib import Path

from fpdf import FPDF
from fpdf.bidi import auto_detect_base_direction
from fpdf.enums import Align, MethodReturnValue, TextDirection, XPos, YPos

from daymark.reports.pdf import fonts

# Lengths are in millimetres, font sizes in points.
PAGE_MARGIN = 18
BOTTOM_MARGIN = 22
MISSING_GLYPH = "\u25a1"
# Noncharacters have no glyph, so users' text never contains this, unlike the default "{nb}".
PAGE_COUNT_ALIAS = "\ufdd0\ufdd0"

TEXT_COLOR = "#101828"
SECONDARY_COLOR = "#475467"
CAPTION_COLOR = "#667085"
BORDER_COLOR = "#E4E7EC"
SURFACE_COLOR = "#F4F5F7"
ACCENT_COLOR = "#4F46E5"


@dataclass(frozen=True)
class TextStyle:
    size: float
    color: str = TEXT_COLOR
    is_bold: bool = False

    @property
    def line_height(self) -> float:
        return self.size * 0.52


@dataclass(frozen=True)
class Tone:
    text_color: str
    background_color: str


TITLE = TextStyle(20, is_bold=True)
HEADING = TextStyle(12, is_bold=True)
BODY = TextStyle(10)
STRONG = TextStyle(10, is_bold=True)
SECONDARY = TextStyle(10, SECONDARY_COLOR)
CAPTION = TextStyle(8.5, CAPTION_COLOR)

SUCCESS = Tone("#067647", "#ECFDF3")
WARNING = Tone("#B54708", "#FFFAEB")
DANGER = Tone("#B42318", "#FEF3F2")


def is_invisible(character: str) -> bool:
    """Whether `character` only affects shaping or direction, as a joiner does."""
    return unicodedata.category(character) == "Cf"


def needs_shaping(text: str) -> bool:
    return any(
        unicodedata.combining(character) or not fonts.has_glyph(fonts.REGULAR_FONT_PATH, character)
        for character in set(text) - {"\n"}
    )


def get_natural_alignment(text: str) -> Align:
    return Align.R if auto_detect_base_direction(text) == TextDirection.RTL else Align.L


class Document(FPDF):
    def __init__(self, font_directory: Path, footer_text: str) -> None:
        super().__init__(format="A4")
        # The names of the scripts with characters that were drawn as `MISSING_GLYPH`.
        self.missing_scripts: set[str] = set()
        self._footer_text = footer_text
        self._find_font = cache(partial(fonts.find_fallback_font, font_directory))
        self._last_fallback_path: Path | None = None
        self.set_margins(PAGE_MARGIN, PAGE_MARGIN)
        self.set_auto_page_break(True, BOTTOM_MARGIN)
        self.c_margin = 0
        self.alias_nb_pages(PAGE_COUNT_ALIAS)
        self.add_font("Inter", "", fonts.REGULAR_FONT_PATH)
        self.add_font("Inter", "B", fonts.BOLD_FONT_PATH)

    def get_fallback_font(self, char: str, style: str = "") -> str | None:
        """Load a fallback font on its first use. fpdf2 calls this for characters outside Inter."""
        path = self._last_fallback_path
        # A joiner or a combining mark is shaped only in the same font as the previous character.
        is_combining = path and unicodedata.category(char)[0] == "M" and fonts.has_glyph(path, char)
        if not (is_invisible(char) or is_combining):
            path = self._last_fallback_path = self._find_font(char)
        if path is None:
            return None
        family = path.stem.lower()
        if family not in self.fonts:
            self.add_font(family, fname=path)
        return family

    def prepare_text(self, text: str) -> str:
        """Remove control characters and variation selectors, and mark missing glyphs."""
        lines = unicodedata.normalize("NFC", text).replace("\t", " ").splitlines()
        return "\n".join("".join(map(self._prepare_character, line)) for line in lines)

    def _prepare_character(self, character: str) -> str:
        if unicodedata.category(character) == "Cc" or "\ufe00" <= character <= "\ufe0f":
            return ""
        is_in_inter = fonts.has_glyph(fonts.REGULAR_FONT_PATH, character)
        if is_in_inter or is_invisible(character) or self._find_font(character):
            return character
        self.missing_scripts.add(fonts.get_script_name(character))
        return MISSING_GLYPH

    def apply_style(self, style: TextStyle, text: str) -> None:
        # Shaping slows line breaking about tenfold, and gives Inter only kerning.
        self.set_text_shaping(style.is_bold or needs_shaping(text))
        self.set_font("Inter", "B" if style.is_bold else "", style.size)
        self.set_text_color(style.color)

    def split_lines(self, text: str, style: TextStyle, width: float) -> list[str]:
        self.apply_style(style, text)
        lines: list[str] = self.multi_cell(  # type: ignore[assignment]
            width,
            style.line_height,
            self.prepare_text(text),
            dry_run=True,
            output=MethodReturnValue.LINES,
        )
        return lines

    def measure_height(self, text: str, style: TextStyle, width: float) -> float:
        return len(self.split_lines(text, style, width)) * style.line_height

    def draw_text(
        self,
        text: str,
        style: TextStyle,
        *,
        x: float = PAGE_MARGIN,
        width: float = 0,
        align: Align = Align.L,
    ) -> None:
        """Wrap `text` from the current y, across pages. A `width` of 0 extends to the margin."""
        self.apply_style(style, text)
        self.set_x(x)
        self.multi_cell(
            width,
            style.line_height,
            self.prepare_text(text),
            align=align,
            new_x=XPos.LMARGIN,
            new_y=YPos.NEXT,
        )

    def draw_box(self, x: float, width: float, height: float, color: str) -> None:
        self.set_fill_color(color)
        self.rect(x, self.y, width, height, "F", round_corners=True, corner_radius=2.5)

    def draw_divider(self) -> None:
        self.set_draw_color(BORDER_COLOR)
        self.set_line_width(0.2)
        self.line(PAGE_MARGIN, self.y, self.w - PAGE_MARGIN, self.y)

    def reserve_height(self, height: float) -> None:
        """Start a new page unless `height` fits on this one."""
        if self.will_page_break(height):
            self.add_page()

    def footer(self) -> None:
        page_number_width = 24
        self.set_y(-14)
        lines = self.split_lines(self._footer_text, CAPTION, self.epw - page_number_width - 5)
        text = lines[0] + ("…" if len(lines) > 1 else "")
        self.cell(self.epw - page_number_width, CAPTION.line_height, text)
        page_number = f"Page {self.page_no()} of {PAGE_COUNT_ALIAS}"
        self.cell(page_number_width, CAPTION.line_height, page_number, align=Align.R)
