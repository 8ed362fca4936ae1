"""Production entry point: `uvicorn proofline.main:app` and `celery -A proofline.main:worker`."""

import httpx

from proofline.api import create_app
from proofline.core.logging import configure_logging
from proofline.core.settings import load_settings
from proofline.integrations.app_stores.stores import create_app_stores
from proofline.integrations.hiring_sites import (
    HiringSites,
    create_public_transport,
    load_employer_boards,
)
from proofline.integrations.identity.providers import create_identity_providers
from proofline.integrations.llm import LlmClient
from proofline.integrations.mail import SmtpMailer
from proofline.runtime import Integrations, create_runtime
from proofline.warm_up import warm_up_process
from proofline.worker import create_worker

configure_logging()
settings = load_settings()
platform_http_client = httpx.Client(timeout=10)
employer_boards = load_employer_boards(settings.extra_boards_path)
runtime = create_runtime(
    settings,
    Integrations(
        mailer=SmtpMailer(settings),
        identity_providers=create_identity_providers(settings, platform_http_client),
        app_stores=create_app_stores(settings, platform_http_client),
        llm=LlmClient(settings),
        hiring_sites=HiringSites(create_public_transport(), employer_boards),
        employer_boards=employer_boards,
    ),
)
app = create_app(runtime)
worker = create_worker(runtime)
warm_up_process()
