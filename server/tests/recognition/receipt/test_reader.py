"""Receipts through real OCR."""

from io import BytesIO

import pytest
from PIL import Image

from dev.samples.receipts import OUTPUT_DIRECTORY, THREE_ITEM_RECEIPT
from dev.samples.rendering import encode_jpeg, load_font, render_receipt, simulate_photo
from ripely.catalog.vocabulary import Language
from ripely.recognition.receipt.reader import recognize_receipt

THREE_FOOD_IDS = ["milk", "egg", "spinach"]
SAMPLE_FOOD_IDS = {
    Language.EN: ["milk", "banana", "chicken_breast", "greek_yogurt", "spinach", "sourdough_bread"],
    Language.FR: [
        "low_fat_milk",
        "tomato",
        "yogurt",
        "chicken_breast",
        "emmental_cheese",
        "baguette",
    ],
    Language.JA: ["milk", "cabbage", "pork_belly", "silken_tofu", "egg", "carrot"],
    Language.ZH: ["milk", "tomato", "egg", "pork_belly", "silken_tofu"],
    Language.KO: ["milk", "tofu", "onion", "pork_belly", "banana"],
}


def read_sample(name):
    return (OUTPUT_DIRECTORY / f"receipt-{name}.jpg").read_bytes()


def recognize_food_ids(content, language=Language.EN):
    return [draft.food_id for draft in recognize_receipt(content, language).draft_items]


@pytest.mark.parametrize("language", Language)
def test_reads_the_sample_of_each_language(language):
    assert recognize_food_ids(read_sample(language), language) == SAMPLE_FOOD_IDS[language]


def test_reads_korean_for_a_user_of_another_language():
    assert recognize_food_ids(read_sample("ko"), Language.FR) == SAMPLE_FOOD_IDS[Language.KO]


def test_reading_korean_needs_no_temporary_file(monkeypatch, tmp_path):
    monkeypatch.setattr("tempfile.tempdir", str(tmp_path / "missing"))

    assert recognize_food_ids(read_sample("ko"), Language.KO) == SAMPLE_FOOD_IDS[Language.KO]


def test_reads_english_for_a_korean_user():
    assert recognize_food_ids(read_sample("three-items"), Language.KO) == THREE_FOOD_IDS


@pytest.mark.parametrize("angle", [-25, 90, 180])
def test_reads_a_turned_receipt(angle):
    photo = simulate_photo(render_receipt(THREE_ITEM_RECEIPT, load_font(Language.EN)), angle)

    assert recognize_food_ids(encode_jpeg(photo)) == THREE_FOOD_IDS


def test_reads_a_dithered_scan():
    buffer = BytesIO()
    render_receipt(THREE_ITEM_RECEIPT, load_font(Language.EN)).convert("1").save(buffer, "PNG")

    assert recognize_food_ids(buffer.getvalue()) == THREE_FOOD_IDS


def test_reads_a_scanned_pdf():
    buffer = BytesIO()
    render_receipt(THREE_ITEM_RECEIPT, load_font(Language.EN)).save(buffer, "PDF")

    assert recognize_food_ids(buffer.getvalue()) == THREE_FOOD_IDS


@pytest.mark.parametrize("size", [(1, 1), (6000, 2), (640, 480)])
def test_a_blank_image_gives_no_drafts(size):
    assert recognize_food_ids(encode_jpeg(Image.new("RGB", size, "white"))) == []
