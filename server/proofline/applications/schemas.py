from datetime import date, datetime
from typing import Annotated

from pydantic import Field

from proofline.core.limits import MAX_APPLICATION_NOTES_CHARACTERS
from proofline.core.schemas import ApiModel, LineText, Name
from proofline.drafts.schemas import FindingResponse
from proofline.models.applications import Connection, Stage
from proofline.models.drafts import DraftStatus

CalendarDate = Annotated[date, Field(ge=date(1970, 1, 1), le=date(2100, 12, 31))]


class ApplicationSummary(ApiModel):
    id: str
    posting_id: str
    company: str
    title: str
    stage: Stage
    applied_at: date | None
    follow_up_date: date | None
    has_followed_up: bool
    deadline: date | None
    created_at: datetime
    ready_draft_id: str | None = Field(description="The draft that holds the documents")
    latest_draft_id: str = Field(description="The most recent attempt, possibly a revision")
    latest_draft_status: DraftStatus
    is_approved: bool
    pending_change_count: int
    unresolved_line_count: int


class ContactRequest(ApiModel):
    name: Name
    connection: Connection
    contacted_on: CalendarDate
    replied: bool = False


class ContactResponse(ContactRequest):
    id: str


class OutreachNoteRequest(ApiModel):
    text: LineText


class OutreachNoteResponse(ApiModel):
    connection: Connection
    text: str = Field(description="May hold the slots [name], and [school] or [employer]")
    findings: list[FindingResponse]


class ApplicationDetail(ApplicationSummary):
    url: str | None
    location: str
    notes: str
    outreach_notes: list[OutreachNoteResponse]
    contacts: list[ContactResponse]


class ApplicationUpdate(ApiModel):
    """An omitted field is kept. A null `deadline` removes it."""

    notes: str = Field(default="", max_length=MAX_APPLICATION_NOTES_CHARACTERS)
    deadline: CalendarDate | None = None


class StageChange(ApiModel):
    """An omitted field is kept. "drafted" and "approved" clear both optional fields."""

    stage: Stage
    applied_at: CalendarDate | None = None
    has_followed_up: bool = False
