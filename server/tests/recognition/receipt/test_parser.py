"""Receipt layouts as text. Two spaces separate columns, and `|` right-aligns the rest of a line."""

import re
from datetime import date

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from ripely.catalog.vocabulary import Language
from ripely.recognition.layout import TextBox, TextRow
from ripely.recognition.receipt.parser import parse_receipt
from tests.support import FUZZ_DEADLINE

PAGE_WIDTH = 80
JAPANESE_HEADER = "いらっしゃいませ\n"
FRAGMENTS = [
    *"0123456789.,-@x*/%$€¥() |\n", "  ", "MILK", "TOTAL", "CASH", "kg", "lb", "QTY", "FOR", "ea",
    "2.49", "0.00", "1,980", "0.000", "牛乳", "たまごパック", "点", "個", "斤",
    "우유두부양파", "合计", "LAIT", "12/31/26", "年", "月", "令和",
]  # fmt: skip


def create_rows(text):
    rows = []
    for top, line in enumerate(text.splitlines()):
        left_text, _, right_text = line.partition("|")
        boxes = [
            TextBox(cell, right - len(cell), top, right, top + 1)
            for part, right in ((left_text, len(left_text)), (right_text, PAGE_WIDTH))
            for cell in re.split(r"\s{2,}", part.strip())
            if cell
        ]
        if boxes:
            rows.append(TextRow(tuple(boxes)))
    return rows


def parse_text(text, language=Language.EN):
    return parse_receipt(create_rows(text), language, date(2026, 7, 20))


def list_food_ids(text):
    return [draft.food_id for draft in parse_text(text).draft_items]


def list_quantities(text):
    return [(draft.quantity, draft.unit) for draft in parse_text(text).draft_items]


def list_counts(text):
    return [draft.quantity for draft in parse_text(text).draft_items]


@pytest.mark.parametrize(
    "line",
    [
        "MILK|2.49",
        "MILK 007874237003 F|2.49 N",
        "E  435259 MILK|$2.49 FT",
        "MILK 505478112345|£2.49D",
        "*LAIT|2,49 EUR A",
        "LAIT|2€49",
        "MILK|2.49 A  print on another paper",
        JAPANESE_HEADER + "外8  1004 牛乳|¥249外",
        JAPANESE_HEADER + "000221*牛乳¥1,249",
        JAPANESE_HEADER + "牛乳|249※",
        JAPANESE_HEADER + "牛乳V249外",
        "상품명 단가 수량 금액\n001 우유\n8801114111154|2,490  1  2,490",
        "品名 数量 单价 金额\n1.牛奶|1  12.9  12.9",
    ],
)
def test_separates_the_name_from_codes_prices_and_tax_marks(line):
    (draft,) = parse_text(line).draft_items

    assert draft.source_text in {"MILK", "LAIT", "牛乳", "우유", "牛奶"}


@pytest.mark.parametrize(
    ("text", "expected_quantity"),
    [
        ("BANANAS\n0.822 kg NET @ $6.00/kg|4.93", (0.822, "kg")),
        ("BANANAS|4.93\n0.822 kg @ 6.00/kg", (0.822, "kg")),
        ("BANANAS\n2.21 1b @ 1 lb /0.44|0.97 N", (2.21, "lb")),
        ("1.52 lb @ 0.99 /lb\nWT BANANAS|1.50 F", (1.52, "lb")),
        ("BANANAS|5.32\n1.78 lb @ $2.99/lb\nTare Weight 0.01 lb", (1.78, "lb")),
        ("BANANE|1,86€\n0,936kg x 1,99€/kg", (0.936, "kg")),
        ("LYCHEES\n1,250g @ 1.20/100g|15.00", (1250, "g")),
        ("品名 数量 单价 金额\n香蕉|7.96  0.52  4.14", (0.52, "kg")),
        ("品名 单价(元/斤) 重量(斤) 金额\n香蕉|3.50  0.80  2.80", (0.4, "kg")),
        ("品名 数量 单价 金额\n香蕉\n2100345 0.4109.96|4.1", (0.41, "kg")),
        ("OKRA|1.25  2.99  3.74", (1.25, "lb")),
        ("BANANE\n0,630 kg Brut\n0,010 kg Tare\n0,620 kg Net @ 4,39 $/kg|2,72", (0.62, "kg")),
        (JAPANESE_HEADER + "豚ひき肉\n312g 100g当り 128円|399", (312, "g")),
        ("品名 数量 单价 金额\n香蕉  5.98*1.204|7.20", (1.204, "kg")),
    ],
)
def test_reads_a_weight(text, expected_quantity):
    assert list_quantities(text) == [expected_quantity]


@pytest.mark.parametrize(
    "text",
    [
        "TOFU\n3 @ $1.50 ea|4.50",
        "TOFU\nQty 3 0 $1.50 each|4.50",
        "TOFU|4.50\n3EA @ 1.50/EA",
        "TOFU\n3 AT 1 FOR 1.50|4.50",
        "TOFU 3/$4.00|4.00",
        "TOFU\n3 Ea. @  1/  1.50|4.50",
        "TOFU|4.50\n($1.50 each)",
        "TOFU\n054100931-130\n3 @ 1.50|4.50",
        "3 x TOFU|4.50",
        "3 QTY TOFU|4.50",
        "TOFU|3*1,50  4,50",
        "TOFU|1,50  3  4,50 A",
        JAPANESE_HEADER + "豆腐\n3コX単88|¥264",
        JAPANESE_HEADER + "豆腐\n¥88X 3点|¥264",
        JAPANESE_HEADER + "豆腐|264※\n(3個 X 単88)",
        JAPANESE_HEADER + "豆腐\n33X単88|¥264",
        "상품명 단가 수량 금액\n두부|1,900  3  5,700",
        "상품명 단가 수량 금액\n두부\n88011141,9003|5,700",
        "品名 数量 单价 金额\n豆腐|3  3.5  10.5",
    ],
)
def test_reads_a_multi_buy(text):
    assert list_counts(text) == [3]


def test_derives_a_count_that_ocr_missed_from_the_unit_price():
    assert list_counts("상품명 단가 수량 금액\n두부|1,900  5,700") == [3]


def test_a_multi_buy_line_joins_the_neighbor_whose_amount_it_explains():
    assert list_counts("MILK|1.99\n2 @ 1.00\nTOFU|2.00") == [1, 2]


def test_reads_a_column_of_bare_counts():
    assert list_counts("2  TOFU|3.00\n1  MILK|1.45\n3  BUTTER|6.00") == [2, 1, 3]


def test_line_numbers_are_not_counts():
    assert list_counts("1  TOFU|3.00\n2  MILK|1.45\n3  BUTTER|6.00") == [1, 1, 1]


@pytest.mark.parametrize("name", ["COLA 6X33CL", "COLA 2X50", "COLA 1.25L", "COLA 6 X 250ml"])
def test_a_package_size_is_not_a_multi_buy(name):
    assert list_counts(f"{name}|4.20") == [1]


@pytest.mark.parametrize(
    ("text", "expected_quantity"),
    [
        ("EGGS 12PK\n2 @ 3.00|6.00", (24, "piece")),
        ("EGGS 1 DOZ|3.00", (12, "piece")),
        ("EGGS DOZEN|3.00", (12, "piece")),
        ("EGGS 2 DOZ|5.00", (24, "piece")),
        ("EGGS 1.5 DOZ|4.00", (18, "piece")),
        ("EGGS 1/2 DOZ|2.00", (6, "piece")),
        ("EGGS HALF DOZEN|2.00", (6, "piece")),
        ("EGGS GRADE A 12 DOZEN|3.00", (12, "piece")),
        ("EGGS|3.00", (1, "pack")),
        ("CABBAGE|1.20", (1, "piece")),
        ("MILK|1.20", (1, "bottle")),
        ("MUSSELS 1,000G|6.50", (1000, "g")),
        ("MUSSELS .75KG|6.50", (0.75, "kg")),
        ("MUSSELS FRZ.2KG|6.50", (2, "kg")),
        ("WATER 1,500L|0.60", (1.5, "l")),
    ],
)
def test_counts_packages_in_the_unit_of_the_food(text, expected_quantity):
    assert list_quantities(text) == [expected_quantity]


@pytest.mark.parametrize(
    "line",
    [
        "MILK OFFER|-0.50",
        "2040329 /401150|0.50-",
        "MILK SAVINGS|0.50",
        "Prime|($0.50)",
        "Reg|2.99",
        "BOTTLE DEPOSIT\n2 @ 0.10|0.20",
        "DAIRY",
    ],
)
def test_discounts_deposits_and_headings_are_not_purchases(line):
    result = parse_text(f"MILK|2.49\n{line}\nTOFU|1.50")

    assert [(draft.food_id, draft.quantity) for draft in result.draft_items] == [
        ("milk", 1),
        ("tofu", 1),
    ]


@pytest.mark.parametrize("name", ["EGGS", "VOID EGGS", "EGGS REFUND"])
def test_a_voided_line_cancels_its_purchase(name):
    assert list_food_ids(f"MILK|2.49\nEGGS|1.88\n{name}|1.88-") == ["milk"]


@pytest.mark.parametrize("name", ["COUPON EGGS", "EGGS BOGO", "EGGS FREE"])
def test_a_discount_of_the_whole_price_keeps_its_purchase(name):
    assert list_food_ids(f"MILK|2.49\nEGGS|1.88\n{name}|-1.88") == ["milk", "egg"]


def test_a_repeated_line_gives_one_draft_each():
    assert list_food_ids("MILK|2.49\nMILK|2.49") == ["milk", "milk"]


def test_ignores_the_header():
    header = "オレンジマート\n東京都港区芝|105\n2026年7月17日 18:02\n"

    assert list_food_ids(header + "キャベツ|158") == ["cabbage"]


def test_ignores_everything_after_the_payment():
    assert list_food_ids("MILK|2.49\nTOTAL|2.49\nVISA|2.49\nTRY OUR COFFEE|1.99") == ["milk"]


def test_purchases_continue_after_a_subtotal():
    assert list_food_ids("MILK|2.49\nSUBTOTAL|2.49\nTOFU|1.50\nTOTAL|3.99") == ["milk", "tofu"]


def test_recognizes_a_misread_total_by_its_amount():
    assert list_food_ids("MILK|2.49\nTOFU|1.50\nIOIRL|3.99") == ["milk", "tofu"]


def test_recognizes_a_misread_subtotal_by_its_closeness_to_the_total():
    assert list_food_ids("MILK|2.49\nTOFU|1.58\nSUB7O7|3.99\nTOTAL|4.31") == ["milk", "tofu"]


def test_keeps_a_product_that_costs_as_much_as_those_above_it():
    result = parse_text("MILK|1.00\nTOFU|1.00\nZORBLAX|2.00\nQUUXO|3.00\nTOTAL|7.00")

    assert [draft.name for draft in result.draft_items] == ["Milk", "Tofu", "ZORBLAX", "QUUXO"]


def test_a_product_may_have_total_in_its_name():
    assert list_food_ids("MILK|2.49\nFAGE TOTAL 0%|1.50") == ["milk", "greek_yogurt"]


def test_joins_a_wrapped_name():
    result = parse_text("MILK|2.49\nHILLSIDE FREE RANGE\nEGGS|3.99")

    assert result.draft_items[1].source_text == "HILLSIDE FREE RANGE EGGS"


@pytest.mark.parametrize(
    "text",
    [
        "GINGER|3.14\n有機生薑\nGARLIC|2.68\n袋裝蒜頭",
        "有機生薑\nGINGER\n1  $3.14|$3.14\nGARLIC\n袋裝蒜頭\n1  $2.68|$2.68",
    ],
)
def test_a_bilingual_name_is_one_purchase(text):
    assert list_food_ids(text) == ["ginger", "garlic"]


def test_keeps_a_food_whose_price_was_not_read():
    assert list_food_ids("MILK|2.49\nSPINACH\nTOFU|1.50\nTOTAL|6.78") == ["milk", "spinach", "tofu"]


def test_keeps_a_partly_known_name_whose_price_was_not_read():
    assert list_food_ids("MILK|2.49\nZORBLAX FARM TOFU\nTOTAL|6.78") == ["milk", "tofu"]


@pytest.mark.parametrize(
    "name", ["PAPER TOWELS", "LEMON DISH SOAP", "CAT FOOD CHICKEN", "COLGATE TOTAL", "BAG"]
)
def test_non_food_is_a_skipped_line(name):
    assert parse_text(f"MILK|2.49\n{name}|3.00").skipped_lines == [name]


@pytest.mark.parametrize(
    "name", ["SALAD BAG", "SPONGE CAKE", "POLISH SAUSAGE", "HOT DOGS", "CHICKEN SKEWERS"]
)
def test_a_food_with_a_household_word_in_its_name_is_a_draft(name):
    assert len(parse_text(f"{name}|3.00").draft_items) == 1


def test_an_unknown_product_in_a_household_department_is_skipped():
    assert parse_text("MILK|2.49\nHOUSEHOLD\nZORBLAX|3.00").skipped_lines == ["ZORBLAX"]


def test_an_unknown_product_taxed_like_the_non_food_is_skipped():
    result = parse_text("MILK|2.49 A\nTOFU|1.50 A\nSHAMPOO|3.00 B\nZORBLAX|5.00 B\nQUUXO|1.00 A")

    assert result.skipped_lines == ["SHAMPOO", "ZORBLAX"]


def test_an_unknown_product_at_the_price_of_a_bag_is_skipped():
    assert parse_text(JAPANESE_HEADER + "牛乳|¥249\n以袋|¥5").skipped_lines == ["以袋"]


def test_an_unknown_product_keeps_its_printed_name():
    (draft,) = parse_text("ZORBLAX 200G|3.00").draft_items

    assert (draft.name, draft.food_id) == ("ZORBLAX 200G", None)


def test_names_a_draft_in_the_language_of_the_user():
    (draft,) = parse_text("RAISIN BLANC|2,49 €\nMERCI", Language.JA).draft_items

    assert (draft.food_id, draft.name) == ("grape", "ぶどう")


def test_confidence_falls_from_exact_to_guessed_to_unknown_names():
    exact, guessed, unknown = parse_text("SPINACH|1.00\nSPINAGH|2.00\nZORBLAX|4.00").draft_items

    assert exact.confidence > guessed.confidence > unknown.confidence


def test_returns_the_purchase_date():
    assert parse_text("MILK|2.49\nTOTAL|2.49\n07/17/26 18:02").purchase_date == date(2026, 7, 17)


@settings(max_examples=300, derandomize=True, deadline=FUZZ_DEADLINE, database=None)
@given(
    st.lists(st.sampled_from(FRAGMENTS) | st.text(max_size=3), min_size=5, max_size=60),
    st.sampled_from(Language),
)
def test_any_text_gives_drafts_that_can_be_saved(fragments, language):
    result = parse_text("".join(fragments), language)

    assert all(draft.name.strip() and 0 < draft.quantity <= 1e6 for draft in result.draft_items)
