from dev.fake_app_store import FakeAppStore
from dev.fake_identity import FakeIdentityProvider
from dev.hiring_sites import FICTIONAL_BOARDS, create_fake_transport
from proofline.core.settings import Settings
from proofline.integrations.hiring_sites import HiringSites
from proofline.integrations.llm import LlmClient
from proofline.integrations.mail import SmtpMailer
from proofline.runtime import Integrations


def create_dev_integrations(settings: Settings) -> Integrations:
    """Return the production clients, aimed at the fakes, and the fake verifiers."""
    return Integrations(
        mailer=SmtpMailer(settings),
        identity_providers={"apple": FakeIdentityProvider(), "google": FakeIdentityProvider()},
        app_stores={"apple": FakeAppStore(), "google": FakeAppStore()},
        llm=LlmClient(settings),
        hiring_sites=HiringSites(create_fake_transport(), FICTIONAL_BOARDS),
        employer_boards=FICTIONAL_BOARDS,
    )
