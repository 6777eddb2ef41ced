from ripely.core.tasks import TaskDefinition

TASKS: list[TaskDefinition] = []
