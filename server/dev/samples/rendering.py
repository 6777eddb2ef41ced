"""Draws receipts and makes them look photographed, for the preview and for tests."""

from io import BytesIO

import numpy as np
from PIL import Image, ImageDraw, ImageFilter, ImageFont

from ripely.catalog.vocabulary import Language

FONT_SIZE = 26
LINE_HEIGHT = 36
MARGIN = 36
COLUMN_GAP = 40
PAPER_COLOR = (247, 245, 238)
INK_COLOR = (45, 45, 52)
TABLE_COLOR = (112, 88, 66)
# The index of each monospaced face in NotoSansCJK-Regular.ttc.
CJK_FACE_INDEXES = {Language.JA: 5, Language.KO: 6, Language.ZH: 7}


def load_font(language: Language) -> ImageFont.FreeTypeFont:
    """Return a monospaced system font that covers `language`."""
    if language in CJK_FACE_INDEXES:
        return ImageFont.truetype("NotoSansCJK-Regular.ttc", FONT_SIZE, CJK_FACE_INDEXES[language])
    return ImageFont.truetype("DejaVuSansMono.ttf", FONT_SIZE)


def render_receipt(text: str, font: ImageFont.FreeTypeFont) -> Image.Image:
    """Draw `text`. In a line, `|` right-aligns the rest, a leading `^` centres, `-` is a rule."""
    lines = text.strip("\n").splitlines()
    text_width = round(max(font.getlength(line) for line in lines)) + COLUMN_GAP
    size = (text_width + 2 * MARGIN, len(lines) * LINE_HEIGHT + 4 * MARGIN)
    paper = Image.new("RGB", size, PAPER_COLOR)
    draw = ImageDraw.Draw(paper)
    for index, line in enumerate(lines):
        y = 2 * MARGIN + index * LINE_HEIGHT
        if line == "-":
            draw.text((MARGIN, y), "-" * int(text_width / font.getlength("-")), INK_COLOR, font)
        elif line.startswith("^"):
            draw.text((paper.width / 2, y), line[1:], INK_COLOR, font, anchor="ma")
        else:
            left_text, _, right_text = line.partition("|")
            draw.text((MARGIN, y), left_text, INK_COLOR, font)
            draw.text((paper.width - MARGIN, y), right_text, INK_COLOR, font, anchor="ra")
    return paper


def simulate_photo(paper: Image.Image, angle: float = 0) -> Image.Image:
    """Lay `paper` on a table, turned by `angle` degrees, with uneven light, blur and noise."""
    turned = paper.convert("RGBA").rotate(angle, Image.Resampling.BICUBIC, expand=True)
    photo = Image.new("RGB", (turned.width + 4 * MARGIN, turned.height + 4 * MARGIN), TABLE_COLOR)
    photo.paste(turned, (2 * MARGIN, 2 * MARGIN), turned)
    pixels = np.asarray(photo.filter(ImageFilter.GaussianBlur(0.6)), np.float32)
    light = np.outer(np.linspace(1, 0.88, photo.height), np.linspace(0.93, 1, photo.width))
    noise = np.random.default_rng(0).normal(0, 2, light.shape)
    shaded = pixels * light[..., None] + noise[..., None]
    return Image.fromarray(shaded.clip(0, 255).astype(np.uint8))


def encode_jpeg(image: Image.Image) -> bytes:
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=70)
    return buffer.getvalue()
