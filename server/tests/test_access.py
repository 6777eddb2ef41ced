"""The status of every route for every kind of caller, on resources of a family's owner."""

import json
from dataclasses import dataclass, field
from io import BytesIO
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from PIL import Image

from ripely.core.clock import get_current_time
from ripely.main import create_api
from tests.factories import build_list_item, build_pantry_item, create_stamp

ROLES = ("anonymous", "stranger", "removed_member", "guest", "member", "owner")
TODAY = get_current_time().date().isoformat()
EMAIL = {"email": "friend@example.com"}
COOKING_QUERY = {"today": TODAY, "servings": 2}
RECEIPT = json.dumps({"purchaseId": "p", "tier": "premium", "expiresAt": create_stamp(days=1)})
CHECKUP = {"date": TODAY, "values": {"systolic": 120, "diastolic": 80}}


@dataclass(frozen=True)
class Case:
    """`statuses` follows ROLES, which is also the order of the calls."""

    statuses: tuple[int, ...]
    body: dict | None = None
    query: dict = field(default_factory=dict)


def allow_every_user(status):
    return (401, status, status, status, status, status)


def allow_only_the_owner(status):
    return (401, 404, 404, 404, 404, status)


PANTRY_MEMBERS = (401, 404, 404, 404, 200, 200)
LIST_MEMBERS = (401, 404, 404, 200, 200, 200)
PUBLIC_OPERATIONS = {
    "signUp",
    "logIn",
    "signInWithApple",
    "signInWithGoogle",
    "requestPasswordReset",
    "resetPassword",
}
CASES = {
    "getSyncState": Case(allow_every_user(200)),
    "getCatalog": Case(allow_every_user(200)),
    "logOut": Case(allow_every_user(204)),
    "updateProfile": Case(allow_every_user(200), {}),
    "sendVerificationCode": Case(allow_every_user(204)),
    "verifyEmail": Case(allow_every_user(400), {"code": "wrong"}),
    "exportAccount": Case(allow_every_user(200)),
    "listIdentityProviders": Case(allow_every_user(200)),
    "deleteAccount": Case(allow_every_user(204)),
    "listPantryItems": Case(PANTRY_MEMBERS),
    "putPantryItem": Case(PANTRY_MEMBERS, build_pantry_item()),
    "deletePantryItem": Case(PANTRY_MEMBERS),
    "listListItems": Case(LIST_MEMBERS),
    "putListItem": Case(LIST_MEMBERS, build_list_item()),
    "deleteListItem": Case(LIST_MEMBERS),
    "getListMembers": Case(LIST_MEMBERS),
    "createList": Case(allow_every_user(201), {"name": "Party"}),
    "joinList": Case(allow_every_user(404), {"code": "000000"}),
    # The family's list is a default list, which nobody can rename or delete.
    "renameList": Case((401, 404, 404, 403, 403, 403), {"name": "Party"}),
    "deleteList": Case((401, 404, 404, 403, 403, 403)),
    "shareList": Case((401, 404, 404, 403, 200, 200)),
    "regenerateListCode": Case((401, 404, 404, 403, 200, 200)),
    "sendListInvite": Case((401, 404, 404, 403, 204, 204), EMAIL),
    # The member's call removes the second guest, whom the owner then no longer finds.
    "removeListMember": Case((401, 404, 404, 403, 204, 404)),
    "getFamily": Case((401, 404, 404, 404, 200, 200)),
    "createFamily": Case((401, 403, 403, 403, 409, 409), {"mergePantry": False}),
    "joinFamily": Case(allow_every_user(404), {"code": "000000", "mergePantry": False}),
    "endFamily": Case((401, 404, 404, 404, 403, 204)),
    "regenerateFamilyCode": Case((401, 404, 404, 404, 403, 200)),
    "sendFamilyInvite": Case((401, 404, 404, 404, 403, 204), EMAIL),
    "removeFamilyMember": Case((401, 404, 404, 404, 403, 204)),
    "getSubscription": Case(allow_every_user(200)),
    "submitPurchase": Case((401, 200, 409, 409, 409, 409), {"receipt": RECEIPT}),
    "uploadMedia": Case(allow_every_user(201)),
    "listScanJobs": Case(allow_every_user(200)),
    "createScanJob": Case(allow_only_the_owner(201), {"kind": "receipt"}),
    "getScanJob": Case(allow_only_the_owner(200)),
    "retryScanJob": Case(allow_only_the_owner(200)),
    "dismissScanJob": Case(allow_only_the_owner(204)),
    # The family's pantry has named the code.
    "getProduct": Case(PANTRY_MEMBERS),
    "parseBarcode": Case(allow_every_user(200)),
    "listRecipes": Case(allow_every_user(200), query={"today": TODAY}),
    "startRecipeRun": Case(allow_every_user(200), {"today": TODAY}),
    "getRecipeRun": Case(allow_only_the_owner(200)),
    "setRecipeSaved": Case(allow_only_the_owner(204), {"isSaved": True}),
    "listRecipeDeductions": Case(allow_only_the_owner(200), query=COOKING_QUERY),
    "listRecipePurchases": Case(allow_only_the_owner(200), query=COOKING_QUERY),
    "getFoodsToAvoid": Case(allow_every_user(200)),
    "setFoodsToAvoid": Case(
        allow_every_user(200), {"allergens": [], "isVegetarian": False, "foodIds": []}
    ),
    "listCheckups": Case(allow_every_user(200)),
    # A checkup's ID is scoped to its user, so the member's call creates their own record.
    "putCheckup": Case((401, 403, 403, 403, 200, 200), CHECKUP),
    "deleteCheckup": Case(allow_only_the_owner(204)),
}
OPERATIONS = {
    operation["operationId"]: (method, path)
    for path, operations in create_api().openapi()["paths"].items()
    for method, operation in operations.items()
}


def create_upload():
    content = BytesIO()
    Image.new("RGB", (64, 64)).save(content, "JPEG")
    return {"file": ("photo.jpg", content.getvalue(), "image/jpeg")}


class Household:
    """The callers, and the owner's resources, which are created when a route names them."""

    def __init__(self, client, factory):
        self.client = client
        self.factory = factory
        self.family = family = factory.create_family(member_count=3)
        member, removed_member, self.other_member = family.members
        self.call_as_owner("DELETE", f"/family/members/{removed_member.id}")
        guest = factory.create_guest(family.owner, family.list_id)
        users = [factory.create_user(), removed_member, guest, member, family.owner]
        self.headers_by_role = dict(zip(ROLES, [{}, *(u.headers for u in users)], strict=True))

    def call_as_owner(self, method, path, **options):
        response = self.client.request(method, path, headers=self.family.owner.headers, **options)
        return response.raise_for_status()

    def upload_file(self):
        return self.call_as_owner("POST", "/media", files=create_upload()).json()["fileRef"]

    def start_recipe_run(self):
        for food_id in ("egg", "rice", "tomato", "onion", "green_onion", "soy_sauce", "butter"):
            self.factory.create_pantry_item(
                self.family.owner, foodId=food_id, quantity=1, unit="kg"
            )
        return self.call_as_owner("POST", "/recipe-runs", json={"today": TODAY}).json()["id"]

    def create_parameter(self, collection, name):
        match collection, name:
            case "pantries", "containerId":
                return self.family.pantry_id
            case "lists", "containerId":
                return self.family.list_id
            case "lists", "uid":
                return self.factory.create_guest(self.family.owner, self.family.list_id).id
            case "family", "uid":
                return self.other_member.id
            case _, "itemId":
                return uuid4()
            case _, "code":
                self.factory.create_pantry_item(self.family.owner, barcode="4901234567894")
                return "4901234567894"
            case _, "jobId":
                body = {"kind": "receipt", "fileRef": self.upload_file()}
                return self.call_as_owner("POST", "/scan-jobs", json=body).json()["id"]
            case _, "runId":
                return self.start_recipe_run()
            case _, "recipeId":
                self.start_recipe_run()
                recipes = self.call_as_owner("GET", "/recipes", params={"today": TODAY}).json()
                return recipes["suggestedIds"][0]
            case _, "checkupId":
                return self.call_as_owner("PUT", f"/checkups/{uuid4()}", json=CHECKUP).json()["id"]

    def fill_path(self, template):
        segments = template.split("/")
        return "/".join(
            str(self.create_parameter(segments[1], segment[1:-1])) if "{" in segment else segment
            for segment in segments
        )


def test_matrix_covers_every_route():
    assert set(OPERATIONS) == set(CASES) | PUBLIC_OPERATIONS


@pytest.mark.parametrize("operation_id", CASES)
def test_each_role_gets_its_status(client, factory, operation_id):
    household = Household(client, factory)
    case = CASES[operation_id]
    method, template = OPERATIONS[operation_id]
    path = household.fill_path(template)
    options = {"json": case.body, "params": case.query}
    if operation_id == "uploadMedia":
        options = {"files": create_upload()}
    elif operation_id == "createScanJob":
        options = {"json": {**case.body, "fileRef": household.upload_file()}}

    statuses = {
        role: client.request(method, path, headers=headers, **options).status_code
        for role, headers in household.headers_by_role.items()
    }

    assert statuses == dict(zip(ROLES, case.statuses, strict=True))


@pytest.mark.parametrize(
    ("role", "expected_kind"),
    [
        ("stranger", "own"),
        ("removed_member", "own"),
        ("guest", "list"),
        ("member", "pantry"),
        ("owner", "pantry"),
    ],
)
def test_first_socket_event_is_the_first_one_that_the_role_may_see(
    app, factory, role, expected_kind
):
    with TestClient(app) as client:
        household = Household(client, factory)
    family, headers = household.family, household.headers_by_role[role]
    container_ids = {"pantry": str(family.pantry_id), "list": str(family.list_id), "own": None}

    # A new subscription to Redis receives none of the set-up's events.
    with TestClient(app) as client, client.websocket_connect("/live", headers=headers) as socket:
        factory.create_pantry_item(family.owner)
        factory.create_list_item(family.owner)
        client.patch("/profile", json={}, headers=headers)

        assert socket.receive_json() == {"containerId": container_ids[expected_kind]}
