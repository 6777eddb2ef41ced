from sqlmodel import Session

from dev.seed.users import SeedUsers
from ripely.core.resources import Resources


def seed_checkups(session: Session, resources: Resources, users: SeedUsers) -> None:
    """Add sample checkups."""
