"""Generated requests against every route. FUZZ_EXAMPLES sets the length of a longer run."""

import os

import hypothesis
import pytest
import schemathesis
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance, status_code_conformance

from ripely.main import create_api

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLES", "10"))

schema = schemathesis.openapi.from_dict(create_api().openapi())
schema.config.phases.coverage.enabled = False
schema.config.generation.update(allow_x00=True)


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"rate_limit_multiplier": 1000})


@pytest.fixture
def owner(factory):
    return factory.create_family().owner


@schema.parametrize()
@hypothesis.settings(
    max_examples=EXAMPLE_COUNT,
    derandomize=True,
    deadline=None,
    suppress_health_check=list(hypothesis.HealthCheck),
)
def test_reply_is_no_server_error_and_matches_the_schema(case, app, owner):
    if "containerId" in case.path_parameters:
        is_pantry = case.path.startswith("/pantries")
        case.path_parameters["containerId"] = str(owner.pantry_id if is_pantry else owner.list_id)

    response = case.call(app=app, headers=owner.headers)

    case.validate_response(
        response, checks=[not_a_server_error, status_code_conformance, response_schema_conformance]
    )
