import hashlib
from functools import cache

from pydantic import TypeAdapter

from ripely.catalog.foods import load_foods
from ripely.catalog.schemas import Catalog, CatalogFood


@cache
def load_catalog() -> Catalog:
    """Return the catalog. Its version is a digest of its content."""
    foods = [CatalogFood.model_validate(food) for food in load_foods().values()]
    digest = hashlib.sha256(TypeAdapter(list[CatalogFood]).dump_json(foods))
    return Catalog(version=digest.hexdigest()[:16], foods=foods)
