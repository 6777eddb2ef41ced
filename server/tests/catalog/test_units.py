import pytest

from ripely.catalog.foods import load_foods
from ripely.catalog.units import convert_quantity
from ripely.catalog.vocabulary import Unit


@pytest.mark.parametrize(
    ("quantity", "from_unit", "to_unit", "expected"),
    [
        (500, Unit.G, Unit.KG, 0.5),
        (1, Unit.LB, Unit.OZ, 16),
        (2, Unit.LB, Unit.G, 907.18474),
        (1.5, Unit.L, Unit.ML, 1500),
        (3, Unit.JAR, Unit.JAR, 3),
        (0, Unit.KG, Unit.G, 0),
    ],
)
def test_converts_within_a_dimension_without_a_food(quantity, from_unit, to_unit, expected):
    assert convert_quantity(quantity, from_unit, to_unit, None) == pytest.approx(expected)


@pytest.mark.parametrize(
    ("food_id", "quantity", "from_unit", "to_unit", "expected"),
    [
        ("egg", 3, Unit.PIECE, Unit.G, 150),
        ("egg", 1, Unit.PACK, Unit.PIECE, 10),
        ("onion", 0.3, Unit.KG, Unit.PIECE, 2),
        ("milk", 250, Unit.ML, Unit.BOTTLE, 0.25),
        ("olive_oil", 1, Unit.L, Unit.G, 920),
    ],
)
def test_converts_through_the_weights_of_a_food(food_id, quantity, from_unit, to_unit, expected):
    food = load_foods()[food_id]

    assert convert_quantity(quantity, from_unit, to_unit, food) == pytest.approx(expected)


@pytest.mark.parametrize(
    ("from_unit", "to_unit"), [(Unit.G, Unit.ML), (Unit.PIECE, Unit.G), (Unit.PACK, Unit.BOX)]
)
def test_returns_none_across_dimensions_without_a_food(from_unit, to_unit):
    assert convert_quantity(1, from_unit, to_unit, None) is None


@pytest.mark.parametrize(("from_unit", "to_unit"), [(Unit.LOAF, Unit.G), (Unit.G, Unit.LOAF)])
def test_returns_none_for_a_unit_without_a_weight(from_unit, to_unit):
    assert convert_quantity(1, from_unit, to_unit, load_foods()["egg"]) is None
