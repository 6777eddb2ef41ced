from functools import partial

import pytest

from ripely.recognition.drafts import RecognitionResult
from ripely.recognition.errors import FileErrorCode, UnreadableFileError
from tests.scans.support import (
    SAMPLE_DIRECTORY,
    get_job,
    get_scans_left,
    post_job,
    start_job,
    upload_file,
)
from tests.support import get_error, run_concurrently


def test_receipt_photo_becomes_drafts(client, user, run_tasks):
    content = (SAMPLE_DIRECTORY / "receipt-three-items.jpg").read_bytes()
    job_id = start_job(client, user, content=content)

    run_tasks()

    job = get_job(client, user, job_id)
    assert (job["state"], len(job["draftItems"])) == ("ready", 3)


def test_transcript_becomes_drafts(client, factory, run_tasks):
    user = factory.create_user(tier="premium")
    job_id = post_job(client, user, kind="voice", transcript="six eggs").json()["id"]

    run_tasks()

    [draft] = get_job(client, user, job_id)["draftItems"]
    assert (draft["foodId"], draft["quantity"]) == ("egg", 6)


@pytest.mark.parametrize("kind", ["receipt", "fridge"])
def test_scan_counts_only_once_it_is_ready(client, user, recognizer, run_tasks, kind):
    start_job(client, user, kind)
    scans_left_before = get_scans_left(client, user)

    run_tasks()

    assert (scans_left_before, get_scans_left(client, user)) == (5, 4)


def test_empty_result_does_not_count(client, user, recognizer, run_tasks):
    recognizer.return_value = RecognitionResult(draft_items=[])
    job_id = start_job(client, user)

    run_tasks()

    assert get_job(client, user, job_id)["state"] == "ready"
    assert get_scans_left(client, user) == 5


@pytest.mark.parametrize(
    ("error", "expected_code"),
    [
        (RuntimeError(), "recognition_failed"),
        (UnreadableFileError(FileErrorCode.CORRUPT_FILE, "truncated"), "corrupt_file"),
    ],
)
def test_failed_job_does_not_count(client, user, recognizer, run_tasks, error, expected_code):
    recognizer.side_effect = error
    job_id = start_job(client, user)

    run_tasks()

    job = get_job(client, user, job_id)
    assert (job["state"], job["error"]) == ("failed", expected_code)
    assert get_scans_left(client, user) == 5


def test_failed_job_can_be_retried(client, user, recognizer, run_tasks):
    recognizer.side_effect = [RuntimeError(), recognizer.return_value]
    job_id = start_job(client, user)
    run_tasks()

    client.post(f"/scan-jobs/{job_id}/retry", headers=user.headers)
    run_tasks()

    job = get_job(client, user, job_id)
    assert (job["state"], job["error"]) == ("ready", None)


def test_retry_needs_allowance(client, user, factory, recognizer, run_tasks):
    recognizer.side_effect = RuntimeError()
    job_id = start_job(client, user)
    run_tasks()
    factory.set_usage(user, ai_scans=5)

    response = client.post(f"/scan-jobs/{job_id}/retry", headers=user.headers)

    assert get_error(response) == (403, "allowance_exhausted")


def test_parallel_requests_stay_within_the_allowance(client, user, factory):
    factory.set_usage(user, ai_scans=3)
    file_refs = [upload_file(client, user) for _ in range(6)]

    responses = run_concurrently(
        [partial(post_job, client, user, kind="receipt", fileRef=ref) for ref in file_refs]
    )

    assert sorted(response.status_code for response in responses) == [201] * 2 + [403] * 4


def test_repeated_request_returns_the_same_job(client, user):
    file_ref = upload_file(client, user)

    first, second = [post_job(client, user, kind="receipt", fileRef=file_ref) for _ in range(2)]

    assert first.json()["id"] == second.json()["id"]


def test_request_repeated_after_completion_returns_the_ready_job(
    client, user, recognizer, run_tasks
):
    file_ref = upload_file(client, user)
    post_job(client, user, kind="receipt", fileRef=file_ref)
    run_tasks()

    response = post_job(client, user, kind="receipt", fileRef=file_ref)

    assert response.json().get("state") == "ready"


def test_voice_needs_premium(client, user):
    response = post_job(client, user, kind="voice", transcript="six eggs")

    assert get_error(response) == (403, "premium_required")


def test_checkup_needs_premium(client, user):
    response = post_job(client, user, kind="checkup", fileRef=upload_file(client, user))

    assert get_error(response) == (403, "premium_required")


@pytest.mark.parametrize(
    "body",
    [{"kind": "receipt"}, {"kind": "receipt", "transcript": "a"}, {"kind": "voice"}],
)
def test_job_needs_the_input_of_its_kind(client, user, body):
    assert get_error(post_job(client, user, **body)) == (422, "validation_failed")


def test_list_holds_own_jobs_until_they_are_dismissed(client, user, factory):
    start_job(client, factory.create_user())
    first_id, dismissed_id, last_id = [start_job(client, user) for _ in range(3)]

    client.delete(f"/scan-jobs/{dismissed_id}", headers=user.headers)

    jobs = client.get("/scan-jobs", headers=user.headers).json()
    assert [job["id"] for job in jobs] == [last_id, first_id]


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("DELETE", ""), ("POST", "/retry")])
def test_family_member_cannot_reach_a_job(client, factory, method, suffix):
    family = factory.create_family()
    job_id = start_job(client, family.owner, "checkup")

    url = f"/scan-jobs/{job_id}{suffix}"
    response = client.request(method, url, headers=family.members[0].headers)

    assert get_error(response) == (404, "not_found")
