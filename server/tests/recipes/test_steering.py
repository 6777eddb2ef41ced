import pytest

from ripely.recipes.nutrition import Nutrition
from ripely.recipes.steering import create_nutrient_notes, select_steering_rules


@pytest.mark.parametrize(
    ("values", "expected_nutrients"),
    [
        ({}, []),
        ({"systolic": 129, "diastolic": 84, "ldl": None, "hdl": 200}, []),
        ({"systolic": 130}, ["salt"]),
        ({"diastolic": 85}, ["salt"]),
        ({"fasting_glucose": 100}, ["carbs"]),
        ({"hba1c": 5.7}, ["carbs"]),
        ({"ldl": 130}, ["fat"]),
        ({"systolic": 150, "triglycerides": 150}, ["salt", "fat"]),
    ],
)
def test_value_at_a_threshold_limits_its_nutrient(values, expected_nutrients):
    assert [rule.nutrient for rule in select_steering_rules(values)] == expected_nutrients


@pytest.mark.parametrize(("salt_g", "meets_target"), [(1.5, True), (1.6, False)])
def test_note_claims_the_target_only_when_the_recipe_meets_it(salt_g, meets_target):
    nutrition = Nutrition(kcal=300, protein_g=10, fat_g=10, carbs_g=10, salt_g=salt_g)

    [note] = create_nutrient_notes(nutrition, select_steering_rules({"systolic": 150}))

    assert (note.grams, note.meets_target) == (salt_g, meets_target)
