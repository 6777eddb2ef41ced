import re
from uuid import uuid4

import pytest

from ripely.invites.service import JOIN_USER_LIMIT, MAIL_RECIPIENT_LIMIT, MAIL_SENDER_LIMIT
from ripely.shopping_lists import service
from ripely.sync.models import Container
from tests.factories import build_list_item, create_stamp
from tests.support import get_error, get_sync_state, list_item_names


@pytest.fixture
def list_id(client, user):
    return client.post("/lists", json={"name": "Party"}, headers=user.headers).json()["id"]


@pytest.fixture
def guest(factory, user, list_id):
    return factory.create_guest(user, list_id)


def share_list(client, user, list_id):
    return client.post(f"/lists/{list_id}/invite", headers=user.headers).json()["code"]


def join_list(client, user, code):
    return client.post("/lists/join", json={"code": code}, headers=user.headers)


def send_invite(client, user, list_id, email="friend@example.com"):
    path = f"/lists/{list_id}/invite/email"
    return client.post(path, json={"email": email}, headers=user.headers)


def remove_member(client, user, list_id, member):
    return client.delete(f"/lists/{list_id}/members/{member.id}", headers=user.headers)


def get_list_names(client, user):
    return [c["name"] for c in get_sync_state(client, user)["containers"] if c["kind"] == "list"]


def test_created_list_joins_the_default_list(client, user, list_id):
    assert get_list_names(client, user) == [None, "Party"]


def test_rename_reaches_the_guest(client, user, list_id, guest):
    client.patch(f"/lists/{list_id}", json={"name": "Picnic"}, headers=user.headers)

    assert "Picnic" in get_list_names(client, guest)


def test_delete_removes_the_list_from_the_guest(client, user, list_id, guest):
    client.delete(f"/lists/{list_id}", headers=user.headers)

    assert get_list_names(client, guest) == [None]


def test_default_list_cannot_be_deleted(client, user):
    response = client.delete(f"/lists/{user.list_id}", headers=user.headers)

    assert get_error(response) == (403, "forbidden")


def test_list_count_is_limited(client, user, list_id, monkeypatch):
    monkeypatch.setattr(service, "MAX_LISTS_PER_USER", 2)

    response = client.post("/lists", json={"name": "Third"}, headers=user.headers)

    assert get_error(response) == (409, "too_many_lists")


def test_guest_count_is_limited(client, factory, user, list_id, guest, monkeypatch):
    monkeypatch.setattr(service, "MAX_MEMBERS_PER_LIST", 2)

    response = join_list(client, factory.create_user(), share_list(client, user, list_id))

    assert get_error(response) == (409, "too_many_guests")


def test_code_has_six_characters_without_look_alikes(client, user, list_id):
    assert re.fullmatch("[A-HJKMNP-Z2-9]{6}", share_list(client, user, list_id))


def test_sharing_again_returns_the_same_code(client, user, list_id):
    assert share_list(client, user, list_id) == share_list(client, user, list_id)


@pytest.mark.parametrize("typed_code", [" k7mp-4x ", "Ｋ７ＭＰ　４Ｘ"])
def test_code_is_accepted_as_typed(client, factory, user, session, typed_code):
    session.get(Container, user.list_id).invite_code = "K7MP4X"
    session.commit()

    assert join_list(client, factory.create_user(), typed_code).json()["id"] == str(user.list_id)


@pytest.mark.parametrize("code", ["AAAAAA", "", "-"])
def test_unknown_code_is_not_found(client, user, code):
    assert get_error(join_list(client, user, code)) == (404, "code_not_found")


def test_joining_twice_adds_one_member(client, user, list_id, guest):
    response = join_list(client, guest, share_list(client, user, list_id))

    assert len(response.json()["members"]) == 2


def test_regeneration_invalidates_the_old_code(client, factory, user, list_id):
    old_code = share_list(client, user, list_id)

    client.post(f"/lists/{list_id}/invite/regenerate", headers=user.headers)

    assert join_list(client, factory.create_user(), old_code).status_code == 404


def test_code_guessing_is_rate_limited(client, user):
    for _ in range(JOIN_USER_LIMIT.request_count):
        join_list(client, user, "AAAAAA")

    assert get_error(join_list(client, user, "AAAAAA")) == (429, "rate_limited")


def test_edit_by_a_guest_keeps_the_author(client, user, list_id, guest):
    path = f"/lists/{list_id}/items/{uuid4()}"
    client.put(path, json=build_list_item(updatedAt=create_stamp(minutes=-1)), headers=user.headers)

    item = client.put(path, json=build_list_item(checked=True), headers=guest.headers).json()[
        "item"
    ]

    assert (item["checked"], item["addedBy"]) == (True, str(user.id))


def test_members_of_a_family_list_are_told_from_guests(client, factory):
    family = factory.create_family()
    guest = factory.create_guest(family.members[0], family.list_id)

    members = client.get(f"/lists/{family.list_id}/members", headers=guest.headers).json()

    assert [member["isGuest"] for member in members] == [False, False, True]


def test_removed_guest_cannot_rejoin_with_the_old_code(client, user, list_id, guest):
    old_code = share_list(client, user, list_id)

    remove_member(client, user, list_id, guest)

    assert get_list_names(client, guest) == [None]
    assert get_error(join_list(client, guest, old_code)) == (404, "code_not_found")


def test_guest_who_leaves_leaves_their_items(client, user, list_id, guest):
    client.put(f"/lists/{list_id}/items/{uuid4()}", json=build_list_item(), headers=guest.headers)

    remove_member(client, guest, list_id, guest)

    assert get_list_names(client, guest) == [None]
    assert list_item_names(client, user, "lists", list_id) == ["Onion"]


def test_guest_cannot_remove_another_guest(client, factory, user, list_id, guest):
    other_guest = factory.create_guest(user, list_id)

    assert get_error(remove_member(client, guest, list_id, other_guest)) == (403, "forbidden")


def test_owner_cannot_leave(client, user, list_id):
    assert get_error(remove_member(client, user, list_id, user)) == (403, "forbidden")


def test_invite_mail_holds_the_code(client, user, list_id, task_queue):
    send_invite(client, user, list_id)

    (mail,) = task_queue.mails
    assert mail.to == "friend@example.com"
    assert share_list(client, user, list_id) in mail.body.splitlines()


def test_invite_mail_keeps_the_senders_name_as_one_line_of_text(client, factory, task_queue):
    sender = factory.create_user(display_name="<b>{{ 7*7 }}</b>\r\n\r\nBcc: x")

    send_invite(client, sender, sender.list_id)

    assert "“<b>{{ 7*7 }}</b> Bcc: x”" in task_queue.mails[0].body


def test_invite_mail_is_limited_per_sender(client, user, list_id):
    for index in range(MAIL_SENDER_LIMIT.request_count):
        send_invite(client, user, list_id, f"friend{index}@example.com")

    assert get_error(send_invite(client, user, list_id)) == (429, "rate_limited")


def test_invite_mail_is_limited_per_recipient(client, factory):
    senders = [factory.create_user() for _ in range(MAIL_RECIPIENT_LIMIT.request_count + 1)]

    responses = [send_invite(client, sender, sender.list_id) for sender in senders]

    assert get_error(responses[-1]) == (429, "rate_limited")
