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


def get_generated_titles(cook):
    return [recipe["title"] for recipe in cook.get_collection()["recipes"] if recipe["isGenerated"]]


def test_generated_recipe_is_ranked_with_the_library(cook, run_tasks):
    cook.stock_pantry(["rhubarb"], expiryDate=TODAY.isoformat())
    cook.start_run()

    run_tasks()

    assert get_generated_titles(cook) == ["Eggs with rhubarb"]


def test_generated_recipe_with_an_avoided_food_is_not_suggested(cook, run_tasks):
    cook.stock_pantry(["rhubarb"], expiryDate=TODAY.isoformat())
    cook.set_foods_to_avoid(allergens=["egg"])
    cook.start_run()

    run_tasks()

    assert get_generated_titles(cook) == []


@with_failing_server
def test_library_answers_when_the_model_server_fails(cook, run_tasks):
    cook.start_run()

    run_tasks()

    assert len(cook.get_collection()["suggestedIds"]) == 5


def test_library_answers_when_the_task_never_runs(cook):
    run_id = cook.start_run().json()["id"]

    with time_machine.travel(get_current_time() + RUN_TIMEOUT + timedelta(seconds=1)):
        response = cook.send_request("GET", f"/recipe-runs/{run_id}")

    assert response.json()["state"] == "ready"


def test_repeated_request_returns_the_pending_run(cook):
    first_run = cook.start_run().json()

    assert cook.start_run().json() == {"id": first_run["id"], "state": "processing"}


def test_redelivered_task_is_counted_once(cook, task_queue, run_tasks):
    cook.start_run()
    task_queue.tasks.append(task_queue.tasks[-1])

    run_tasks()

    assert cook.get_runs_left() == 2


def test_checkup_does_not_change_the_request(cook, factory, user, model_server, run_tasks):
    factory.set_plan(user, "premium")
    cook.start_run()
    run_tasks()
    cook.add_checkup(systolic=171, diastolic=103)
    cook.start_run()

    run_tasks()

    request_before, request_after = map(json.dumps, model_server.requests)
    assert request_after == request_before
