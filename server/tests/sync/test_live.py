import pytest
from starlette.websockets import WebSocketDisconnect

from ripely.sync import live

STATE_CHANGE = {"containerId": None}


def receive_close_code(socket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        list(iter(socket.receive_json, None))
    return disconnect.value.code


def receive_state_change(socket):
    """Return the messages that precede the next state change."""
    return list(iter(socket.receive_json, STATE_CHANGE))


@pytest.fixture
def family(factory):
    """A family whose set-up events were published before the API subscribes."""
    return factory.create_family()


def test_edit_reaches_another_member(family, factory, client):
    with client.websocket_connect("/live", headers=family.members[0].headers) as socket:
        factory.create_pantry_item(family.owner)

        assert socket.receive_json() == {"containerId": str(family.pantry_id)}


def test_name_change_reaches_another_member(family, client):
    with client.websocket_connect("/live", headers=family.members[0].headers) as socket:
        client.patch("/profile", json={"displayName": "Kim"}, headers=family.owner.headers)

        assert socket.receive_json() == STATE_CHANGE


def test_removed_member_is_told_once_and_hears_no_more_edits(family, factory, client):
    member = family.members[0]
    with client.websocket_connect("/live", headers=member.headers) as socket:
        client.delete(f"/family/members/{member.id}", headers=family.owner.headers)
        assert socket.receive_json() == STATE_CHANGE

        factory.create_pantry_item(family.owner)
        client.patch("/profile", json={"reminderDays": 1}, headers=member.headers)

        assert receive_state_change(socket) == []


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer abc"}])
def test_socket_without_a_valid_token_closes_with_4401(client, headers):
    with client.websocket_connect("/live", headers=headers) as socket:
        assert receive_close_code(socket) == 4401


def test_socket_with_a_revoked_token_closes_with_4401(client, user):
    client.post("/auth/logout", headers=user.headers)

    with client.websocket_connect("/live", headers=user.headers) as socket:
        assert receive_close_code(socket) == 4401


@pytest.mark.parametrize(("method", "path"), [("POST", "/auth/logout"), ("DELETE", "/account")])
def test_revocation_closes_an_open_socket(client, user, method, path):
    with client.websocket_connect("/live", headers=user.headers) as socket:
        client.request(method, path, headers=user.headers)

        assert receive_close_code(socket) == 4401


def test_idle_socket_holds_no_database_connection(client, user, resources):
    with client.websocket_connect("/live", headers=user.headers):
        assert resources.engine.pool.checkedout() == 0


def test_oldest_socket_closes_when_a_user_has_too_many(client, user, monkeypatch):
    monkeypatch.setattr(live, "MAX_SOCKETS_PER_USER", 1)

    with (
        client.websocket_connect("/live", headers=user.headers) as oldest_socket,
        client.websocket_connect("/live", headers=user.headers),
    ):
        assert receive_close_code(oldest_socket) == 1008
