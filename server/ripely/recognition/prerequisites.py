"""The start-up check for the system packages that OCR needs."""

import pytesseract


def find_missing_prerequisites() -> list[str]:
    """Return one line per missing system part, naming the Debian package that provides it."""
    try:
        languages = pytesseract.get_languages()
    except pytesseract.TesseractNotFoundError:
        return ["tesseract is not on PATH: install tesseract-ocr and tesseract-ocr-kor"]
    if "kor" not in languages:
        return ["Tesseract has no Korean language data: install tesseract-ocr-kor"]
    return []
