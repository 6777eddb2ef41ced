"""Detects a receipt's language and price format, which may differ from the user's."""

import re
import unicodedata
from collections.abc import Sequence
from dataclasses import dataclass

from ripely.catalog.vocabulary import Language
from ripely.recognition.layout import TextRow

MIN_SCRIPT_CHARACTER_COUNT = 5

_SCRIPTS = {
    Language.KO: re.compile("[가-힣]"),
    Language.JA: re.compile("[ぁ-ゖァ-ヺ]"),
    Language.ZH: re.compile("[一-鿿]"),
}
_FRENCH_SIGNS = re.compile(
    r"\d,\d\d\b|\b(?:merci|tva|ttc|tps|tvq|caisse|payer|esp[eè]ces|rendu|bancaire|votre|vous"
    r"|montant|articles?|rabais|[eé]picerie|l[eé]gumes?|laitiers|viandes?|sous|de|du|au|et)\b"
)
_ENGLISH_SIGNS = re.compile(
    r"[$£]\d|\b(?:thank|you|your|tax|vat|gst|subtotal|change|cash|card|balance|items?|store|the"
    r"|for|and|of|lb)\b"
)
_DECIMAL_PRICE = re.compile(r"(?<![\d.,])\d+[.,](?:\d\d(?![\d.,]| ?%)|\d$)")
_JIN_COLUMN_TITLE = re.compile(r"(?:单价|[重数]量)\W*元?\W*斤")
_WHOLE_PRICE = re.compile(r"(?:[¥₩ ]\d{2,4}|\d[.,]\d{3})\D{0,3}$")


@dataclass(frozen=True)
class Conventions:
    language: Language
    has_decimal_prices: bool
    # The column titles give weights in 斤, which is half a kilogram.
    weighs_in_jin: bool = False


def detect_conventions(rows: Sequence[TextRow], default_language: Language) -> Conventions:
    lines = [unicodedata.normalize("NFKC", row.text).casefold() for row in rows]
    language = _detect_language("\n".join(lines), default_language)
    decimal_count = sum(bool(_DECIMAL_PRICE.search(line)) for line in lines)
    whole_count = sum(bool(_WHOLE_PRICE.search(line)) for line in lines)
    if language in (Language.JA, Language.KO):
        return Conventions(language, decimal_count > whole_count)
    weighs_in_jin = any(_JIN_COLUMN_TITLE.search(line) for line in lines)
    # Telephone and card numbers look like whole prices, so two decimal prices are sufficient.
    return Conventions(language, decimal_count >= min(2, whole_count), weighs_in_jin)


def _detect_language(text: str, default_language: Language) -> Language:
    counts = {language: len(script.findall(text)) for language, script in _SCRIPTS.items()}
    # Japanese mixes kana with Han characters, and OCR misreads a few of any script.
    min_count = max(MIN_SCRIPT_CHARACTER_COUNT, sum(counts.values()) / 10)
    for language, count in counts.items():
        if count >= min_count:
            return language
    french_lead = len(_FRENCH_SIGNS.findall(text)) - len(_ENGLISH_SIGNS.findall(text))
    if french_lead == 0:
        return default_language
    return Language.FR if french_lead > 0 else Language.EN
