"""Splits a printed row into its name, quantity, amount and tax mark."""

import re
import unicodedata
from dataclasses import dataclass

from ripely.catalog.folding import restore_letters
from ripely.catalog.vocabulary import Language
from ripely.recognition.layout import TextRow
from ripely.recognition.receipt.columns import find_factor, infer_quantity, list_merged_cells
from ripely.recognition.receipt.conventions import Conventions
from ripely.recognition.receipt.quantities import (
    MAX_COUNT,
    NUMBER,
    Quantity,
    extract_quantity,
    parse_number,
    read_unit_price,
)
from ripely.recognition.receipt.vocabulary import Meaning, interpret_name

MAX_LINE_LENGTH = 160
# Two spaces separate the boxes of a row, which are its printed columns.
COLUMN_SEPARATOR = "  "
REDUCED_RATE_MARK = "※"

_OCR_REPAIRS = [
    (re.compile(pattern), replacement)
    for pattern, replacement in [
        ("[×✕]", "x"),
        ("[−–—▲△]", "-"),
        (r"\\", "¥"),
        (r"(?<=\d)([.,]) (?=\d{2,3}(?![\dA-Za-z]))", r"\1"),
        (r"\(([$£]?\d+\.\d\d)\)", r"-\1"),
        (r"(?<=\d)€(?=\d\d\b)", ","),
        (r"(?<=\s\d)\?", ""),
        (r"\((?=@)", ""),
        # "@" read as a zero or a letter.
        (r"(?<=[\dgbT]\s)(\s*)[0OQe©®](?=\s*[$£€]\d|\s+\d+[.,]\d\d|\d/\$)", r"\1@"),
        (r"(?<=[^\s\-(@単单])(?=[$£¥₩]\d)", " "),
    ]
]
_MISREAD_YEN_SIGN = re.compile(r"(?<![A-Za-z])[VWY](?=\d[\d.,]+(?![\d.,]*[a-zGLM]))")
# What may follow an amount: a minus sign, a currency, and a tax mark of a few characters.
_SUFFIX = r"(?: ?(?:€|EUR|[$円元원]))?(?P<minus> ?-)?(?P<mark>(?:\s*[^\s/%:]){0,3})\s*$"
_PREFIX = r"(?P<sign>(?<![-\w])- ?)?[$£€¥₩]? ?-?"
_DECIMAL_AMOUNT = re.compile(
    rf"{_PREFIX}(?<![\d.,:/])(?P<number>\d{{0,4}}[.,]\d\d)(?!\d|[.,]\d|(?i: ?[kmc]?[gl])\b)"
    + _SUFFIX
)
_SHORT_DECIMAL_AMOUNT = re.compile(
    rf"{_PREFIX}(?<![^\s¥-])(?P<number>\d{{1,4}}\.\d)(?!\w|\s+\d){_SUFFIX}"
)
_MARKED_WHOLE_AMOUNT = re.compile(
    rf"{_PREFIX}(?<![\d.,:/])(?P<number>\d{{1,3}}[.,]\d{{3}}|(?<=[¥₩$])\d{{1,6}}|\d{{1,6}}(?=[円원]))"
    rf"(?![\d.,]| ?[km]?[gl]){_SUFFIX}"
)
_BARE_WHOLE_AMOUNT = re.compile(
    rf"{_PREFIX}(?<![^\s*-])(?<!\d-)(?P<number>[1-9]\d{{1,4}})(?=$|[\s*※米#外内軽込非A-FT-]){_SUFFIX}"
)
_TRAILING_CELL = re.compile(rf"(?:^|(?<! x)\s)[$£€¥₩@]? ?({NUMBER})(?: ?[€円元원@e]|\s[A-Z])?\s*$")
_PRODUCT_CODE = re.compile(r"[A-Z]?\d{6,}(?:JAN|[A-Z]{1,2}\b)?")
_TRAILING_FLAG = re.compile(r"\s\s(?:[A-Z特]|[BFGHJMNPQRTWX]{2,4})\s*$")
_LEADING_COUNT = re.compile(
    r"^\W*([1-9]\d?)(?:\s*([xX*])\s+|\s+)(?!(?i:ct|pk|oz|lb|pack)\b)(?=[^\W\d])"
)
_LEADING_CODES = re.compile(
    r"^(?:[^\w(\[【]|[外内]税?\d{0,2}(?=[\s\d*])|[軽轻特](?=[\s\d*])|[A-Z]\s+(?=\d{3}|\s|[가-힣])|F(?=[ぁ-鿿])|WT\s"
    r"|\d{3,}(?![\d%gG]|m[lL])|\d{1,2}[.)、](?!\d)|\(\d\)|\d{1,2}(?=\s\s|\s?[*가-힣])|0\d\s)+"
)
_JAPANESE_REDUCED_RATE = re.compile(r"[※*★☆＊◆]|[軽轻]|^[外内]\d?8|8%")
# Words that accompany numbers and do not make a line a product name.
_NUMERIC_WORDS = re.compile(
    r"(?i)\b(?:qty|qt[eé]|quantity|each|ea|net|wt|kg|lbs?|for|at|pcs?|pce|eur|jan|x|unit|price|pu"
    r"|poids|prix|manual|weight|gross|brut|tare|art|plu|upc|sku|ean)\b"
    r"|数量|[単单][価价]|단가|수량|[点個个コ単单円元원개件袋盒瓶包份外内軽特]"
)


@dataclass(frozen=True)
class ReceiptLine:
    text: str
    # Empty on a line that has only codes and numbers.
    name: str
    meaning: Meaning
    confidence: float
    amount: float | None
    quantity: Quantity | None
    unit_price: float | None
    # A bare number beside the name. It is a count only if the receipt has such a column.
    possible_count: int | None
    tax_mark: str
    has_product_code: bool

    @property
    def is_blank(self) -> bool:
        """True for a line that holds only codes or ornaments."""
        return not (self.name or self.quantity or self.unit_price) and self.amount is None


def parse_line(row: TextRow, conventions: Conventions, is_right_aligned: bool) -> ReceiptLine:
    """Parse `row`. A number with no price format is an amount only if `is_right_aligned`."""
    printed_text = unicodedata.normalize("NFKC", COLUMN_SEPARATOR.join(b.text for b in row.boxes))
    text = printed_text = printed_text[:MAX_LINE_LENGTH]
    if conventions.language is Language.JA:
        text = _MISREAD_YEN_SIGN.sub("¥", text)
    for pattern, replacement in _OCR_REPAIRS:
        text = pattern.sub(replacement, text)
    has_decimals = conventions.has_decimal_prices
    unit_price = read_unit_price(text, has_decimals)
    quantity, text = extract_quantity(text, has_decimals)
    text = _drop_stray_columns(text) if has_decimals else text
    amount, tax_mark, possible_count = None, "", None
    if match := _find_amount(text, conventions, is_right_aligned):
        is_negative = match["minus"] or "-" in text[match.start() : match.start("number")]
        amount = parse_number(match["number"], has_decimals) * (-1 if is_negative else 1)
        tax_mark = "".join(match["mark"].split())
        merged_cells = list_merged_cells(text[: match.start()])
        text, cells = _split_trailing_cells(text[: match.start()])
        quantity = (
            quantity
            or infer_quantity(cells, amount, conventions)
            or find_factor(merged_cells, amount, conventions)
        )
        possible_count = next((int(cell) for cell in cells if _is_count(cell)), None)
    text = restore_letters(text)
    if leading_count := _LEADING_COUNT.match(text):
        possible_count = possible_count or int(leading_count[1])
        quantity = quantity or (Quantity(int(leading_count[1])) if leading_count[2] else None)
        text = text[leading_count.end() :]
    if conventions.language is Language.JA:
        margins = text[: _find_name_start(text)] + tax_mark + text.rstrip()[-1:]
        tax_mark = REDUCED_RATE_MARK if _JAPANESE_REDUCED_RATE.search(margins) else tax_mark
    name = _clean_name(text)
    name_boxes = [box for box in row.boxes if re.search(r"[^\W\d]{2}", box.text)] or row.boxes
    return ReceiptLine(
        text=" ".join(printed_text.split()),
        name=name,
        meaning=interpret_name(name, conventions.language) if name else Meaning(),
        confidence=max(name_boxes, key=lambda box: box.width).confidence,
        amount=amount,
        quantity=quantity,
        unit_price=unit_price,
        possible_count=possible_count,
        tax_mark=tax_mark,
        has_product_code=bool(_PRODUCT_CODE.search(printed_text)),
    )


def has_cjk(text: str) -> bool:
    return bool(re.search("[ぁ-鿿가-힣]", text))


def _drop_stray_columns(text: str) -> str:
    """Remove what follows a decimal amount, such as print on another paper beside the receipt."""
    columns = text.split(COLUMN_SEPARATOR)
    for column_count in range(len(columns), 1, -1):
        shortened_text = COLUMN_SEPARATOR.join(columns[:column_count])
        match = _DECIMAL_AMOUNT.search(shortened_text)
        if match and match["number"].strip("0.,") and _clean_name(shortened_text[: match.start()]):
            return shortened_text
    return text


def _find_amount(
    text: str, conventions: Conventions, is_right_aligned: bool
) -> re.Match[str] | None:
    if conventions.has_decimal_prices:
        match = _DECIMAL_AMOUNT.search(text)
        has_short_prices = conventions.language is Language.ZH and is_right_aligned
        return match or (_SHORT_DECIMAL_AMOUNT.search(text) if has_short_prices else None)
    bare_match = _BARE_WHOLE_AMOUNT.search(text) if is_right_aligned else None
    marked_match = _MARKED_WHOLE_AMOUNT.search(text)
    # In "1,200 980" the second number is the amount, and in "1,200 8" it is a tax mark.
    if marked_match and not re.search(r"\d{3}", marked_match["mark"]):
        return marked_match
    if bare_match and (later_match := _BARE_WHOLE_AMOUNT.search(text, bare_match.end("number"))):
        return later_match
    return bare_match


def _split_trailing_cells(text: str) -> tuple[str, list[str]]:
    """Split "MILK 2 1.50" into the name and its numeric cells, from left to right."""
    cells: list[str] = []
    text = _PRODUCT_CODE.sub(" ", text)
    while match := _TRAILING_CELL.search(text):
        cells.insert(0, match[1])
        text = text[: match.start()]
    return text, cells


def _is_count(cell: str) -> bool:
    return cell.isdigit() and 0 < int(cell) <= MAX_COUNT


def _find_name_start(text: str) -> int:
    match = _LEADING_CODES.match(text)
    return match.end() if match else 0


def _clean_name(text: str) -> str:
    text = _TRAILING_FLAG.sub("", _PRODUCT_CODE.sub(" ", text))
    name = " ".join(text[_find_name_start(text) :].split()).rstrip(" .,:;*※#-=_")
    letters = re.findall(r"[^\W\d_]", _NUMERIC_WORDS.sub("", name))
    has_name = len(letters) >= 3 or has_cjk("".join(letters))
    return name if has_name else ""
