"""Store answers as facts, and remember them and "I don't have this" for later postings."""

import uuid

from sqlalchemy import select
from sqlalchemy.orm import Session

from proofline.analysis.postings.coverage import Evidence, is_denial, is_negative_answer
from proofline.analysis.postings.questions import PlannedQuestion, plan_questions
from proofline.analysis.postings.requirements import Requirement
from proofline.analysis.postings.subjects import Subject, find_subjects
from proofline.core.errors import InvalidInputError, NotFoundError
from proofline.drafts.recheck import recheck_drafts
from proofline.facts.evidence import add_evidence_fact
from proofline.facts.fact_base import load_fact_base
from proofline.models.facts import Education, Fact, Job
from proofline.models.postings import Posting, Question
from proofline.models.queries import get_owned_row
from proofline.postings.schemas import QuestionAnswer


def get_question_id(posting: Posting, subject: Subject) -> str:
    """The id is derived, so an open question needs no row and a repeated answer finds its row."""
    return str(uuid.uuid5(uuid.UUID(posting.id), "\n".join(subject)))


def list_requirements(posting: Posting) -> list[Requirement]:
    return [Requirement(**requirement) for requirement in posting.requirements]


def review_posting(session: Session, *, posting: Posting) -> tuple[Evidence, list[PlannedQuestion]]:
    """Return what the owner's confirmed facts show, and the questions that remain open."""
    fact_base = load_fact_base(session, user_id=posting.user_id)
    jobs = [job for job in fact_base.jobs if job.confirmed]
    education = [entry for entry in fact_base.education if entry.confirmed]
    entry_ids = {None, *(job.id for job in jobs), *(entry.id for entry in education)}
    text_by_fact_id = {
        fact.id: fact.text
        for fact in fact_base.facts
        if fact.confirmed and (fact.job_id or fact.education_id) in entry_ids
    }
    answered_subjects: list[Subject] = []
    declined_terms: list[str] = []
    for question in session.scalars(select(Question).filter_by(user_id=posting.user_id)):
        answer = text_by_fact_id.get(question.fact_id or "")
        # "No, but I have used Excel" is a fact about Excel and a denial of the subject.
        if question.fact_id is None or (answer and is_negative_answer(answer)):
            declined_terms.extend(question.terms)
        elif answer:
            answered_subjects.append(tuple(question.terms))
    evidence = Evidence(
        text_by_fact_id.values(),
        answered_subjects,
        titles=[*(job.title for job in jobs), *(entry.degree for entry in education)],
        employers=[job.employer for job in jobs],
    )
    return evidence, plan_questions(list_requirements(posting), evidence, declined_terms)


def save_answer(
    session: Session, *, posting: Posting, question_id: str, answer: QuestionAnswer
) -> None:
    """Store the answer, replacing an earlier one. The caller holds the user lock."""
    _require_confirmed_entry(session, user_id=posting.user_id, answer=answer)
    question = session.get(Question, question_id) or _create_question(session, posting, question_id)
    if question.posting_id != posting.id:
        raise NotFoundError(Question.__name__)
    earlier_fact = session.get(Fact, question.fact_id) if question.fact_id else None
    if answer.answer is None or is_denial(answer.answer, tuple(question.terms)):
        question.fact_id = None
        if earlier_fact:
            # Without the flush, the fact's cascade would delete the question.
            session.flush()
            session.delete(earlier_fact)
    elif earlier_fact:
        earlier_fact.text = answer.answer
        earlier_fact.job_id = answer.job_id
        earlier_fact.education_id = answer.education_id
    else:
        question.fact_id = add_evidence_fact(
            session,
            user_id=posting.user_id,
            text=answer.answer,
            job_id=answer.job_id,
            education_id=answer.education_id,
        ).id
    if earlier_fact:
        recheck_drafts(session, user_id=posting.user_id)


def list_declined_questions(session: Session, *, user_id: str) -> list[Question]:
    query = select(Question).filter_by(user_id=user_id, fact_id=None)
    return list(session.scalars(query.order_by(Question.answered_at.desc())))


def _create_question(session: Session, posting: Posting, question_id: str) -> Question:
    # An earlier answer can close a question that the app is still showing, so any subject counts.
    candidates = [
        *review_posting(session, posting=posting)[1],
        *(
            PlannedQuestion(requirement.text, subject, subject)
            for requirement in list_requirements(posting)
            for subject in find_subjects(requirement.text)
        ),
    ]
    for candidate in candidates:
        if get_question_id(posting, candidate.subject) == question_id:
            question = Question(
                id=question_id,
                user_id=posting.user_id,
                posting_id=posting.id,
                requirement=candidate.requirement,
                terms=list(candidate.asked_terms),
            )
            session.add(question)
            return question
    raise NotFoundError(Question.__name__)


def _require_confirmed_entry(session: Session, *, user_id: str, answer: QuestionAnswer) -> None:
    entry: Job | Education
    if answer.job_id and answer.education_id:
        raise InvalidInputError("invalid_request", "Give jobId or educationId, not both.")
    if answer.job_id:
        entry = get_owned_row(session, Job, user_id=user_id, row_id=answer.job_id)
    elif answer.education_id:
        entry = get_owned_row(session, Education, user_id=user_id, row_id=answer.education_id)
    else:
        return
    if not entry.confirmed:
        raise InvalidInputError("entry_not_confirmed", "An answer needs a confirmed entry.")
