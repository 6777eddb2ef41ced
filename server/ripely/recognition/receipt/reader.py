"""The entry point of receipt recognition."""

from itertools import chain, islice

from ripely.catalog.vocabulary import Language
from ripely.recognition.drafts import RecognitionResult
from ripely.recognition.local_date import get_latest_local_date
from ripely.recognition.ocr import read_document
from ripely.recognition.receipt.parser import parse_receipt

MAX_RECEIPT_PAGE_COUNT = 5
MAX_ROW_COUNT = 600


def recognize_receipt(content: bytes, language: Language) -> RecognitionResult:
    """Read a JPEG, PNG or PDF receipt and name its drafts in `language`.

    Raises UnreadableFileError if `content` cannot be opened.
    """
    pages = islice(read_document(content, language), MAX_RECEIPT_PAGE_COUNT)
    rows = list(islice(chain.from_iterable(pages), MAX_ROW_COUNT))
    return parse_receipt(rows, language, get_latest_local_date())
