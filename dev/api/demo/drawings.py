"""Draws the demo galleries: a house, a dormitory and a laid table, in one accent colour."""

from collections.abc import Callable

from PIL import Image, ImageDraw

WIDTH, HEIGHT = 2400, 1600
STONE, STONE_SHADOW, SLATE = "#D9CDB4", "#BFB194", "#46525A"
WOOD, DARK_WOOD, LINEN = "#A9744A", "#7A4F30", "#FFFEFA"
SKY, FAR_HILL, NEAR_HILL, TREE, YELLOW = "#C9E1E8", "#9DBF9E", "#6FA171", "#3F7A52", "#F5C518"

Canvas = ImageDraw.ImageDraw


def render_drawing(draw_scene: Callable[[Canvas, str], None], accent: str) -> Image.Image:
    """Draws at twice the final size, which smooths the edges."""
    image = Image.new("RGB", (WIDTH, HEIGHT), SKY)
    draw_scene(ImageDraw.Draw(image), accent)
    return image.reduce(2)


def draw_house(canvas: Canvas, accent: str) -> None:
    canvas.circle((1980, 330), 130, YELLOW)
    canvas.ellipse((-700, 620, 1300, 1900), FAR_HILL)
    canvas.ellipse((1000, 720, 3100, 2000), FAR_HILL)
    canvas.ellipse((-900, 1060, 3300, 2300), NEAR_HILL)
    for x, y in [(330, 880), (2080, 930)]:
        canvas.rectangle((x - 22, y, x + 22, y + 350), DARK_WOOD)
        canvas.circle((x, y), 180, TREE)
    canvas.polygon([(1110, 1240), (1290, 1240), (1560, HEIGHT), (900, HEIGHT)], STONE)
    canvas.rectangle((1480, 360, 1590, 560), STONE_SHADOW)
    canvas.rectangle((660, 640, 1740, 1240), STONE)
    canvas.rectangle((660, 1170, 1740, 1240), STONE_SHADOW)
    canvas.polygon([(590, 660), (800, 440), (1600, 440), (1810, 660)], SLATE)
    canvas.rounded_rectangle(
        (1110, 960, 1290, 1240), 90, accent, corners=(True, True, False, False)
    )
    for x, y in [(790, 720), (1130, 720), (1470, 720), (790, 970), (1470, 970)]:
        draw_window(canvas, (x, y, x + 140, y + 160), accent)


def draw_dormitory(canvas: Canvas, accent: str) -> None:
    draw_room(canvas, accent)
    for x in (180, 1520):
        for y in (690, 1130):
            canvas.rounded_rectangle((x + 50, y - 120, x + 230, y - 40), 40, LINEN)
            canvas.rectangle((x, y - 60, x + 700, y), LINEN)
            canvas.rounded_rectangle((x + 250, y - 90, x + 690, y + 10), 30, accent)
            canvas.rectangle((x, y, x + 700, y + 50), WOOD)
        for post_x in (x, x + 700):
            canvas.rounded_rectangle((post_x - 22, 460, post_x + 22, 1340), 16, DARK_WOOD)
    canvas.rounded_rectangle((1110, 1080, 1290, 1340), 60, YELLOW)
    canvas.rounded_rectangle((1145, 1200, 1255, 1300), 20, DARK_WOOD)


def draw_table(canvas: Canvas, accent: str) -> None:
    draw_room(canvas, accent)
    for x in (560, 1840):
        canvas.line((x, 0, x, 380), SLATE, 12)
        canvas.circle((x, 500), 45, YELLOW)
        canvas.pieslice((x - 150, 360, x + 150, 640), 180, 360, accent)
    for x in (480, 1870):
        canvas.rectangle((x, 1100, x + 50, 1440), DARK_WOOD)
    canvas.rounded_rectangle((380, 1050, 2020, 1130), 20, WOOD)
    for x in (720, 1680):
        canvas.pieslice((x - 150, 820, x + 150, 1050), 0, 180, accent)
        canvas.ellipse((x - 150, 905, x + 150, 965), LINEN)
    canvas.pieslice((1020, 910, 1380, 1190), 180, 360, "#C98F4B")
    for x in (1120, 1190, 1260):
        canvas.line((x, 1000, x + 30, 950), LINEN, 12)


def draw_room(canvas: Canvas, accent: str) -> None:
    canvas.rectangle((0, 0, WIDTH, 1280), "#EAE4D4")
    canvas.rectangle((0, 1280, WIDTH, HEIGHT), STONE_SHADOW)
    canvas.rectangle((0, 150, WIDTH, 220), DARK_WOOD)
    draw_window(canvas, (1020, 380, 1380, 800), accent)


def draw_window(canvas: Canvas, box: tuple[int, int, int, int], accent: str) -> None:
    left, top, right, bottom = box
    middle_x, middle_y = (left + right) // 2, (top + bottom) // 2
    canvas.rectangle(box, SKY, accent, 16)
    canvas.line((middle_x, top, middle_x, bottom), accent, 12)
    canvas.line((left, middle_y, right, middle_y), accent, 12)
