from datetime import date
from pathlib import Path

from dev.samples.rendering import encode_jpeg, load_font, render_receipt, simulate_photo
from ripely.catalog.vocabulary import Language
from ripely.recognition.checkup.reader import recognize_checkup

SAMPLE_DIRECTORY = Path(__file__).parents[4] / "dev" / "samples"


def test_reads_the_text_layer_of_a_pdf():
    reading = recognize_checkup((SAMPLE_DIRECTORY / "checkup.pdf").read_bytes(), Language.EN)

    assert reading.date == date(2026, 12, 8)
    assert reading.values == {
        "systolic": 134,
        "diastolic": 86,
        "fastingGlucose": 98,
        "hba1c": 5.5,
        "ldl": 124,
        "hdl": 60,
        "triglycerides": 118,
    }


def test_reads_latin_names_joined_to_hangul():
    text = "검사항목|결과\nHDL-콜레스테롤|47\nLDL-콜레스테롤|136"
    photo = simulate_photo(render_receipt(text, load_font(Language.KO)))

    assert recognize_checkup(encode_jpeg(photo), Language.KO).values == {"hdl": 47, "ldl": 136}


def test_reads_a_tilted_photo():
    reading = recognize_checkup((SAMPLE_DIRECTORY / "checkup.jpg").read_bytes(), Language.EN)

    assert reading.date == date(2026, 6, 16)
    assert reading.values == {
        "systolic": 142,
        "diastolic": 91,
        "fastingGlucose": 104,
        "hba1c": 5.8,
        "ldl": 146,
        "hdl": 52,
        "triglycerides": 163,
    }
