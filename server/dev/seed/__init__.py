"""Sample data for development, with dates relative to today."""

from sqlmodel import select

from dev.seed.checkups import seed_checkups
from dev.seed.households import seed_households
from dev.seed.products import seed_products
from dev.seed.recipes import seed_recipes
from dev.seed.users import seed_users
from ripely.accounts.models import User
from ripely.core.resources import Resources, open_transaction


def seed_database(resources: Resources) -> None:
    """Fill an empty database. One that has users is left as it is."""
    with open_transaction(resources) as session:
        if session.exec(select(User.id).limit(1)).first() is not None:
            return
        users = seed_users(session)
        seed_households(session, users)
        seed_products(session)
        seed_checkups(session, users)
        seed_recipes(session, users)
