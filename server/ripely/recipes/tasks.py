from uuid import UUID

from ripely.accounts.models import User
from ripely.core.resources import Resources, open_transaction
from ripely.core.tasks import TaskDefinition
from ripely.recipes.generation import generate_recipes
from ripely.recipes.models import RecipeRunState
from ripely.recipes.preferences import load_cooking_context
from ripely.recipes.runs import GENERATE_TASK, RUN_TIMEOUT, complete_run, lock_run
from ripely.recognition.model_server import create_model_server


def generate_candidates(resources: Resources, user_id: str, run_id: str) -> None:
    """Complete a run with the model server's recipes. No transaction spans the request."""
    with open_transaction(resources) as session:
        run = lock_run(session, user_id=UUID(user_id), run_id=UUID(run_id))
        if run is None or run.state is not RecipeRunState.PROCESSING:
            return
        user = session.get_one(User, run.user_id)
        context = load_cooking_context(session, user=user, today=run.today)

    settings = resources.settings
    model_server = create_model_server(settings.model_server_url, settings.model_server_model)
    recipes = generate_recipes(model_server, context, user.language) if model_server else []

    with open_transaction(resources) as session:
        run = lock_run(session, user_id=user.id, run_id=run.id)
        if run is not None and run.state is RecipeRunState.PROCESSING:
            complete_run(session, user=user, run=run, generated_recipes=recipes)


TASKS = [TaskDefinition(GENERATE_TASK, generate_candidates, timeout_seconds=RUN_TIMEOUT.seconds)]
