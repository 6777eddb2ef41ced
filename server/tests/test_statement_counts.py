"""No route that returns a collection runs more statements for more rows."""

import pytest

from benchmarks.api_cases import CASES, find_routes_without_case
from benchmarks.api_scenario import Scenario, build_request
from ripely.main import create_api

OPENAPI_DOCUMENT = create_api().openapi()


def has_array(schema):
    if isinstance(schema, list):
        return any(map(has_array, schema))
    if not isinstance(schema, dict):
        return False
    if "$ref" in schema:
        return has_array(OPENAPI_DOCUMENT["components"]["schemas"][schema["$ref"].split("/")[-1]])
    return schema.get("type") == "array" or has_array(list(schema.values()))


COLLECTION_OPERATION_IDS = {
    operation["operationId"]
    for operations in OPENAPI_DOCUMENT["paths"].values()
    for operation in operations.values()
    for status, response in operation["responses"].items()
    if status.startswith("2") and has_array(response)
}


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"rate_limit_multiplier": 100})


def test_every_route_has_a_benchmark_case():
    assert find_routes_without_case() == set()


@pytest.mark.parametrize(
    "case",
    [case for case in CASES if case.operation_id in COLLECTION_OPERATION_IDS],
    ids=lambda case: "-".join(filter(None, [case.operation_id, case.variant])),
)
def test_statement_count_does_not_grow_with_the_rows(client, resources, statements, case):
    def send_request(request):
        response = client.request(
            request.method, request.path, content=request.body, headers=request.headers
        )
        return response.raise_for_status().content

    def count_statements(scale):
        arguments = next(case.generate_arguments(Scenario(resources, scale, send_request)))
        statements.clear()
        send_request(build_request(case.operation_id, arguments))
        return len(statements)

    assert count_statements(scale=3) == count_statements(scale=1) > 0
