"""Client for the optional OpenAI-compatible model server (llama.cpp, Ollama, vLLM)."""

import asyncio
import base64
import json
from dataclasses import dataclass
from typing import Any, TypeVar

import httpx
from pydantic import BaseModel, Field, ValidationError

DEFAULT_TIMEOUT_SECONDS = 60.0
MAX_REPLY_BYTES = 256 * 1024
MAX_REPLY_TOKENS = 4096

ReplyT = TypeVar("ReplyT", bound=BaseModel)


class ModelServerError(Exception):
    """The request failed or timed out, or the reply was oversized or invalid."""


class ChatMessage(BaseModel):
    content: str


class ChatChoice(BaseModel):
    message: ChatMessage


class ChatCompletion(BaseModel):
    choices: list[ChatChoice] = Field(min_length=1)


@dataclass(frozen=True)
class ModelServer:
    """A chat completions endpoint. `url` is the server's address, with or without `/v1`."""

    url: str
    model_name: str
    timeout_seconds: float = DEFAULT_TIMEOUT_SECONDS

    def request_reply(
        self, prompt: str, reply_model: type[ReplyT], *, jpeg_image: bytes | None = None
    ) -> ReplyT:
        """Return the validated reply to `prompt`, or raise ModelServerError.

        Blocks for at most `timeout_seconds`. Must not be called from a running event loop.
        """
        request_body = build_request_body(self.model_name, prompt, reply_model, jpeg_image)
        try:
            # httpx timeouts restart with each received chunk; wait_for bounds the total.
            response_body = asyncio.run(
                asyncio.wait_for(self._post_completion(request_body), self.timeout_seconds)
            )
        except TimeoutError as error:
            message = f"No complete reply within timeout_seconds={self.timeout_seconds}"
            raise ModelServerError(message) from error
        except httpx.HTTPError as error:
            raise ModelServerError(f"Request failed with {type(error).__name__}") from error

        try:
            completion = ChatCompletion.model_validate_json(response_body)
            return reply_model.model_validate_json(completion.choices[0].message.content)
        except ValidationError as error:
            raise ModelServerError(f"Reply is not a valid {error.title}") from error

    async def _post_completion(self, request_body: dict[str, Any]) -> bytes:
        endpoint_url = f"{self.url.rstrip('/').removesuffix('/v1')}/v1/chat/completions"
        # An uncompressed reply keeps MAX_REPLY_BYTES a bound on memory.
        headers = {"Accept-Encoding": "identity"}
        async with (
            httpx.AsyncClient(timeout=None, trust_env=False) as client,
            client.stream("POST", endpoint_url, json=request_body, headers=headers) as response,
        ):
            if not response.is_success:
                raise ModelServerError(f"Request failed with status={response.status_code}")
            response_body = bytearray()
            async for chunk in response.aiter_raw():
                response_body += chunk
                if len(response_body) > MAX_REPLY_BYTES:
                    raise ModelServerError(f"Reply exceeds MAX_REPLY_BYTES={MAX_REPLY_BYTES}")
            return bytes(response_body)


def create_model_server(url: str | None, model_name: str) -> ModelServer | None:
    """Return a client, or None when `url` is unset or empty."""
    return ModelServer(url, model_name) if url else None


def build_request_body(
    model_name: str, prompt: str, reply_model: type[BaseModel], jpeg_image: bytes | None
) -> dict[str, Any]:
    schema = reply_model.model_json_schema()
    schema = inline_references(schema, definitions=schema.pop("$defs", {}))
    # The schema constrains sampling, but the model sees it only if it is in the prompt.
    text = f"{prompt}\n\nReply with JSON that matches this schema:\n{json.dumps(schema)}"
    content: list[dict[str, Any]] = [{"type": "text", "text": text}]
    if jpeg_image is not None:
        data_url = f"data:image/jpeg;base64,{base64.b64encode(jpeg_image).decode()}"
        content.append({"type": "image_url", "image_url": {"url": data_url}})
    return {
        "model": model_name,
        "messages": [{"role": "user", "content": content}],
        "max_tokens": MAX_REPLY_TOKENS,
        "response_format": {
            "type": "json_schema",
            "json_schema": {"name": reply_model.__name__, "schema": schema},
        },
    }


def inline_references(node: Any, definitions: dict[str, Any]) -> Any:
    """Replace each `$ref` in a non-recursive JSON schema by its entry in `definitions`."""
    if isinstance(node, list):
        return [inline_references(child, definitions) for child in node]
    if not isinstance(node, dict):
        return node
    if "$ref" in node:
        node = definitions[node["$ref"].removeprefix("#/$defs/")] | node
    return {
        key: inline_references(child, definitions) for key, child in node.items() if key != "$ref"
    }
