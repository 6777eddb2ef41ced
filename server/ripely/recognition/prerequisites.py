"""The start-up check for the system packages that OCR needs."""

import importlib

import pytesseract


def find_missing_prerequisites() -> list[str]:
    """Return one line per missing system part, naming the Debian package that provides it."""
    problems = []
    try:
        importlib.import_module("cv2")
    except ImportError as error:
        problems.append(f"OpenCV cannot load ({error}): install libgl1 and libglib2.0-0")
    try:
        if "kor" not in pytesseract.get_languages():
            problems.append("Tesseract has no Korean language data: install tesseract-ocr-kor")
    except pytesseract.TesseractNotFoundError:
        problems.append("tesseract is not on PATH: install tesseract-ocr and tesseract-ocr-kor")
    return problems
