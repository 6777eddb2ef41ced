import gzip
import json

import pytest
from sqlmodel import select
from typer.testing import CliRunner

from ripely.cli import app
from ripely.products.models import ProductRow
from ripely.products.open_food_facts import MAX_LINE_BYTES, parse_line


def encode_row(**overrides):
    row = {"code": "0697929110035", "product_name": "Yaourt nature", **overrides}
    return json.dumps(row).encode() + b"\n"


@pytest.fixture
def import_file(tmp_path, database_url, resources):
    def import_file(content, name="products.jsonl"):
        path = tmp_path / name
        path.write_bytes(content)
        arguments = ["import-products", str(path)]
        return CliRunner().invoke(app, arguments, env={"DATABASE_URL": database_url})

    return import_file


def test_row_keeps_what_a_lookup_needs():
    line = encode_row(
        product_name_en=" Plain\x00  yogurt ",
        product_name_ja="",
        brands="Ferme, Groupe",
        categories_tags=["en:dairies", "en:yogurts", "fr:yaourts-fermiers"],
        quantity="8 x 125 g",
        product_quantity=1000,
    )

    assert parse_line(line) == {
        "barcode": "697929110035",
        "name": "Yaourt nature",
        "names_by_language": {"en": "Plain yogurt"},
        "brand": "Ferme",
        "categories": ["yogurts", "dairies"],
        "quantity": 1000,
        "unit": "g",
    }


@pytest.mark.parametrize(
    ("label", "amount", "expected"),
    [("1 Liter", "1000", (1000, "ml")), ("6 eggs", "0", (1, "pack")), ("1 g", "x", (1, "pack"))],
)
def test_net_contents_default_to_one_pack(label, amount, expected):
    product = parse_line(encode_row(quantity=label, product_quantity=amount))

    assert (product["quantity"], product["unit"]) == expected


def test_bad_rows_are_skipped_and_counted(import_file):
    bad_rows = [
        b"{broken\n",
        b"\xff\n",
        b"[]\n",
        encode_row(code="123"),
        encode_row(code="²" * 8),
        encode_row(product_name=" "),
        encode_row(notes="x" * MAX_LINE_BYTES),
    ]

    result = import_file(b"".join([*bad_rows, b"\n", encode_row()]))

    assert result.stdout == "Imported 1 products; skipped 7 rows.\n"


def test_second_import_updates_the_product(import_file, session):
    import_file(encode_row())

    import_file(gzip.compress(encode_row() + encode_row(product_name="New")), "products.jsonl.gz")

    assert session.exec(select(ProductRow.name)).all() == ["New"]


def test_truncated_gzip_file_is_reported(import_file):
    result = import_file(gzip.compress(encode_row())[:-12], "products.jsonl.gz")

    assert result.exit_code == 1
    assert "is not a complete gzip file" in result.stderr
