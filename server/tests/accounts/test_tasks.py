from datetime import timedelta

from sqlmodel import select

from ripely.accounts.models import AuthSession
from ripely.accounts.tasks import delete_expired_credentials
from ripely.core.clock import get_current_time


def test_clean_up_deletes_only_expired_sessions(factory, user, resources, session):
    now = get_current_time()
    factory.save_rows(AuthSession(user_id=user.id, expires_at=now - timedelta(seconds=1)))

    delete_expired_credentials(resources)

    assert [row.expires_at > now for row in session.exec(select(AuthSession))] == [True]
