from proofline.core.settings import Settings
from proofline.integrations.mail import SmtpMailer
from proofline.runtime import Integrations


def create_dev_integrations(settings: Settings) -> Integrations:
    """Return the production clients, aimed at the fakes, and the fake verifiers."""
    return Integrations(
        mailer=SmtpMailer(settings),
    )
