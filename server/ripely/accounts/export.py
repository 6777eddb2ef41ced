from functools import cache

from pydantic.alias_generators import to_camel
from sqlalchemy import Select, Table, Text, bindparam, cast, func, select
from sqlmodel import Session, SQLModel

from ripely.accounts.models import AccountCode, AuthSession, User
from ripely.accounts.service import get_profile
from ripely.core.clock import get_current_time
from ripely.core.schemas import format_timestamp
from ripely.core.sql_json import build_json_object
from ripely.sync.containers import SELECT_USER_CONTAINER_IDS
from ripely.sync.models import Tombstone

EXCLUDED_TABLES = {AuthSession.__tablename__, AccountCode.__tablename__, Tombstone.__tablename__}


def export_account_json(session: Session, user: User) -> str:
    """Return the JSON of an `AccountExport`.

    It holds the user's rows of every table, and the items of the containers that they can read.
    """
    exported_at = format_timestamp(get_current_time())
    profile = get_profile(session, user).model_dump_json()
    row = session.connection().execute(_build_export_query(), {"user_id": user.id}).one()
    records = ",".join(f'"{name}":[{rows or ""}]' for name, rows in row._asdict().items())
    return f'{{"exportedAt":"{exported_at}","profile":{profile},"records":{{{records}}}}}'


# The metadata is complete only after every feature has been imported.
@cache
def _build_export_query() -> Select[str]:
    return select(
        *(
            _select_rows_json(table).label(to_camel(name))
            for name, table in sorted(SQLModel.metadata.tables.items())
            if name not in EXCLUDED_TABLES and ("user_id" in table.c or "container_id" in table.c)
        )
    )


def _select_rows_json(table: Table) -> Select[str]:
    """Select the JSON objects of the exported rows, joined by commas."""
    if "user_id" in table.c:
        condition = table.c.user_id == bindparam("user_id")
    else:
        condition = table.c.container_id.in_(SELECT_USER_CONTAINER_IDS)
    row_json = cast(build_json_object(dict(table.c)), Text)
    return select(func.string_agg(row_json, ",", type_=Text)).where(condition)
