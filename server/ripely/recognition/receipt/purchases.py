"""Groups a receipt's lines into purchases. One purchase may span several lines."""

from dataclasses import dataclass, field

from ripely.catalog.matching import FoodMatch
from ripely.recognition.receipt.columns import divide_amount
from ripely.recognition.receipt.lines import ReceiptLine, has_cjk
from ripely.recognition.receipt.quantities import Quantity, is_same_amount
from ripely.recognition.receipt.vocabulary import Kind


@dataclass
class Purchase:
    # The lines that carry its name: more than one if the name wraps or is translated.
    name_lines: list[ReceiptLine] = field(default_factory=list)
    amount: float | None = None
    quantity: Quantity | None = None
    possible_count: int | None = None
    tax_mark: str = ""
    department: Kind | None = None

    @property
    def name(self) -> str:
        return " ".join(line.name for line in self.name_lines)

    @property
    def match(self) -> FoodMatch | None:
        matches = [line.meaning.match for line in self.name_lines if line.meaning.match]
        return max(matches, key=lambda match: match.score, default=None)

    @property
    def is_non_food(self) -> bool:
        return any(line.meaning.kind is Kind.NON_FOOD for line in self.name_lines)

    @property
    def is_charged(self) -> bool:
        return self.amount is not None or self.quantity is not None

    def add_line(self, line: ReceiptLine) -> None:
        """Take the name of `line`, and those of its numbers that are still missing."""
        if line.name:
            self.name_lines.append(line)
        if self.amount is None:
            self.amount = line.amount
        # A weight with a rate is the net weight, which may follow the gross one.
        is_net_weight = line.quantity and line.quantity.unit and line.quantity.expected_amount
        if self.quantity is None or self.quantity.value == 1 or is_net_weight:
            self.quantity = line.quantity or self.quantity
        if self.quantity is None and self.amount and line.unit_price:
            self.quantity = divide_amount(self.amount, line.unit_price)
        self.possible_count = self.possible_count or line.possible_count
        self.tax_mark = self.tax_mark or line.tax_mark


def group_purchases(lines: list[ReceiptLine]) -> list[Purchase]:
    """Return the purchases in `lines`, including named lines for which no price was read."""
    purchases: list[Purchase] = []
    current: Purchase | None = None
    department: Kind | None = None
    # A line of numbers that belongs to the name below it.
    carried_line: ReceiptLine | None = None
    for line, next_line in zip(lines, [*lines[1:], None], strict=False):
        if line.amount is not None and line.amount < 0:
            _remove_voided_purchase(purchases, line)
            if current and not current.is_charged and not line.name:
                purchases = [purchase for purchase in purchases if purchase is not current]
        elif not line.name:
            if _belongs_to_next_line(line, current, next_line):
                carried_line = line
            elif current:
                current.add_line(line)
        elif line.meaning.heading and _is_heading(line, next_line):
            department, current = line.meaning.heading, None
            carried_line = line if line.amount else None
        elif line.meaning.kind in (None, Kind.NON_FOOD):
            if current is None or not _continues_name(current, line, next_line):
                current = Purchase(department=department)
                purchases.append(current)
            elif not any(p.is_charged for p in purchases) and _is_shop_name(current, line):
                current.name_lines.clear()
            current.add_line(line)
            if carried_line:
                current.amount = current.amount or carried_line.amount
                current.quantity = current.quantity or carried_line.quantity
                carried_line = None
        elif not _may_interrupt_purchase(line, current, next_line):
            current = None
    return purchases


def _is_price_line(line: ReceiptLine | None) -> bool:
    return line is not None and not line.name and (line.amount or 0) > 0


def _is_heading(line: ReceiptLine, next_line: ReceiptLine | None) -> bool:
    """Small shops charge by department, so a department's name with a price is a purchase."""
    if line.meaning.heading is Kind.COLUMN_TITLE:
        return True
    if line.amount is None:
        return not (_is_price_line(next_line) and line.meaning.match)
    return line.meaning.match is None and next_line is not None and next_line.amount is None


def _may_interrupt_purchase(
    line: ReceiptLine, current: Purchase | None, next_line: ReceiptLine | None
) -> bool:
    """Tell whether the numbers below a note or a discount still belong to `current`."""
    if line.amount is None:
        return current is not None and current.is_charged and not _is_price_line(next_line)
    return line.meaning.kind in (Kind.DISCOUNT, Kind.VOID)


def _belongs_to_next_line(
    line: ReceiptLine, current: Purchase | None, next_line: ReceiptLine | None
) -> bool:
    """Some tills print "2 @ 1.50" above the name and others below; the arithmetic tells which."""
    if next_line is None or not next_line.name:
        return False
    if line.quantity is None:
        is_unclaimed = current is None or current.amount is not None
        return is_unclaimed and bool(line.amount) and next_line.amount is None
    expected_amount = line.quantity.expected_amount
    is_claimed = (
        current and not current.quantity and is_same_amount(expected_amount, current.amount)
    )
    return (
        line.amount is None and not is_claimed and is_same_amount(expected_amount, next_line.amount)
    )


def _continues_name(current: Purchase, line: ReceiptLine, next_line: ReceiptLine | None) -> bool:
    """Tell whether `line` translates or completes the name of `current`."""
    if len(current.name_lines) > 1 or (current.amount is not None and line.amount is not None):
        return False
    if line.has_product_code and current.name_lines[0].has_product_code:
        return False
    first_match, second_match = current.match, line.meaning.match
    is_same_food = bool(first_match and second_match and first_match.food == second_match.food)
    is_translation = has_cjk(current.name) != has_cjk(line.name)
    is_priced = line.amount is not None or _is_price_line(next_line)
    if current.amount is not None and is_priced:
        return is_translation and is_same_food
    if is_translation and line.amount is None:
        return True
    if current.amount is None and not is_priced:
        return False
    # A name wraps only when its line is full, so a longer line starts the next name.
    if not is_priced and len(line.name) > len(current.name):
        return False
    # Two different foods are two purchases, of which one lost its price.
    if first_match and second_match:
        return is_same_food
    return current.is_non_food == (line.meaning.kind is Kind.NON_FOOD) or not (
        first_match or second_match
    )


def _is_shop_name(first_purchase: Purchase, line: ReceiptLine) -> bool:
    """An unknown line above the first food is likelier the header than the start of its name."""
    is_translation = has_cjk(first_purchase.name) != has_cjk(line.name)
    return first_purchase.match is None and not (is_translation and line.amount is None)


def _remove_voided_purchase(purchases: list[Purchase], line: ReceiptLine) -> None:
    is_void = line.meaning.kind is Kind.VOID
    for index, purchase in enumerate(purchases):
        is_named = purchase.name in line.name if is_void else purchase.name == line.name
        if is_named and purchase.amount == -(line.amount or 0):
            del purchases[index]
            return
