from proofline.core.task_queue import Task
from proofline.runtime import Runtime
from proofline.searches.refresh import REFRESH_INTERVAL, refresh_boards


def refresh_search_index(runtime: Runtime) -> None:
    refresh_boards(runtime, min_age=REFRESH_INTERVAL)


# It runs more often than REFRESH_INTERVAL so that a new board or deployment is read soon.
REFRESH_SEARCH_INDEX = Task(refresh_search_index, "maintenance", interval_seconds=10 * 60)
