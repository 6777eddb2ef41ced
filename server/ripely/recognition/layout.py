"""Text boxes on an upright page, and their grouping into printed rows."""

import math
from collections.abc import Sequence
from dataclasses import dataclass, replace

# The largest vertical distance between boxes of one row, as a fraction of the text height.
MAX_ROW_OFFSET = 0.55
MIN_ASPECT_RATIO_FOR_SLOPE = 4


@dataclass(frozen=True)
class TextBox:
    """A run of text. The origin is the top left corner; `top` and `bottom` hold at `center_x`."""

    text: str
    left: float
    top: float
    right: float
    bottom: float
    confidence: float = 1.0
    slope: float = 0.0

    @property
    def width(self) -> float:
        return self.right - self.left

    @property
    def height(self) -> float:
        return self.bottom - self.top

    @property
    def center_x(self) -> float:
        return (self.left + self.right) / 2

    @property
    def center_y(self) -> float:
        return (self.top + self.bottom) / 2


@dataclass(frozen=True)
class TextRow:
    """The boxes of one printed line, from left to right."""

    boxes: tuple[TextBox, ...]

    @property
    def text(self) -> str:
        return " ".join(box.text for box in self.boxes)

    @property
    def confidence(self) -> float:
        return min(box.confidence for box in self.boxes)


def group_rows(boxes: Sequence[TextBox]) -> list[TextRow]:
    """Return rows from top to bottom, following the local slope of curved or tilted paper."""
    rows: list[list[TextBox]] = []
    for box in sorted(_level_boxes(boxes), key=lambda box: box.center_y):
        if rows and _is_in_row(box, rows[-1]):
            rows[-1].append(box)
        else:
            rows.append([box])
    return [TextRow(tuple(sorted(row, key=lambda box: box.left))) for row in rows]


def _level_boxes(boxes: Sequence[TextBox]) -> list[TextBox]:
    long_boxes = [box for box in boxes if box.width > MIN_ASPECT_RATIO_FOR_SLOPE * box.height]
    if not long_boxes:
        return list(boxes)
    page_center_x = sum(box.center_x for box in boxes) / len(boxes)
    leveled_boxes = []
    for box in boxes:
        weights = [
            other.width / (1 + math.pow((other.center_y - box.center_y) / (3 * other.height), 2))
            for other in long_boxes
        ]
        slope = sum(w * other.slope for w, other in zip(weights, long_boxes, strict=True))
        shift = slope / sum(weights) * (page_center_x - box.center_x)
        leveled_boxes.append(replace(box, top=box.top + shift, bottom=box.bottom + shift))
    return leveled_boxes


def _is_in_row(box: TextBox, row: list[TextBox]) -> bool:
    center_y = sum(other.center_y for other in row) / len(row)
    height = min(box.height, max(other.height for other in row))
    is_stacked = any(
        min(box.right, other.right) - max(box.left, other.left) > min(box.width, other.width) / 2
        for other in row
    )
    return not is_stacked and abs(box.center_y - center_y) < MAX_ROW_OFFSET * height
