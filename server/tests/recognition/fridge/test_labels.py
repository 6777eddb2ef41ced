from ripely.catalog.vocabulary import Language
from ripely.recognition.fridge.labels import match_labels
from ripely.recognition.layout import TextBox


def stack_lines(*texts, left=0, top=0, height=20, confidence=1.0):
    return [
        TextBox(
            text, left, top + index * height, left + 100, top + (index + 1) * height, confidence
        )
        for index, text in enumerate(texts)
    ]


def match_food_ids(boxes, language=Language.EN):
    return [match.food.id for match in match_labels(boxes, language)]


def test_labels_side_by_side_are_separate_foods():
    boxes = stack_lines("MILK") + stack_lines("BUTTER", left=300)

    assert match_food_ids(boxes) == ["milk", "butter"]


def test_the_lines_of_one_label_name_one_food():
    assert match_food_ids(stack_lines("ORANGE", "JUICE")) == ["orange_juice"]


def test_a_brand_above_the_name_does_not_hide_the_food():
    assert match_food_ids(stack_lines("HILLCREST FARMS", "Since 1924", "HUMMUS")) == ["hummus"]


def test_a_japanese_label_is_matched():
    assert match_food_ids(stack_lines("納豆"), Language.JA) == ["natto"]


def test_a_name_that_curves_out_of_sight_is_matched():
    assert match_food_ids(stack_lines("YONNAISE")) == ["mayonnaise"]


def test_part_of_a_fruit_name_is_ignored():
    assert match_food_ids(stack_lines("STRAWBE")) == []


def test_an_ingredient_list_is_ignored():
    boxes = stack_lines("Ingredients", "water", "sugar", "salt", "vinegar", "garlic", "onions")

    assert match_food_ids(boxes) == []


def test_small_print_is_ignored():
    boxes = stack_lines("ZORBLEX", height=60) + stack_lines("milk", top=60, height=10)

    assert match_food_ids(boxes) == []


def test_text_read_with_low_confidence_is_ignored():
    assert match_food_ids(stack_lines("MILK", confidence=0.4)) == []
