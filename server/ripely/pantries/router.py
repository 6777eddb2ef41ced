from fastapi import APIRouter, Response

from ripely.accounts.dependencies import Authenticator
from ripely.core.dependencies import DatabaseSession, commit_and_respond
from ripely.pantries.schemas import PantryItemInput, PantryItemPage, PantryItemRecord
from ripely.pantries.service import PANTRY_ITEMS
from ripely.sync import items
from ripely.sync.schemas import ContainerId, Cursor, DeletionTime, ItemId

router = APIRouter(prefix="/pantries/{containerId}/items", tags=["pantries"])


@router.get("", response_model=PantryItemPage)
def list_pantry_items(
    container_id: ContainerId,
    authenticate: Authenticator,
    session: DatabaseSession,
    since: Cursor = 0,
) -> Response:
    page = items.read_page_json(
        session, PANTRY_ITEMS, container_id=container_id, user_id=authenticate(), since=since
    )
    return commit_and_respond(session, page)


@router.put("/{itemId}", response_model=PantryItemRecord)
def put_pantry_item(
    container_id: ContainerId,
    item_id: ItemId,
    body: PantryItemInput,
    authenticate: Authenticator,
    session: DatabaseSession,
) -> Response:
    record = items.put_item(
        session,
        PANTRY_ITEMS,
        container_id=container_id,
        item_id=item_id,
        user_id=authenticate(),
        item=body,
    )
    return commit_and_respond(session, record)


@router.delete("/{itemId}", response_model=PantryItemRecord)
def delete_pantry_item(
    container_id: ContainerId,
    item_id: ItemId,
    authenticate: Authenticator,
    session: DatabaseSession,
    deleted_at: DeletionTime = None,
) -> Response:
    record = items.delete_item(
        session,
        PANTRY_ITEMS,
        container_id=container_id,
        item_id=item_id,
        user_id=authenticate(),
        deleted_at=deleted_at,
    )
    return commit_and_respond(session, record)
