"""Creates committed test data through the services that the routes use."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID, uuid4

from ripely.accounts.models import User
from ripely.accounts.passwords import hash_password
from ripely.accounts.service import register_user
from ripely.accounts.sessions import issue_token
from ripely.core.clock import get_current_time
from ripely.core.resources import open_transaction
from ripely.core.schemas import format_timestamp
from ripely.families import service as families
from ripely.pantries.schemas import PantryItemInput
from ripely.pantries.service import PANTRY_ITEMS
from ripely.shopping_lists import service as lists
from ripely.shopping_lists.schemas import ListItemInput
from ripely.shopping_lists.service import LIST_ITEMS
from ripely.subscriptions.entitlements import get_current_month
from ripely.subscriptions.models import Subscription, Tier, Usage
from ripely.sync.containers import get_default_container_id
from ripely.sync.items import put_item
from ripely.sync.models import ContainerKind

PASSWORD = "correct horse battery"


@dataclass(frozen=True)
class SignedInUser:
    """`pantry_id` and `list_id` are the user's own, also while in a family."""

    id: UUID
    email: str
    headers: dict[str, str]
    pantry_id: UUID
    list_id: UUID


@dataclass(frozen=True)
class CreatedFamily:
    id: UUID
    owner: SignedInUser
    members: list[SignedInUser]
    invite_code: str
    pantry_id: UUID
    list_id: UUID


def create_stamp(**offset):
    """Return the current time plus `offset`, given as `timedelta` arguments."""
    return format_timestamp(get_current_time() + timedelta(**offset))


def build_pantry_item(**overrides):
    return {
        "name": "Milk",
        "foodId": None,
        "quantity": 2,
        "unit": "bottle",
        "location": "fridge",
        "expiryDate": None,
        "isExpiryEstimated": False,
        "purchaseDate": get_current_time().date().isoformat(),
        "archiveDate": None,
        "barcode": None,
        "source": "manual",
        "status": "active",
        "updatedAt": create_stamp(),
        **overrides,
    }


def build_list_item(**overrides):
    return {
        "name": "Onion",
        "foodId": None,
        "quantity": None,
        "unit": None,
        "checked": False,
        "fromRecipeId": None,
        "fromRecipeTitle": None,
        "updatedAt": create_stamp(),
        **overrides,
    }


class Factory:
    def __init__(self, resources):
        self.resources = resources

    def save_rows(self, *rows):
        with open_transaction(self.resources) as session:
            for row in rows:
                session.merge(row)
                session.flush()

    def create_user(self, *, tier=Tier.FREE, **overrides):
        values = {
            "email": f"{uuid4().hex}@example.com",
            "password_hash": hash_password(PASSWORD),
            "display_name": "Alex",
            "language": "en",
        }
        with open_transaction(self.resources) as session:
            row = register_user(session, User(**values | overrides))
            token = issue_token(session, self.resources.settings, user_id=row.id)
        user = SignedInUser(
            id=row.id,
            email=row.email,
            headers={"Authorization": f"Bearer {token}"},
            pantry_id=self.get_container_id(row, ContainerKind.PANTRY),
            list_id=self.get_container_id(row, ContainerKind.LIST),
        )
        if tier != Tier.FREE:
            self.set_plan(user, tier)
        return user

    def get_container_id(self, user, kind):
        with open_transaction(self.resources) as session:
            return get_default_container_id(session, user_id=user.id, kind=kind)

    def set_plan(self, user, tier, *, days_left=30):
        """Give the user a plan. A negative `days_left` makes it lapsed."""
        expires_at = get_current_time() + timedelta(days=days_left)
        self.save_rows(
            Subscription(
                purchase_id=f"grant:{user.id}", tier=tier, user_id=user.id, expires_at=expires_at
            )
        )

    def set_usage(self, user, *, ai_scans=0, ai_recipes=0):
        month = get_current_month()
        self.save_rows(
            Usage(user_id=user.id, month=month, ai_scans=ai_scans, ai_recipes=ai_recipes)
        )

    def create_family(self, *, member_count=1):
        owner = self.create_user(tier=Tier.FAMILY)
        members = [self.create_user() for _ in range(member_count)]
        with open_transaction(self.resources) as session:
            family = families.create_family(session, user_id=owner.id, merge_pantry=False)
            for member in members:
                families.join_family(
                    session, user_id=member.id, code=family.invite_code, merge_pantry=False
                )
        return CreatedFamily(
            id=family.id,
            owner=owner,
            members=members,
            invite_code=family.invite_code,
            pantry_id=self.get_container_id(owner, ContainerKind.PANTRY),
            list_id=self.get_container_id(owner, ContainerKind.LIST),
        )

    def create_guest(self, owner, list_id):
        guest = self.create_user()
        with open_transaction(self.resources) as session:
            code = lists.get_or_create_code(session, list_id=list_id, user_id=owner.id)
            lists.join_list(session, user_id=guest.id, code=code)
        return guest

    def create_pantry_item(self, user, **overrides):
        """Add an item to the user's current pantry. `overrides` use the JSON names."""
        item = PantryItemInput.model_validate(build_pantry_item(**overrides))
        return self._create_item(user, PANTRY_ITEMS, item)

    def create_list_item(self, user, **overrides):
        """Add an item to the user's default list. `overrides` use the JSON names."""
        item = ListItemInput.model_validate(build_list_item(**overrides))
        return self._create_item(user, LIST_ITEMS, item)

    def _create_item(self, user, item_type, item):
        container_id = self.get_container_id(user, item_type.container_kind)
        item_id = uuid4()
        with open_transaction(self.resources) as session:
            put_item(
                session,
                item_type,
                container_id=container_id,
                item_id=item_id,
                user_id=user.id,
                item=item,
            )
        return item_id
