"""Reads a health checkup report from a photo or a PDF."""

from ripely.catalog.vocabulary import Language
from ripely.recognition.checkup.lines import build_line
from ripely.recognition.checkup.measures import CheckupReading
from ripely.recognition.checkup.report import parse_report
from ripely.recognition.local_date import get_latest_local_date
from ripely.recognition.ocr import read_document


def recognize_checkup(content: bytes, language: Language) -> CheckupReading:
    """Return this visit's date and values, or raise UnreadableFileError."""
    lines = [build_line(row.boxes) for rows in read_document(content, language) for row in rows]
    return parse_report(lines, latest_date=get_latest_local_date())
