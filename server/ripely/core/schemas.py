"""Base classes and field types of request and response bodies."""

import re
from datetime import UTC, datetime
from typing import Annotated

from pydantic import (
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
    field_validator,
)
from pydantic.alias_generators import to_camel

MAX_NAME_LENGTH = 80
MAX_QUANTITY = 1_000_000
# PostgreSQL stores no NUL character, and UTF-8 encodes no lone surrogate.
UNSTORABLE_CHARACTER = re.compile("[\x00\ud800-\udfff]")


def convert_to_json_name(name: str) -> str:
    """Return `name` in camelCase. `to_camel` alone would turn "hba1c" into "hba1C"."""
    return to_camel(name) if "_" in name else name


def format_timestamp(value: datetime) -> str:
    """Return the format of JavaScript's `Date.toISOString`."""
    return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


Timestamp = Annotated[
    datetime,
    PlainSerializer(format_timestamp, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
TimestampInput = Annotated[AwareDatetime, Field(ge=datetime(1970, 1, 1, tzinfo=UTC))]
Name = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_NAME_LENGTH)
]
Identifier = Annotated[str, StringConstraints(min_length=1, max_length=80)]


def has_unstorable_text(value: object) -> bool:
    if isinstance(value, str):
        return UNSTORABLE_CHARACTER.search(value) is not None
    if isinstance(value, dict):
        return any(map(has_unstorable_text, [*value, *value.values()]))
    return isinstance(value, list) and any(map(has_unstorable_text, value))


class ResponseModel(BaseModel):
    """camelCase in JSON, with every field required in the OpenAPI document."""

    model_config = ConfigDict(
        alias_generator=convert_to_json_name,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class RequestModel(BaseModel):
    """camelCase in JSON. Refuses NaN, infinity and text that cannot be stored."""

    model_config = ConfigDict(
        alias_generator=convert_to_json_name, validate_by_name=True, allow_inf_nan=False
    )

    @field_validator("*")
    @classmethod
    def refuse_unstorable_text(cls, value: object) -> object:
        if has_unstorable_text(value):
            raise ValueError("text must not contain a NUL character or a lone surrogate")
        return value
