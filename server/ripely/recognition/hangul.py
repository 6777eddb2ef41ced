"""Korean text recognition with Tesseract, because the bundled models have no Hangul."""

import os
from collections.abc import Sequence
from pathlib import Path
from tempfile import TemporaryDirectory

import cv2
import pytesseract

LINE_HEIGHT = 48


def read_hangul_lines(crops: Sequence[cv2.typing.MatLike]) -> list[tuple[str, float]]:
    """Return the text and confidence of each single-line image, from one Tesseract process."""
    os.environ["OMP_THREAD_LIMIT"] = "1"
    pages = []
    for crop in crops:
        scale = LINE_HEIGHT / crop.shape[0]
        gray = cv2.cvtColor(crop, cv2.COLOR_BGR2GRAY)
        pages.append(cv2.resize(gray, None, fx=scale, fy=scale, interpolation=cv2.INTER_CUBIC))
    with TemporaryDirectory() as directory:
        path = str(Path(directory) / "lines.tiff")
        cv2.imwritemulti(path, pages)
        table = pytesseract.image_to_data(path, "kor", "--psm 13", output_type="dict")
    words: list[list[tuple[str, float]]] = [[] for _ in crops]
    for page_number, text, score in zip(
        table["page_num"], table["text"], table["conf"], strict=True
    ):
        if text.strip():
            words[page_number - 1].append((text, score / 100))
    return [
        (" ".join(text for text, _ in line), sum(score for _, score in line) / max(len(line), 1))
        for line in words
    ]
