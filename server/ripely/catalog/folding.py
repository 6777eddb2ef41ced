"""Normalisation that makes differently printed or misread forms of a name compare equal."""

import re
import unicodedata
from functools import cache
from pathlib import Path

import yaml
from pydantic import TypeAdapter

from ripely.catalog.vocabulary import Language

LEXICON_DIRECTORY = Path(__file__).parent / "lexicon"

_WORD = re.compile(r"\d%|[a-z]+|[ぁ-ゖ][ぁ-ゖー]*|[ァ-ヺ][ァ-ヺー]*|[一-鿿々]+|[가-힣]+")
_CAMEL_CASE_BOUNDARY = re.compile(r"(?<=[a-z]{2})(?=[A-Z][a-z]{2})")
_DIGIT_IN_WORD = re.compile(
    r"(?<=[a-z]{2})[015](?=[a-z])(?![lgpx]\b|[kmc][gl]|[cp][tkc]\b|lb|oz)|(?<=[a-z]{3})0\b"
    r"|(?<=[a-z])0+(?=[a-z])|(?<![\d.,])0(?=[a-z]{2})",
    re.IGNORECASE,
)
_APOSTROPHE_BEFORE_S = re.compile(r"['’](?=s\b)")
_LATIN_ACCENT = re.compile("[\u0300-\u036f]")
# OCR reads the voicing marks of half-width katakana as punctuation.
_MISREAD_VOICING_MARK = re.compile(r"(?<=[カ-トハ-ホウ])(?:[・*°“”\"'`^]| [\u3099\u309a])")
_KATAKANA_LOOKALIKE = re.compile(
    "(?<=[ァ-ヺー])(?!一[番丁])[-一力口二卜夕工才八千比]|[力口二卜夕工才八比](?=[ァ-ヺー])"
)

_DIGITS_TO_LETTERS = str.maketrans("015", "OIS")
_LIGATURES = str.maketrans({"œ": "oe", "æ": "ae"})
_LOOKALIKES_TO_KATAKANA = str.maketrans("-一力口二卜夕工才八千比", "ーーカロニトタエオハチヒ")
KATAKANA_TO_HIRAGANA = {code: code - 0x60 for code in range(ord("ァ"), ord("ヶ") + 1)}
_SIMILAR_KANA = str.maketrans(
    "がぎぐげござじずぜぞだぢづでどばびぶべぼぱぴぷぺぽゔぁぃぅぇぉっゃゅょ",
    "かきくけこさしすせそたちつてとはひふへほはひふへほうあいうえおつやゆよ",
)


def read_word_lists(path: Path) -> dict[str, list[str]]:
    """Parse a YAML mapping of lists. BaseLoader keeps words such as `no` and `on` as strings."""
    content = yaml.load(path.read_bytes(), Loader=yaml.CBaseLoader)
    return TypeAdapter(dict[str, list[str]]).validate_python(content)


def fold_words(text: str, language: Language) -> list[str]:
    """Split `text` at spaces, digits and changes of script into words in a canonical form.

    Case, accents, plurals, abbreviations, character width, the two kana scripts and the variants
    of a Han character are all folded away.
    """
    text = _MISREAD_VOICING_MARK.sub("", unicodedata.normalize("NFKC", text))
    text = _CAMEL_CASE_BOUNDARY.sub(" ", text).casefold().translate(_LIGATURES)
    text = unicodedata.normalize("NFC", _LATIN_ACCENT.sub("", unicodedata.normalize("NFD", text)))
    text = restore_letters(text).lower()
    text = _KATAKANA_LOOKALIKE.sub(lambda match: match[0].translate(_LOOKALIKES_TO_KATAKANA), text)
    text = text.replace("1/2", " demi ") if language is Language.FR else text
    expansions = _load_expansions(language)
    return [
        _fold_word(word)
        for printed_word in _WORD.findall(_APOSTROPHE_BEFORE_S.sub("", text))
        for word in expansions.get(printed_word, printed_word).split()
    ]


def restore_letters(text: str) -> str:
    """Replace the digits that OCR put inside words: "0RGAN1C" becomes "ORGANIC"."""
    return _DIGIT_IN_WORD.sub(lambda match: match[0].translate(_DIGITS_TO_LETTERS), text)


def fold_similar_kana(text: str) -> str:
    """Drop the voicing marks and size of hiragana, which OCR often gets wrong. Keeps the length."""
    return text.translate(_SIMILAR_KANA)


def _fold_word(word: str) -> str:
    if not word.isascii():
        return word.translate(KATAKANA_TO_HIRAGANA).translate(_load_han_variants())
    if len(word) <= 3:
        return word
    word = re.sub(r"(?<=..)ies?$", "y", word)
    return re.sub(r"(?<=.o)es$|(?<=[cs]h)es$|(?<=[^s])s$|(?<=[aeo]u)x$", "", word)


@cache
def _load_expansions(language: Language) -> dict[str, str]:
    """CJK text uses the longer English abbreviations: its "PB" is a private brand."""
    is_latin = language in (Language.EN, Language.FR)
    file_name = f"abbreviations_{language if is_latin else Language.EN}.yaml"
    return {
        short: word
        for word, abbreviations in read_word_lists(LEXICON_DIRECTORY / file_name).items()
        for short in abbreviations
        if is_latin or len(short) > 2
    }


@cache
def _load_han_variants() -> dict[int, str]:
    groups = read_word_lists(LEXICON_DIRECTORY / "han_variants.yaml")["groups"]
    return {ord(variant): group[0] for group in groups for variant in group[1:]}
