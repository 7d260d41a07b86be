"""Illustrations that stand in for the photos of a session report."""

from io import BytesIO

from PIL import Image, ImageDraw

CANVAS_SIZE = (2400, 1800)
LINE_COLOUR = "#f8fafc"

# Metres from the centre of the court (Laws of Badminton, diagram A).
SIDE_LINE_OFFSETS = (-3.05, -2.59, 2.59, 3.05)
CROSS_LINE_OFFSETS = (-6.7, -5.94, -1.98, 1.98, 5.94, 6.7)


def project_point(x: float, y: float, height: float = 0) -> tuple[float, float]:
    """Convert court coordinates in metres to pixels, for a camera above and behind the near baseline."""
    scale = 2600 / (y + 15)
    return 1200 + x * scale, -100 + (5.5 - height) * scale


def draw_court(floor_colour: str, court_colour: str) -> bytes:
    image = Image.new("RGB", CANVAS_SIZE, floor_colour)
    draw = ImageDraw.Draw(image)
    draw.polygon([project_point(x, y) for x, y in ((-3.5, -7.1), (3.5, -7.1), (3.5, 7.6), (-3.5, 7.6))], court_colour)

    lines = [((x, -6.7), (x, 6.7)) for x in SIDE_LINE_OFFSETS] + [((-3.05, y), (3.05, y)) for y in CROSS_LINE_OFFSETS]
    for start, end in [*lines, ((0, -6.7), (0, -1.98)), ((0, 1.98), (0, 6.7))]:
        draw.line([project_point(*start), project_point(*end)], LINE_COLOUR, 9)

    for cord_index in range(-30, 31):
        draw.line([project_point(cord_index / 10, 0, height) for height in (0.8, 1.55)], "#0f172a", 2)
    for cord_index in range(8, 16):
        draw.line([project_point(x, 0, cord_index / 10) for x in (-3.05, 3.05)], "#0f172a", 2)
    draw.line([project_point(x, 0, 1.55) for x in (-3.05, 3.05)], LINE_COLOUR, 16)
    for x in (-3.05, 3.05):
        draw.line([project_point(x, 0), project_point(x, 0, 1.6)], "#facc15", 16)
    return encode_photo(image)


def draw_shuttle(background_colour: str) -> bytes:
    image = Image.new("RGB", CANVAS_SIZE, background_colour)
    draw = ImageDraw.Draw(image)
    for feather_index in (-3, 3, -2, 2, -1, 1, 0):
        base, tip_x, tip_y = (1200 + 40 * feather_index, 1200), 1200 + 130 * feather_index, 330 + 8 * feather_index**2
        draw.polygon(
            [base, (tip_x - 85, tip_y + 110), (tip_x, tip_y), (tip_x + 85, tip_y + 110)], "white", "#cbd5e1", 5
        )
        draw.line([base, (tip_x, tip_y)], "#cbd5e1", 5)

    draw.pieslice((1055, 1140, 1345, 1460), 0, 180, "#fef3c7")
    draw.rectangle((1055, 1190, 1345, 1300), "#0f172a")
    return encode_photo(image.rotate(-30, fillcolor=background_colour))


def encode_photo(image: Image.Image) -> bytes:
    """Halving the size smooths the edges, which Pillow draws without anti-aliasing."""
    buffer = BytesIO()
    image.reduce(2).save(buffer, "JPEG", quality=95)
    return buffer.getvalue()
