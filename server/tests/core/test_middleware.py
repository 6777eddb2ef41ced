from unittest.mock import Mock

import pytest
from fastapi.testclient import TestClient

from ripely.core.middleware import MAX_BODY_BYTES, MAX_UPLOAD_BYTES
from tests.support import get_error

JSON_HEADERS = {"Content-Type": "application/json"}


def test_declared_oversized_body_is_refused(client):
    response = client.post("/auth/login", content=b" " * (MAX_BODY_BYTES + 1), headers=JSON_HEADERS)

    assert get_error(response) == (413, "request_too_large")


def test_chunked_oversized_body_is_refused(client):
    chunks = iter([b" " * MAX_BODY_BYTES, b" "])

    response = client.post("/auth/login", content=chunks, headers=JSON_HEADERS)

    assert get_error(response) == (413, "request_too_large")


def test_oversized_upload_is_refused_by_its_declared_length(client):
    response = client.post("/media", headers={"Content-Length": str(2 * MAX_UPLOAD_BYTES)})

    assert get_error(response) == (413, "file_too_large")


@pytest.mark.parametrize("url", ["/products/1%002", "/sync?a=%00"])
def test_nul_character_in_the_url_is_refused(client, user, url):
    assert get_error(client.get(url, headers=user.headers)) == (422, "validation_failed")


@pytest.mark.parametrize("body", [b"{", b"\xff\xfe\xfa", b"[]", b"", b"[" * 100_000])
def test_malformed_body_is_refused(client, body):
    response = client.post("/auth/login", content=body, headers=JSON_HEADERS)

    assert response.json()["code"] == "validation_failed"


def test_unknown_route_answers_in_the_error_format(client):
    assert get_error(client.get("/unknown")) == (404, "not_found")


def test_responses_are_not_cacheable(client, user):
    assert client.get("/sync", headers=user.headers).headers["Cache-Control"] == "no-store"


def test_unexpected_exception_answers_in_the_error_format(app, user, monkeypatch):
    monkeypatch.setattr("ripely.sync.state.get_plan", Mock(side_effect=RuntimeError))

    with TestClient(app, raise_server_exceptions=False) as client:
        response = client.get("/sync", headers=user.headers)

    assert get_error(response) == (500, "server_error")
    assert "X-Request-ID" in response.headers
