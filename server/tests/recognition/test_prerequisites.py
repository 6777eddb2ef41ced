from ripely.recognition.prerequisites import find_missing_prerequisites


def test_reports_nothing_when_everything_is_installed():
    assert find_missing_prerequisites() == []


def test_names_the_package_when_tesseract_is_missing(monkeypatch, tmp_path):
    monkeypatch.setenv("PATH", str(tmp_path))

    (problem,) = find_missing_prerequisites()

    assert "install tesseract-ocr and tesseract-ocr-kor" in problem


def test_names_the_package_when_the_korean_data_is_missing(monkeypatch, tmp_path):
    monkeypatch.setenv("TESSDATA_PREFIX", str(tmp_path))

    (problem,) = find_missing_prerequisites()

    assert problem.endswith("install tesseract-ocr-kor")
