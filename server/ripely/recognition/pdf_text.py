"""Extraction of a PDF page's text layer as positioned boxes."""

import math
from collections.abc import Iterator

import pypdfium2

from ripely.recognition.layout import TextBox

# A scanned page may carry a watermark, a header or a footer as its only text.
MIN_BODY_CHARACTER_COUNT = 60
# The height of the header and of the footer, as a fraction of the page height.
MARGIN_HEIGHT = 0.1
MAX_BOX_COUNT = 3000
# PDFium reports the slant of synthetic italics, about 20 degrees, as a rotation.
MAX_CHARACTER_ANGLE = math.radians(30)
# Gaps between characters, as fractions of the text height. A wider gap separates two columns.
MIN_SPACE_WIDTH = 0.12
MAX_SPACE_WIDTH = 0.7


def extract_text_layer(page: pypdfium2.PdfPage) -> list[TextBox]:
    """Return one box per run of upright characters, or no boxes when the page needs OCR."""
    if page.get_rotation():
        return []
    boxes: list[TextBox] = []
    for character, follows_space in _read_upright_characters(page):
        if boxes and _is_continuation(boxes[-1], character):
            boxes[-1] = _extend_run(boxes[-1], character, follows_space=follows_space)
        else:
            boxes.append(character)
        if len(boxes) > MAX_BOX_COUNT:
            return []
    # Text that is drawn twice at one position counts once.
    boxes = list(dict.fromkeys(boxes))
    page_height = page.get_height()
    body_character_count = sum(
        len(box.text)
        for box in boxes
        if MARGIN_HEIGHT < box.center_y / page_height < 1 - MARGIN_HEIGHT
    )
    return boxes if body_character_count >= MIN_BODY_CHARACTER_COUNT else []


def _read_upright_characters(page: pypdfium2.PdfPage) -> Iterator[tuple[TextBox, bool]]:
    """Yield each character, and whether the file has a space before it."""
    text_page = page.get_textpage()
    *_, page_top = page.get_bbox()
    follows_space = False
    for index in range(text_page.count_chars()):
        character = chr(pypdfium2.raw.FPDFText_GetUnicode(text_page, index))
        left, bottom, right, top = text_page.get_charbox(index, loose=True)
        angle = pypdfium2.raw.FPDFText_GetCharAngle(text_page, index)
        is_upright = min(angle, math.tau - angle) <= MAX_CHARACTER_ANGLE
        if is_upright and character.isprintable() and not character.isspace() and top > bottom:
            yield TextBox(character, left, page_top - top, right, page_top - bottom), follows_space
        # PDFium's generated spaces are guesses, and in some files it puts one after every glyph.
        is_generated = pypdfium2.raw.FPDFText_IsGenerated(text_page, index)
        follows_space = character == " " and not is_generated


def _is_continuation(run: TextBox, character: TextBox) -> bool:
    is_same_line = abs(run.center_y - character.center_y) < run.height / 2
    return is_same_line and -run.height < character.left - run.right < MAX_SPACE_WIDTH * run.height


def _extend_run(run: TextBox, character: TextBox, *, follows_space: bool) -> TextBox:
    has_gap = character.left - run.right > MIN_SPACE_WIDTH * run.height
    separator = " " if follows_space or has_gap else ""
    text = run.text + separator + character.text
    return TextBox(text, run.left, run.top, character.right, run.bottom)
