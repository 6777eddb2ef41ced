"""Finds packaged foods from the text on their labels."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from functools import cache

from ripely.catalog.foods import Food, load_foods
from ripely.catalog.matching import match_food
from ripely.catalog.vocabulary import Category, Language
from ripely.recognition.layout import TextBox

MIN_TEXT_CONFIDENCE = 0.7
MIN_MATCH_SCORE = 0.72
MIN_CERTAIN_SCORE = 0.9
# On a label in a fridge, an inexact match to one of these is usually a flavour or a brand.
UNLIKELY_CATEGORIES = {Category.FRUIT, Category.GRAINS, Category.SPICES}
MAX_CLIPPED_LETTER_COUNT = 2
MIN_CLIPPED_NAME_LENGTH = 5
# Four Latin letters or two CJK characters.
MIN_BYTE_COUNT = 4
# A longer block is an ingredient list or a nutrition table, which names foods that are not there.
MAX_LABEL_LINE_COUNT = 6
# Lines lower than this fraction of the label's tallest line are small print.
MIN_RELATIVE_HEIGHT = 0.5


@dataclass(frozen=True)
class LabelMatch:
    food: Food
    text: str
    confidence: float


def match_labels(boxes: Sequence[TextBox], language: Language) -> Iterator[LabelMatch]:
    """Yield at most one food for each label, so "STRAWBERRY" above "YOGURT" is a yogurt."""
    for lines in group_labels(boxes):
        if len(lines) > MAX_LABEL_LINE_COUNT:
            continue
        min_height = MIN_RELATIVE_HEIGHT * max(line.height for line in lines)
        texts = [
            line.text
            for line in lines
            if line.height >= min_height and line.confidence >= MIN_TEXT_CONFIDENCE
        ]
        label_text = " ".join(texts)
        matches = [match for text in (label_text, *texts) if (match := match_text(text, language))]
        # The whole label decides the food; brand names lower its score, so a line may give that.
        score = max((match.confidence for match in matches), default=0)
        if score >= MIN_MATCH_SCORE:
            yield LabelMatch(matches[0].food, label_text, score)


def match_text(text: str, language: Language) -> LabelMatch | None:
    if len(text.encode()) < MIN_BYTE_COUNT:
        return None
    if match := match_food(text, language):
        is_guess = match.score < MIN_CERTAIN_SCORE
        if is_guess and match.food.category in UNLIKELY_CATEGORIES:
            return None
        return LabelMatch(match.food, text, match.score)
    food = index_clipped_names(language).get(text.casefold())
    return LabelMatch(food, text, MIN_MATCH_SCORE) if food else None


@cache
def index_clipped_names(language: Language) -> dict[str, Food]:
    """Index names without their first letters, which the curve of a jar or bottle hides."""
    return {
        name[clipped_count:]: food
        for food in load_foods().values()
        if food.category not in UNLIKELY_CATEGORIES
        for name in (food.names[Language.EN].casefold(), food.names[language].casefold())
        for clipped_count in range(1, MAX_CLIPPED_LETTER_COUNT + 1)
        if len(name) - clipped_count >= MIN_CLIPPED_NAME_LENGTH
    }


def group_labels(boxes: Sequence[TextBox]) -> list[list[TextBox]]:
    """Group lines that are stacked closely, each label from top to bottom."""
    labels: list[list[TextBox]] = []
    for box in sorted(boxes, key=lambda box: box.top):
        label = next((label for label in labels if is_next_line(label[-1], box)), None)
        if label is None:
            labels.append([box])
        else:
            label.append(box)
    return labels


def is_next_line(upper: TextBox, lower: TextBox) -> bool:
    overlap = min(upper.right, lower.right) - max(upper.left, lower.left)
    is_close = lower.top - upper.bottom < max(upper.height, lower.height)
    return is_close and overlap > min(upper.width, lower.width) / 2
