"""Calls the recipe routes as one user."""

from uuid import uuid4

from tests.recipes.builders import TODAY

PANTRY_FOOD_IDS = [
    "egg",
    "tomato",
    "onion",
    "potato",
    "carrot",
    "cabbage",
    "spinach",
    "tofu",
    "chicken_thigh",
    "sliced_pork",
    "rice",
    "garlic",
    "ginger",
    "green_onion",
    "milk",
    "butter",
    "flour",
    "soy_sauce",
    "sugar",
    "mirin",
    "miso",
    "dashi",
    "sesame_oil",
]


class RecipeClient:
    def __init__(self, client, factory, user):
        self.client = client
        self.factory = factory
        self.user = user

    def stock_pantry(self, food_ids=PANTRY_FOOD_IDS, **overrides):
        for food_id in food_ids:
            values = {"name": food_id, "foodId": food_id, "quantity": 2.5, "unit": "kg"}
            self.factory.create_pantry_item(self.user, **values | overrides)

    def send_request(self, method, path, **options):
        return self.client.request(method, path, headers=self.user.headers, **options)

    def start_run(self, today=TODAY):
        return self.send_request("POST", "/recipe-runs", json={"today": today.isoformat()})

    def get_collection(self, today=TODAY):
        return self.send_request("GET", "/recipes", params={"today": today.isoformat()}).json()

    def suggest_recipes(self):
        self.start_run()
        collection = self.get_collection()
        return [
            entry for entry in collection["recipes"] if entry["id"] in collection["suggestedIds"]
        ]

    def set_saved(self, recipe_id, *, is_saved=True):
        return self.send_request("PUT", f"/recipes/{recipe_id}/saved", json={"isSaved": is_saved})

    def get_proposal(self, recipe_id, kind, *, servings, today=TODAY):
        parameters = {"today": today.isoformat(), "servings": servings}
        return self.send_request("GET", f"/recipes/{recipe_id}/{kind}", params=parameters)

    def set_foods_to_avoid(self, **fields):
        body = {"allergens": [], "isVegetarian": False, "foodIds": []} | fields
        return self.send_request("PUT", "/foods-to-avoid", json=body)

    def get_runs_left(self):
        return self.send_request("GET", "/sync").json()["entitlements"]["recipesLeft"]

    def add_checkup(self, **values):
        body = {"date": "2025-11-12", "values": values}
        self.send_request("PUT", f"/checkups/{uuid4()}", json=body).raise_for_status()
