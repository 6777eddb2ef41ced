import json
from pathlib import Path

import pytest
from typer.testing import CliRunner

from ripely.cli import app
from ripely.core.settings import Settings
from tests.support import get_sync_state

SERVER_DIRECTORY = Path(__file__).parent.parent


@pytest.fixture
def run_command(database_url):
    return lambda *arguments: CliRunner().invoke(app, arguments, env={"DATABASE_URL": database_url})


def test_grant_plan_sets_the_tier(client, user, run_command):
    run_command("grant-plan", user.email.upper(), "family")

    assert get_sync_state(client, user)["profile"]["tier"] == "family"


def test_granting_the_free_tier_ends_the_grant(client, user, run_command):
    run_command("grant-plan", user.email, "premium")

    run_command("grant-plan", user.email, "free")

    assert get_sync_state(client, user)["profile"]["tier"] == "free"


def test_grant_plan_reports_an_unknown_email(run_command):
    result = run_command("grant-plan", "nobody@example.com", "premium")

    assert (result.exit_code, result.output) == (
        1,
        "No account has the email nobody@example.com.\n",
    )


def test_serve_names_each_invalid_setting_without_its_value():
    result = CliRunner().invoke(app, ["serve"], env={"SECRET_KEY": "hunter2", "S3_BUCKET": None})

    assert result.exit_code == 1
    assert {"SECRET_KEY", "S3_BUCKET"} <= {
        line.split(":")[0] for line in result.output.splitlines()
    }
    assert "hunter2" not in result.output


def test_export_openapi_needs_no_settings():
    result = CliRunner().invoke(app, ["export-openapi"], env={"DATABASE_URL": None})

    assert json.loads(result.stdout)["paths"]["/sync"]["get"]["operationId"] == "getSyncState"


def test_example_file_lists_every_setting():
    lines = (SERVER_DIRECTORY / ".env.example").read_text().splitlines()

    assert set(Settings.model_fields) <= {line.partition("=")[0].lower() for line in lines}


def test_client_ids_are_read_as_a_comma_separated_list(settings, monkeypatch):
    monkeypatch.setenv("GOOGLE_CLIENT_IDS", "web, ios")

    loaded = Settings(**settings.model_dump(exclude={"google_client_ids"}))

    assert loaded.google_client_ids == ["web", "ios"]
