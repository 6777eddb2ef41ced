from importlib import import_module

from sqlalchemy import MetaData
from sqlmodel import SQLModel

FEATURES = [
    "accounts",
    "checkups",
    "families",
    "pantries",
    "products",
    "recipes",
    "scans",
    "shopping_lists",
    "subscriptions",
    "sync",
]


def load_metadata() -> MetaData:
    """Return the schema with the tables of every feature."""
    for feature in FEATURES:
        import_module(f"ripely.{feature}.models")
    return SQLModel.metadata
