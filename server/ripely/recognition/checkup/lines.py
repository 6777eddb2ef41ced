"""A row of a report as one normalised string that keeps each character's position."""

import re
import unicodedata
from collections.abc import Sequence
from dataclasses import dataclass

from ripely.recognition.layout import TextBox

CELL_SEPARATOR = "\t"
# Boxes further apart than this many text heights are separate table cells.
MIN_CELL_GAP = 0.9

_REPLACEMENTS = str.maketrans("àâçéèêëîïôùû’–—−‐〜【】[]〔〕|", "aaceeeeiiouu'----~()()() ")
_CJK = r"[\u3040-\u30ff\u4e00-\u9fff\uac00-\ud7a3]"
# Letter spacing ("血 圧") and optional word spacing ("공복 혈당") carry no meaning.
_CJK_SPACING = re.compile(
    rf"(?<={_CJK}) +(?={_CJK})|(?<={_CJK})(?<!\S{_CJK})\t(?={_CJK}(?![^\s(]))"
    r"|(?<=\d[.,]) (?=\d\d?\b)"
)
# OCR sometimes drops the space between two words.
_LOST_SPACE = re.compile(
    r"(?<=[a-z])(?=cholesterol|glucose|fasting|pressure|blood)"
    r"|(?:(?<=cholesterol)|(?<=glucose)|(?<=glycemie)|(?<=fasting))(?=[a-z\d])"
)


@dataclass(frozen=True)
class Line:
    text: str
    positions: Sequence[float]

    def get_center(self, start: int, end: int) -> float:
        return (self.positions[start] + self.positions[end - 1]) / 2

    def find_cells(self) -> list[re.Match[str]]:
        return list(re.finditer(f"[^{CELL_SEPARATOR}]+", self.text))

    def find_nearest_cell(self, position: float) -> str:
        nearest = min(
            self.find_cells(),
            key=lambda cell: abs(self.get_center(*cell.span()) - position),
            default=None,
        )
        return nearest.group() if nearest else ""


def build_line(boxes: Sequence[TextBox]) -> Line:
    """Join `boxes`, ordered left to right, with a tab between cells and a space within one."""
    text = ""
    positions: list[float] = []
    for index, box in enumerate(boxes):
        if index > 0:
            is_new_cell = box.left - boxes[index - 1].right > MIN_CELL_GAP * box.height
            text += CELL_SEPARATOR if is_new_cell else " "
            positions.append(box.left)
        box_text = _normalize_text(box.text)
        character_width = box.width / max(len(box_text), 1)
        text += box_text
        positions += [
            box.left + (offset + 0.5) * character_width for offset in range(len(box_text))
        ]

    removed = {index for match in _CJK_SPACING.finditer(text) for index in range(*match.span())}
    kept = [index for index in range(len(text)) if index not in removed]
    return Line("".join(text[index] for index in kept), [positions[index] for index in kept])


def mask_matches(pattern: re.Pattern[str], text: str) -> str:
    """Replace each match with spaces, so that indexes and cell separators stay valid."""
    return pattern.sub(lambda match: re.sub(r"[^\t]", " ", match.group()), text)


def _normalize_text(text: str) -> str:
    normalized = unicodedata.normalize("NFKC", text).lower().translate(_REPLACEMENTS)
    return _LOST_SPACE.sub(" ", normalized)
