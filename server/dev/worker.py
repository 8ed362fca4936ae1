"""The development worker: both queues and the periodic schedule in one process."""

from dev.integrations import create_dev_integrations
from dev.settings import create_dev_settings
from proofline.core.logging import configure_logging
from proofline.runtime import create_runtime
from proofline.worker import create_worker

if __name__ == "__main__":
    configure_logging()
    settings = create_dev_settings()
    worker = create_worker(create_runtime(settings, create_dev_integrations(settings)))
    worker.worker_main(
        [
            "--quiet",
            "worker",
            "--queues=drafts,maintenance",
            "--beat",
            # Keeps the schedule in memory; the default scheduler writes a file.
            "--scheduler=celery.beat:Scheduler",
            "--without-mingle",
            "--without-gossip",
        ]
    )
