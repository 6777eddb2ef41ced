import pytest

from ripely.catalog.vocabulary import Language
from ripely.core.mail import enqueue_mail


@pytest.mark.parametrize("language", Language)
@pytest.mark.parametrize("name", ["verify_email", "reset_password", "list_invite", "family_invite"])
def test_template_has_a_one_line_subject_and_the_code(session, task_queue, language, name):
    values = {"code": "K7MP4X", "minutes": 30, "sender_name": "Mika"}

    enqueue_mail(
        session, recipient="a@example.com", template_name=name, language=language, **values
    )
    session.commit()

    (mail,) = task_queue.mails
    assert len(mail.subject.splitlines()) == 1
    assert "K7MP4X" in mail.body.splitlines()
