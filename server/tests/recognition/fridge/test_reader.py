import base64
from io import BytesIO
from pathlib import Path

import pytest
from PIL import ExifTags, Image

from ripely.catalog.foods import load_foods
from ripely.catalog.vocabulary import Language
from ripely.recognition.drafts import DraftItem
from ripely.recognition.errors import UnreadableFileError
from ripely.recognition.fridge import reader
from ripely.recognition.fridge.classifier import load_heads
from ripely.recognition.fridge.model_prompt import MAX_ITEM_COUNT
from ripely.recognition.fridge.reader import recognize_fridge
from ripely.recognition.model_server import MAX_REPLY_BYTES, ModelServer
from tests.model_server_stand_in import encode_completion, serve_model_reply

SAMPLE_PATH = Path(__file__).parents[4] / "dev" / "samples" / "fridge.jpg"
MILK_ITEM = {"name": "Milk", "quantity": 2, "unit": "bottle"}
BUILT_IN_DRAFT = DraftItem(
    name="Eggs", food_id="egg", source_text="", quantity=1, unit="piece", confidence=0.5
)


def create_blank_photo(**save_options):
    buffer = BytesIO()
    Image.new("RGB", (600, 800), "whitesmoke").save(buffer, "JPEG", **save_options)
    return buffer.getvalue()


def recognize_with_server(server, content=None, timeout_seconds=30):
    model_server = ModelServer(server.url, "test-model", timeout_seconds)
    return recognize_fridge(content or create_blank_photo(), Language.EN, model_server).draft_items


@pytest.fixture(scope="module")
def sample_drafts():
    result = recognize_fridge(SAMPLE_PATH.read_bytes(), Language.FR, None)
    return {draft.food_id: draft for draft in result.draft_items}


@pytest.fixture
def stub_built_in_models(monkeypatch):
    monkeypatch.setattr(reader, "detect_drafts", lambda image, language: [BUILT_IN_DRAFT])


def test_finds_packaged_foods_by_their_labels(sample_drafts):
    assert {"milk", "orange_juice", "butter"} <= sample_drafts.keys()


def test_finds_loose_produce(sample_drafts):
    assert {"orange", "apple"} <= sample_drafts.keys()


def test_names_drafts_in_the_profile_language(sample_drafts):
    assert sample_drafts["butter"].name == "Beurre"


def test_a_blank_photo_gives_no_drafts():
    assert recognize_fridge(create_blank_photo(), Language.EN, None).draft_items == []


def test_every_classifier_label_is_a_catalog_food():
    food_ids = {food_id for head in load_heads() for food_id in head.food_ids.values()}

    assert food_ids <= load_foods().keys()


def test_refuses_a_file_that_is_not_an_image():
    with pytest.raises(UnreadableFileError):
        recognize_fridge(b"not an image", Language.EN, None)


def test_matches_the_model_server_items_to_the_catalog():
    other_item = {"name": "Injera", "quantity": 1, "unit": "pack"}

    with serve_model_reply(encode_completion({"items": [MILK_ITEM, other_item]})) as server:
        drafts = recognize_with_server(server)

    assert [(draft.name, draft.food_id, draft.quantity, draft.unit) for draft in drafts] == [
        ("Milk", "milk", 2, "bottle"),
        ("Injera", None, 1, "pack"),
    ]


def test_sends_no_metadata_to_the_model_server():
    exif = Image.Exif()
    exif[ExifTags.Base.Make] = "Private"
    photo = create_blank_photo(exif=exif, comment="Private", xmp=b"Private")

    with serve_model_reply(encode_completion({"items": []})) as server:
        recognize_with_server(server, photo)

    data_url = server.requests[0]["body"]["messages"][0]["content"][1]["image_url"]["url"]
    assert b"Private" not in base64.b64decode(data_url.split(",")[1])


@pytest.mark.usefixtures("stub_built_in_models")
@pytest.mark.parametrize(
    "content",
    [
        pytest.param("I see milk.", id="not JSON"),
        pytest.param({"items": [MILK_ITEM | {"quantity": -1}]}, id="negative quantity"),
        pytest.param({"items": [MILK_ITEM | {"unit": "splash"}]}, id="unknown unit"),
        pytest.param({"items": [MILK_ITEM | {"name": "Mi\0lk"}]}, id="control character"),
        pytest.param({"items": [MILK_ITEM] * (MAX_ITEM_COUNT + 1)}, id="too many items"),
        pytest.param({"items": [], "padding": "x" * MAX_REPLY_BYTES}, id="oversized"),
    ],
)
def test_falls_back_to_the_built_in_models_on_a_bad_reply(content):
    with serve_model_reply(encode_completion(content)) as server:
        assert recognize_with_server(server) == [BUILT_IN_DRAFT]


@pytest.mark.usefixtures("stub_built_in_models")
def test_falls_back_to_the_built_in_models_on_a_timeout():
    body = encode_completion({"items": [MILK_ITEM]})

    with serve_model_reply(body, byte_delay_seconds=60) as server:
        assert recognize_with_server(server, timeout_seconds=0.2) == [BUILT_IN_DRAFT]
