"""One test login for each kind of user."""

from dataclasses import dataclass
from datetime import timedelta

from sqlmodel import Session

from ripely.accounts.models import User
from ripely.accounts.passwords import hash_password
from ripely.accounts.service import register_user
from ripely.catalog.vocabulary import Language
from ripely.core.clock import get_current_time
from ripely.subscriptions.models import Tier
from ripely.subscriptions.service import grant_plan

PASSWORD = "ripely-demo"
ACCOUNT_AGE = timedelta(days=200)
PLAN_DURATION = timedelta(days=365)


@dataclass(frozen=True)
class Login:
    role: str
    display_name: str
    language: Language
    tier: Tier
    description: str

    @property
    def email(self) -> str:
        return f"{self.role}@example.com"


LOGINS = [
    Login("owner", "Mika", Language.EN, Tier.FAMILY, "Family owner"),
    Login("member", "Ken", Language.EN, Tier.FREE, "Family member"),
    Login("premium", "Aoi", Language.JA, Tier.PREMIUM, "Premium user, in Japanese"),
    Login("free", "Sam", Language.EN, Tier.FREE, "Household cook on the free tier"),
    Login("guest", "Noa", Language.EN, Tier.FREE, "Guest on the family's list"),
]


@dataclass(frozen=True)
class SeedUsers:
    owner: User
    member: User
    premium: User
    free: User
    guest: User


def seed_users(session: Session) -> SeedUsers:
    now = get_current_time()
    password_hash = hash_password(PASSWORD)
    users = {}
    for login in LOGINS:
        user = User(
            email=login.email,
            email_verified=True,
            password_hash=password_hash,
            display_name=login.display_name,
            language=login.language,
            created_at=now - ACCOUNT_AGE,
        )
        users[login.role] = register_user(session, user)
        grant_plan(session, user_id=user.id, tier=login.tier, duration=PLAN_DURATION)
    return SeedUsers(**users)
