"""Builds the demo account through the real parser, ledger and drafting pipeline."""

import dataclasses
import itertools
from datetime import date, timedelta
from pathlib import Path

from sqlalchemy import update

from dev.fake_model.endpoint import FakeModel
from proofline.accounts.authentication import issue_token
from proofline.accounts.service import get_or_create_user
from proofline.analysis.resumes import parse_resume_text
from proofline.applications.schemas import StageChange
from proofline.applications.service import change_stage
from proofline.core.clock import get_current_time
from proofline.credits.ledger import grant_credits
from proofline.drafts import lifecycle, review
from proofline.drafts.line_state import needs_check
from proofline.drafts.schemas import DraftRequest
from proofline.drafts.tasks import run_draft
from proofline.facts.resume_import import import_resume
from proofline.integrations.llm import LlmClient
from proofline.models.applications import Connection, Contact, Stage
from proofline.models.base import generate_id
from proofline.models.credits import CreditKind
from proofline.models.drafts import Decision
from proofline.models.facts import Education, Fact, Job, Profile
from proofline.models.postings import Posting
from proofline.postings.reading import fetch_posting
from proofline.postings.service import save_posting
from proofline.runtime import Runtime

SAMPLE_RESUME = Path(__file__).with_name("resume.txt").read_text(encoding="utf-8")
_PACK_CREDIT_COUNT = 10
# Each application's stage, and the days since it was sent.
STAGE_CYCLE = [
    (Stage.APPLIED, 14),
    (Stage.DRAFTED, None),
    (Stage.INTERVIEWING, 20),
    (Stage.OFFER, 38),
    (Stage.APPROVED, None),
    (Stage.APPLIED, 3),
    (Stage.REJECTED, 30),
    (Stage.WITHDRAWN, 25),
]


def sign_in_demo_account(runtime: Runtime, *, email: str, application_count: int) -> str:
    """Return a token for `email`. An account that is not yet onboarded is filled first."""
    with runtime.sessions.begin() as session:
        user = get_or_create_user(session, email=email)
        token = issue_token(session, runtime.settings, user_id=user.id)
        if user.is_onboarded:
            return token
        import_resume(session, user_id=user.id, resume=parse_resume_text(SAMPLE_RESUME))
        for model in (Profile, Job, Education, Fact):
            session.execute(update(model).filter_by(user_id=user.id).values(confirmed=True))
        user.school = "Lakeshore School of Business"
        user.target_titles = ["Product manager", "Strategy"]
        user.target_cities = ["Seattle", "New York", "Remote"]
        user.is_onboarded = True
        if application_count:
            user.consented_provider = runtime.settings.llm_provider_name
        session.flush()
        for _ in range(0, application_count, _PACK_CREDIT_COUNT):
            grant_credits(
                session,
                user_id=user.id,
                amount=_PACK_CREDIT_COUNT,
                kind=CreditKind.PURCHASE,
                ref=generate_id(),
            )
    _add_applications(_use_instant_model(runtime), user_id=user.id, count=application_count)
    return token


def _use_instant_model(runtime: Runtime) -> Runtime:
    settings = runtime.settings.model_copy(update={"llm_response_format": "json_schema"})
    llm = LlmClient(settings, FakeModel(delay_seconds=0).create_transport())
    integrations = dataclasses.replace(runtime.integrations, llm=llm)
    return dataclasses.replace(runtime, integrations=integrations)


def _add_applications(runtime: Runtime, *, user_id: str, count: int) -> None:
    sites = runtime.integrations.hiring_sites
    listings = [sites.list_postings(board) for board in runtime.integrations.employer_boards]
    urls = [item.url for items in itertools.zip_longest(*listings) for item in items if item]
    plans = zip(itertools.cycle(urls), itertools.cycle(STAGE_CYCLE))
    for url, (stage, days_since_applied) in itertools.islice(plans, count):
        with runtime.sessions.begin() as session:
            posting = fetch_posting(sites, user_id=user_id, url=url)
            assert isinstance(posting, Posting), f"Fictional posting {url} is {posting}"
            posting = save_posting(session, posting=posting)
            request = DraftRequest(posting_id=posting.id, idempotency_key=generate_id())
            draft = lifecycle.create_draft(
                session, runtime.settings, user_id=user_id, request=request
            ).draft
        run_draft(runtime, user_id, draft.id)
        if stage != Stage.DRAFTED:
            today = get_current_time().date()
            applied_at = today - timedelta(days_since_applied) if days_since_applied else None
            _advance_application(
                runtime, user_id=user_id, draft_id=draft.id, stage=stage, applied_at=applied_at
            )


def _advance_application(
    runtime: Runtime, *, user_id: str, draft_id: str, stage: Stage, applied_at: date | None
) -> None:
    with runtime.sessions.begin() as session:
        context = review.lock_editable_draft(session, user_id=user_id, draft_id=draft_id)
        for line in filter(needs_check, context.lines):
            line.decision = Decision.REJECTED
        review.approve_draft(context)
        application = context.application
        if applied_at is None:
            return
        change = StageChange(stage=stage, applied_at=applied_at)
        change_stage(session, application=application, change=change)
        for name, connection in (
            ("Jordan Okafor", Connection.ALUMNI),
            ("Lena Sato", Connection.FORMER_COLLEAGUE),
        ):
            session.add(
                Contact(
                    user_id=user_id,
                    application_id=application.id,
                    name=name,
                    connection=connection,
                    contacted_on=applied_at + timedelta(days=1),
                    replied=connection == Connection.ALUMNI,
                )
            )
