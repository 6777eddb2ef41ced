from uuid import uuid4

import pytest
import structlog
from sqlmodel import delete, select

from ripely.accounts.models import User
from ripely.checkups.models import CheckupRow
from ripely.checkups.service import get_latest_values
from tests.model_server_stand_in import encode_completion, serve_model_reply
from tests.scans.support import SAMPLE_DIRECTORY, get_job, start_job
from tests.support import get_error


@pytest.fixture
def user(factory):
    return factory.create_user(tier="premium")


def put_checkup(client, user, checkup_id=None, **overrides):
    body = {"date": "2025-11-12", "values": {"systolic": 138, "hba1c": 5.4}, **overrides}
    return client.put(f"/checkups/{checkup_id or uuid4()}", json=body, headers=user.headers)


def list_checkups(client, user):
    return client.get("/checkups", headers=user.headers).json()


def scan_sample(client, user, run_tasks):
    job_id = start_job(client, user, "checkup", (SAMPLE_DIRECTORY / "checkup.pdf").read_bytes())
    run_tasks()
    return job_id


def test_scan_proposes_values_and_saves_nothing(client, user, run_tasks):
    job_id = scan_sample(client, user, run_tasks)

    draft = get_job(client, user, job_id)["checkup"]

    assert (draft["date"], draft["values"]["hba1c"]) == ("2026-12-08", 5.5)
    assert list_checkups(client, user) == []


def test_saving_moves_the_file_from_the_job_to_the_checkup(client, user, resources, run_tasks):
    job_id = scan_sample(client, user, run_tasks)

    body = put_checkup(client, user, scanJobId=job_id).json()
    run_tasks()

    [key] = resources.storage.list_user_files(user.id)
    assert body["source"] == "pdf"
    assert key.endswith(body["sourceFileRef"])
    assert client.get("/scan-jobs", headers=user.headers).json() == []


def test_deleting_a_checkup_deletes_its_file(client, user, resources, run_tasks):
    checkup = put_checkup(client, user, scanJobId=scan_sample(client, user, run_tasks)).json()

    client.delete(f"/checkups/{checkup['id']}", headers=user.headers)
    run_tasks()

    assert list_checkups(client, user) == []
    assert resources.storage.list_user_files(user.id) == []


def test_second_put_replaces_the_values(client, user):
    checkup_id = put_checkup(client, user).json()["id"]

    put_checkup(client, user, checkup_id, values={"ldl": 128})

    [checkup] = list_checkups(client, user)
    assert (checkup["values"]["systolic"], checkup["values"]["ldl"]) == (None, 128)


def test_history_starts_with_the_latest_visit(client, user):
    for date in ["2024-01-05", "2025-01-05", "2023-01-05"]:
        put_checkup(client, user, date=date)

    dates = [checkup["date"] for checkup in list_checkups(client, user)]

    assert dates == ["2025-01-05", "2024-01-05", "2023-01-05"]


@pytest.mark.parametrize(
    ("overrides", "field"),
    [
        ({"values": {}}, "values"),
        ({"values": {"systolic": 80, "diastolic": 120}}, "values"),
        ({"values": {"fastingGlucose": 5.4}}, "values.fastingGlucose"),
        ({"values": {"hba1c": 54}}, "values.hba1c"),
        ({"date": "2999-01-01"}, "date"),
    ],
)
def test_invalid_checkup_is_refused(client, user, overrides, field):
    assert put_checkup(client, user, **overrides).json()["fields"] == [field]


def test_saving_needs_premium(client, factory):
    assert get_error(put_checkup(client, factory.create_user())) == (403, "premium_required")


def test_lapsed_user_can_read_and_delete(client, user, factory):
    put_checkup(client, user)
    factory.set_plan(user, "premium", days_left=-1)

    [checkup] = list_checkups(client, user)
    response = client.delete(f"/checkups/{checkup['id']}", headers=user.headers)

    assert response.status_code == 204


def test_latest_values_combine_the_records_of_the_latest_date(client, user, session):
    put_checkup(client, user, date="2025-06-01", values={"systolic": 142})
    put_checkup(client, user, date="2025-06-01", values={"ldl": 128})
    put_checkup(client, user, date="2024-06-01", values={"hdl": 35})

    values = get_latest_values(session, user_id=user.id)

    assert (values.systolic, values.ldl, values.hdl) == (142, 128, None)


def test_family_member_sees_no_checkup(client, factory, session):
    family = factory.create_family()
    put_checkup(client, family.members[0])

    assert list_checkups(client, family.owner) == []
    assert get_latest_values(session, user_id=family.owner.id) is None


def test_family_member_cannot_change_or_delete_a_checkup(client, factory):
    family = factory.create_family()
    checkup = put_checkup(client, family.members[0]).json()

    response = client.delete(f"/checkups/{checkup['id']}", headers=family.owner.headers)
    put_checkup(client, family.owner, checkup["id"], values={"ldl": 99})

    assert get_error(response) == (404, "not_found")
    assert list_checkups(client, family.members[0]) == [checkup]


def test_family_member_cannot_take_a_scanned_file(client, factory, run_tasks):
    family = factory.create_family()
    job_id = scan_sample(client, family.members[0], run_tasks)

    body = put_checkup(client, family.owner, scanJobId=job_id).json()

    assert body["sourceFileRef"] is None


@pytest.mark.parametrize("path", ["/checkups", "/scan-jobs"])
def test_responses_are_not_cached(client, user, path):
    assert client.get(path, headers=user.headers).headers["Cache-Control"] == "no-store"


def test_model_server_receives_nothing(client, user, resources, run_tasks):
    with serve_model_reply(encode_completion({})) as server:
        resources.settings.model_server_url = server.url
        job_id = scan_sample(client, user, run_tasks)

    assert get_job(client, user, job_id)["state"] == "ready"
    assert server.requests == []


def test_log_holds_no_value(client, user):
    with structlog.testing.capture_logs() as events:
        put_checkup(client, user, values={"ldl": 123.456})
        put_checkup(client, user, values={"ldl": 9123.456})

    assert len(events) == 2
    assert "123.456" not in str(events)


def test_deleting_the_user_deletes_checkups_and_jobs(client, user, session, run_tasks):
    put_checkup(client, user, scanJobId=scan_sample(client, user, run_tasks))
    scan_sample(client, user, run_tasks)

    session.exec(delete(User))

    assert session.exec(select(CheckupRow)).all() == []
