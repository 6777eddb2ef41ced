import re
import unicodedata
from collections import defaultdict
from pathlib import Path

import pytest

from ripely.catalog.foods import load_foods, read_category_foods
from ripely.catalog.units import convert_quantity
from ripely.catalog.vocabulary import Allergen, Category, Language, Location, Unit

PICTURE_DIRECTORY = Path(__file__).parents[3] / "assets" / "pictures"
KATAKANA_TO_HIRAGANA = {code: code - 0x60 for code in range(ord("ァ"), ord("ヶ") + 1)}
NON_VEGETARIAN_ALLERGENS = {
    Allergen.BEEF,
    Allergen.PORK,
    Allergen.CHICKEN,
    Allergen.GELATIN,
    Allergen.FISH,
    Allergen.CRUSTACEAN,
    Allergen.MOLLUSC,
}


def find_food_ids(predicate):
    return [food.id for food in load_foods().values() if predicate(food)]


def normalize_name(name):
    decomposed = unicodedata.normalize("NFKD", name).casefold().translate(KATAKANA_TO_HIRAGANA)
    return re.sub(r"[\u0300-\u036f\s'-]", "", decomposed)


def calculate_atwater_kcal(nutrients):
    return 4 * nutrients.protein_g + 9 * nutrients.fat_g + 4 * nutrients.carbs_g


def test_catalog_has_at_least_500_foods():
    assert len(load_foods()) >= 500


def test_identifiers_are_unique():
    entry_count = sum(len(read_category_foods(category)) for category in Category)

    assert entry_count == len(load_foods())


def test_identifiers_are_snake_case():
    assert find_food_ids(lambda food: not re.fullmatch(r"[a-z]+(_[a-z]+)*", food.id)) == []


@pytest.mark.parametrize("language", Language)
def test_every_food_has_a_name_and_an_alias_list(language):
    assert find_food_ids(lambda food: not food.names.get(language)) == []
    assert find_food_ids(lambda food: language not in food.aliases) == []


@pytest.mark.parametrize("language", Language)
def test_names_and_aliases_are_unique_after_normalization(language):
    food_ids_by_name = defaultdict(list)
    for food in load_foods().values():
        for name in [food.names[language], *food.aliases[language]]:
            food_ids_by_name[normalize_name(name)].append(food.id)

    assert {name: ids for name, ids in food_ids_by_name.items() if len(ids) > 1} == {}


def test_every_picture_exists():
    pictures = {path.stem for path in PICTURE_DIRECTORY.glob("*.webp")}

    assert find_food_ids(lambda food: food.picture not in pictures) == []


def test_picture_index_lists_every_picture_file():
    index = (PICTURE_DIRECTORY / "index.ts").read_text(encoding="utf-8")

    indexed_files = set(re.findall(r"require\('\./(.+)'\)", index))

    assert indexed_files == {path.name for path in PICTURE_DIRECTORY.glob("*.webp")}


def test_default_location_has_a_shelf_life():
    assert find_food_ids(lambda food: food.location not in food.shelf_life_days) == []


def test_freezer_shelf_life_is_at_least_the_fridge_shelf_life():
    def is_shorter_in_freezer(food):
        fridge_days = food.shelf_life_days.get(Location.FRIDGE, 0)
        return food.shelf_life_days.get(Location.FREEZER, fridge_days) < fridge_days

    assert find_food_ids(is_shorter_in_freezer) == []


@pytest.mark.parametrize("category", [Category.MEAT, Category.SEAFOOD])
def test_meat_and_seafood_have_no_pantry_shelf_life(category):
    foods = read_category_foods(category)

    assert [food.id for food in foods if Location.PANTRY in food.shelf_life_days] == []


def test_default_unit_converts_to_grams():
    assert find_food_ids(lambda food: convert_quantity(1, food.unit, Unit.G, food) is None) == []


def test_density_is_plausible():
    assert find_food_ids(lambda food: not 0.05 <= food.grams_per_ml <= 1.5) == []


def test_nutrients_weigh_at_most_100_grams():
    def exceeds_total_weight(food):
        nutrients = food.nutrients
        return nutrients.protein_g + nutrients.fat_g + nutrients.carbs_g + nutrients.salt_g > 101

    assert find_food_ids(exceeds_total_weight) == []


def test_energy_is_consistent_with_macronutrients():
    # Fibre and leavening acids yield less than 4 kcal/g, and alcohol yields energy without being
    # a macronutrient, so the check skips the categories that are rich in them.
    def has_inconsistent_energy(food):
        expected_kcal = pytest.approx(calculate_atwater_kcal(food.nutrients), rel=0.45, abs=25)
        is_checked = food.category not in {Category.SPICES, Category.DRINKS, Category.CONDIMENTS}
        return is_checked and food.nutrients.kcal != expected_kcal

    assert find_food_ids(has_inconsistent_energy) == []


def test_energy_is_at_most_that_of_pure_fat():
    assert find_food_ids(lambda food: food.nutrients.kcal > 902) == []


def test_nutrients_name_their_source_row():
    pattern = re.compile(r"(USDA SR28|MEXT|Ciqual) \d+ \(.+\)")

    assert find_food_ids(lambda food: not pattern.fullmatch(food.nutrients.source)) == []


def test_shelf_life_names_its_source_row_or_is_an_estimate():
    pattern = re.compile(r"estimate|FoodKeeper \d+ \(.+\)(; estimate for .+)?")

    assert find_food_ids(lambda food: not pattern.fullmatch(food.shelf_life_source)) == []


@pytest.mark.parametrize("category", [Category.MEAT, Category.SEAFOOD])
def test_meat_and_seafood_are_not_vegetarian(category):
    assert [food.id for food in read_category_foods(category) if food.is_vegetarian] == []


def test_vegetarian_foods_have_no_meat_or_seafood_allergen():
    def is_contradictory(food):
        return food.is_vegetarian and NON_VEGETARIAN_ALLERGENS.intersection(food.allergens)

    assert find_food_ids(is_contradictory) == []


@pytest.mark.parametrize(
    ("food_id", "expected_allergens"),
    [
        ("soy_sauce", {Allergen.SOY, Allergen.GLUTEN}),
        ("kimchi", {Allergen.FISH, Allergen.CRUSTACEAN}),
        ("dashi", {Allergen.FISH}),
        ("curry_roux", {Allergen.GLUTEN, Allergen.MILK, Allergen.PEANUT, Allergen.PORK}),
        ("worcestershire_sauce", {Allergen.FISH, Allergen.GLUTEN}),
        ("oyster_sauce", {Allergen.MOLLUSC}),
        ("mayonnaise", {Allergen.EGG, Allergen.MUSTARD}),
        ("pesto", {Allergen.MILK, Allergen.TREE_NUT}),
        ("soba_noodle", {Allergen.BUCKWHEAT, Allergen.GLUTEN}),
        ("gummy_candy", {Allergen.GELATIN, Allergen.PORK}),
        ("crab_stick", {Allergen.FISH, Allergen.CRUSTACEAN, Allergen.EGG}),
    ],
)
def test_compound_food_lists_the_allergens_of_its_ingredients(food_id, expected_allergens):
    assert expected_allergens <= set(load_foods()[food_id].allergens)
