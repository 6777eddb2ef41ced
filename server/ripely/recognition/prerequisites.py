"""The start-up check for the system packages that OCR needs."""

import subprocess


def find_missing_prerequisites() -> list[str]:
    """Return one line per missing system part, naming the Debian package that provides it."""
    try:
        process = subprocess.run(["tesseract", "--list-langs"], capture_output=True, check=False)
    except FileNotFoundError:
        return ["tesseract is not on PATH: install tesseract-ocr and tesseract-ocr-kor"]
    if b"kor" not in process.stdout.splitlines():
        return ["Tesseract has no Korean language data: install tesseract-ocr-kor"]
    return []
