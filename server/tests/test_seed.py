import pytest
from sqlmodel import func, select

from dev.seed import seed_database
from dev.seed.users import LOGINS, PASSWORD
from ripely.accounts.models import User


@pytest.fixture(autouse=True)
def seeded_database(resources):
    seed_database(resources)


def test_each_login_signs_in_with_its_tier(client):
    tiers = {}
    for login in LOGINS:
        response = client.post("/auth/login", json={"email": login.email, "password": PASSWORD})
        tiers[login.role] = response.json()["profile"]["tier"]

    assert tiers == {
        "owner": "family",
        "member": "family",
        "premium": "premium",
        "free": "free",
        "guest": "free",
    }


def test_second_seeding_adds_nothing(resources, session):
    seed_database(resources)

    assert session.exec(select(func.count(User.id))).one() == len(LOGINS)
