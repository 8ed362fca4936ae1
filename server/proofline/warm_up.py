import gc

from sqlalchemy.orm import configure_mappers

from proofline.analysis.tracing import CitedFact, LineKind, PostingContext, check_line


def warm_up_process() -> None:
    """Load the lazy indexes at start. Otherwise each thread of a first burst builds its own."""
    configure_mappers()
    check_line(
        "I led 3 analysts in SQL.",
        kind=LineKind.cover_letter,
        facts=[CitedFact("Managed 3 analysts", "Employer")],
        posting=PostingContext("Company", "Title", []),
    )
    # Full collections would otherwise scan every imported module and index again.
    gc.freeze()
