"""Requests that overlap an account deletion."""

from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

import pytest

from ripely.accounts import deletion
from ripely.core.resources import open_transaction
from ripely.families import shared_data
from ripely.sync import containers
from ripely.sync.models import Container, ContainerKind
from tests.accounts.support import wait_for_blocked_statement
from tests.support import get_error


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("POST", "/lists", {"name": "Party"}),
        ("PATCH", "/profile", {"reminderDays": 7}),
        ("PUT", "/foods-to-avoid", {"allergens": [], "isVegetarian": True, "foodIds": []}),
    ],
)
def test_write_during_the_users_deletion_answers_401(client, user, resources, method, path, body):
    with ThreadPoolExecutor() as executor, open_transaction(resources) as session:
        deletion.delete_account(session, resources.storage, user_id=user.id)
        request = executor.submit(client.request, method, path, json=body, headers=user.headers)
        wait_for_blocked_statement(resources)

    assert get_error(request.result()) == (401, "unauthorized")


def test_family_owner_and_guest_delete_their_accounts_without_a_deadlock(
    client, factory, resources, monkeypatch
):
    family = factory.create_family(member_count=0)
    guest = factory.create_guest(family.owner, family.list_id)
    # The lowest ID makes this the first container that the guest's deletion locks.
    named_list = Container(
        id=UUID(int=1), kind=ContainerKind.LIST, name="Party", user_id=family.owner.id
    )
    with open_transaction(resources) as session:
        containers.create_container(session, named_list, member_id=family.owner.id)
        containers.add_member(session, container_id=named_list.id, user_id=guest.id)
    dissolve_family = shared_data.dissolve_family
    guest_requests = []

    def dissolve_during_guest_deletion(*arguments, **options):
        dissolve_family(*arguments, **options)
        guest_requests.append(executor.submit(client.delete, "/account", headers=guest.headers))
        wait_for_blocked_statement(resources)

    monkeypatch.setattr(shared_data, "dissolve_family", dissolve_during_guest_deletion)

    with ThreadPoolExecutor() as executor:
        response = client.delete("/account", headers=family.owner.headers)

    assert (response.status_code, guest_requests[0].result().status_code) == (204, 204)
