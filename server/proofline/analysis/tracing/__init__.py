"""Rule checks of a written line against the confirmed facts that it cites."""

from proofline.analysis.tracing.checker import check_line
from proofline.analysis.tracing.models import CitedFact, Finding, LineKind, PostingContext

__all__ = ["CitedFact", "Finding", "LineKind", "PostingContext", "check_line"]
