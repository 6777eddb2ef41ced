"""Turns exceptions into `ErrorResponse` bodies."""

import structlog
from botocore.exceptions import BotoCoreError, ClientError
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from kombu.exceptions import OperationalError as BrokerError
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

from ripely.core.errors import ApiError, ErrorCode, ErrorResponse

logger = structlog.get_logger()


def create_error_response(error: HTTPException) -> JSONResponse:
    if isinstance(error, ApiError):
        body = ErrorResponse(code=error.code, message=error.detail, fields=error.fields)
    else:
        is_unknown_route = error.status_code in (404, 405)
        code = ErrorCode.NOT_FOUND if is_unknown_route else ErrorCode.VALIDATION_FAILED
        body = ErrorResponse(code=code, message=error.detail, fields=[])
    return JSONResponse(body.model_dump(), error.status_code, error.headers)


def create_unexpected_error_response() -> JSONResponse:
    message = "The server's log holds the exception under the X-Request-ID."
    body = ErrorResponse(code=ErrorCode.SERVER_ERROR, message=message, fields=[])
    return JSONResponse(body.model_dump(), 500)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        return create_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        # The first part of a location is "body", "path" or "query".
        messages = {
            ".".join(map(str, detail["loc"][1:])) or "body": detail["msg"]
            for detail in error.errors()
        }
        message = "; ".join(f"{field}: {text}" for field, text in messages.items())
        # A location or message can quote the input, which may hold a lone surrogate.
        fields = [field.encode(errors="replace").decode() for field in messages]
        message = message.encode(errors="replace").decode()
        return create_error_response(ApiError(ErrorCode.VALIDATION_FAILED, message, fields=fields))

    @app.exception_handler(OperationalError)
    @app.exception_handler(BotoCoreError)
    @app.exception_handler(ClientError)
    @app.exception_handler(BrokerError)
    async def handle_outage(request: Request, error: Exception) -> JSONResponse:
        logger.error("dependency_unavailable", exc_info=error)
        return create_error_response(
            ApiError(ErrorCode.SERVER_ERROR, "A backing service is unavailable; retry later.")
        )
