"""Text boxes on an upright page, and their grouping into printed rows."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from statistics import fmean

import numpy as np

# The largest vertical distance between boxes of one row, as a fraction of the text height.
MAX_ROW_OFFSET = 0.65
MIN_ASPECT_RATIO_FOR_SLOPE = 1.6
SLOPE_SAMPLE_COUNT = 5
# The distance, in text heights, over which a box tells the slope of the paper.
SLOPE_RADIUS = 3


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


def group_rows(boxes: Sequence[TextBox]) -> list[TextRow]:
    """Return rows from top to bottom, following the local slope of curved or tilted paper."""
    leveled_boxes = sorted(_level_boxes(boxes), key=lambda box: box.center_y)
    rows = [[box] for box in leveled_boxes]
    # The best-aligned pairs merge first, so a box between two rows joins the nearer one.
    for first_index, second_index in _find_aligned_pairs(leveled_boxes):
        first_row, second_row = rows[first_index], rows[second_index]
        if first_row is not second_row and _can_merge(first_row, second_row):
            first_row.extend(second_row)
            rows = [first_row if row is second_row else row for row in rows]
    distinct_rows = sorted({id(row): row for row in rows}.values(), key=_get_center_y)
    return [TextRow(tuple(sorted(row, key=lambda box: box.left))) for row in distinct_rows]


def _level_boxes(boxes: Sequence[TextBox]) -> list[TextBox]:
    """Slide each box to the middle of the page, along the slope of the text that it passes."""
    guides = [box for box in boxes if box.width > MIN_ASPECT_RATIO_FOR_SLOPE * box.height > 0]
    if not any(guide.slope for guide in guides):
        return list(boxes)
    lefts, rights, center_ys, heights, slopes = np.array(
        [(guide.left, guide.right, guide.center_y, guide.height, guide.slope) for guide in guides]
    ).T
    page_center_x = fmean(box.center_x for box in boxes)
    leveled_boxes = []
    for box in boxes:
        path_xs = np.linspace(box.center_x, page_center_x, SLOPE_SAMPLE_COUNT)[:, np.newaxis]
        distances = np.hypot(path_xs - path_xs.clip(lefts, rights), center_ys - box.center_y)
        weights = (rights - lefts) ** 2 / (1 + (distances / (SLOPE_RADIUS * heights)) ** 2) ** 2
        slope = float((weights @ slopes / weights.sum(axis=1)).mean())
        shift = slope * (page_center_x - box.center_x)
        leveled_boxes.append(replace(box, top=box.top + shift, bottom=box.bottom + shift))
    return leveled_boxes


def _find_aligned_pairs(boxes: list[TextBox]) -> list[tuple[int, int]]:
    """Return index pairs of `boxes`, which are sorted by center_y, best-aligned first."""
    offsets = {}
    for first_index, first in enumerate(boxes):
        for second_index in range(first_index + 1, len(boxes)):
            offset = boxes[second_index].center_y - first.center_y
            if offset > first.height:
                break
            offsets[first_index, second_index] = offset
    return sorted(offsets, key=offsets.__getitem__)


def _can_merge(first_row: list[TextBox], second_row: list[TextBox]) -> bool:
    height = min(max(box.height for box in row) for row in (first_row, second_row))
    if abs(_get_center_y(first_row) - _get_center_y(second_row)) > MAX_ROW_OFFSET * height:
        return False
    return not any(_is_stacked(first, second) for first in first_row for second in second_row)


def _is_stacked(first: TextBox, second: TextBox) -> bool:
    overlap = min(first.right, second.right) - max(first.left, second.left)
    return overlap > 0.6 * min(first.width, second.width)


def _get_center_y(row: list[TextBox]) -> float:
    return fmean(box.center_y for box in row)
