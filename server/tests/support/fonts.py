from fontTools.fontBuilder import FontBuilder
from fontTools.pens.ttGlyphPen import TTGlyphPen


def create_font(path, characters):
    """Write a font that draws each of `characters` as a triangle."""
    pen = TTGlyphPen(None)
    pen.moveTo((100, 0))
    pen.lineTo((500, 700))
    pen.lineTo((900, 0))
    pen.closePath()
    glyph_names = {ord(character): f"u{ord(character):05X}" for character in characters}
    glyph_order = [".notdef", *glyph_names.values()]

    builder = FontBuilder(1000, isTTF=True)
    builder.setupGlyphOrder(glyph_order)
    builder.setupCharacterMap(glyph_names)
    builder.setupGlyf(dict.fromkeys(glyph_order, pen.glyph()))
    builder.setupHorizontalMetrics(dict.fromkeys(glyph_order, (1000, 100)))
    builder.setupHorizontalHeader(ascent=800, descent=-200)
    builder.setupNameTable({"familyName": path.stem, "styleName": "Regular"})
    builder.setupOS2()
    builder.setupPost()
    builder.save(path)
