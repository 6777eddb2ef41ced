from datetime import date

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from ripely.recognition.checkup.lines import build_line
from ripely.recognition.checkup.measures import PLAUSIBLE_RANGES
from ripely.recognition.checkup.report import parse_report
from ripely.recognition.layout import TextBox
from tests.support import FUZZ_DEADLINE

COLUMN_WIDTH = 400
LATEST_DATE = date(2027, 1, 10)


def parse_table(*rows):
    """Parse rows whose cells are separated by "|" and centred in columns of equal width."""
    lines = [
        build_line(
            [
                TextBox(
                    cell,
                    left=index * COLUMN_WIDTH - 4 * len(cell),
                    top=0,
                    right=index * COLUMN_WIDTH + 4 * len(cell),
                    bottom=16,
                )
                for index, cell in enumerate(row.split("|"))
                if cell
            ]
        )
        for row in rows
    ]
    return parse_report(lines, latest_date=LATEST_DATE)


@pytest.mark.parametrize(
    ("row", "expected"),
    [
        ("LDL Chol Calc (NIH)|139 High|mg/dL|0-99", {"ldl": 139}),
        ("Serum triglyceride levels 1.8 mmol/L [0.5 - 1.7]", {"triglycerides": 159.4}),
        ("Haemoglobin A1c level - IFCC standardised 39 mmol/mol", {"hba1c": 5.7}),
        ("Triglycerides: 1,020 mg/dL", {"triglycerides": 1020}),
        ("Triglycerides (non-fasting)|140|mg/dL", {"triglycerides": 140}),
        ("Vitals: BP 144/92, Pulse 80", {"systolic": 144, "diastolic": 92}),
        ("ＬＤＬコレステロール|60～119|mg/dl|141 H", {"ldl": 141}),
        ("ヘモグロビンA1c(NGSP値)(%)|5.6未満|＊6.0", {"hba1c": 6.0}),
        ("血　圧|最高 122|最低 74", {"systolic": 122, "diastolic": 74}),
        ("3|高密度脂蛋白胆固醇|HDL-C|1.08|>1.04|mmol/L", {"hdl": 41.8}),
        ("血压（收缩压/舒张压） 117/73 mmHg", {"systolic": 117, "diastolic": 73}),
        ("공복 혈당(mg/dL)|104|100 미만", {"fastingGlucose": 104}),
        ("혈압(최고/최저)|133 / 85|120미만/80미만", {"systolic": 133, "diastolic": 85}),
        ("Glycémie à jeun ....... 1,04 g/L (0,70 à 1,10)", {"fastingGlucose": 104}),
        ("Triglycérides|1,250 g/L", {"triglycerides": 125}),
        ("Triglycerides|.85|mmol/L", {"triglycerides": 75.3}),
        ("Glucose ......95 mg/dL", {"fastingGlucose": 95}),
        ("Cholestérol H.D.L.|0,58 g/l|Sup. à 0,40", {"hdl": 58}),
        ("Tension artérielle : 13,5/8", {"systolic": 135, "diastolic": 80}),
        ("HbAlc|5.4|%", {"hba1c": 5.4}),
        ("レDレコレステロール|141|mg/dl", {"ldl": 141}),
        ("血圧最高122 最低74", {"systolic": 122, "diastolic": 74}),
        ("BP 126/80, SpO2 98%", {"systolic": 126, "diastolic": 80}),
        ("血圧(mmHg)|118～72", {"systolic": 118, "diastolic": 72}),
        ("Blood pressure (top number)|128|120-139|140+", {"systolic": 128}),
        ("HbA1c|0,061|0,040-0,060", {"hba1c": 6.1}),
        ("血糖値(食後10時間以上)|100|mg/dL", {"fastingGlucose": 100}),
        ("甘油三酯|1.88|0.4-1.7", {"triglycerides": 166.5}),
        ("三酸甘油酯|118|mg/dL", {"triglycerides": 118}),
    ],
)
def test_reads_a_row_in_canonical_units(row, expected):
    assert parse_table(row).values == expected


@pytest.mark.parametrize(
    ("sentence", "expected"),
    [
        ("Your A1c is now 6.3%, up from 5.9%.", {"hba1c": 6.3}),
        ("It was lower last year. Your LDL is elevated at 155 mg/dL.", {"ldl": 155}),
        ("Your blood pressure was 132 over 84.", {"systolic": 132, "diastolic": 84}),
        ("空腹血糖偏高(6.4mmol/L):建议复查", {"fastingGlucose": 115.3}),
    ],
)
def test_reads_a_result_in_a_sentence(sentence, expected):
    assert parse_table(sentence).values == expected


@pytest.mark.parametrize(
    "row",
    [
        "Non-HDL cholesterol|150|mg/dL",
        "VLDL Cholesterol|25|mg/dL",
        "Cholesterol/HDL ratio|12",
        "LDL/HDL比|15",
        "Glucose, random|140|mg/dL",
        "Glucose CSF|65|mg/dL",
        "CSF glucose|65|mg/dL",
        "Glucose (LCR)|0,65 g/L",
        "脑脊液葡萄糖|3.6|mmol/L",
        "Glucose (non-fasting)|140|mg/dL",
        "Glucose, nonfasting|140|mg/dL",
        "Blood sugar (not fasting)|140|mg/dL",
        "Glucose (after meal)|140|mg/dL",
        "Post-meal glucose|140|mg/dL",
        "Glycémie non à jeun|1,40 g/L",
        "非空腹血糖|7.8|mmol/L",
        "血糖(非空腹時)|140|mg/dL",
        "비공복 혈당|140|mg/dL",
        "Estimated average glucose|120|mg/dL",
        "随時血糖|131|mg/dL",
        "餐后2小时血糖|8.2|mmol/L",
        "极低密度脂蛋白|0.83|mmol/L",
        "HbA1c(JDS)|4.9|%",
        "Glucose|100 mg/dL|Negative",
    ],
)
def test_ignores_a_different_test_with_a_similar_name(row):
    assert parse_table(row).values == {}


@pytest.mark.parametrize(
    "row",
    [
        "LDL cholesterol||<100 mg/dL",
        "中性脂肪|30～149|mg/dl",
        "Your target LDL is 100 mg/dL",
        "A hemoglobin A1c value of 6.5% or greater indicates diabetes",
        "建议：低密度脂蛋白控制在2.6 mmol/L",
        "前回のLDL 141 mg/dL",
        "An A1c of 6.6% means that you have diabetes.",
        "Most healthy adults' blood pressure is 120/80 mmHg.",
        "LDLコレステロールが175mg/dLを超える場合は受診してください。",
    ],
)
def test_does_not_take_a_reference_or_goal_for_a_result(row):
    assert parse_table(row).values == {}


@pytest.mark.parametrize(
    "header",
    [
        "項目|前々回|前回|今回",
        "项目|上上次|上次结果|本次结果",
        "항목|2024년|2025년|2026년",
        "Analyse|03/06/2024|02/06/2025|01/06/2026",
        "Test|Baseline|Last year|Your result",
        "項目|2024年2月|2025年3月|2026年3月",
    ],
)
def test_reads_the_column_of_this_visit(header):
    assert parse_table(header, "LDL (mg/dL)|118|125|141").values == {"ldl": 141}


def test_leaves_a_value_blank_when_only_earlier_visits_have_it():
    assert parse_table("項目|今回|前回|前々回", "LDL||125|118").values == {}


def test_reads_this_visit_when_an_earlier_one_is_blank():
    assert parse_table("項目|前々回|前回|今回", "LDL|118||141").values == {"ldl": 141}


def test_skips_reference_limits_printed_as_bare_numbers():
    assert parse_table("項目|下限|上限|結果", "TG|40|149|201").values == {"triglycerides": 201}


def test_skips_columns_with_unknown_headings():
    reading = parse_table("Indicateur|Bilan 2023|Votre mesure|Repère", "LDL (g/L)|1,31|1,19|1,60")

    assert reading.values == {"ldl": 119}


def test_skips_the_average_of_other_people():
    assert parse_table("項目|同年代平均|あなたの値", "LDL|124|172").values == {"ldl": 172}


def test_skips_earlier_results_when_only_they_have_a_heading():
    reading = parse_table(
        "||Valeurs de référence|Antériorités",
        "Triglycérides|1,61 g/L|inf. à 1,50|1,20",
        "Cholestérol HDL||sup. à 0,40|0,45 g/L",
    )

    assert reading.values == {"triglycerides": 161}


def test_leaves_several_visits_without_a_header_blank():
    assert parse_table("LDL (mg/dL)|118|141").values == {}


def test_keeps_two_tables_side_by_side_apart():
    reading = parse_table(
        "項目|今回|前回|項目|今回|前回",
        "HbA1c||5.6|尿酸|6.8|6.5",
        "体重|68.4|67.0|HDL-C|44|47",
    )

    assert reading.values == {"hdl": 44}


def test_reads_the_latest_row_when_visits_are_rows():
    reading = parse_table("Date|BP|LDL", "01/15/2025|130/85|140", "01/20/2026|122/80|124")

    assert reading.values == {"systolic": 122, "diastolic": 80, "ldl": 124}


def test_reads_a_result_wrapped_onto_the_next_line():
    assert parse_table("CHOLESTEROL LDL", "(Friedewald)|1,21 g/l").values == {"ldl": 121}


def test_reads_a_result_beside_the_method_on_the_next_line():
    assert parse_table("Cholestérol HDL", "Technique directe|0,71 g/L").values == {"hdl": 71}


def test_reads_a_result_below_its_reference_range():
    reading = parse_table("HDL|LDL", "Normal range: above 40|Normal range: 0 - 99", "52|96")

    assert reading.values == {"hdl": 52, "ldl": 96}


def test_reads_the_column_that_averages_several_readings():
    assert parse_table("|1回目|2回目|平均", "最高血圧|140|134|137").values == {"systolic": 137}


def test_does_not_take_the_next_row_for_a_blank_one():
    assert parse_table("HDL|mg/dL", "Urea|24 mg/dL").values == {}


def test_prefers_the_average_of_several_pressure_readings():
    reading = parse_table("血圧(1回目)|142/90", "血圧(2回目)|138/86", "血圧(平均)|140/88")

    assert reading.values == {"systolic": 140, "diastolic": 88}


def test_leaves_contradicting_results_blank():
    assert parse_table("LDL|141|mg/dL", "LDL|118|mg/dL").values == {}


def test_leaves_a_value_that_lost_its_decimal_point_blank():
    assert parse_table("Glucose|562|mmol/L").values == {}


def test_leaves_a_decimal_without_any_unit_blank():
    assert parse_table("Triglycérides|1,32").values == {}


def test_leaves_an_inverted_blood_pressure_blank():
    assert parse_table("Blood pressure|80/120").values == {}


@pytest.mark.parametrize(
    ("rows", "expected"),
    [
        (["生年月日 平成5年4月2日 受診日 令和8年6月12日"], date(2026, 6, 12)),
        (["採取日 R8.2.17|報告日 R8.2.18"], date(2026, 2, 17)),
        (["採取日 26.12.08"], date(2026, 12, 8)),
        (["Date|02/07/24|19/08/26"], date(2026, 8, 19)),
        (["受診日 令和元年5月7日"], date(2019, 5, 7)),
        (["检查日期：2026/4/208:10"], date(2026, 4, 2)),
        (["검사일자: 2026년 8월 14일"], date(2026, 8, 14)),
        (["Prélevé le 03/11/2026 - Édité le 04/11/2026"], date(2026, 11, 3)),
        (["Visite du 1er juin 2026"], date(2026, 6, 1)),
        (["Collected: 03/04/2026", "LDL 99 mg/dL"], date(2026, 3, 4)),
        (["Collected: 03/04/2026", "LDL 2.9 mmol/L"], date(2026, 4, 3)),
        (["DOB 25/12/1991|Collected: 03/04/2026", "LDL 99 mg/dL"], date(2026, 4, 3)),
        (["Date of birth|Exam date", "Feb 11, 1998|Oct 2, 2026"], date(2026, 10, 2)),
        (["Patient: Osborne Collected: 2026-03-04"], date(2026, 3, 4)),
        (["Last name: Smith Collected: 2026-03-04"], date(2026, 3, 4)),
        (["Priority: Routine Collected: 2026-03-04"], date(2026, 3, 4)),
        (["Last visit: 2026-03-04"], None),
        (["Date of birth: 1998-02-11"], None),
        (["Exam date: 2027-03-01"], None),
        (["Exam date: 2026-02-30"], None),
    ],
)
def test_finds_the_date_of_the_visit(rows, expected):
    assert parse_table(*rows).date == expected


FRAGMENTS = st.sampled_from(
    [
        *("LDL", "HDL", "血圧", "最高", "HbA1c", "glucose", "今回", "前回", "Result", "Range"),
        *("mg/dL", "mmol/L", "g/L", "㎎", "128", "82", "5.4", "0", "2026", "2025/01/02", "R8.2.30"),
        *"|||%/-()<: \t",
    ]
)
ROWS = st.lists(st.lists(FRAGMENTS | st.text(max_size=3), max_size=12).map("".join), max_size=6)


@settings(max_examples=300, derandomize=True, deadline=FUZZ_DEADLINE)
@given(ROWS)
def test_any_text_gives_only_plausible_values(rows):
    reading = parse_table(*rows)

    for measure, value in reading.values.items():
        minimum, maximum = PLAUSIBLE_RANGES[measure]
        assert minimum <= value <= maximum
