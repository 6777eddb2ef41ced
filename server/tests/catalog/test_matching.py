import pytest

from ripely.catalog.folding import LEXICON_DIRECTORY, read_word_lists
from ripely.catalog.foods import load_foods
from ripely.catalog.matching import match_food
from ripely.catalog.vocabulary import Language


def find_food_id(text, language):
    match = match_food(text, Language(language))
    return match and match.food.id


@pytest.mark.parametrize(
    ("text", "language", "expected_id"),
    [
        ("ＭＩＬＫ", "en", "milk"),
        ("tomatoes", "en", "tomato"),
        ("CREME FRAICHE", "fr", "creme_fraiche"),
        ("OEUFS", "fr", "egg"),
        ("ｷｬﾍﾞﾂ", "ja", "cabbage"),
        ("タマゴ", "ja", "egg"),
        ("雞蛋", "zh", "egg"),
        ("방울 토마토", "ko", "cherry_tomato"),
    ],
)
def test_other_forms_of_a_name_match_exactly(text, language, expected_id):
    match = match_food(text, Language(language))

    assert (match.food.id, match.score) == (expected_id, 1)


@pytest.mark.parametrize(
    ("text", "language", "expected_id"),
    [
        ("BNLS CHKN BRST", "en", "chicken_breast"),
        ("ONIONS RED", "en", "red_onion"),
        ("CAULIFLO", "en", "cauliflower"),
        ("WHOLEMILK", "en", "milk"),
        ("PDT CHARLOTTE", "fr", "potato"),
        ("LAIT 1/2 ECR", "fr", "low_fat_milk"),
        ("国産ブロッコ", "ja", "broccoli"),
    ],
)
def test_shortened_and_reordered_names_match(text, language, expected_id):
    assert find_food_id(text, language) == expected_id


@pytest.mark.parametrize(
    ("text", "language", "expected_id"),
    [
        ("0NI0NS", "en", "onion"),
        ("SPINAGH", "en", "spinach"),
        ("ヨ-ク・ルト", "ja", "yogurt"),
        ("バセリ", "ja", "parsley"),
        ("바나니", "ko", "banana"),
    ],
)
def test_misread_names_match(text, language, expected_id):
    assert find_food_id(text, language) == expected_id


@pytest.mark.parametrize(
    ("text", "language", "expected_id"),
    [
        ("SALTED PEANUT BUTTER", "en", "peanut_butter"),
        ("CINNAMON BAGELS", "en", "bagel"),
        ("PIZZA THIN CRUST BEEF", "en", "pizza"),
        ("CHIPS AU FROMAGE", "fr", "potato_chip"),
        ("いちごジャム", "ja", "jam"),
        ("乐事黄瓜味", "zh", "potato_chip"),
        ("CHOBANI STRAWBERRY", "en", "greek_yogurt"),
        ("DORITOS NACHO CHEESE", "en", "tortilla_chip"),
        ("PEACHES IN JUICE", "en", "peach"),
    ],
)
def test_the_product_wins_over_its_flavor(text, language, expected_id):
    assert find_food_id(text, language) == expected_id


@pytest.mark.parametrize(
    ("text", "expected_id"), [("AMORA FINE 265G", "mustard"), ("AMORA KETCHUP", "ketchup")]
)
def test_a_brand_of_several_foods_counts_only_when_no_food_is_named(text, expected_id):
    assert find_food_id(text, "fr") == expected_id


def test_the_numeral_one_after_katakana_is_not_a_long_vowel_mark():
    assert find_food_id("キリン一番搾り", "ja") == "beer"


def test_a_short_english_abbreviation_is_not_expanded_in_korean():
    assert find_food_id("PB)우유", "ko") == "milk"


@pytest.mark.parametrize(("language", "expected_id"), [("en", "raisin"), ("fr", "grape")])
def test_the_preferred_language_settles_a_shared_word(language, expected_id):
    assert find_food_id("raisin", language) == expected_id


def test_a_name_in_another_language_matches():
    assert find_food_id("牛乳", "fr") == "milk"


@pytest.mark.parametrize("text", ["", "123", "XQZT", "pain relief", "organic", "タイムセール"])
def test_text_that_names_no_food_has_no_match(text):
    assert find_food_id(text, "en") is None


def test_unexplained_words_lower_the_score():
    described = match_food("organic milk", Language.EN)
    unexplained = match_food("zorblax milk", Language.EN)

    assert 1 > described.score > unexplained.score


def test_name_of_only_connecting_words_is_no_exact_match():
    assert match_food("la d a l", Language.EN).score < 1


@pytest.mark.parametrize("language", Language)
def test_every_catalog_name_matches_a_food_exactly(language):
    matches = {
        food.id: match_food(food.names[language], language) for food in load_foods().values()
    }

    assert [food_id for food_id, match in matches.items() if not match or match.score < 1] == []


@pytest.mark.parametrize(
    "path",
    [*LEXICON_DIRECTORY.glob("products_*.yaml"), *LEXICON_DIRECTORY.glob("brands_*.yaml")],
    ids=lambda path: path.name,
)
def test_every_product_and_brand_names_a_catalog_food(path):
    assert read_word_lists(path).keys() <= load_foods().keys()
