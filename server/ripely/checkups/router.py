from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from ripely.accounts.dependencies import CurrentUser
from ripely.checkups import service
from ripely.checkups.schemas import Checkup, CheckupInput
from ripely.core.dependencies import DatabaseSession

CheckupId = Annotated[UUID, Path(alias="checkupId")]

router = APIRouter(tags=["checkups"])


@router.get("/checkups")
def list_checkups(user: CurrentUser, session: DatabaseSession) -> list[Checkup]:
    return [Checkup.from_row(row) for row in service.list_checkups(session, user_id=user.id)]


@router.put("/checkups/{checkupId}")
def put_checkup(
    checkup_id: CheckupId, checkup: CheckupInput, user: CurrentUser, session: DatabaseSession
) -> Checkup:
    row = service.put_checkup(session, user_id=user.id, checkup_id=checkup_id, checkup=checkup)
    return Checkup.from_row(row)


@router.delete("/checkups/{checkupId}", status_code=204)
def delete_checkup(checkup_id: CheckupId, user: CurrentUser, session: DatabaseSession) -> None:
    service.delete_checkup(session, user_id=user.id, checkup_id=checkup_id)
