from typing import Annotated

from fastapi import APIRouter, Depends, Path

from ripely.accounts.dependencies import CurrentUser, get_current_user
from ripely.core.dependencies import DatabaseSession
from ripely.products import barcodes, service
from ripely.products.schemas import BarcodeContents, Product

ScannedCode = Annotated[str, Path(min_length=1, max_length=512, pattern=r"\S")]

router = APIRouter(tags=["products"])


@router.get("/products/{code:path}")
def get_product(code: ScannedCode, user: CurrentUser, session: DatabaseSession) -> Product:
    return service.find_product(session, user=user, code=code)


@router.get("/barcodes/{code:path}", dependencies=[Depends(get_current_user)])
def parse_barcode(code: ScannedCode) -> BarcodeContents:
    """Return the code to store for an unknown product, with its weight and date if it has any."""
    return barcodes.parse_barcode(code)
