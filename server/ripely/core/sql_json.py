"""JSON that PostgreSQL writes in the format of `ResponseModel`, for responses with many rows."""

from collections.abc import Mapping
from typing import Any

from sqlalchemy import ColumnElement, DateTime, TypeDecorator, func, literal_column

from ripely.core.schemas import convert_to_json_name

# The format of `schemas.format_timestamp`.
TIMESTAMP_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'


def build_json_object(values: Mapping[str, ColumnElement[Any]]) -> ColumnElement[Any]:
    arguments: list[ColumnElement[Any]] = []
    for name, value in values.items():
        arguments += [literal_column(f"'{convert_to_json_name(name)}'"), _format_value(value)]
    return func.json_build_object(*arguments)


def _format_value(value: ColumnElement[Any]) -> ColumnElement[Any]:
    value_type = value.type.impl if isinstance(value.type, TypeDecorator) else value.type
    if isinstance(value_type, DateTime):
        return func.to_char(func.timezone("UTC", value), TIMESTAMP_FORMAT)
    return value
