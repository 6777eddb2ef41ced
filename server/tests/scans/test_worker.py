"""Scan jobs on the production worker, as a separate process."""

from uuid import UUID

import pytest
from sqlmodel import select, update

from dev.processes import create_cli_process, wait_until
from ripely.core.clock import get_current_time
from ripely.core.task_queue import CeleryTaskQueue
from ripely.scans.models import ScanJobRow
from tests.scans.support import SAMPLE_DIRECTORY, get_job, get_scans_left, start_job


@pytest.fixture
def task_queue(settings):
    return CeleryTaskQueue(settings)


@pytest.fixture
def worker(resources, tmp_path):
    arguments = ["worker", "--processes=1", "--queues=ai"]
    with create_cli_process(resources.settings, arguments, tmp_path / "worker.log") as process:
        yield process


def test_job_of_a_killed_worker_finishes_on_the_next_and_counts_once(client, user, session, worker):
    content = (SAMPLE_DIRECTORY / "receipt-three-items.jpg").read_bytes()
    job_id = UUID(start_job(client, user, content=content))
    select_run_count = select(ScanJobRow.run_count).filter_by(id=job_id)
    wait_until(lambda: session.scalar(select_run_count))

    worker.kill()
    worker.start()
    # This replaces the wait for RUN_LEASE.
    session.exec(update(ScanJobRow).values(lease_expires_at=get_current_time()))
    session.commit()
    wait_until(lambda: get_job(client, user, job_id)["state"] != "processing")

    assert get_job(client, user, job_id)["state"] == "ready"
    assert (session.scalar(select_run_count), get_scans_left(client, user)) == (2, 4)
