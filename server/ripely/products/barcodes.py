"""Reads what scanners report: EAN, UPC, GS1 element strings and GS1 Digital Link addresses."""

import re
import unicodedata

import biip

from ripely.catalog.vocabulary import Unit
from ripely.products.schemas import BarcodeContents

GTIN_LENGTHS = (8, 12, 13, 14)
MAX_BARCODE_LENGTH = 80
# GS1 application identifiers. The fourth digit of a measure places its decimal point.
UNITS_BY_IDENTIFIER_PREFIX = {"310": Unit.KG, "320": Unit.LB, "357": Unit.OZ, "315": Unit.L}
# Use by, best before and sell by, in order of preference.
DATE_IDENTIFIERS = ("17", "15", "16")


def parse_barcode(code: str) -> BarcodeContents:
    """Read `code`. One that holds no GTIN, such as a shop's own label, is kept as it is."""
    code = unicodedata.normalize("NFKC", code).strip()
    is_typed_number = re.fullmatch(r"[0-9 -]+", code)
    try:
        result = biip.parse(re.sub("[ -]", "", code) if is_typed_number else code)
    except ValueError:
        # biip lets urlsplit's error through for a malformed address.
        result = None
    if result is None or result.gtin is None:
        return BarcodeContents(barcode=code[:MAX_BARCODE_LENGTH])

    contents = BarcodeContents(barcode=normalize_gtin(result.gtin.value))
    message = result.gs1_digital_link_uri or result.gs1_message
    elements = {element.ai.ai: element for element in message.element_strings} if message else {}
    # The digits of a plain GTIN can also spell a valid element string.
    if "01" not in elements:
        return contents
    for identifier, element in elements.items():
        if element.decimal and (unit := UNITS_BY_IDENTIFIER_PREFIX.get(identifier[:3])):
            contents.quantity, contents.unit = float(element.decimal), unit
    dates = (elements[identifier].date for identifier in DATE_IDENTIFIERS if identifier in elements)
    contents.expiry_date = next(dates, None)
    return contents


def normalize_gtin(gtin: str) -> str:
    """Return the shortest form of `gtin`, which is the one printed under the bars."""
    return list_equivalent_codes(gtin)[0]


def list_equivalent_codes(barcode: str) -> list[str]:
    """Return a GTIN at each length that it can be padded to, and any other code unchanged."""
    if not barcode.isdecimal() or len(barcode) not in GTIN_LENGTHS:
        return [barcode]
    digits = barcode.lstrip("0")
    return [digits.zfill(length) for length in GTIN_LENGTHS if length >= len(digits)]
