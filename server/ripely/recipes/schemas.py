from datetime import date
from uuid import UUID

from pydantic import Field, field_validator

from ripely.catalog.foods import load_foods
from ripely.catalog.vocabulary import Allergen, Unit
from ripely.core.schemas import Identifier, RequestModel, ResponseModel
from ripely.recipes.library import DishType, RecipeUnit
from ripely.recipes.models import RecipeRunState
from ripely.recipes.steering import LimitedNutrient


class RecipeIngredient(ResponseModel):
    """The amount is for the recipe's own servings; the pantry covers `stockedServings`."""

    food_id: str
    name: str
    picture: str
    quantity: float
    unit: RecipeUnit
    stocked_servings: int
    is_in_pantry: bool
    is_assumed: bool
    is_optional: bool
    is_expiring: bool
    is_avoided: bool


class RecipeNutrition(ResponseModel):
    """Per serving."""

    kcal: float
    protein_g: float
    fat_g: float
    carbs_g: float
    salt_g: float


class HealthNote(ResponseModel):
    nutrient: LimitedNutrient
    grams: float
    target_grams: float
    meets_target: bool


class Recipe(ResponseModel):
    id: str
    title: str
    picture: str
    dish_type: DishType
    minutes: int
    servings: int
    max_servings: int
    ingredients: list[RecipeIngredient]
    main_food_pictures: list[str]
    steps: list[str]
    nutrition: RecipeNutrition
    health_notes: list[HealthNote]
    is_generated: bool


class RecipeCollection(ResponseModel):
    """Each ID names an entry of `recipes`."""

    recipes: list[Recipe]
    suggested_ids: list[str]
    saved_ids: list[str]
    tonight_id: str | None


class SavedStateInput(RequestModel):
    is_saved: bool


class RecipeRunInput(RequestModel):
    today: date


class RecipeRun(ResponseModel):
    id: UUID
    state: RecipeRunState


class ProposedDeduction(ResponseModel):
    """`quantity` is null when the amount used cannot be converted to the item's `unit`."""

    item_id: UUID
    quantity: float | None
    unit: Unit


class ProposedPurchase(ResponseModel):
    food_id: str
    name: str
    quantity: float | None
    unit: Unit | None


class FoodsToAvoid(ResponseModel):
    allergens: list[Allergen]
    is_vegetarian: bool
    food_ids: list[str]


class FoodsToAvoidInput(RequestModel):
    allergens: list[Allergen] = Field(max_length=len(Allergen))
    is_vegetarian: bool
    food_ids: list[Identifier] = Field(max_length=1000)

    @field_validator("food_ids")
    @classmethod
    def refuse_unknown_foods(cls, food_ids: list[str]) -> list[str]:
        if not load_foods().keys() >= set(food_ids):
            raise ValueError("foodIds must contain only catalog IDs")
        return food_ids
