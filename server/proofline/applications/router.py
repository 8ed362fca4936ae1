from fastapi import APIRouter

from proofline.accounts.authentication import CurrentUserId
from proofline.applications import outreach, reading, service
from proofline.applications.schemas import (
    ApplicationDetail,
    ApplicationSummary,
    ApplicationUpdate,
    ContactRequest,
    ContactResponse,
    OutreachNoteRequest,
    StageChange,
)
from proofline.applications.service import lock_application
from proofline.core.schemas import Id
from proofline.models.applications import Connection
from proofline.runtime import AppRuntime

router = APIRouter(prefix="/applications", tags=["applications"])


@router.get("")
def list_applications(runtime: AppRuntime, user_id: CurrentUserId) -> list[ApplicationSummary]:
    with runtime.sessions.begin() as session:
        return reading.load_summaries(session, user_id=user_id)


@router.get("/{application_id}")
def get_application(
    application_id: Id, runtime: AppRuntime, user_id: CurrentUserId
) -> ApplicationDetail:
    with runtime.sessions.begin() as session:
        return reading.load_detail(session, user_id=user_id, application_id=application_id)


@router.patch("/{application_id}")
def update_application(
    application_id: Id, update: ApplicationUpdate, runtime: AppRuntime, user_id: CurrentUserId
) -> ApplicationDetail:
    with runtime.sessions.begin() as session:
        application = lock_application(session, user_id=user_id, application_id=application_id)
        service.update_application(application, update)
        return reading.load_detail(session, user_id=user_id, application_id=application_id)


@router.put("/{application_id}/stage")
def change_stage(
    application_id: Id, change: StageChange, runtime: AppRuntime, user_id: CurrentUserId
) -> ApplicationDetail:
    """Moving back to "drafted" or "approved" ends at the one that the draft's approval implies."""
    with runtime.sessions.begin() as session:
        application = lock_application(session, user_id=user_id, application_id=application_id)
        service.change_stage(session, application=application, change=change)
        return reading.load_detail(session, user_id=user_id, application_id=application_id)


@router.delete("/{application_id}", status_code=204)
def delete_application(application_id: Id, runtime: AppRuntime, user_id: CurrentUserId) -> None:
    with runtime.sessions.begin() as session:
        application = lock_application(session, user_id=user_id, application_id=application_id)
        service.delete_application(session, application=application)


@router.put("/{application_id}/outreach-notes/{connection}")
def edit_outreach_note(
    application_id: Id,
    connection: Connection,
    request: OutreachNoteRequest,
    runtime: AppRuntime,
    user_id: CurrentUserId,
) -> ApplicationDetail:
    with runtime.sessions.begin() as session:
        application = lock_application(session, user_id=user_id, application_id=application_id)
        outreach.edit_note(
            session, application=application, connection=connection, text=request.text
        )
        return reading.load_detail(session, user_id=user_id, application_id=application_id)


@router.put("/{application_id}/contacts/{contact_id}")
def save_contact(
    application_id: Id,
    contact_id: Id,
    request: ContactRequest,
    runtime: AppRuntime,
    user_id: CurrentUserId,
) -> ContactResponse:
    with runtime.sessions.begin() as session:
        application = lock_application(session, user_id=user_id, application_id=application_id)
        contact = outreach.save_contact(
            session, application=application, contact_id=contact_id, request=request
        )
        return ContactResponse.model_validate(contact)


@router.delete("/{application_id}/contacts/{contact_id}", status_code=204)
def delete_contact(
    application_id: Id, contact_id: Id, runtime: AppRuntime, user_id: CurrentUserId
) -> None:
    with runtime.sessions.begin() as session:
        application = lock_application(session, user_id=user_id, application_id=application_id)
        outreach.delete_contact(session, application=application, contact_id=contact_id)
