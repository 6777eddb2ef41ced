"""The errors that the API reports. The app translates them by code."""

from collections.abc import Mapping, Sequence
from enum import StrEnum, auto

from starlette.exceptions import HTTPException

from ripely.core.schemas import ResponseModel


class ErrorCode(StrEnum):
    VALIDATION_FAILED = auto()
    UNAUTHORIZED = auto()
    FORBIDDEN = auto()
    NOT_FOUND = auto()
    REQUEST_TOO_LARGE = auto()
    RATE_LIMITED = auto()
    SERVER_ERROR = auto()

    INVALID_CREDENTIALS = auto()
    EMAIL_TAKEN = auto()
    INVALID_CODE = auto()
    INVALID_IDENTITY_TOKEN = auto()
    PASSWORD_SIGN_IN_REQUIRED = auto()
    OWNERSHIP_UNPROVEN = auto()

    READ_ONLY = auto()
    CLOCK_AHEAD = auto()
    CONTAINER_FULL = auto()

    CODE_NOT_FOUND = auto()
    TOO_MANY_LISTS = auto()
    TOO_MANY_GUESTS = auto()
    FAMILY_FULL = auto()
    FAMILY_INACTIVE = auto()
    ALREADY_IN_FAMILY = auto()

    ALLOWANCE_EXHAUSTED = auto()
    PREMIUM_REQUIRED = auto()
    FAMILY_PLAN_REQUIRED = auto()
    PURCHASES_UNAVAILABLE = auto()
    INVALID_PURCHASE = auto()
    PURCHASE_ALREADY_USED = auto()

    FILE_TOO_LARGE = auto()
    TOO_MANY_PIXELS = auto()
    TOO_MANY_PAGES = auto()
    UNSUPPORTED_FILE = auto()
    CORRUPT_FILE = auto()
    ENCRYPTED_PDF = auto()
    RECOGNITION_FAILED = auto()


DEFAULT_STATUS = 400
STATUS_BY_CODE = {
    ErrorCode.UNAUTHORIZED: 401,
    ErrorCode.FORBIDDEN: 403,
    ErrorCode.READ_ONLY: 403,
    ErrorCode.ALLOWANCE_EXHAUSTED: 403,
    ErrorCode.PREMIUM_REQUIRED: 403,
    ErrorCode.FAMILY_PLAN_REQUIRED: 403,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.CODE_NOT_FOUND: 404,
    ErrorCode.EMAIL_TAKEN: 409,
    ErrorCode.PASSWORD_SIGN_IN_REQUIRED: 409,
    ErrorCode.OWNERSHIP_UNPROVEN: 409,
    ErrorCode.CONTAINER_FULL: 409,
    ErrorCode.TOO_MANY_LISTS: 409,
    ErrorCode.TOO_MANY_GUESTS: 409,
    ErrorCode.FAMILY_FULL: 409,
    ErrorCode.FAMILY_INACTIVE: 409,
    ErrorCode.ALREADY_IN_FAMILY: 409,
    ErrorCode.PURCHASE_ALREADY_USED: 409,
    ErrorCode.REQUEST_TOO_LARGE: 413,
    ErrorCode.FILE_TOO_LARGE: 413,
    ErrorCode.UNSUPPORTED_FILE: 415,
    ErrorCode.VALIDATION_FAILED: 422,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.SERVER_ERROR: 503,
}


class ErrorResponse(ResponseModel):
    code: ErrorCode
    message: str
    fields: list[str]


class ApiError(HTTPException):
    """A refused request. `message` is for developers; `fields` names the invalid inputs."""

    def __init__(
        self,
        code: ErrorCode,
        message: str,
        *,
        fields: Sequence[str] = (),
        headers: Mapping[str, str] | None = None,
    ) -> None:
        super().__init__(STATUS_BY_CODE.get(code, DEFAULT_STATUS), message, headers)
        self.code = code
        self.fields = list(fields)
