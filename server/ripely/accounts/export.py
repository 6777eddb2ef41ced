from pydantic.alias_generators import to_camel
from sqlalchemy import select
from sqlmodel import Session, SQLModel, col

from ripely.accounts.models import AccountCode, AuthSession, User
from ripely.accounts.schemas import AccountExport
from ripely.accounts.service import get_profile
from ripely.core.clock import get_current_time
from ripely.sync.models import ContainerMember, Tombstone

EXCLUDED_TABLES = {AuthSession.__tablename__, AccountCode.__tablename__, Tombstone.__tablename__}


def export_account(session: Session, user: User) -> AccountExport:
    """Return the user's rows of every table, and the items of the containers that they can read."""
    container_ids = select(col(ContainerMember.container_id)).filter_by(user_id=user.id)
    records = {}
    for name, table in sorted(SQLModel.metadata.tables.items()):
        if name in EXCLUDED_TABLES:
            continue
        if "user_id" in table.c:
            condition = table.c.user_id == user.id
        elif "container_id" in table.c:
            condition = table.c.container_id.in_(container_ids)
        else:
            continue
        columns = [column.label(to_camel(column.name)) for column in table.c]
        rows = session.connection().execute(select(*columns).where(condition)).mappings()
        records[to_camel(name)] = [dict(row) for row in rows]
    return AccountExport(
        exported_at=get_current_time(), profile=get_profile(session, user), records=records
    )
