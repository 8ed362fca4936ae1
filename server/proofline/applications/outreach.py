"""Outreach notes and the contact log. Every change is idempotent, because the app replays them."""

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from proofline.applications.schemas import ContactRequest
from proofline.core.errors import InvalidInputError, NotFoundError
from proofline.core.limits import MAX_CONTACTS_PER_APPLICATION, MAX_NOTE_CHARACTERS
from proofline.drafts.notes import SLOTS, save_note_edit
from proofline.models.applications import Application, Connection, Contact, OutreachNote


def edit_note(
    session: Session, *, application: Application, connection: Connection, text: str
) -> None:
    # The slot's filling is chosen in the app, which counts it.
    if len(text.replace(SLOTS[connection], "", 1)) > MAX_NOTE_CHARACTERS:
        raise InvalidInputError("note_too_long", f"text exceeds {MAX_NOTE_CHARACTERS} characters.")
    note = session.scalar(
        select(OutreachNote).filter_by(application_id=application.id, connection=connection)
    )
    if note is None:
        raise NotFoundError(OutreachNote.__name__)
    save_note_edit(session, application=application, note=note, text=text)


def save_contact(
    session: Session, *, application: Application, contact_id: str, request: ContactRequest
) -> Contact:
    """Create or replace the contact whose id the app generated."""
    contact = session.get(Contact, contact_id)
    if contact is None:
        _enforce_contact_limit(session, application_id=application.id)
        contact = Contact(id=contact_id, user_id=application.user_id, application_id=application.id)
        session.add(contact)
    elif contact.application_id != application.id:
        raise NotFoundError(Contact.__name__)
    contact.name = request.name
    contact.connection = request.connection
    contact.contacted_on = request.contacted_on
    contact.replied = request.replied
    return contact


def _enforce_contact_limit(session: Session, *, application_id: str) -> None:
    query = select(func.count()).where(Contact.application_id == application_id)
    if session.execute(query).scalar_one() >= MAX_CONTACTS_PER_APPLICATION:
        raise InvalidInputError(
            "too_many_contacts",
            f"An application holds at most {MAX_CONTACTS_PER_APPLICATION} contacts.",
        )


def delete_contact(session: Session, *, application: Application, contact_id: str) -> None:
    """Succeed also when the contact is already deleted."""
    contact = session.get(Contact, contact_id)
    if contact is None:
        return
    if contact.application_id != application.id:
        raise NotFoundError(Contact.__name__)
    session.delete(contact)
