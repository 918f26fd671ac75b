"""The task lifecycle. The app states the same rules; `contracts/rule-cases.json` tests both."""

from datetime import datetime, timedelta

from nitida.enums import TaskStatus, TransitionAction

EARLY_START_ALLOWANCE = timedelta(minutes=60)

# The statuses in which the worker can add photos and see the property's secrets.
WORKING_STATUSES = (TaskStatus.ACCEPTED, TaskStatus.IN_PROGRESS)
UNFINISHED_STATUSES = (TaskStatus.ASSIGNED, *WORKING_STATUSES)

TRANSITIONS = {
    (TaskStatus.ASSIGNED, TransitionAction.ACCEPT): TaskStatus.ACCEPTED,
    (TaskStatus.ACCEPTED, TransitionAction.START): TaskStatus.IN_PROGRESS,
    (TaskStatus.IN_PROGRESS, TransitionAction.COMPLETE): TaskStatus.COMPLETED,
}


def get_next_status(status: TaskStatus, action: TransitionAction) -> TaskStatus | None:
    return TRANSITIONS.get((status, action))


def is_start_allowed(at: datetime, *, window_start: datetime) -> bool:
    return at >= window_start - EARLY_START_ALLOWANCE
