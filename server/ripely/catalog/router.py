from fastapi import APIRouter

from ripely.accounts.dependencies import CurrentUser
from ripely.catalog.schemas import Catalog
from ripely.catalog.service import load_catalog

router = APIRouter(tags=["catalog"])


@router.get("/catalog")
def get_catalog(user: CurrentUser) -> Catalog:
    return load_catalog()
