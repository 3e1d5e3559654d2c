"""Drawn pictures that stand in for checklist photos."""

from io import BytesIO
from random import Random

from PIL import Image, ImageDraw

WIDTH, HEIGHT = 960, 720
SHELF_HEIGHT = 170
WALL_COLORS = ("#E9E4DA", "#DDE5EA", "#E6E1E6", "#E2E8DF")
PRODUCT_COLORS = ("#C8553D", "#F2A541", "#3E7CB1", "#588B5B", "#7D5BA6", "#E9C46A", "#2A9D8F")


def draw_product(draw: ImageDraw.ImageDraw, box: tuple[int, int, int, int], color: str) -> None:
    left, top, right, bottom = box
    label_top = (top + bottom) // 2 - 14
    draw.rounded_rectangle((left + 4, top + 4, right + 4, bottom), 6, fill="#00000022")
    draw.rounded_rectangle(box, 6, fill=color)
    draw.rectangle((left + 6, label_top, right - 6, label_top + 30), fill="#FFFFFFDD")
    draw.rectangle((left + 12, label_top + 12, right - 12, label_top + 17), fill=color)


def draw_shelf(draw: ImageDraw.ImageDraw, random: Random, shelf_y: int) -> None:
    draw.rectangle((0, shelf_y, WIDTH, shelf_y + 22), fill="#B9BEC6")
    draw.rectangle((0, shelf_y + 22, WIDTH, shelf_y + 34), fill="#00000018")
    left = random.randint(-20, 20)
    while left < WIDTH:
        width, height = random.randint(44, 72), random.randint(78, 124)
        color = random.choice(PRODUCT_COLORS)
        draw.rectangle((left + 8, shelf_y + 4, left + 52, shelf_y + 18), fill="#FFFFFF")
        for _ in range(random.randint(2, 4)):
            draw_product(draw, (left, shelf_y - height, left + width, shelf_y), color)
            left += width + 6
        left += random.randint(10, 34)


def draw_shelf_photo(variant: int) -> bytes:
    """Return a JPEG of stocked shelves. The same `variant` always gives the same picture."""
    random = Random(variant)
    image = Image.new("RGB", (WIDTH, HEIGHT), random.choice(WALL_COLORS))
    draw = ImageDraw.Draw(image, "RGBA")
    for shelf_y in range(SHELF_HEIGHT - 10, HEIGHT, SHELF_HEIGHT):
        draw_shelf(draw, random, shelf_y)
    output = BytesIO()
    image.save(output, "JPEG", quality=70)
    return output.getvalue()
