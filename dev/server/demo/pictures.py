"""Draws the demo's property pictures."""

from functools import cache
from io import BytesIO

from PIL import Image, ImageDraw

WIDTH, HEIGHT = 1200, 800
GROUND_Y = 720
WINDOW, LIT_WINDOW, SILL = "#41606B", "#F3CA76", "#7A766D"
# sky, facade, neighbours
PALETTES = (
    ("#BFDCE8", "#F0E3CE", "#D9C3A3"),
    ("#F6D9BC", "#E8ECEA", "#9FB4B2"),
    ("#CFE3DA", "#D98E6C", "#EBDCC6"),
    ("#D8DFF0", "#F7F2E8", "#C2A9A0"),
    ("#C6E2E6", "#E3C078", "#B7C4B6"),
)


def draw_windows(canvas: ImageDraw.ImageDraw, left: int, top: int, size: tuple[int, int]) -> None:
    column_count, row_count = size
    for row in range(row_count):
        for column in range(column_count):
            x, y = left + column * 112, top + row * 118
            is_lit = (row * 3 + column * 2 + left) % 5 == 0
            canvas.rounded_rectangle((x, y, x + 70, y + 70), 5, LIT_WINDOW if is_lit else WINDOW)
            canvas.rectangle((x - 9, y + 62, x + 79, y + 80), SILL)


def draw_tower(canvas: ImageDraw.ImageDraw, facade: str) -> None:
    canvas.rectangle((360, 80, 840, GROUND_Y), facade)
    canvas.rectangle((342, 60, 858, 86), "white")
    draw_windows(canvas, 397, 124, (4, 4))
    canvas.rounded_rectangle((545, 606, 655, GROUND_Y + 8), 8, "#377473")


def draw_house(canvas: ImageDraw.ImageDraw, facade: str) -> None:
    canvas.rectangle((330, 340, 870, GROUND_Y), facade)
    canvas.polygon([(280, 345), (600, 150), (920, 345)], "#A8543C")
    draw_windows(canvas, 397, 390, (4, 1))
    draw_windows(canvas, 397, 550, (2, 1))
    canvas.rounded_rectangle((680, 540, 790, GROUND_Y + 8), 8, "#377473")


def draw_shop(canvas: ImageDraw.ImageDraw, facade: str) -> None:
    canvas.rectangle((300, 190, 900, GROUND_Y), facade)
    draw_windows(canvas, 341, 240, (5, 1))
    canvas.rectangle((340, 460, 690, 680), WINDOW)
    canvas.rectangle((730, 460, 860, GROUND_Y), WINDOW)
    for index, x in enumerate(range(280, 920, 80)):
        canvas.rounded_rectangle((x, 380, x + 80, 480), 16, "white" if index % 2 else "#377473")


def draw_lot(canvas: ImageDraw.ImageDraw, facade: str) -> None:
    canvas.rectangle((340, 560, 860, GROUND_Y), "#9CC08B")
    for x in range(350, 860, 48):
        canvas.rectangle((x, 610, x + 16, GROUND_Y), facade)
    canvas.rectangle((340, 640, 860, 654), facade)


DRAWERS_BY_TYPE = {"house": draw_house, "commercial": draw_shop, "land": draw_lot}


def encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=92)
    return output.getvalue()


def draw_exterior(property_type: str, variant: int) -> bytes:
    sky, facade, neighbours = PALETTES[variant % len(PALETTES)]
    image = Image.new("RGB", (WIDTH, HEIGHT), sky)
    canvas = ImageDraw.Draw(image)
    canvas.rectangle((60, 290 + variant % 3 * 50, 360, GROUND_Y), neighbours)
    canvas.rectangle((840, 400 - variant % 4 * 40, WIDTH, GROUND_Y), neighbours)
    DRAWERS_BY_TYPE.get(property_type, draw_tower)(canvas, facade)
    for x, radius, colour in ((190, 125, "#5E9173"), (1020, 105, "#487A63")):
        canvas.rectangle((x - 12, 600, x + 12, GROUND_Y), "#6B5644")
        canvas.circle((x, 660 - radius), radius, colour)
    canvas.rectangle((0, GROUND_Y, WIDTH, HEIGHT), "#8E9896")
    return encode_jpeg(image)


@cache
def draw_interior(variant: int) -> bytes:
    sky, sofa, accent = PALETTES[variant % len(PALETTES)]
    image = Image.new("RGB", (WIDTH, HEIGHT), "#F4EFE6")
    canvas = ImageDraw.Draw(image)
    canvas.rectangle((0, 610, WIDTH, HEIGHT), "#C49A6C")
    canvas.rectangle((720, 130, 1080, 610), sky, "white", 16)
    canvas.line((900, 130, 900, 610), "white", 12)
    canvas.rectangle((250, 180, 470, 330), accent, WINDOW, 8)
    canvas.rounded_rectangle((130, 420, 600, 600), 36, "#377473")
    canvas.rounded_rectangle((95, 520, 635, 670), 32, "#2C5D5C")
    canvas.rounded_rectangle((170, 450, 280, 540), 20, sofa)
    canvas.ellipse((330, 690, 900, 770), accent)
    return encode_jpeg(image)
