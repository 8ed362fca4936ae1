from datetime import date, datetime

from pydantic import Field

from proofline.core.schemas import ApiModel
from proofline.models.applications import Stage
from proofline.models.drafts import DraftStatus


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
