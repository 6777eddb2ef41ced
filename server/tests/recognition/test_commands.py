import json
import subprocess
import sys

import pytest
from typer.testing import CliRunner

from ripely.cli import app


@pytest.fixture(autouse=True)
def keep_logging_configuration(monkeypatch):
    """The command would bind the process-wide loggers to the runner's temporary stream."""
    monkeypatch.setattr("ripely.recognition.commands.configure_logging", lambda **options: None)


def run_command(kind, *paths):
    arguments = ["recognize-files", kind, "--language", "fr", *map(str, paths)]
    return CliRunner().invoke(app, arguments)


def test_prints_one_json_line_per_file_in_order(tmp_path):
    (tmp_path / "first.txt").write_text("six œufs", encoding="utf-8")
    (tmp_path / "second.txt").write_text("du lait", encoding="utf-8")

    result = run_command("voice", tmp_path / "first.txt", tmp_path / "second.txt")

    lines = [json.loads(line) for line in result.stdout.splitlines()]
    assert [line["draftItems"][0]["foodId"] for line in lines] == ["egg", "milk"]


def test_an_unreadable_file_prints_an_empty_result_and_fails(tmp_path):
    (tmp_path / "binary.txt").write_bytes(b"\xff\xd8\xff")

    result = run_command("voice", tmp_path / "binary.txt")

    assert (result.exit_code, json.loads(result.stdout)) == (1, {"draftItems": []})
    assert "binary.txt" in result.stderr


def test_importing_the_command_loads_no_model_runtime():
    script = "import sys, ripely.recognition.commands; sys.exit('onnxruntime' in sys.modules)"

    assert subprocess.run([sys.executable, "-c", script], check=False).returncode == 0
