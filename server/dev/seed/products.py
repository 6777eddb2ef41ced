from sqlmodel import Session

from dev.seed.users import SeedUsers
from ripely.core.resources import Resources


def seed_products(session: Session, resources: Resources, users: SeedUsers) -> None:
    """Add sample products."""
