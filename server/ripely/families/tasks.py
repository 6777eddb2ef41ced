from ripely.core.resources import Resources, open_transaction
from ripely.core.tasks import TaskDefinition
from ripely.families import service


def end_overdue_families(resources: Resources) -> None:
    with open_transaction(resources) as session:
        owner_ids = service.list_overdue_owner_ids(session)
    for owner_id in owner_ids:
        with open_transaction(resources) as session:
            service.end_family_if_overdue(session, owner_id=owner_id)


TASKS = [TaskDefinition("families.end_overdue", end_overdue_families, interval_seconds=300)]
