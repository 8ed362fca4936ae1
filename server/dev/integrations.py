from dev.hiring_sites import FICTIONAL_BOARDS, create_fake_transport
from proofline.core.settings import Settings
from proofline.integrations.hiring_sites import HiringSites
from proofline.integrations.mail import SmtpMailer
from proofline.runtime import Integrations


def create_dev_integrations(settings: Settings) -> Integrations:
    """Return the production clients, aimed at the fakes, and the fake verifiers."""
    return Integrations(
        mailer=SmtpMailer(settings),
        hiring_sites=HiringSites(create_fake_transport(), FICTIONAL_BOARDS),
        employer_boards=FICTIONAL_BOARDS,
    )
