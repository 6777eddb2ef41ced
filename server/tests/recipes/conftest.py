import pytest

from tests.recipes.api_client import RecipeClient


@pytest.fixture
def recipe_client(client, factory, user):
    """A free user with a stocked pantry."""
    stocked_client = RecipeClient(client, factory, user)
    stocked_client.stock_pantry()
    return stocked_client
