class RecordingTaskQueue:
    """Holds enqueued tasks until a test runs them in its own thread."""

    def __init__(self):
        self.pending_tasks = []

    def enqueue_task(self, task, *arguments, delay_seconds=0):
        self.pending_tasks.append((task, arguments))

    def run_pending_tasks(self, runtime):
        while self.pending_tasks:
            task, arguments = self.pending_tasks.pop(0)
            task.function(runtime, *arguments)
