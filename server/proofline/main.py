"""Production entry point: `uvicorn proofline.main:app` and `celery -A proofline.main:worker`."""

from proofline.api import create_app
from proofline.core.logging import configure_logging
from proofline.core.settings import Settings
from proofline.integrations.hiring_sites import (
    HiringSites,
    create_public_transport,
    load_employer_boards,
)
from proofline.integrations.mail import SmtpMailer
from proofline.runtime import Integrations, create_runtime
from proofline.worker import create_worker

configure_logging()
settings = Settings()
employer_boards = load_employer_boards(settings.extra_boards_path)
runtime = create_runtime(
    settings,
    Integrations(
        mailer=SmtpMailer(settings),
        hiring_sites=HiringSites(create_public_transport(), employer_boards),
        employer_boards=employer_boards,
    ),
)
app = create_app(runtime)
worker = create_worker(runtime)
