import json
from datetime import timedelta

import pytest
import time_machine

from ripely.core.clock import get_current_time
from ripely.recipes.runs import RUN_TIMEOUT
from tests.model_server_stand_in import encode_completion, serve_model_reply
from tests.recipes.builders import TODAY, build_generated_recipe

with_failing_server = pytest.mark.parametrize("model_server", [500], indirect=True)


@pytest.fixture
def model_server(request):
    body = encode_completion({"recipes": [build_generated_recipe()]})
    with serve_model_reply(body, status=getattr(request, "param", 200)) as server:
        yield server


@pytest.fixture
def settings(settings, model_server):
    return settings.model_copy(update={"model_server_url": model_server.url})


def get_generated_titles(recipe_client):
    return [
        recipe["title"]
        for recipe in recipe_client.get_collection()["recipes"]
        if recipe["isGenerated"]
    ]


def test_generated_recipe_is_ranked_with_the_library(recipe_client, run_tasks):
    recipe_client.stock_pantry(["rhubarb"], expiryDate=TODAY.isoformat())
    recipe_client.start_run()

    run_tasks()

    assert get_generated_titles(recipe_client) == ["Eggs with rhubarb"]


def test_generated_recipe_with_an_avoided_food_is_not_suggested(recipe_client, run_tasks):
    recipe_client.stock_pantry(["rhubarb"], expiryDate=TODAY.isoformat())
    recipe_client.set_foods_to_avoid(allergens=["egg"])
    recipe_client.start_run()

    run_tasks()

    assert get_generated_titles(recipe_client) == []


@with_failing_server
def test_library_answers_when_the_model_server_fails(recipe_client, run_tasks):
    recipe_client.start_run()

    run_tasks()

    assert len(recipe_client.get_collection()["suggestedIds"]) == 5


def test_library_answers_when_the_task_never_runs(recipe_client):
    run_id = recipe_client.start_run().json()["id"]

    with time_machine.travel(get_current_time() + RUN_TIMEOUT + timedelta(seconds=1)):
        response = recipe_client.send_request("GET", f"/recipe-runs/{run_id}")

    assert response.json()["state"] == "ready"


def test_repeated_request_returns_the_pending_run(recipe_client):
    first_run = recipe_client.start_run().json()

    assert recipe_client.start_run().json() == {"id": first_run["id"], "state": "processing"}


def test_redelivered_task_is_counted_once(recipe_client, task_queue, run_tasks):
    recipe_client.start_run()
    task_queue.tasks.append(task_queue.tasks[-1])

    run_tasks()

    assert recipe_client.get_runs_left() == 2


def test_checkup_does_not_change_the_request(recipe_client, factory, user, model_server, run_tasks):
    factory.set_plan(user, "premium")
    recipe_client.start_run()
    run_tasks()
    recipe_client.add_checkup(systolic=171, diastolic=103)
    recipe_client.start_run()

    run_tasks()

    request_before, request_after = map(json.dumps, model_server.requests)
    assert request_after == request_before
