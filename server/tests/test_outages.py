"""Kills each process while requests or jobs are in progress, and starts it again."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from threading import Event
from uuid import uuid4

import httpx
import pytest
from sqlmodel import func, select, update

from dev.postgres import run_postgres
from dev.processes import (
    create_api_process,
    create_cli_process,
    create_redis_process,
    find_free_port,
    wait_until,
)
from ripely.core.clock import get_current_time
from ripely.core.database import create_database_engine
from ripely.core.task_queue import CeleryTaskQueue
from ripely.migrations import migrate_database
from ripely.scans.models import ScanJobRow
from ripely.scans.tasks import recover_overdue_jobs
from tests.factories import build_list_item
from tests.scans.support import SAMPLE_DIRECTORY, get_job, get_scans_left, start_job

WRITER_COUNT = 4
WRITES_PER_PHASE = 20
JOB_COUNT = 3


@pytest.fixture
def processes(tmp_path):
    with run_postgres(tmp_path) as postgres, create_redis_process(tmp_path) as redis:
        yield {"postgres": postgres, "redis": redis}


@pytest.fixture
def settings(settings, processes):
    settings.database_url = processes["postgres"].url
    settings.redis_url = f"redis://127.0.0.1:{processes['redis'].port}"
    settings.rate_limit_multiplier = 100
    engine = create_database_engine(settings)
    migrate_database(engine)
    engine.dispose()
    return settings


@pytest.fixture
def task_queue(settings):
    return CeleryTaskQueue(settings)


@pytest.fixture
def http(settings, processes, user, tmp_path):
    with (
        create_api_process(settings, tmp_path, port=find_free_port()) as processes["api"],
        httpx.Client(
            base_url=f"http://127.0.0.1:{processes['api'].port}",
            headers=user.headers,
            timeout=30,
            trust_env=False,
        ) as client,
    ):
        yield client


@pytest.fixture
def worker(resources, processes, tmp_path):
    arguments = ["worker", "--processes=1", "--queues=ai"]
    with create_cli_process(resources.settings, arguments, tmp_path / "worker.log") as process:
        processes["worker"] = process
        yield


@pytest.mark.parametrize("process_name", ["api", "postgres", "redis"])
def test_restart_loses_no_acknowledged_write(http, user, processes, process_name):
    path = f"/lists/{user.list_id}/items"
    acknowledged_ids, statuses, is_finished = set(), set(), Event()

    def write_items():
        while not is_finished.wait(0.05):
            with suppress(httpx.TransportError):
                response = http.put(f"{path}/{uuid4()}", json=build_list_item())
                statuses.add(response.status_code)
                if response.is_success:
                    acknowledged_ids.add(response.json()["id"])

    def wait_for_more_writes():
        expected_count = len(acknowledged_ids) + WRITES_PER_PHASE
        wait_until(lambda: len(acknowledged_ids) >= expected_count)

    with ThreadPoolExecutor(WRITER_COUNT) as executor:
        for _ in range(WRITER_COUNT):
            executor.submit(write_items)
        try:
            wait_for_more_writes()
            processes[process_name].kill()
            processes[process_name].start()
            wait_for_more_writes()
        finally:
            is_finished.set()

    assert statuses <= {200, 503}
    assert acknowledged_ids <= {record["id"] for record in http.get(path).json()["records"]}


@pytest.mark.parametrize("process_name", ["worker", "redis"])
@pytest.mark.usefixtures("worker")
def test_restart_finishes_every_job_and_counts_it_once(
    client, user, session, resources, processes, process_name
):
    content = (SAMPLE_DIRECTORY / "receipt-three-items.jpg").read_bytes()
    job_ids = [start_job(client, user, content=content) for _ in range(JOB_COUNT)]
    wait_until(lambda: session.scalar(select(func.sum(ScanJobRow.run_count))))

    def get_states():
        return {get_job(client, user, job_id)["state"] for job_id in job_ids}

    processes[process_name].kill()
    processes[process_name].start()
    # These replace the wait for the leases, and the scheduler.
    session.exec(update(ScanJobRow).values(lease_expires_at=get_current_time()))
    session.commit()
    recover_overdue_jobs(resources)
    wait_until(lambda: "processing" not in get_states())

    assert (get_states(), get_scans_left(client, user)) == ({"ready"}, 5 - JOB_COUNT)
