"""Draws the Ochava mark into assets/. Run `npm run generate:icons` after changing it."""

import json
from pathlib import Path

from PIL import Image, ImageDraw

ASSETS_DIRECTORY = Path(__file__).parent.parent / "assets"
COLORS = json.loads((ASSETS_DIRECTORY / "brandColors.json").read_text())
TRANSPARENT = "#00000000"
# Pillow does not antialias shapes, so the mark is drawn large and scaled down.
MARK_SIZE = 2800


def draw_mark(building_color: str, door_color: str) -> Image.Image:
    """Return a square with a chamfered top-left corner and an arched door."""
    mark = Image.new("RGBA", (MARK_SIZE, MARK_SIZE), TRANSPARENT)
    draw = ImageDraw.Draw(mark)
    unit = MARK_SIZE // 100
    draw.rounded_rectangle((0, 0, MARK_SIZE, MARK_SIZE), 7 * unit, building_color)
    draw.polygon([(0, 0), (40 * unit, 0), (0, 40 * unit)], TRANSPARENT)
    draw.rounded_rectangle((39 * unit, 48 * unit, 71 * unit, 120 * unit), 16 * unit, door_color)
    return mark


def create_icon(mark: Image.Image, size: int, scale: float, background: str) -> Image.Image:
    """Centre `mark` on a square of `size` pixels; `scale` is its share of the side."""
    side = round(size * scale)
    offset = (size - side) // 2
    icon = Image.new("RGBA", (size, size), background)
    icon.alpha_composite(mark.resize((side, side), Image.Resampling.LANCZOS), (offset, offset))
    return icon


def write_icons() -> None:
    mark = draw_mark(COLORS["building"], COLORS["door"])
    silhouette = draw_mark("white", TRANSPARENT)
    icons = {
        # The App Store rejects an icon with an alpha channel.
        "icon.png": create_icon(mark, 1024, 0.56, COLORS["background"]).convert("RGB"),
        # Android masks these to a circle of 61% of the side, which a square of 42% fits.
        "adaptive-icon.png": create_icon(mark, 1024, 0.42, TRANSPARENT),
        "adaptive-icon-monochrome.png": create_icon(silhouette, 1024, 0.42, TRANSPARENT),
        "splash-icon.png": create_icon(mark, 1024, 0.56, TRANSPARENT),
        "notification-icon.png": create_icon(silhouette, 96, 0.8, TRANSPARENT),
    }
    for file_name, icon in icons.items():
        icon.save(ASSETS_DIRECTORY / file_name, optimize=True)


if __name__ == "__main__":
    write_icons()
