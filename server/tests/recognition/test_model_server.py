import json
import socket

import pytest
from pydantic import BaseModel, Field

from ripely.recognition.model_server import (
    MAX_REPLY_BYTES,
    ModelServer,
    ModelServerError,
    create_model_server,
)
from tests.model_server_stand_in import encode_completion, serve_model_reply


class Entry(BaseModel):
    name: str = Field(max_length=10)


class Reply(BaseModel):
    entries: list[Entry]


VALID_BODY = encode_completion({"entries": [{"name": "milk"}]})


def request_reply(url, *, timeout_seconds=30, jpeg_image=None):
    model_server = ModelServer(url, "test-model", timeout_seconds)
    return model_server.request_reply("List foods.", Reply, jpeg_image=jpeg_image)


def test_returns_the_validated_reply():
    with serve_model_reply(VALID_BODY) as server:
        reply = request_reply(server.url)

    assert reply == Reply(entries=[Entry(name="milk")])


@pytest.mark.parametrize("suffix", ["", "/", "/v1", "/v1/"])
def test_accepts_a_url_with_or_without_the_version(suffix):
    with serve_model_reply(VALID_BODY) as server:
        request_reply(server.url + suffix)

    assert server.requests[0]["path"] == "/v1/chat/completions"


def test_sends_the_image_as_a_data_url():
    with serve_model_reply(VALID_BODY) as server:
        request_reply(server.url, jpeg_image=b"jpeg")

    _, image_part = server.requests[0]["body"]["messages"][0]["content"]
    assert image_part["image_url"] == {"url": "data:image/jpeg;base64,anBlZw=="}


def test_sends_the_schema_without_references():
    with serve_model_reply(VALID_BODY) as server:
        request_reply(server.url)

    schema = server.requests[0]["body"]["response_format"]["json_schema"]["schema"]
    assert schema["properties"]["entries"]["items"] == Entry.model_json_schema()


def test_repeats_the_schema_in_the_prompt():
    with serve_model_reply(VALID_BODY) as server:
        request_reply(server.url)

    request_body = server.requests[0]["body"]
    [text_part] = request_body["messages"][0]["content"]
    assert json.dumps(request_body["response_format"]["json_schema"]["schema"]) in text_part["text"]


@pytest.mark.parametrize(
    "body",
    [
        b"",
        b"<html>Welcome</html>",
        b"\xff\xfe",
        b'{"choices": []}',
        b'{"choices": [{"message": {"content": null}}]}',
        encode_completion("I see milk."),
        encode_completion('{"entries": [{"name": "mi'),
        encode_completion({"entries": [{"name": "longer than the limit"}]}),
    ],
)
def test_rejects_an_invalid_reply(body):
    with serve_model_reply(body) as server, pytest.raises(ModelServerError, match="not a valid"):
        request_reply(server.url)


def test_rejects_an_oversized_reply():
    body = VALID_BODY + b" " * MAX_REPLY_BYTES

    with serve_model_reply(body) as server, pytest.raises(ModelServerError, match="exceeds"):
        request_reply(server.url)


@pytest.mark.parametrize("status", [302, 404, 500])
def test_rejects_an_unsuccessful_status(status):
    with (
        serve_model_reply(VALID_BODY, status=status) as server,
        pytest.raises(ModelServerError, match=f"status={status}"),
    ):
        request_reply(server.url)


@pytest.mark.parametrize("byte_delay_seconds", [0.05, 60])
def test_times_out_on_a_slow_or_stalled_reply(byte_delay_seconds):
    with (
        serve_model_reply(VALID_BODY, byte_delay_seconds=byte_delay_seconds) as server,
        pytest.raises(ModelServerError, match="timeout_seconds"),
    ):
        request_reply(server.url, timeout_seconds=0.3)


def test_reports_a_refused_connection():
    with socket.socket() as unlistening_socket:
        unlistening_socket.bind(("127.0.0.1", 0))
        _, port = unlistening_socket.getsockname()

        with pytest.raises(ModelServerError, match="ConnectError"):
            request_reply(f"http://127.0.0.1:{port}")


@pytest.mark.parametrize("url", [None, ""])
def test_creates_no_client_without_a_url(url):
    assert create_model_server(url, "test-model") is None
