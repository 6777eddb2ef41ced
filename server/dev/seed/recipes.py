from sqlmodel import Session

from dev.seed.users import SeedUsers
from ripely.accounts.models import User
from ripely.core.clock import get_current_time
from ripely.recipes.runs import start_run
from ripely.recipes.service import get_collection, set_saved_state

SAVED_RECIPE_COUNT = 2


def seed_recipes(session: Session, users: SeedUsers) -> None:
    """Run real suggestions on the seeded pantries. The free user has two runs left."""
    for user in (users.owner, users.premium, users.free):
        _suggest_and_save(session, user)


def _suggest_and_save(session: Session, user: User) -> None:
    today = get_current_time().date()
    start_run(session, user=user, today=today, has_model_server=False)
    suggested_ids = get_collection(session, user=user, today=today).suggested_ids
    for recipe_id in suggested_ids[-SAVED_RECIPE_COUNT:]:
        set_saved_state(session, user_id=user.id, recipe_id=recipe_id, is_saved=True)
