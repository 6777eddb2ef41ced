from urllib.parse import quote

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from ripely.products.barcodes import MAX_BARCODE_LENGTH, parse_barcode
from ripely.products.models import ProductRow
from tests.support import FUZZ_DEADLINE, get_error

MILK_BARCODE = "4901234567894"
GS1_CODE = "019402888703402331030012241526020510160126"


def get_product(client, user, code):
    return client.get(f"/products/{quote(code, safe='')}", headers=user.headers)


@pytest.fixture
def milk(factory):
    factory.save_rows(
        ProductRow(barcode=MILK_BARCODE, name="Milk 1L", names_by_language={"ja": "牛乳"})
    )


def test_hit_names_the_product_its_food_and_its_location(client, user, milk):
    assert get_product(client, user, MILK_BARCODE).json() == {
        "barcode": MILK_BARCODE,
        "name": "Milk 1L",
        "brand": None,
        "foodId": "milk",
        "quantity": 1,
        "unit": "pack",
        "location": "fridge",
        "expiryDate": None,
        "source": "open_food_facts",
    }


def test_name_is_in_the_users_language(client, factory, milk):
    user = factory.create_user(language="ja")

    assert get_product(client, user, MILK_BARCODE).json()["name"] == "牛乳"


def test_category_decides_the_food_before_the_name(client, user, factory):
    factory.save_rows(
        ProductRow(barcode=MILK_BARCODE, name="Strawberry Dream", categories=["yogurts"])
    )

    assert get_product(client, user, MILK_BARCODE).json()["foodId"] == "yogurt"


@pytest.mark.parametrize("code", ["4909999999998", "4901234567895", "not a barcode"])
def test_unknown_code_is_not_found(client, user, milk, code):
    assert get_error(get_product(client, user, code)) == (404, "not_found")


@pytest.mark.parametrize(
    "code",
    [
        "697929110035",
        "0697929110035",
        " 6 97929 11003 5 ",
        "６９７９２９１１００３５",
        "]C10100697929110035",
        "https://id.gs1.org/01/00697929110035",
    ],
)
def test_every_form_of_a_gtin_is_one_product(client, user, factory, code):
    factory.save_rows(ProductRow(barcode="697929110035", name="Peanut butter"))

    assert get_product(client, user, code).json()["barcode"] == "697929110035"


def test_upc_e_is_expanded():
    assert parse_barcode("04252614").barcode == "042100005264"


def test_gs1_code_gives_gtin_weight_and_date(client, user):
    assert client.get(f"/barcodes/{GS1_CODE}", headers=user.headers).json() == {
        "barcode": "94028887034023",
        "quantity": 1.224,
        "unit": "kg",
        "expiryDate": "2026-02-05",
    }


def test_gs1_weight_and_date_override_the_products(client, user, factory):
    factory.save_rows(ProductRow(barcode="94028887034023", name="Chicken thighs"))

    body = get_product(client, user, GS1_CODE).json()

    assert (body["quantity"], body["unit"], body["expiryDate"]) == (1.224, "kg", "2026-02-05")


@pytest.mark.parametrize(
    ("saved_code", "scanned_code"), [("0697929110035", "697929110035"), ("SHOP-17", "SHOP-17")]
)
def test_pantry_gets_back_the_name_that_it_gave(client, factory, saved_code, scanned_code):
    family = factory.create_family()
    factory.create_pantry_item(family.owner, name="Market honey", barcode=saved_code)

    body = get_product(client, family.members[0], scanned_code).json()

    assert (body["name"], body["source"]) == ("Market honey", "pantry")


def test_another_pantry_does_not_see_the_name(client, user, factory):
    factory.create_pantry_item(factory.create_user(), name="Market honey", barcode=MILK_BARCODE)

    assert get_error(get_product(client, user, MILK_BARCODE)) == (404, "not_found")


def test_pantrys_name_wins_but_not_its_remaining_quantity(client, user, factory, milk):
    factory.create_pantry_item(
        user, name="Our milk", barcode=MILK_BARCODE, quantity=0, unit="ml", status="used"
    )

    body = get_product(client, user, MILK_BARCODE).json()

    assert (body["name"], body["quantity"], body["unit"]) == ("Our milk", 1, "pack")


FRAGMENTS = st.sampled_from(
    ["0100697929110035", "3103", "17", "15", "]C1", "\x1d", "https://a.b/", "/01/", "?", "http://["]
)


@settings(max_examples=500, derandomize=True, deadline=FUZZ_DEADLINE)
@given(st.lists(FRAGMENTS | st.text("0123456789", max_size=8) | st.text(max_size=3)).map("".join))
def test_any_code_parses_to_a_storable_barcode(code):
    assert len(parse_barcode(code).barcode) <= MAX_BARCODE_LENGTH
