import pytest

from tests.recipes.api_client import RecipeClient


@pytest.fixture
def cook(client, factory, user):
    """A free user with a stocked pantry."""
    recipe_client = RecipeClient(client, factory, user)
    recipe_client.stock_pantry()
    return recipe_client
