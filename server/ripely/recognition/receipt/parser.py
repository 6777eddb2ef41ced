"""Turns the rows of a receipt into drafts."""

from collections import Counter
from collections.abc import Sequence
from datetime import date

from ripely.catalog.vocabulary import Language
from ripely.core.schemas import MAX_NAME_LENGTH
from ripely.recognition.drafts import DraftItem, RecognitionResult
from ripely.recognition.layout import TextRow
from ripely.recognition.receipt.conventions import detect_conventions
from ripely.recognition.receipt.dates import find_purchase_date
from ripely.recognition.receipt.lines import REDUCED_RATE_MARK, parse_line
from ripely.recognition.receipt.packages import measure_packages
from ripely.recognition.receipt.purchases import Purchase
from ripely.recognition.receipt.quantities import Quantity, correct_count
from ripely.recognition.receipt.sections import find_purchases
from ripely.recognition.receipt.vocabulary import CERTAIN_FOOD_SCORE, Kind

# Amounts end within this fraction of the text's width from its right edge.
AMOUNT_COLUMN_WIDTH = 0.3
UNKNOWN_FOOD_CONFIDENCE = 0.5
UNPRICED_CONFIDENCE = 0.6
# An unknown product at or below these prices is a bag or a deposit.
MAX_DECIMAL_FEE = 0.1
MAX_WHOLE_FEE = 10


def parse_receipt(
    rows: Sequence[TextRow], language: Language, latest_date: date
) -> RecognitionResult:
    """Return one draft per purchased food, named in `language`, whatever the receipt's language."""
    if not rows:
        return RecognitionResult(draft_items=[])
    conventions = detect_conventions(rows, language)
    left = min(row.boxes[0].left for row in rows)
    right = max(row.boxes[-1].right for row in rows)
    amount_column_left = right - AMOUNT_COLUMN_WIDTH * (right - left)
    purchases = find_purchases(
        [parse_line(row, conventions, row.boxes[-1].right > amount_column_left) for row in rows]
    )
    non_food_marks = _find_non_food_tax_marks(purchases)
    max_fee = MAX_DECIMAL_FEE if conventions.has_decimal_prices else MAX_WHOLE_FEE
    result = RecognitionResult(
        draft_items=[],
        purchase_date=find_purchase_date(
            [row.text for row in rows], conventions.language, latest_date
        ),
    )
    for purchase in purchases:
        if _is_food(purchase, non_food_marks, max_fee):
            result.draft_items.append(_create_draft(purchase, language))
        else:
            result.skipped_lines.append(purchase.name[:MAX_NAME_LENGTH].strip())
    return result


def _find_non_food_tax_marks(purchases: list[Purchase]) -> set[str]:
    """Food is taxed at its own rate, so learn from the known goods which marks it never has."""
    food_marks = Counter(purchase.tax_mark for purchase in purchases if purchase.match)
    non_food_marks = {purchase.tax_mark for purchase in purchases if purchase.is_non_food}
    if food_marks[REDUCED_RATE_MARK] >= max(2, food_marks.total()):
        non_food_marks.add("")
    return non_food_marks - set(food_marks) if food_marks.total() >= 2 else set()


def _is_food(purchase: Purchase, non_food_marks: set[str], max_fee: float) -> bool:
    score = purchase.match.score if purchase.match else 0
    if purchase.is_non_food:
        return False
    if purchase.department is Kind.NON_FOOD_DEPARTMENT:
        return score >= CERTAIN_FOOD_SCORE
    if not purchase.is_charged:
        return score > 0
    is_fee = purchase.amount is not None and purchase.amount <= max_fee
    return score > 0 or (not is_fee and purchase.tax_mark not in non_food_marks)


def _create_draft(purchase: Purchase, language: Language) -> DraftItem:
    match = purchase.match
    food = match.food if match else None
    quantity = correct_count(purchase.quantity or Quantity(1), purchase.amount)
    value, unit = (
        (quantity.value, quantity.unit)
        if quantity.unit
        else measure_packages(quantity.value, purchase.name, food)
    )
    confidence = purchase.name_lines[0].confidence
    confidence *= match.score if match else UNKNOWN_FOOD_CONFIDENCE
    confidence *= 1 if purchase.is_charged else UNPRICED_CONFIDENCE
    return DraftItem(
        name=food.names[language] if food else purchase.name[:MAX_NAME_LENGTH].strip(),
        food_id=food.id if food else None,
        source_text=purchase.name,
        quantity=round(value, 4),
        unit=unit,
        confidence=round(confidence, 2),
    )
