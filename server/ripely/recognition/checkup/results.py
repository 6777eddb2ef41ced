"""Pairs each label with the number that is its result."""

import math
import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass

from ripely.recognition.checkup.columns import (
    Column,
    has_previous_visits,
    read_header,
    select_current_numbers,
)
from ripely.recognition.checkup.dates import DateOrder, find_dates
from ripely.recognition.checkup.labels import BLOOD_PRESSURE, Label, find_labels
from ripely.recognition.checkup.lines import CELL_SEPARATOR, Line, mask_matches
from ripely.recognition.checkup.measures import LabUnit, Measure
from ripely.recognition.checkup.numbers import Number, find_numbers, find_units, mask_annotations
from ripely.recognition.checkup.sentences import is_quoted, mentions_goal

# Words that may stand between a label and its result.
_QUALIFIER = re.compile(
    r"(?<![a-z])(?:cholesterol|chol|calc(?:ulated|ulee?)?|direct|measured|mesuree?|dose"
    r"|fasting|serum|plasma|blood|pressure|bp|levels?|total|result|value|sitting|seated|nih|ngsp|ifcc"
    r"|dcct|standardi[sz]ed|friedewald|a jeun|arterielle|veineuse|soit|average|mean|moyenne|is|was"
    r"|technique|methode?|enzymati(?:c|que)|hexokinase|hplc|god|pod|gpo|pap|chod|selon|formule"
    r"|capillaire|sanguine?|seriques?|plasmatiques?"
    r"|today|now|came (?:back|in)|remains?|were|are|at|elevated|slightly|borderline|still|reading"
    r"|good|bad|resting|repos|etait|elevee?"
    r"|of|est|de|high|low|normal|[a-z])(?![a-z])|[コ그]?[レし]ステ[ロ口][ー一-]?ル|胆固醇|콜레스테롤|지단백"
    r"|空腹時?|血[圧压]|혈압|공복|平均|평균|[测測]定|定量|[検檢][査查]|检[查测]|膽固醇|結果|结果|[偏增升降][高低]"
    r"|측정[값치]?|검사|수치|결과|[値值はが为是]"
)
_WORD = re.compile(r"[a-z]{2}|[^\W\da-z_]{2}")
# Reports often end with a table of goals by risk level.
_RISK_LEVEL = re.compile(r"risk|risque|危|リスク|위험")
# Only the glucose of a urine test has "negative" as its reference.
_URINE_REFERENCE = re.compile(r"negati|阴性|陰性|음성")
_PREFERRED = re.compile(r"average|mean|moyenne|平均|평균|fasting|jeun|空腹|공복|fbs|fpg")
_METHOD_CAPTION = re.compile(r"\W*(?:technique|methode?|dosage|formule)")
_REFERENCE_CAPTION = re.compile(r"range|referen|normal|基準|参考|참고")
_MAX_ROWS_BELOW = 6


@dataclass(frozen=True)
class Result:
    """A label's number, with the units printed in its row.

    `is_preferred` marks an average of several readings, or a value stated to be fasting.
    """

    measures: tuple[Measure, ...]
    number: Number
    row_units: set[LabUnit]
    is_in_table: bool
    is_preferred: bool


def find_results(lines: Sequence[Line], *, date_order: DateOrder) -> Iterator[Result]:
    header: list[Column] = []
    for index, line in enumerate(lines):
        header = read_header(line, header, date_order=date_order)
        labels = find_labels(line.text)
        lines_below = lines[index + 1 : index + 1 + _MAX_ROWS_BELOW]
        if labels and lines_below and _is_reference_line(lines_below[0]):
            lines_below = lines_below[1:]
        for label_index, label in enumerate(labels):
            start = line.text.rfind(CELL_SEPARATOR, 0, label.start) + 1
            is_last_label = label_index + 1 == len(labels)
            end = len(line.text) if is_last_label else labels[label_index + 1].start
            if not label.measures or _URINE_REFERENCE.search(line.text, label.end, end):
                continue
            numbers = find_numbers(line, label.end, end)
            row_units = find_units(line.text[label.start : end])
            if numbers:
                number = _select_beside(line, label, numbers, header)
            else:
                number = _select_wrapped(line, label, lines_below, header) or _select_below(
                    line, label, lines_below, date_order
                )
            if number and not is_quoted(line.text, label, number if numbers else None):
                caption = line.text[start : number.start if numbers else end]
                is_in_table = not numbers or CELL_SEPARATOR in caption
                yield Result(
                    label.measures,
                    number,
                    row_units,
                    is_in_table=is_in_table and not _RISK_LEVEL.search(line.text, 0, start),
                    is_preferred=bool(_PREFERRED.search(caption)),
                )


def _is_reference_line(line: Line) -> bool:
    """Patient portals print "Normal range: below 150" between a label and its result."""
    has_result = find_labels(line.text) or find_numbers(line, 0, len(line.text))
    return bool(_REFERENCE_CAPTION.search(line.text)) and not has_result


def _select_beside(
    line: Line, label: Label, numbers: list[Number], header: Sequence[Column]
) -> Number | None:
    """Select the result among the `numbers` that follow `label` in its own line."""
    gap = line.text[label.end : numbers[0].start]
    if label.measures == BLOOD_PRESSURE:
        numbers = [number for number in numbers if len(number.values) == 2] or numbers

    # A page may hold two tables side by side: this row ends at the next test's name.
    row_end = math.inf
    for index in range(1, len(numbers)):
        word = _find_word(line.text, numbers[index - 1].end, numbers[index].start)
        if word is not None and not _is_same_row(numbers[index], header, line, label):
            numbers, row_end = numbers[:index], line.positions[word]
            break
    columns = [c for c in header if line.positions[label.start] < c.center < row_end]
    has_unknown_words = _find_word(line.text, label.end, numbers[0].start) is not None

    if columns and CELL_SEPARATOR in line.text[label.end : numbers[-1].end]:
        candidates = select_current_numbers(numbers, _limit_to_first_table(columns))
        if has_unknown_words and not gap.endswith(CELL_SEPARATOR) and candidates[:1] == numbers[:1]:
            return None
        if candidates or has_previous_visits(columns) or ":" not in gap:
            return candidates[0] if candidates else None
    if has_unknown_words and not (numbers[0].unit and gap.count(CELL_SEPARATOR) == 1):
        return None
    return numbers[0] if _is_unambiguous(line, numbers) else None


def _is_same_row(number: Number, header: Sequence[Column], line: Line, label: Label) -> bool:
    """Tell whether `number` is still under the columns of the table that holds `label`."""
    columns = [column for column in header if column.center > line.positions[label.start]]
    if not columns:
        return False
    nearest = min(columns, key=lambda column: abs(column.center - number.center))
    return nearest in _limit_to_first_table(columns)


def _limit_to_first_table(columns: Sequence[Column]) -> list[Column]:
    """Drop the columns of a second table, which starts by repeating the first heading."""
    ordered = sorted(columns, key=lambda column: column.center)
    for index in range(2, len(ordered)):
        if ordered[index].kind is ordered[0].kind is not ordered[index - 1].kind:
            return ordered[:index]
    return ordered


def _is_unambiguous(line: Line, numbers: Sequence[Number]) -> bool:
    """Without a header, bare numbers side by side could be visits in either order."""
    return len(numbers) == 1 or bool(line.text[numbers[0].end : numbers[1].start].strip(" \thl*"))


def _select_wrapped(
    line: Line, label: Label, lines_below: Sequence[Line], header: Sequence[Column]
) -> Number | None:
    """Select a result, with its unit, from the line below a label that stands alone."""
    if not lines_below or len(find_labels(line.text)) > 1:
        return None
    if _find_word(line.text, label.end, len(line.text)) is not None:
        return None
    below = lines_below[0]
    numbers = find_numbers(below, 0, len(below.text))
    if not numbers or find_labels(below.text):
        return None
    has_caption = _find_word(below.text, 0, numbers[0].start) is not None
    if has_caption and not _METHOD_CAPTION.match(below.text):
        return None
    candidates = select_current_numbers(numbers, header)
    return candidates[0] if candidates and candidates[0].unit else None


def _select_below(
    line: Line, label: Label, lines_below: Sequence[Line], date_order: DateOrder
) -> Number | None:
    """Select the result under a label in a row of headings. Dated rows are separate visits."""
    rows = [(below, find_dates(below.text, date_order=date_order)) for below in lines_below]
    dated_rows = [(dates[0].value, below) for below, dates in rows if dates and not dates[0].start]
    if dated_rows:
        row = max(dated_rows, key=lambda dated_row: dated_row[0])[1]
    elif lines_below and not mentions_goal(lines_below[0].text):
        row = lines_below[0]
    else:
        return None
    numbers = find_numbers(row, 0, len(row.text))
    if (
        not numbers
        or find_labels(row.text)
        or _find_word(row.text, 0, numbers[0].start) is not None
    ):
        return None

    label_cell = line.find_nearest_cell(line.get_center(label.start, label.end))
    if len(find_labels(label_cell)) > 1 or len(numbers) < line.text.count(CELL_SEPARATOR):
        return None
    return next((n for n in numbers if line.find_nearest_cell(n.center) == label_cell), None)


def _find_word(text: str, start: int, end: int) -> int | None:
    """Return the index of the first word in `text[start:end]` that is not a qualifier."""
    match = _WORD.search(mask_matches(_QUALIFIER, mask_annotations(text[start:end])))
    return start + match.start() if match else None
