from base64 import b64encode

from fastapi import APIRouter
from pydantic import Field

from proofline.accounts.authentication import CurrentUserId
from proofline.core.errors import ConflictError
from proofline.core.schemas import ApiModel
from proofline.drafts.context import load_draft_context
from proofline.drafts.responses import build_draft_response
from proofline.drafts.word_export import DocumentKind, build_word_file
from proofline.drafts.word_styles import PageStyle
from proofline.runtime import AppRuntime

_WORD_MIME_TYPE = "application/vnd.openxmlformats-officedocument.wordprocessingml.document"

router = APIRouter(tags=["drafts"])


class WordExportRequest(ApiModel):
    kind: DocumentKind
    page_style: PageStyle = Field(default_factory=PageStyle)


class WordExportResponse(ApiModel):
    """The content is base64 text, which the phone's file API writes without conversion."""

    file_name: str
    mime_type: str
    base64: str


@router.post("/drafts/{draft_id}/word-export")
def export_word_document(
    runtime: AppRuntime, user_id: CurrentUserId, draft_id: str, body: WordExportRequest
) -> WordExportResponse:
    with runtime.sessions() as session:
        context = load_draft_context(session, user_id=user_id, draft_id=draft_id)
    draft = build_draft_response(context)
    if not draft.is_approved or draft.documents is None:
        raise ConflictError("draft_not_approved", "Only an approved draft can be exported.")
    word_file = build_word_file(
        draft.documents,
        {line.id: line.final_text for line in [*draft.resume_lines, *draft.cover_letter_lines]},
        kind=body.kind,
        layout=draft.layout,
        page_style=body.page_style,
    )
    return WordExportResponse(
        file_name=word_file.name,
        mime_type=_WORD_MIME_TYPE,
        base64=b64encode(word_file.content).decode(),
    )
