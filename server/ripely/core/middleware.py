"""ASGI middleware for request limits and the request log."""

import time
from uuid import uuid4

import structlog
from starlette.datastructures import Headers, MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from ripely.core.error_handlers import create_error_response, create_unexpected_error_response
from ripely.core.errors import ApiError, ErrorCode

MAX_BODY_BYTES = 256 * 1024
MAX_UPLOAD_BYTES = 25 * 1024 * 1024
UPLOAD_PATH = "/media"

logger = structlog.get_logger()


def check_body_size(path: str, byte_count: int) -> None:
    if path == UPLOAD_PATH:
        # The multipart framing comes on top of the file.
        if byte_count > MAX_UPLOAD_BYTES + MAX_BODY_BYTES:
            raise ApiError(ErrorCode.FILE_TOO_LARGE, f"file exceeds {MAX_UPLOAD_BYTES} bytes.")
    elif byte_count > MAX_BODY_BYTES:
        raise ApiError(ErrorCode.REQUEST_TOO_LARGE, f"body exceeds {MAX_BODY_BYTES} bytes.")


class RequestLimitMiddleware:
    """Refuses an oversized body before it is buffered, and a NUL character in the URL."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)

        try:
            if "\x00" in scope["path"] or b"%00" in scope["query_string"]:
                raise ApiError(ErrorCode.VALIDATION_FAILED, "The URL contains a NUL character.")
            check_body_size(scope["path"], int(Headers(scope=scope).get("content-length", 0)))
        except ApiError as error:
            return await create_error_response(error)(scope, receive, send)

        byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal byte_count
            message = await receive()
            byte_count += len(message.get("body", b""))
            check_body_size(scope["path"], byte_count)
            return message

        return await self.app(scope, receive_within_limit, send)


class RequestContextMiddleware:
    """Sets the common response headers, and logs the route's template under a new request ID.

    It also answers an unexpected exception, because Starlette's own 500 would lack the headers.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)

        request_id = uuid4().hex
        start_time = time.perf_counter()
        status = None

        async def send_with_headers(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                headers = MutableHeaders(scope=message)
                headers["X-Request-ID"] = request_id
                # Responses are personal, and a phone's HTTP cache would write them to disk.
                headers["Cache-Control"] = "no-store"
            await send(message)

        # Each request runs in its own context, so the ID also reaches the server's error log.
        structlog.contextvars.bind_contextvars(request_id=request_id)
        try:
            return await self.app(scope, receive, send_with_headers)
        except Exception:
            if status is None:
                await create_unexpected_error_response()(scope, receive, send_with_headers)
            raise
        finally:
            logger.info(
                "request",
                method=scope["method"],
                route=getattr(scope.get("route"), "path", None),
                status=status,
                duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
            )
