"""Draws the seeded photos: ID cards, portraits, shop fronts and documents."""

from functools import cache
from io import BytesIO
from random import Random

from PIL import Image, ImageDraw, ImageFont
from text_unidecode import unidecode

TEXT_COLOR = "#22302C"
TABLE_COLOR = "#8C8474"
SKIN_COLORS = ["#8D5A3B", "#6B4229", "#A9714B", "#5A3622"]
ACCENT_COLORS = ["#B5442E", "#1F6F5C", "#27548A", "#B7791F", "#6B3F8C"]

Box = tuple[int, int, int, int]


def draw_portrait(full_name: str) -> bytes:
    image = Image.new("RGB", (600, 720), "#CFDDE3")
    _draw_person(ImageDraw.Draw(image), full_name, (0, 0, 600, 720))
    return _encode_jpeg(image)


def draw_id_front(full_name: str, id_number: str, date_of_birth: str) -> bytes:
    image, canvas = _draw_blank_card("NATIONAL IDENTITY CARD")
    canvas.rectangle((110, 200, 330, 470), fill="#B9CBC4")
    _draw_person(canvas, full_name, (110, 200, 330, 470))
    rows = [("FULL NAME", full_name.upper()), ("ID NUMBER", id_number), ("DATE OF BIRTH", date_of_birth)]
    for index, (label, value) in enumerate(rows):
        _draw_text(canvas, (365, 215 + index * 92), label, 20, "#55665F")
        _draw_text(canvas, (365, 250 + index * 92), value, 34, TEXT_COLOR)
    return _encode_jpeg(image)


def draw_id_back(full_name: str, id_number: str, address: str) -> bytes:
    image, canvas = _draw_blank_card("SPECIMEN")
    _draw_text(canvas, (110, 215), "ADDRESS", 20, "#55665F")
    _draw_text(canvas, (110, 250), address, 34, TEXT_COLOR)
    canvas.rectangle((70, 350, 890, 490), fill="#F3F6F3")
    for index, line in enumerate([f"ID<{id_number}", full_name.upper().replace(" ", "<<")]):
        _draw_text(canvas, (110, 395 + index * 50), line.ljust(34, "<"), 34, TEXT_COLOR)
    return _encode_jpeg(image)


def draw_shop(business_name: str) -> bytes:
    random = Random(business_name)
    accent_color = random.choice(ACCENT_COLORS)
    image = Image.new("RGB", (960, 640), "#CFE4EE")
    canvas = ImageDraw.Draw(image)
    canvas.rectangle((0, 560, 960, 640), fill="#B79E7E")
    canvas.rectangle((100, 80, 860, 570), fill="#F0E3CB")
    canvas.rounded_rectangle((140, 105, 820, 200), radius=12, fill=accent_color)
    _draw_text(canvas, (480, 152), business_name.upper(), 46, "white", anchor="mm")
    canvas.rectangle((150, 280, 590, 520), fill="#3A4744")
    canvas.rectangle((640, 280, 810, 570), fill="#6E4B32")
    canvas.ellipse((656, 430, 674, 448), fill="#E8C46B")
    for shelf_top in (385, 450, 512):
        canvas.rectangle((150, shelf_top, 590, shelf_top + 8), fill="#C9B38C")
        for left in range(165, 570, 42):
            box = (left, shelf_top - random.randrange(28, 50), left + 32, shelf_top)
            canvas.rounded_rectangle(
                box, radius=5, fill=random.choice([*ACCENT_COLORS, "#E8C46B", "#F4F0E6"])
            )
    for index, left in enumerate(range(90, 870, 65)):
        color = accent_color if index % 2 else "#FBF8F1"
        canvas.rectangle((left, 220, left + 65, 285), fill=color)
        canvas.pieslice((left, 255, left + 65, 315), 0, 180, fill=color)
    return _encode_jpeg(image)


def draw_document(title: str, business_name: str) -> bytes:
    random = Random(title + business_name)
    image = Image.new("RGB", (720, 900), TABLE_COLOR)
    canvas = ImageDraw.Draw(image)
    canvas.rectangle((45, 35, 675, 865), fill="#FBFAF6")
    _draw_text(canvas, (90, 110), title, 44, random.choice(ACCENT_COLORS))
    _draw_text(canvas, (90, 165), business_name, 28, TEXT_COLOR)
    for top in range(230, 800, 56):
        canvas.line((90, top, 630, top), fill="#DAD7CE", width=2)
        canvas.rounded_rectangle(
            (90, top + 22, random.randrange(230, 440), top + 36), radius=7, fill="#B9B6AC"
        )
        _draw_text(
            canvas, (630, top + 29), f"{random.randrange(4, 90) * 50:,}.00", 24, TEXT_COLOR, anchor="rm"
        )
    return _encode_jpeg(image)


def _draw_blank_card(heading: str) -> tuple[Image.Image, ImageDraw.ImageDraw]:
    image = Image.new("RGB", (960, 600), TABLE_COLOR)
    canvas = ImageDraw.Draw(image)
    canvas.rounded_rectangle((70, 55, 890, 545), radius=32, fill="#DFE9E3")
    _draw_text(canvas, (110, 120), heading, 38, "#1F6F5C")
    canvas.line((110, 160, 850, 160), fill="#A9BDB4", width=3)
    return image, canvas


def _draw_person(canvas: ImageDraw.ImageDraw, full_name: str, box: Box) -> None:
    random = Random(full_name)
    skin_color = random.choice(SKIN_COLORS)
    left, top, right, bottom = box

    def scale_box(*percentages: float) -> list[float]:
        return [
            top + (bottom - top) * value / 100 if index % 2 else left + (right - left) * value / 100
            for index, value in enumerate(percentages)
        ]

    canvas.pieslice(scale_box(8, 70, 92, 130), 180, 360, fill=random.choice(ACCENT_COLORS))
    canvas.ellipse(scale_box(40, 54, 60, 79), fill=skin_color)
    canvas.ellipse(scale_box(24, 12, 76, 54), fill="#1E1714")
    canvas.ellipse(scale_box(28, 21, 72, 66), fill=skin_color)
    for eye_left in (39, 57):
        canvas.ellipse(scale_box(eye_left, 40, eye_left + 4, 44), fill="#1E1714")
    canvas.chord(scale_box(42, 49, 58, 58), 0, 180, fill="#F7F1EA")


def _draw_text(
    canvas: ImageDraw.ImageDraw,
    position: tuple[int, int],
    text: str,
    size: int,
    color: str,
    anchor: str = "lm",
) -> None:
    canvas.text(position, unidecode(text), fill=color, font=_load_font(size), anchor=anchor)


@cache
def _load_font(size: int) -> ImageFont.FreeTypeFont | ImageFont.ImageFont:
    return ImageFont.load_default(size)


def _encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=85)
    return output.getvalue()
