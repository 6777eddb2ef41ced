from uuid import UUID

from sqlmodel import Session, col, select

from ripely.accounts.models import User
from ripely.catalog.foods import Food
from ripely.catalog.matching import match_food
from ripely.catalog.units import MEASURE_UNITS
from ripely.catalog.vocabulary import Language, Unit
from ripely.core.errors import ApiError, ErrorCode
from ripely.pantries.models import PantryItemRow
from ripely.pantries.service import get_pantry_id
from ripely.products.barcodes import list_equivalent_codes, parse_barcode
from ripely.products.models import ProductRow
from ripely.products.schemas import Product, ProductSource

# A wrong food gives a wrong expiry estimate, so a doubtful name gets none.
MIN_NAME_SCORE = 0.85
MIN_CATEGORY_SCORE = 0.95


def find_product(session: Session, *, user: User, code: str) -> Product:
    """Look `code` up. What the user's pantry last called it wins over the product table."""
    contents = parse_barcode(code)
    row = session.get(ProductRow, contents.barcode)
    codes = [code, *list_equivalent_codes(contents.barcode)]
    item = _find_latest_item(session, user_id=user.id, codes=codes)
    if item is not None:
        product = _describe_item(item, row, barcode=contents.barcode)
    elif row is not None:
        product = _describe_row(row, user.language)
    else:
        raise ApiError(ErrorCode.NOT_FOUND, f"No product has the barcode {contents.barcode}.")
    return product.model_copy(update=contents.model_dump(by_alias=False, exclude_none=True))


def _find_latest_item(session: Session, *, user_id: UUID, codes: list[str]) -> PantryItemRow | None:
    return session.exec(
        select(PantryItemRow)
        .where(PantryItemRow.container_id == get_pantry_id(session, user_id=user_id))
        .where(col(PantryItemRow.barcode).in_(codes))
        .order_by(col(PantryItemRow.purchase_date).desc(), col(PantryItemRow.revision).desc())
        .limit(1)
    ).first()


def _describe_item(item: PantryItemRow, row: ProductRow | None, *, barcode: str) -> Product:
    # The item's quantity is what is left of it, and says nothing about one package.
    if row is not None and row.unit is item.unit:
        quantity, unit = row.quantity, row.unit
    else:
        quantity, unit = 1, Unit.PACK if item.unit in MEASURE_UNITS else item.unit
    return Product(
        barcode=barcode,
        name=item.name,
        brand=row.brand if row else None,
        food_id=item.food_id,
        quantity=quantity,
        unit=unit,
        location=item.location,
        expiry_date=None,
        source=ProductSource.PANTRY,
    )


def _describe_row(row: ProductRow, language: Language) -> Product:
    name = row.names_by_language.get(language, row.name)
    food = _match_product_food(name, row.categories, language)
    return Product(
        barcode=row.barcode,
        name=name,
        brand=row.brand,
        food_id=food.id if food else None,
        quantity=row.quantity,
        unit=row.unit,
        location=food.location if food else None,
        expiry_date=None,
        source=ProductSource.OPEN_FOOD_FACTS,
    )


def _match_product_food(name: str, categories: list[str], language: Language) -> Food | None:
    """Prefer the categories: a name such as "Honey Nut Crunch" often mentions other foods."""
    for category in categories:
        match = match_food(category, Language.EN)
        if match and match.score >= MIN_CATEGORY_SCORE:
            return match.food
    match = match_food(name, language)
    return match.food if match and match.score >= MIN_NAME_SCORE else None
