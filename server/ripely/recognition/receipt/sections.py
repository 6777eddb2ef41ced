"""Finds the purchases between a receipt's header and its totals."""

import re
from dataclasses import replace

from ripely.recognition.receipt.lines import ReceiptLine
from ripely.recognition.receipt.purchases import Purchase, group_purchases
from ripely.recognition.receipt.quantities import Quantity, is_same_amount
from ripely.recognition.receipt.vocabulary import CERTAIN_FOOD_SCORE, CONFIDENT_FOOD_SCORE, Kind

MIN_COUNT_COLUMN_SHARE = 0.5
# A subtotal is at least this share of the total with tax.
MIN_SUBTOTAL_SHARE = 0.85

_DATE_TIME_OR_TELEPHONE = re.compile(
    r"\d:\d\d\b|\d ?年 ?\d|\d([-/])\d{1,4}\1\d\d|\d\.\d{1,3}\.\d\d|\d\d \d\d \d\d \d\d"
)


def find_purchases(lines: list[ReceiptLine]) -> list[Purchase]:
    sections = _split_at_totals([line for line in _drop_header(lines) if not line.is_blank])
    purchases = group_purchases(sections[0])
    # After a subtotal the purchases may go on, but so may tax tables and advertising.
    for section in sections[1:]:
        section_purchases = group_purchases(section)
        if any(map(_is_priced_food, section_purchases)):
            purchases += section_purchases
    purchases = _trim_uncharged(purchases)
    if not _agrees_with_total(purchases, lines):
        purchases = _drop_unlabelled_total(purchases, lines)
    if _agrees_with_total(purchases, lines):
        # No price was lost, so an unpriced line is the rest of a name or a remark.
        purchases = [purchase for purchase in purchases if purchase.is_charged]
    return _apply_count_column(purchases)


def _drop_header(lines: list[ReceiptLine]) -> list[ReceiptLine]:
    """Drop everything up to the last date, telephone number or column title above the goods."""
    start_index = 0
    priced_count = 0
    for index, line in enumerate(lines):
        meaning = line.meaning
        if meaning.heading is Kind.COLUMN_TITLE or (
            _DATE_TIME_OR_TELEPHONE.search(line.text) and not (meaning.match and line.amount)
        ):
            start_index, priced_count = index + 1, 0
        elif line.amount and meaning.kind in (None, Kind.NON_FOOD, Kind.TOTAL):
            is_known = meaning.match or meaning.kind or line.quantity or not line.name
            priced_count += 1
            if is_known or priced_count > 2:
                break
    return lines[start_index:]


def _split_at_totals(lines: list[ReceiptLine]) -> list[list[ReceiptLine]]:
    """Split `lines` at each total, and drop all that follows the payment or the last total."""
    sections: list[list[ReceiptLine]] = [[]]
    for line in lines:
        has_started = any(other.amount and not other.meaning.kind for other in sections[0])
        if line.meaning.kind not in (Kind.TOTAL, Kind.PAYMENT):
            sections[-1].append(line)
        elif has_started or any(other.meaning.kind is Kind.NON_FOOD for other in sections[0]):
            if line.meaning.kind is Kind.PAYMENT and line.amount and len(sections) > 1:
                break
            sections.append([])
    return sections[:-1] or sections


def _is_priced_food(purchase: Purchase) -> bool:
    match = purchase.match
    return bool(purchase.amount and match and match.score >= CONFIDENT_FOOD_SCORE)


def _trim_uncharged(purchases: list[Purchase]) -> list[Purchase]:
    """Drop greetings and addresses: unpriced lines above and below the products."""
    first_indexes = _find_product_indexes(purchases, CERTAIN_FOOD_SCORE)
    last_indexes = _find_product_indexes(purchases, CONFIDENT_FOOD_SCORE)
    return purchases[first_indexes[0] : last_indexes[-1] + 1] if first_indexes else []


def _find_product_indexes(purchases: list[Purchase], min_score: float) -> list[int]:
    return [
        index
        for index, purchase in enumerate(purchases)
        if purchase.is_charged or (purchase.match and purchase.match.score >= min_score)
    ]


def _drop_unlabelled_total(purchases: list[Purchase], lines: list[ReceiptLine]) -> list[Purchase]:
    """Cut at a line whose label was misread but whose amount is that of the whole receipt."""
    total = max((line.amount or 0 for line in lines if line.meaning.kind is Kind.TOTAL), default=0)
    running_total = 0.0
    for index, purchase in enumerate(purchases):
        is_near_total = 0 < MIN_SUBTOTAL_SHARE * total <= min(purchase.amount or 0, running_total)
        is_total = index >= 2 and (is_near_total or is_same_amount(purchase.amount, running_total))
        if is_total and not any(map(_is_priced_food, purchases[index:])):
            return purchases[:index]
        running_total += purchase.amount or 0
    return purchases


def _agrees_with_total(purchases: list[Purchase], lines: list[ReceiptLine]) -> bool:
    gross_amount = sum(purchase.amount or 0 for purchase in purchases)
    net_amount = gross_amount + sum(min(line.amount or 0, 0) for line in lines)
    return any(
        is_same_amount(line.amount, gross_amount) or is_same_amount(line.amount, net_amount)
        for line in lines
        if line.meaning.kind is Kind.TOTAL and line.amount
    )


def _apply_count_column(purchases: list[Purchase]) -> list[Purchase]:
    """Accept bare numbers as counts if most lines have one and they are not line numbers."""
    counts = [purchase.possible_count for purchase in purchases if purchase.possible_count]
    is_numbering = len(counts) > 1 and counts == sorted(set(counts))
    if is_numbering or len(counts) < MIN_COUNT_COLUMN_SHARE * len(purchases) or 1 not in counts:
        return purchases
    return [
        replace(purchase, quantity=purchase.quantity or Quantity(purchase.possible_count or 1))
        if purchase.is_charged
        else purchase
        for purchase in purchases
    ]
