from datetime import date, datetime
from typing import Literal, Self

from pydantic import Field, model_validator

from proofline.core.schemas import ApiModel, Id, IdempotencyKey, LineText
from proofline.models.applications import Layout
from proofline.models.drafts import ChangeType, Decision, DraftStatus, DraftStep, Section


class DraftRequest(ApiModel):
    """A posting whose application has no ready draft is retried in that application."""

    posting_id: Id
    idempotency_key: IdempotencyKey
    letter_date: date | None = Field(None, description="Today on the device; default: in UTC")


class RevisionRequest(ApiModel):
    instruction: LineText
    idempotency_key: IdempotencyKey


class LineDecision(ApiModel):
    """`pending` undoes a decision. `edited` with an empty `editedText` removes the line.

    Approving a `check_this` line requires `isConfirmed`. An edit is always saved and re-checked;
    if it has findings, it needs a check until it is sent again with `isConfirmed`.
    """

    decision: Decision
    edited_text: LineText | Literal[""] | None = None
    is_confirmed: bool = False
    save_as_fact: bool = False

    @model_validator(mode="after")
    def validate_edit(self) -> Self:
        if (self.decision == Decision.EDITED) != (self.edited_text is not None):
            raise ValueError("editedText is required if and only if decision is 'edited'")
        if self.save_as_fact and not (self.edited_text and self.is_confirmed):
            raise ValueError("saveAsFact requires editedText and isConfirmed")
        return self


class LayoutChoice(ApiModel):
    layout: Layout


class FindingResponse(ApiModel):
    """`start` and `end` are UTF-16 offsets into the checked text."""

    start: int
    end: int
    message: str


class DraftLineResponse(ApiModel):
    id: str
    section: Section
    change_type: ChangeType
    original_text: str | None
    new_text: str = Field(description="Empty for a removed line")
    reason: str
    fact_ids: list[str]
    decision: Decision
    edited_text: str | None
    final_text: str | None = Field(description="What prints; null if the line is left out")
    trace_status: Literal["traced", "check_this"]
    findings: list[FindingResponse] = Field(description="On editedText if edited, else newText")
    needs_check: bool = Field(description="True while the line blocks approval")


class CitedFactResponse(ApiModel):
    id: str
    text: str
    origin: str = Field(description="The employer or school, or where else the fact comes from")


class DocumentHeader(ApiModel):
    full_name: str
    contact_items: list[str]


class DocumentRole(ApiModel):
    id: str
    title: str
    dates: str
    line_ids: list[str]


class DocumentEntry(ApiModel):
    """One employer or school, with one role per title or degree."""

    organization: str
    location: str
    roles: list[DocumentRole]


class DocumentSection(ApiModel):
    """A section has either `entries` or, without headings, `lineIds`."""

    kind: Section
    heading: str
    entries: list[DocumentEntry]
    line_ids: list[str]


class ResumeDocument(ApiModel):
    sections: list[DocumentSection]
    covered_keywords: list[str]
    missing_keywords: list[str]


class LetterDocument(ApiModel):
    date: str
    company: str
    salutation: str
    paragraphs: list[list[str]] = Field(description="Line ids, one per sentence")
    closing: str
    signature: str


class DraftDocuments(ApiModel):
    header: DocumentHeader
    resumes: dict[Layout, ResumeDocument]
    letter: LetterDocument
    removal_candidate_ids: list[str] = Field(description="Resume lines, least relevant first")
    file_name_stem: str = Field(description="Lastname_Firstname_Company, safe as a file name")


class DraftProgress(ApiModel):
    """Also the message of the WebSocket at `/drafts/{draft_id}/progress`."""

    status: DraftStatus
    step: DraftStep


class DraftResponse(DraftProgress):
    id: str
    application_id: str
    posting_id: str
    company: str
    title: str
    version: int
    created_at: datetime
    layout: Layout
    ready_draft_id: str | None = Field(description="The application's current documents")
    is_approved: bool
    is_editable: bool = Field(description="False from `applied` on, and during or after a revision")
    can_revise: bool
    resume_lines: list[DraftLineResponse]
    cover_letter_lines: list[DraftLineResponse]
    facts: list[CitedFactResponse]
    documents: DraftDocuments | None = Field(description="Null until the status is `ready`")
