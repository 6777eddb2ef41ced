"""Numerals in digits, in English and French words, and in Chinese, Japanese and Korean."""

import re
from collections.abc import Iterator
from functools import lru_cache

import cn2an
import kanjize
from text_to_num import alpha2digit

from ripely.catalog.vocabulary import Language
from ripely.recognition.month_names import MONTH_NAME_PATTERN
from ripely.recognition.voice.lexicon import Meaning, Role

MAX_NUMERAL_WORD_COUNT = 7
CACHED_NUMERAL_COUNT = 1024

DIGIT_PATTERN = re.compile(
    r"(?:(?P<whole>[0-9]{1,12})[ -])?(?P<numerator>[0-9])[/⁄](?P<denominator>[1-9])(?![0-9])"
    r"|(?P<grouped>[1-9][0-9]{0,2}(?:,[0-9]{3}| 000){1,3})(?![0-9])"
    r"|(?P<decimal>[0-9]{1,12}(?:[.,][0-9]+)?|(?<!\S)\.[0-9]+)"
)
# 5:30, 18 h 30, 1/15 or 1/5/2027. A date such as 1/5 cannot be told from a fraction.
TIME_OR_NUMERIC_DATE = r"[0-9]{1,2}(?:/[0-9]{1,2}/[0-9]{2,4}|(?::| ?h ?|/)[0-9]{2})"
# January 15th, 15th of January or le 15 janvier. "Mars 2" and a bare "2 Mars" count Mars bars.
MONTH_FIRST_DATE = rf"(?!mars)(?:{MONTH_NAME_PATTERN}) [0-9]{{1,2}}(?:st|nd|rd|th)?"
DAY_OF_MONTH = r"[0-9]{1,2}(?:st|nd|rd|th)(?: of)?|(?<=\b(?:le|au) )[0-9]{1,2}(?:er)?"
DAY_FIRST_DATE = rf"(?:{DAY_OF_MONTH}) (?:{MONTH_NAME_PATTERN})"
TIME_OR_DATE_PATTERN = re.compile(
    rf"{TIME_OR_NUMERIC_DATE}|(?:{MONTH_FIRST_DATE}|{DAY_FIRST_DATE})(?:,? 20[0-9]{{2}})?\b"
)
LATIN_WORD_PATTERN = re.compile(r"[ -]?[a-zé]+")

SINO_KOREAN_TO_HAN = str.maketrans(
    "영일이삼사오육칠팔구십백천만점분의", "零一二三四五六七八九十百千万点分の"
)
HAN_DIGIT = "[一二两三四五六七八九1-9]"
# The 千 of 千克 (kilogram) belongs to the unit.
HAN_INTEGER = rf"(?:(?:{HAN_DIGIT}?(?:[十百万]|千(?!克)) ?零?){{1,4}}{HAN_DIGIT}?|{HAN_DIGIT}|零)"
HAN_PATTERN = re.compile(
    rf"(?P<integer>{HAN_INTEGER})"
    rf"(?: ?分[の之] ?(?P<numerator>{HAN_DIGIT})"
    rf"| ?点 ?(?P<decimals>(?:{HAN_DIGIT}|零){{1,2}}))?"
)


def find_numeral_offsets(text: str, language: Language) -> set[int]:
    """Return the offsets of `text` at which a numeral may start."""
    if language in (Language.EN, Language.FR):
        return set(range(len(text)))
    han_text = text.translate(SINO_KOREAN_TO_HAN)
    return {match.start() for match in re.finditer(rf"{HAN_DIGIT}|[0零十百千万]", han_text)}


def find_numerals(text: str, offset: int, language: Language) -> Iterator[tuple[int, Meaning]]:
    """Yield the end offset and meaning of each numeral, time or date at `offset` of `text`."""
    if match := TIME_OR_DATE_PATTERN.match(text, offset):
        yield match.end(), Meaning(Role.STOP_WORD)
    if match := DIGIT_PATTERN.match(text, offset):
        yield match.end(), Meaning(Role.NUMBER, parse_digits(match, language))
    if language in (Language.EN, Language.FR):
        yield from find_number_words(text, offset, language)
    else:
        yield from find_han_numerals(text, offset, language)


def parse_digits(match: re.Match[str], language: Language) -> float:
    if match["numerator"]:
        return float(match["whole"] or 0) + int(match["numerator"]) / int(match["denominator"])
    has_decimal_comma = language is Language.FR or not match["grouped"]
    digits = match[0].replace(" ", "")
    if has_decimal_comma and digits.count(",") == 1:
        return float(digits.replace(",", "."))
    return float(digits.replace(",", ""))


def find_number_words(text: str, offset: int, language: Language) -> Iterator[tuple[int, Meaning]]:
    end = offset
    for _ in range(MAX_NUMERAL_WORD_COUNT):
        word = LATIN_WORD_PATTERN.match(text, end)
        if word is None:
            return
        end = word.end()
        words = re.sub(r"^point\b", "zero point", text[offset:end])
        converted = alpha2digit(words, language, threshold=0)
        if not converted[0].isdigit():
            return
        if re.fullmatch(r"[0-9]+([.,][0-9]+)?", converted):
            yield end, Meaning(Role.NUMBER, float(converted.replace(",", ".")))


def find_han_numerals(text: str, offset: int, language: Language) -> Iterator[tuple[int, Meaning]]:
    """Yield a bound number unless it is a fraction: these characters also occur in food names."""
    match = HAN_PATTERN.match(text[offset : offset + 20].translate(SINO_KOREAN_TO_HAN))
    if match is None:
        return
    end = offset + len(match[0].rstrip())
    try:
        integer = parse_han_integer(match["integer"], language)
        if match["numerator"]:
            value = parse_han_integer(match["numerator"], language) / integer
            yield end, Meaning(Role.NUMBER, value)
            return
        digits = "".join(
            str(parse_han_integer(digit, language)) for digit in match["decimals"] or ""
        )
    # cn2an raises KeyError for some mixtures of digits and characters.
    except (KeyError, ValueError, ZeroDivisionError):
        return
    yield end, Meaning(Role.BOUND_NUMBER, float(f"{integer}.{digits}"))


@lru_cache(CACHED_NUMERAL_COUNT)
def parse_han_integer(numeral: str, language: Language) -> int:
    """Parse by the language's own rules: 二百五 is 250 in Chinese and 205 in Japanese."""
    numeral = numeral.replace(" ", "")
    if language is Language.ZH:
        return int(cn2an.cn2an(numeral, "smart"))
    return int(kanjize.kanji2number(numeral))
