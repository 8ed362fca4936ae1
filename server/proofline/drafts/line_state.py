"""What a line prints and whether it needs attention, given its decision."""

from proofline.drafts.findings import StoredFinding
from proofline.drafts.snapshot import Snapshot
from proofline.models.applications import Layout
from proofline.models.drafts import PIVOT_SECTIONS, ChangeType, Decision, DraftLine


def get_final_text(line: DraftLine) -> str | None:
    if line.decision == Decision.REJECTED:
        return line.original_text
    if line.decision == Decision.EDITED:
        return line.edited_text or None
    return line.new_text or None


def get_current_findings(line: DraftLine) -> list[StoredFinding]:
    return line.edit_findings if line.decision == Decision.EDITED else line.findings


def needs_check(line: DraftLine) -> bool:
    is_resolved = line.decision == Decision.REJECTED or line.is_confirmed
    return bool(get_current_findings(line)) and not is_resolved


def is_pending_change(line: DraftLine) -> bool:
    return line.decision == Decision.PENDING and line.change_type != ChangeType.UNCHANGED


def is_in_layout(line: DraftLine, snapshot: Snapshot, layout: Layout) -> bool:
    """Return False for Pivot's lines under another layout, and for lines of a deleted job."""
    if line.section in PIVOT_SECTIONS:
        return layout == Layout.PIVOT
    return line.entry_id is None or line.entry_id in snapshot.entries_by_id
