from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from io import BytesIO

import pypdfium2
import pytest
import time_machine
from sqlalchemy import text

from dev.processes import wait_until
from ripely.core.clock import get_current_time
from ripely.core.middleware import MAX_UPLOAD_BYTES
from ripely.recognition.documents import MAX_PAGE_COUNT
from ripely.scans.media import delete_expired_files
from ripely.scans.tasks import delete_old_jobs
from tests.scans.support import create_jpeg, post_job, post_media, start_job, upload_file
from tests.support import get_error


def create_pdf(page_count):
    buffer = BytesIO()
    with pypdfium2.PdfDocument.new() as pdf:
        for _ in range(page_count):
            pdf.new_page(100, 100)
        pdf.save(buffer)
    return buffer.getvalue()


def create_encrypted_pdf():
    digest = b"<" + b"ab" * 32 + b">"
    entry = b"/Encrypt<</Filter/Standard/V 1/R 2/P -4/O" + digest + b"/U" + digest + b">>"
    return create_pdf(1).replace(b"/Root", entry + b"/Root")


def test_upload_is_stored_under_the_user(client, user, resources):
    upload_file(client, user)

    [key] = resources.storage.list_user_files(user.id)
    assert resources.storage.read_file(key) == create_jpeg()


def test_upload_needs_a_token(client):
    response = client.post("/media", files={"file": ("upload", create_jpeg())})

    assert get_error(response) == (401, "unauthorized")


@pytest.mark.parametrize(
    ("create_content", "expected"),
    [
        (lambda: b"plain text", (415, "unsupported_file")),
        (lambda: create_jpeg()[:200], (400, "corrupt_file")),
        (create_encrypted_pdf, (400, "encrypted_pdf")),
        (lambda: create_pdf(MAX_PAGE_COUNT + 1), (400, "too_many_pages")),
        (lambda: bytes(MAX_UPLOAD_BYTES + 1024 * 1024), (413, "file_too_large")),
    ],
)
def test_bad_upload_is_refused_by_cause(client, user, resources, create_content, expected):
    response = post_media(client, user, create_content())

    assert get_error(response) == expected
    assert resources.storage.list_user_files(user.id) == []


def test_account_deletion_during_an_upload_leaves_no_file(
    client, user, resources, session, monkeypatch
):
    write_file = resources.storage.write_file
    blocked_query = text(
        "SELECT count(*) FROM pg_locks JOIN pg_stat_activity USING (pid)"
        " WHERE NOT granted AND datname = current_database()"
    )

    def is_deletion_blocked():
        # A transaction sees one snapshot of pg_stat_activity.
        session.rollback()
        return session.scalar(blocked_query)

    def write_during_deletion(*arguments):
        deletion = executor.submit(client.delete, "/account", headers=user.headers)
        wait_until(lambda: deletion.done() or is_deletion_blocked())
        write_file(*arguments)

    monkeypatch.setattr(resources.storage, "write_file", write_during_deletion)

    with ThreadPoolExecutor(1) as executor:
        upload_file(client, user)

    assert resources.storage.list_user_files(user.id) == []


def test_another_users_upload_cannot_be_scanned(client, user, factory):
    file_ref = upload_file(client, user)

    response = post_job(client, factory.create_user(), kind="receipt", fileRef=file_ref)

    assert get_error(response) == (404, "not_found")


def test_upload_without_a_job_is_deleted_after_an_hour(client, user, resources):
    upload_file(client, user)

    with time_machine.travel(get_current_time() + timedelta(minutes=61)):
        delete_expired_files(resources)

    assert resources.storage.list_user_files(user.id) == []


def test_photo_is_deleted_once_its_job_is_ready(client, user, resources, recognizer, run_tasks):
    start_job(client, user)

    run_tasks()

    assert resources.storage.list_user_files(user.id) == []


def test_photo_is_deleted_with_its_dismissed_job(client, user, resources, run_tasks):
    job_id = start_job(client, user)

    client.delete(f"/scan-jobs/{job_id}", headers=user.headers)
    run_tasks()

    assert resources.storage.list_user_files(user.id) == []


@pytest.mark.parametrize(("day_count", "file_count"), [(6, 1), (8, 0)])
def test_forgotten_job_keeps_its_photo_for_a_week(client, user, resources, day_count, file_count):
    start_job(client, user)

    with time_machine.travel(get_current_time() + timedelta(days=day_count)):
        delete_old_jobs(resources)
        delete_expired_files(resources)

    assert len(resources.storage.list_user_files(user.id)) == file_count


def test_error_response_of_the_storage_answers_503(client, user, resources, monkeypatch):
    monkeypatch.setattr(resources.storage, "bucket", "missing-bucket")

    assert get_error(post_media(client, user, create_jpeg())) == (503, "server_error")
