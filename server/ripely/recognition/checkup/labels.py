"""Finds the names of tests in a line, in all five languages."""

import re
from dataclasses import dataclass, replace

from ripely.recognition.checkup.measures import Measure

BLOOD_PRESSURE = (Measure.SYSTOLIC, Measure.DIASTOLIC)


@dataclass(frozen=True)
class Label:
    """A test name. `measures` is empty for a different test with a similar name."""

    measures: tuple[Measure, ...]
    start: int
    end: int


def _build_word_pattern(alternatives: str) -> str:
    return rf"(?<![a-z])(?:{alternatives})(?![a-z])"


# OCR reads the L of these abbreviations as 1 or i, and a full-width one as レ or し.
_LDL = r"[l1iレし]\.?d\.?[l1iレし]"
_HDL = r"h\.?d\.?[l1iレし]"
_CHOLESTEROL = r"(?:[ -]?(?:cholesterol|chol|cho|c))?"
_NOT_FASTING = r"no[nt][ -]?fasting|(?:after|post)[ -]?meals?|non a jeun"

# Earlier entries win where several match at the same index.
_PATTERNS: list[tuple[tuple[Measure, ...], str]] = [
    (
        (),
        _build_word_pattern(
            rf"(?:non|n)[ -]*{_HDL}{_CHOLESTEROL}|v[ -]?{_LDL}{_CHOLESTEROL}|ratio|rapport"
            r"|(?:non[ -]high|very[ -]low)[ -]density|avg\.? glu"
            rf"|(?:sd|ox|small(?: dense)?|oxidi[sz]ed|large|medium)[ -]*(?:{_LDL}|{_HDL})"
            rf"|(?:{_LDL}|{_HDL})[ -]*(?:p|particles?|size|pattern|peak|small|medium|large)"
            rf"|(?:{_LDL}|tg|tc|ct|chol[a-z.]*|total|trig[a-z]*)(?:-?c)? ?[/:] ?(?:{_HDL}|{_LDL})"
            rf"(?:-?c)?|{_HDL}(?:-?c)? ?/ ?{_LDL}(?:-?c)?"
            rf"|(?:glucose|(?:blood )?sugar|glycemie)[ ,(-]*(?:{_NOT_FASTING}|csf|lcr)"
            rf"|(?:average|mean|avg\.?|random|urine|urinary|csf|{_NOT_FASTING}|post[ -]?prandial)"
            r"(?: blood| plasma)? (?:glucose|sugar)|eag|random|urine|urinaire|post[ -]?prandiale?"
            r"|pp|ppbs|rbs|ogtt|hgpo|tolerance|(?<![\d.,])[12][ -]?(?:h|hrs?|hours?)"
            r"|moyenne estimee|glycemie moyenne"
            r"|jds|pulse pressure|thyroglobulin|anti-?tg|tg-?ab"
        )
        + r"|非高密度|极低密度|小而密|小密低密度|氧化低密度|比值|(?<=[a-z)])比|尿糖|尿葡萄糖"
        r"|随時血糖|随時(?!中性)|食後(?! ?1\d ?時間)|負荷|随机|餐后|平均血糖|甲状腺球蛋白"
        r"|非空腹[時时]?血糖|血糖[値值]? ?\(非空腹|비공복혈당|혈당 ?\(비공복"
        r"|(?:脑脊液|髄液)(?:葡萄糖|糖|グルコース)"
        r"|요당|무작위|糖化血红蛋白 ?a1(?!c)|식후|비고밀도|초저밀도",
    ),
    (
        (Measure.HBA1C,),
        _build_word_pattern(
            r"(?:h[bg]{1,2}|ha?emoglobine?)? ?a ?[1li] ?c"
            r"|(?:glycated|glycosylated) (?:ha?emoglobin|hb)"
            r"|(?:hemoglobine|hb) (?:glyquee|glycosylee)|glycoha?emoglobin|ngsp|dcct"
        )
        + r"|[糖醣]化血(?:[红紅]蛋白|色素)|(?:グリコ|糖化)ヘモグロビン|당화혈색소",
    ),
    (
        (Measure.LDL,),
        _build_word_pattern(rf"{_LDL}{_CHOLESTEROL}|low[ -]density lipoproteins?")
        + r"|低密度脂?蛋?白?|低比重|悪玉|저밀도|나쁜(?=콜레)|(?<![a-z])ld(?=\W*콜레)",
    ),
    (
        (Measure.HDL,),
        _build_word_pattern(rf"{_HDL}{_CHOLESTEROL}|high[ -]density lipoproteins?")
        + r"|高密度脂?蛋?白?|高比重|善玉|고밀도|좋은(?=콜레)|(?<![a-z])hd(?=\W*콜레)",
    ),
    (
        (Measure.TRIGLYCERIDES,),
        _build_word_pattern(r"tr[il]g[l1i]ycer[il]des?|triacylglycerols?|trig[sl]?|tgl?|trg|t\.g")
        + r"|中性脂[肪防]|ト[リり]グ[リり]セ[リラ]イ?ド"
        r"|甘油三[酯脂]|三酸甘油[酯脂]|三酰甘油|중성지방|트리글리세라?[이리]드",
    ),
    (
        (Measure.FASTING_GLUCOSE,),
        _build_word_pattern(
            r"g[l1i]ucose|glycemie|(?:blood|fasting) sugar|sucre dans le sang"
            r"|gluc?|f?bs|fpg|fbg|gaj"
        )
        + r"|血糖|葡萄糖|グルコース|혈당|포도당",
    ),
    (
        (Measure.SYSTOLIC,),
        _build_word_pattern(
            r"systolic|(?:top|upper) number|systolique|sbp|tas|syst?|pas(?![ ,]*[a-z])"
        )
        + r"|[収收][縮缩][期压壓]|最[高大]血[圧压]|上の血[圧压]|(?<![低血])高压|수축기|최고혈압",
    ),
    (
        (Measure.DIASTOLIC,),
        _build_word_pattern(r"diastolic|(?:bottom|lower) number|diastolique|dbp|tad|dia(?:st)?|pad")
        + r"|[拡扩擴][張张]期|舒[张張][压壓期]|最[低小]血[圧压]|下の血[圧压]|低压"
        r"|이완기|확장기|최저혈압",
    ),
    (
        BLOOD_PRESSURE,
        _build_word_pattern(
            r"blood pressure|b\.?p|(?:tension|pression)(?: arterielle)?|t\.?a|tah|pa"
        )
        + r"|血[圧压壓]|혈압",
    ),
]
_LABEL = re.compile("|".join(f"({pattern})" for _, pattern in _PATTERNS))
# "Highest" and "lowest" name a pressure only on their own or after "blood pressure".
_BARE_PRESSURE = re.compile(
    r"(?<![^\s()/・圧압目均차균])(?:(最[高大]|최고|上)|最[低小]|최저|下)(?![^\s\d)/・(:])"
)
_STANDALONE_DIGIT = re.compile(r"(?<![a-z])\d(?![a-z回次차小時시])")


def find_labels(text: str) -> list[Label]:
    """Return the labels of `text` from left to right, joining names that form one label."""
    matches = [
        Label(_PATTERNS[match.lastindex - 1][0], *match.span())
        for match in _LABEL.finditer(text)
        if match.lastindex
    ]
    matches += [
        Label((Measure.SYSTOLIC if match.group(1) else Measure.DIASTOLIC,), *match.span())
        for match in _BARE_PRESSURE.finditer(text)
    ]
    labels: list[Label] = []
    for label in sorted(matches, key=lambda match: match.start):
        joined = _join_labels(labels[-1], label, text) if labels else None
        if joined:
            labels[-1] = joined
        else:
            labels.append(label)
    return labels


def _join_labels(first: Label, second: Label, text: str) -> Label | None:
    """Join "血压 收缩压", "甘油三酯 (TG)" or "Glucose, random" into one label."""
    gap = text[first.end : second.start]
    if _STANDALONE_DIGIT.search(gap):
        return None
    joined = replace(first, end=second.end)
    is_same_cell = "\t" not in gap
    if not first.measures or not second.measures:
        return replace(joined, measures=()) if is_same_cell else None
    if first.measures == second.measures:
        return joined
    if (*first.measures, *second.measures) == BLOOD_PRESSURE and is_same_cell:
        return replace(joined, measures=BLOOD_PRESSURE)
    if first.measures == BLOOD_PRESSURE and second.measures[0] in BLOOD_PRESSURE:
        return replace(joined, measures=second.measures)
    if second.measures == BLOOD_PRESSURE and first.measures[0] in BLOOD_PRESSURE and is_same_cell:
        return joined
    return None
