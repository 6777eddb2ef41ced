from unittest.mock import Mock

import pytest
from sqlmodel import select

from ripely.core.resources import run_after_commit


@pytest.fixture
def callback(session):
    callback = Mock()
    session.exec(select(1))
    run_after_commit(session, callback)
    return callback


def test_callback_runs_once_after_the_commit(session, resources, callback):
    session.commit()
    session.commit()

    callback.assert_called_once_with(resources)


def test_rollback_discards_the_callback(session, callback):
    session.rollback()
    session.commit()

    callback.assert_not_called()


def test_savepoint_does_not_run_the_callback(session, callback):
    session.begin_nested().commit()

    callback.assert_not_called()


def test_savepoint_rollback_keeps_the_callback(session, callback):
    session.begin_nested().rollback()
    session.commit()

    callback.assert_called_once()


def test_failing_callback_does_not_stop_the_next(session, callback):
    callback.side_effect = ConnectionError
    next_callback = Mock()
    run_after_commit(session, next_callback)

    session.commit()

    next_callback.assert_called_once()
