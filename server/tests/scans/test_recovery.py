from functools import partial

import pytest
import time_machine

from ripely.core.clock import get_current_time
from ripely.scans.lifecycle import FILE_JOB_TIMEOUT, QUEUE_LEASE, RUN_LEASE
from ripely.scans.tasks import recover_overdue_jobs, run_job
from tests.scans.support import get_job, get_scans_left, start_job
from tests.support import run_concurrently


@pytest.fixture
def clock():
    with time_machine.travel(get_current_time()) as clock:
        yield clock


def kill_worker_during_run(recognizer, run_tasks):
    recognizer.side_effect = SystemExit
    with pytest.raises(SystemExit):
        run_tasks()
    recognizer.side_effect = None


def test_lost_task_is_sent_again(client, user, resources, recognizer, task_queue, run_tasks, clock):
    job_id = start_job(client, user)
    task_queue.tasks.clear()

    clock.shift(QUEUE_LEASE)
    recover_overdue_jobs(resources)
    run_tasks()

    assert get_job(client, user, job_id)["state"] == "ready"


def test_job_of_a_killed_worker_runs_again(client, user, resources, recognizer, run_tasks, clock):
    job_id = start_job(client, user)
    kill_worker_during_run(recognizer, run_tasks)

    clock.shift(RUN_LEASE)
    recover_overdue_jobs(resources)
    run_tasks()

    assert get_job(client, user, job_id)["state"] == "ready"


def test_job_that_kills_two_workers_fails(client, user, resources, recognizer, run_tasks, clock):
    job_id = start_job(client, user)

    for _ in range(2):
        kill_worker_during_run(recognizer, run_tasks)
        clock.shift(RUN_LEASE)
        recover_overdue_jobs(resources)

    assert get_job(client, user, job_id)["state"] == "failed"


def test_job_fails_at_its_deadline_without_any_worker(client, user, clock):
    job_id = start_job(client, user)

    clock.shift(FILE_JOB_TIMEOUT)

    assert get_job(client, user, job_id)["error"] == "recognition_failed"


def test_task_delivered_several_times_runs_once(client, user, resources, recognizer):
    job_id = start_job(client, user)

    run_concurrently([partial(run_job, resources, str(user.id), job_id)] * 4)

    assert (recognizer.call_count, get_scans_left(client, user)) == (1, 4)


def test_slow_run_and_its_replacement_count_once(
    client, user, resources, recognizer, run_tasks, clock
):
    def finish_after_replacement(*arguments):
        recognizer.side_effect = None
        clock.shift(RUN_LEASE)
        recover_overdue_jobs(resources)
        run_tasks()
        return recognizer.return_value

    recognizer.side_effect = finish_after_replacement
    start_job(client, user)

    run_tasks()

    assert (recognizer.call_count, get_scans_left(client, user)) == (2, 4)


def test_job_dismissed_during_its_run_does_not_count(client, user, recognizer, run_tasks):
    job_id = start_job(client, user)

    def finish_after_dismissal(*arguments):
        client.delete(f"/scan-jobs/{job_id}", headers=user.headers)
        return recognizer.return_value

    recognizer.side_effect = finish_after_dismissal

    run_tasks()

    assert (recognizer.call_count, get_scans_left(client, user)) == (1, 5)
