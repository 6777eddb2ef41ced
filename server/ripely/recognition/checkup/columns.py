"""Reads a table's header, to tell this visit's column from earlier ones and references."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, replace
from enum import Enum, auto
from itertools import pairwise

from ripely.recognition.checkup.dates import DateOrder, find_dates
from ripely.recognition.checkup.labels import find_labels
from ripely.recognition.checkup.lines import Line
from ripely.recognition.checkup.numbers import Number, find_numbers

# A value belongs to a column when it is within this share of the distance between columns.
MAX_COLUMN_OFFSET = 0.45
# A longer cell is a sentence.
MAX_HEADER_CELL_LENGTH = 48


class ColumnKind(Enum):
    PREVIOUS = auto()
    REFERENCE = auto()
    CURRENT = auto()
    # A plain "Result" heading, which may span the columns of several visits.
    RESULT = auto()


@dataclass(frozen=True)
class Column:
    kind: ColumnKind
    center: float


_RESULT_SUFFIX = r"(?: (?:results?|values?|visit|year))?"
_CJK_RESULT_SUFFIX = r"(?:検査|检查|검사|검진)?(?:結果|结果|결과|値|值)?"
_HEADINGS = {
    ColumnKind.PREVIOUS: (
        rf"(?:previous|prior|last|past|prev\b){_RESULT_SUFFIX}|baseline|history"
        r"|(?:resultats? |valeurs? )?(?:anteriorite|anterieur|precedent|antecedent)e?s?|historique"
        r"|(?:前[々前タ]*[回年]|昨年|\d[回年]前|過去|上上?次|前次|[上去往]年|历史|既往|전전?[회년]|이전|지난|직전|과거|작년)"
        + _CJK_RESULT_SUFFIX
    ),
    ColumnKind.REFERENCE: (
        r"(?:valeurs? (?:de )?)?(?:ref(?:erences?|\b)|normales?|usuelles)(?: values?)?|range|target"
        r"|desirable|optimal|ideal|goal|average|objectifs?|cibles?|seuils?"
        r"|平均|判定[値值]|目[標标]|평균|목표"
        r"|normal values?|limits?|interval|normes|(?:low|high|min|max)(?![a-z])"
        r"|[上下]限|基[準准]|参考|正常[値值范範]|참[고조]|기준|정상[범치a]"
    ),
    ColumnKind.CURRENT: (
        rf"(?:current|latest|this(?= (?:visit|year))|today){_RESULT_SUFFIX}"
        r"|(?:resultats? )?(?:actuels?|du jour)|ce jour"
        r"|(?:今[回年]|本[次年]|금[회년번]|이번|현재|올해)" + _CJK_RESULT_SUFFIX
    ),
    ColumnKind.RESULT: (
        r"(?:your|votre|vos) [a-z]+|results?|resultats?|values?|valeurs?|actual|observed"
        r"|あなたの[値值]?|[実实][測测]|您的|[测測]量[値值]|数[値值]|나의|검사치"
        r"|結果|结果|[測测]定[値值]|検[査查][値值]|[测检][定测量]值|결과|측정[치값]|수치"
    ),
}
_HEADING = re.compile(
    "(?<![a-z])(?:"
    + "|".join(f"(?P<{kind.name}>{pattern})" for kind, pattern in _HEADINGS.items())
    + ")"
)
_AVERAGE_OF_READINGS = re.compile(
    r"(?:2 ?(?:回目|회?차|nd|eme)|第[二2]次|(?:reading|mesure) 2)"
    r".*\t(平均|평균|average|mean|moyenne)"
)
_YEAR = re.compile(r"(?<!\S)(?:20\d\d(?:[-/.年]\d\d?月?|年度?|년)?|(?:令和|r)\d\d?年度?)(?!\S)")


def read_header(
    line: Line, previous_header: Sequence[Column], *, date_order: DateOrder
) -> list[Column]:
    """Return the columns that `line` names, or `previous_header` if it is not a header."""
    if ":" in line.text or any(label.measures for label in find_labels(line.text)):
        return list(previous_header)
    if average := _AVERAGE_OF_READINGS.search(line.text):
        return [Column(ColumnKind.CURRENT, line.get_center(*average.span(1)))]
    columns = _find_headings(line)
    kinds = {column.kind for column in columns}
    if ColumnKind.PREVIOUS not in kinds and (dated := _read_dated_columns(line, date_order)):
        references = [
            column for column in columns or previous_header if column.kind is ColumnKind.REFERENCE
        ]
        is_second_header_row = not columns and _count_visits(previous_header) > len(dated)
        return list(previous_header) if is_second_header_row else [*references, *dated]
    if len(columns) == 1 and kinds <= {ColumnKind.RESULT, ColumnKind.CURRENT}:
        columns += _find_unknown_headings(line)
        kinds = {column.kind for column in columns}
    if find_numbers(line, 0, len(line.text)) and len(kinds) < 2:
        return list(previous_header)
    if ColumnKind.CURRENT in kinds:
        return [column for column in columns if column.kind is not ColumnKind.RESULT]
    if len(kinds) < 2 and ColumnKind.PREVIOUS not in kinds:
        return list(previous_header)
    return [
        replace(column, kind=ColumnKind.CURRENT) if column.kind is ColumnKind.RESULT else column
        for column in columns
    ]


def has_previous_visits(columns: Sequence[Column]) -> bool:
    return any(column.kind is ColumnKind.PREVIOUS for column in columns)


def select_current_numbers(numbers: Sequence[Number], columns: Sequence[Column]) -> list[Number]:
    """Return the `numbers` that may be this visit's result, given the `columns` above them."""
    columns = sorted(columns, key=lambda column: column.center)
    visits = [column for column in columns if column.kind is not ColumnKind.REFERENCE]
    current = next((column for column in visits if column.kind is ColumnKind.CURRENT), None)
    if current is None:
        # French laboratories often print a heading over the earlier results only.
        limit = min((column.center for column in columns), default=None)
        return [
            number
            for number in numbers
            if limit is None or number.center < limit - (limit - numbers[0].center) / 2
        ]
    numbers = [number for number in numbers if _find_nearest_column(number, columns) in visits]
    if len(visits) > 1 and len(numbers) == len(visits):
        return [numbers[visits.index(current)]]

    nearest = [number for number in numbers if _find_nearest_column(number, columns) is current]
    if not has_previous_visits(visits):
        return sorted(nearest, key=lambda number: abs(number.center - current.center))
    spacing = min(right.center - left.center for left, right in pairwise(visits))
    return [n for n in nearest if abs(n.center - current.center) <= MAX_COLUMN_OFFSET * spacing]


def _find_headings(line: Line) -> list[Column]:
    columns = []
    for cell in line.find_cells():
        if len(cell.group()) > MAX_HEADER_CELL_LENGTH:
            continue
        matches = list(_HEADING.finditer(line.text, *cell.span()))
        if all(match.lastgroup == ColumnKind.RESULT.name for match in matches):
            # "Observed value" is one heading.
            matches = matches[:1]
        for match in matches:
            # OCR may join neighbouring headings into one cell.
            center = line.get_center(*(cell if len(matches) == 1 else match).span())
            columns.append(Column(ColumnKind[str(match.lastgroup)], center))
    return columns


def _find_unknown_headings(line: Line) -> list[Column]:
    """Treat the other cells of a header, after the tests' names, as columns to ignore."""
    cells = [cell for cell in line.find_cells()[1:] if not _HEADING.search(cell.group())]
    if not all(re.search(r"[^\W\d]", cell.group()) for cell in cells):
        return []
    return [Column(ColumnKind.REFERENCE, line.get_center(*cell.span())) for cell in cells]


def _find_nearest_column(number: Number, columns: Sequence[Column]) -> Column:
    return min(columns, key=lambda column: abs(column.center - number.center))


def _count_visits(columns: Sequence[Column]) -> int:
    return sum(column.kind is not ColumnKind.REFERENCE for column in columns)


def _read_dated_columns(line: Line, date_order: DateOrder) -> list[Column]:
    """Read a header whose visits are dates or years. The latest one is the current visit."""
    headings: list[tuple[tuple[int, ...], int, int]] = [
        (printed.value.timetuple()[:3], printed.start, printed.end)
        for printed in find_dates(line.text, date_order=date_order)
    ] or [
        (tuple(map(int, re.findall(r"\d+", match.group()))), *match.span())
        for match in _YEAR.finditer(line.text)
    ]
    is_adjacent = all(
        not re.search(r"\w{3}", line.text[left[2] : right[1]]) for left, right in pairwise(headings)
    )
    visit_keys = {key for key, _, _ in headings}
    if len(visit_keys) < 2 or not is_adjacent:
        return []
    return [
        Column(
            ColumnKind.CURRENT if key == max(visit_keys) else ColumnKind.PREVIOUS,
            line.get_center(start, end),
        )
        for key, start, end in headings
    ]
