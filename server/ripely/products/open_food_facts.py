"""Imports the JSONL export of Open Food Facts in constant memory."""

import re
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from gzip import GzipFile
from typing import IO, Any

from biip import ParseError
from biip.gtin import Gtin
from pydantic import BaseModel, ConfigDict, ValidationError
from sqlalchemy import Engine
from sqlalchemy.dialects.postgresql import insert

from ripely.catalog.vocabulary import Language, Unit
from ripely.core.schemas import MAX_NAME_LENGTH, MAX_QUANTITY, UNSTORABLE_CHARACTER
from ripely.products.barcodes import normalize_gtin
from ripely.products.models import ProductRow

BATCH_SIZE = 2000
MAX_LINE_BYTES = 8 * 1024 * 1024
MAX_CATEGORY_COUNT = 3

_VOLUME = re.compile(r"\d\s*(?:[mcd]?l\b|lit|fl)", re.IGNORECASE)
_MASS = re.compile(r"\d\s*(?:k?gr?\b|gram|oz|lb)", re.IGNORECASE)

ProductValues = dict[str, Any]


class ExportRow(BaseModel):
    """The fields that are used, out of several hundred."""

    model_config = ConfigDict(coerce_numbers_to_str=True)

    code: str
    product_name: str | None = None
    product_name_ja: str | None = None
    product_name_en: str | None = None
    product_name_zh: str | None = None
    product_name_fr: str | None = None
    product_name_ko: str | None = None
    brands: str | None = None
    categories_tags: list[str] | None = None
    # The label's text, and its total in grams or millilitres.
    quantity: str | None = None
    product_quantity: str | None = None


@dataclass
class ImportCounts:
    imported_count: int = 0
    skipped_count: int = 0


def read_lines(stream: IO[bytes] | GzipFile) -> Iterator[bytes]:
    """Yield the non-blank lines, each cut to MAX_LINE_BYTES."""
    while line := stream.readline(MAX_LINE_BYTES):
        remainder = line
        while remainder and not remainder.endswith(b"\n"):
            remainder = stream.readline(MAX_LINE_BYTES)
        if not line.isspace():
            yield line


def import_lines(engine: Engine, lines: Iterable[bytes]) -> ImportCounts:
    """Insert or replace a product for each line. Each batch is its own transaction."""
    counts = ImportCounts()
    batch: dict[str, ProductValues] = {}
    for line in lines:
        product = parse_line(line)
        if product is None:
            counts.skipped_count += 1
            continue
        counts.imported_count += 1
        batch[product["barcode"]] = product
        if len(batch) == BATCH_SIZE:
            _write_batch(engine, list(batch.values()))
            batch.clear()
    if batch:
        _write_batch(engine, list(batch.values()))
    return counts


def parse_line(line: bytes) -> ProductValues | None:
    """Return the columns of a product, or None without valid JSON, a valid GTIN and a name."""
    try:
        row = ExportRow.model_validate_json(line)
        barcode = normalize_gtin(Gtin.parse(row.code).value)
    except (ValidationError, ParseError):
        return None
    names = {
        language.value: name
        for language in Language
        if (name := _clean_text(getattr(row, f"product_name_{language}")))
    }
    name = _clean_text(row.product_name) or next(iter(names.values()), "")
    if not name:
        return None
    english_tags = [tag for tag in reversed(row.categories_tags or []) if tag.startswith("en:")]
    quantity, unit = _read_net_contents(row)
    return {
        "barcode": barcode,
        "name": name,
        "names_by_language": {key: value for key, value in names.items() if value != name},
        "brand": _clean_text((row.brands or "").split(",")[0]) or None,
        "categories": [
            _clean_text(tag.removeprefix("en:").replace("-", " "))
            for tag in english_tags[:MAX_CATEGORY_COUNT]
        ],
        "quantity": quantity,
        "unit": unit,
    }


def _clean_text(text: str | None) -> str:
    return " ".join(UNSTORABLE_CHARACTER.sub("", text or "").split())[:MAX_NAME_LENGTH]


def _read_net_contents(row: ExportRow) -> tuple[float, Unit]:
    label = row.quantity or ""
    unit = Unit.ML if _VOLUME.search(label) else Unit.G if _MASS.search(label) else None
    is_number = re.fullmatch(r"[0-9]+(\.[0-9]+)?", row.product_quantity or "")
    amount = round(float(is_number.group()), 1) if is_number else 0
    return (amount, unit) if unit and 0 < amount <= MAX_QUANTITY else (1, Unit.PACK)


def _write_batch(engine: Engine, products: list[ProductValues]) -> None:
    statement = insert(ProductRow)
    with engine.begin() as connection:
        connection.execute(
            statement.on_conflict_do_update(index_elements=["barcode"], set_=statement.excluded),
            products,
        )
