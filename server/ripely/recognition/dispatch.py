"""Runs the reader for a kind of input. Importing this module loads no OCR library."""

from enum import StrEnum, auto

from ripely.catalog.vocabulary import Language
from ripely.recognition.checkup.measures import CheckupReading
from ripely.recognition.drafts import RecognitionResult
from ripely.recognition.model_server import ModelServer


class ScanKind(StrEnum):
    RECEIPT = auto()
    FRIDGE = auto()
    VOICE = auto()
    CHECKUP = auto()


def recognize_content(
    kind: ScanKind, content: bytes, language: Language, model_server: ModelServer | None
) -> RecognitionResult | CheckupReading:
    """Recognize a file, or a UTF-8 transcript. Only a fridge photo reaches `model_server`."""
    match kind:
        case ScanKind.RECEIPT:
            from ripely.recognition.receipt.reader import recognize_receipt

            return recognize_receipt(content, language)
        case ScanKind.FRIDGE:
            from ripely.recognition.fridge.reader import recognize_fridge

            return recognize_fridge(content, language, model_server)
        case ScanKind.VOICE:
            from ripely.recognition.voice.parser import parse_transcript

            return parse_transcript(content.decode("utf-8-sig"), language)
        case ScanKind.CHECKUP:
            from ripely.recognition.checkup.reader import recognize_checkup

            return recognize_checkup(content, language)
