import sys

from proofline.runtime import Runtime
from proofline.searches.refresh import refresh_boards


def run_refresh_command(runtime: Runtime) -> int:
    """Read every board now and print a report. Return exit status 1 if none could be read."""
    outcomes = refresh_boards(runtime)
    failures = [outcome for outcome in outcomes if outcome.error]
    read_count = len(outcomes) - len(failures)
    posting_count = sum(outcome.posting_count for outcome in outcomes)
    lines = [f"Failed: {failure.board.company}: {failure.error}" for failure in failures]
    lines.append(f"Read {read_count} of {len(outcomes)} boards: {posting_count} postings.")
    sys.stdout.write("\n".join(lines) + "\n")
    return 0 if read_count else 1
