from datetime import UTC, datetime

import pytest
import time_machine

from ripely.core.errors import ApiError
from ripely.core.resources import open_transaction
from ripely.subscriptions.entitlements import (
    Allowance,
    admit_job,
    get_plan,
    record_usage,
    require_premium,
)
from tests.support import get_sync_state, run_concurrently


def test_new_user_has_five_scans_and_three_recipes(client, user):
    assert get_sync_state(client, user)["entitlements"] == {
        "hasPremium": False,
        "scansLeft": 5,
        "scanLimit": 5,
        "recipesLeft": 3,
        "recipeLimit": 3,
    }


def test_usage_reduces_only_its_own_allowance(session, user):
    for _ in range(2):
        record_usage(session, user_id=user.id, allowance=Allowance.SCANS)

    entitlements = get_plan(session, user_id=user.id).entitlements
    assert (entitlements.scans_left, entitlements.recipes_left) == (3, 3)


def test_allowance_resets_with_the_utc_month(session, user):
    with time_machine.travel(datetime(2027, 1, 31, 23, 59, tzinfo=UTC)):
        record_usage(session, user_id=user.id, allowance=Allowance.SCANS)

    with time_machine.travel(datetime(2027, 2, 1, tzinfo=UTC)):
        assert get_plan(session, user_id=user.id).entitlements.scans_left == 5


def test_allowance_is_not_negative_after_a_lapse(session, factory, user):
    factory.set_usage(user, ai_scans=40)
    factory.set_plan(user, "premium", days_left=-1)

    assert get_plan(session, user_id=user.id).entitlements.scans_left == 0


def test_pending_jobs_count_against_the_allowance(session, factory, user):
    factory.set_usage(user, ai_scans=3)

    with pytest.raises(ApiError) as error:
        admit_job(session, user_id=user.id, allowance=Allowance.SCANS, count_pending_jobs=lambda: 2)

    assert error.value.code == "allowance_exhausted"


def test_parallel_runs_stop_at_the_limit(resources, user):
    def run_recipe():
        try:
            with open_transaction(resources) as session:
                admit_job(session, user_id=user.id, allowance=Allowance.RECIPES)
                record_usage(session, user_id=user.id, allowance=Allowance.RECIPES)
        except ApiError:
            return False
        return True

    assert sum(run_concurrently([run_recipe] * 8)) == 3


def test_premium_user_has_no_limits(client, factory):
    user = factory.create_user(tier="premium")
    factory.set_usage(user, ai_scans=99)

    entitlements = get_sync_state(client, user)["entitlements"]

    assert (entitlements["hasPremium"], entitlements["scansLeft"]) == (True, None)


def test_guest_of_a_familys_list_has_no_premium(session, factory):
    family = factory.create_family()
    guest = factory.create_guest(family.owner, family.list_id)

    with pytest.raises(ApiError) as error:
        require_premium(session, user_id=guest.id)

    assert error.value.code == "premium_required"
